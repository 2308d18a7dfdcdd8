import { family, type Design, type Size } from '../piece';
import { engraving } from '../kit/icons';
import { arcText, centredText, text, type Face } from '../kit/lettering';
import { cornerScroll, flourish, laurel, rule } from '../kit/ornaments';
import { along, cornersOf, OUTLINES, ringOf, scalloped, type OutlineName } from '../kit/outlines';
import { COLOURS, inkOn, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { card } from '../kit/sheets';
import { circle, dashed, inCorners, line, path, pen, placed, rect, times } from '../kit/svg';

const { ivory, cream } = COLOURS;

const border = (shape: OutlineName, w: number, h: number, ink: string, weight: number) =>
  path(OUTLINES[shape](w, h, 10 + weight / 2), pen(ink, weight)) +
  path(OUTLINES[shape](w, h, 19 + weight), pen(ink, 2));

const writingLines = (count: number, w: number, h: number, ink: string) =>
  times(count, (at) => {
    const y = h / 2 + 22 + (at - (count - 1) / 2) * 56;
    return line(84, y, w - 84, y, dashed(ink, 2, 1, 7));
  });

// prettier-ignore
const BLANKS: [title: string, OutlineName, Size, ink: Colour, weight: number, lines: number][] = [
  ['Red-bordered', 'octagon', [520, 300], 'red', 14, 0], ['Schoolbook', 'octagon', [540, 360], 'navy', 10, 3], ['Green oval', 'oval', [520, 340], 'forest', 8, 0],
  ['Bracket', 'plaque', [560, 380], 'charcoal', 5, 0], ['Rose plaque', 'plaque', [600, 320], 'rose', 12, 1], ['Notched', 'notched', [540, 280], 'sepia', 5, 2],
  ['Long file', 'rounded', [640, 170], 'teal', 9, 0], ['Pointed', 'pointed', [620, 200], 'mustard', 10, 0], ['Arched', 'arch', [400, 540], 'olive', 6, 4],
  ['Round', 'oval', [400, 400], 'wine', 12, 0], ['Slim red', 'octagon', [600, 180], 'red', 8, 0],
];

// prettier-ignore
const GOODS: [name: string, top: string, foot: string, icon: string, OutlineName, Face, Colour][] = [
  ['Wild Honey', 'Pure & Golden', 'From our own hives', 'bee', 'plaque', 'script', 'butter'], ['Rose Water', 'Triple Distilled', 'For the dressing table', 'rose', 'oval', 'script', 'blush'],
  ['Writing Ink', 'Blue-Black', 'Flows freely', 'quill-ink', 'octagon', 'circus', 'navy'], ['Strawberry Jam', 'Home Made', 'Best on warm scones', 'strawberry', 'notched', 'poster', 'ivory'],
  ['Moon Tonic', 'Apothecary', 'One spoonful at bedtime', 'moon', 'plaque', 'blackletter', 'charcoal'], ['Breakfast Tea', 'Finest Leaf', 'Brew four minutes', 'teapot', 'octagon', 'antique', 'forest'],
  ['Coffee', 'Freshly Roasted', 'Strong and kind', 'coffee-beans', 'rounded', 'circus', 'kraft'], ['Grand Hotel', 'By the Sea', 'Wanted on voyage', 'palm-tree', 'oval', 'poster', 'teal'],
  ['Alpine Lodge', 'Winter Season', 'Luggage in advance', 'mountains', 'pointed', 'gothic', 'red'], ['Curiosities', 'Cabinet of', 'Found and kept', 'scarab-beetle', 'notched', 'antique', 'manila'],
  ['Safety Matches', 'Firefly', 'Average contents forty', 'lantern', 'box', 'gothic', 'mustard'], ['Lemonade', 'Old Fashioned', 'Serve in the shade', 'lemon', 'oval', 'circus', 'sky'],
];

// prettier-ignore
const SEEDS: [PlantName, Colour][] = [['cosmos', 'forest'], ['coneflower', 'rust'], ['larkspur', 'navy'], ['forget-me-not', 'wine']];

export const labels = family({ category: 'labels', noun: 'label', tags: 'vintage sticker' }, [
  ...BLANKS.map(([title, shape, size, ink, weight, lines]): Design => ({
    title,
    tags: `blank title name ${ink}`,
    size,
    draw: (w, h, random) =>
      card(
        OUTLINES[shape](w, h),
        ivory,
        0.28,
        random,
        border(shape, w, h, COLOURS[ink], weight),
        writingLines(lines, w, h, COLOURS[ink]),
      ),
  })),
  {
    title: 'Scrollwork',
    tags: 'blank title ornate',
    size: [600, 380],
    draw: (w, h, random) =>
      card(
        OUTLINES.box(w, h),
        cream,
        0.45,
        random,
        border('box', w, h, COLOURS.sepia, 4),
        inCorners(w, h, placed(36, 36, cornerScroll(COLOURS.sepia))),
        flourish(w / 2, 60, COLOURS.sepia, 0.8),
      ),
  },
  {
    title: 'Scalloped',
    tags: 'blank title',
    size: [540, 340],
    draw: (w, h, random) =>
      card(
        scalloped(along(cornersOf(w, h, 20), 42)),
        COLOURS.sage,
        0.2,
        random,
        rect(44, 44, w - 88, h - 88, ivory, 14),
        path(OUTLINES.rounded(w, h, 58), dashed(COLOURS.olive, 2.5, 9)),
      ),
  },
  {
    title: 'Laurel',
    tags: 'blank round wreath',
    size: [440, 440],
    draw: (w, h, random) =>
      card(
        scalloped(ringOf(30, () => 202, [w / 2, h / 2])),
        COLOURS.tea,
        0.3,
        random,
        placed(w / 2, h / 2, circle(0, 0, 188, ivory) + laurel(150, COLOURS.olive)),
      ),
  },
  {
    title: 'Bookplate',
    tags: 'ex libris belongs name',
    size: [420, 560],
    draw: (w, h, random) =>
      card(
        OUTLINES.box(w, h),
        cream,
        0.45,
        random,
        border('notched', w, h, COLOURS.ink, 5),
        placed(w / 2, 200, laurel(118, COLOURS.ink) + engraving('owl', 0, -10, 140, COLOURS.ink)),
        text('This book belongs to', w / 2, 402, { face: 'antique', size: 33 }),
        line(70, 480, w - 70, 480, pen(COLOURS.ink, 2)),
      ),
  },
  ...GOODS.map(([name, top, foot, icon, shape, face, ground]): Design => ({
    title: name,
    tags: `jar bottle packet ${top}`,
    size: [560, 440],
    draw: (w, h, random) => {
      const colour = inkOn(COLOURS[ground]);
      return card(
        OUTLINES[shape](w, h),
        COLOURS[ground],
        0.4,
        random,
        border(shape, w, h, colour, 5),
        placed(
          w / 2,
          340,
          arcText(top.toUpperCase(), 254, { face: 'bold', size: 26, tracking: 0.16, colour }),
        ),
        engraving(icon, w / 2, 162, 108, colour),
        centredText(name, w / 2, 266, { face, size: face === 'script' ? 88 : 66, colour, fit: w - 170 }),
        rule(w / 2, 322, 260, colour),
        text(foot, w / 2, 360, { face: 'italic', size: 28, colour }),
      );
    },
  })),
  ...SEEDS.map(([plant, ink]): Design => ({
    title: `${plant} seed`,
    tags: 'packet garden flower',
    size: [420, 600],
    draw: (w, h, random) =>
      card(
        OUTLINES.box(w, h),
        COLOURS[ink],
        0.4,
        random,
        placed(30, 96, path(OUTLINES.arch(w - 60, 410), cream)),
        planted(plant, w / 2, 506, 380, random),
        text('FLOWER SEEDS', w / 2, 68, { face: 'circus', size: 42, colour: ivory }),
        centredText(plant, w / 2, 552, { face: 'antique', size: 54, colour: ivory, fit: w - 70 }),
      ),
  })),
]);
