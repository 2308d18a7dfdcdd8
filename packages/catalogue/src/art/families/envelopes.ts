import { family, type Design, type Draw } from '../piece';
import { DOCUMENTS } from '../kit/documents';
import { shadowed, worn } from '../kit/finishes';
import { engraving } from '../kit/icons';
import { text } from '../kit/lettering';
import { flourish } from '../kit/ornaments';
import { OUTLINES } from '../kit/outlines';
import { COLOURS, darker, lighter, type Colour } from '../kit/palette';
import { planted } from '../kit/plants';
import { cancelWaves, datedMark, engravedStamp } from '../kit/post';
import { PRINTS, type PrintName } from '../kit/prints';
import { MONTHS } from '../kit/prose';
import { cycle, type Random } from '../kit/random';
import { card } from '../kit/sheets';
import {
  circle,
  clipped,
  dashed,
  faded,
  HOLE,
  line,
  path,
  pen,
  placed,
  punched,
  rect,
  times,
} from '../kit/svg';
import { waxSeal } from '../kit/wax';

const { ink, ivory, sepia, red, navy, blue, manila } = COLOURS;
const [W, H] = [680, 450];

const franked = (icon: string, colour: string, random: Random) =>
  placed(W - 176, 40, shadowed(engravedStamp(icon, colour, 3, random)), 2, 0.38) +
  faded(
    0.7,
    worn(
      0.5,
      random,
      placed(
        W - 236,
        130,
        datedMark('Mossgate', '6 SEP', 1927, ink) + placed(156, 0, cancelWaves(2, ink)),
        -8,
        0.46,
      ),
    ),
  );

const address = (lines: string[]) =>
  lines
    .map((words, at) =>
      text(words, 110 + at * 44, 250 + at * 58, { face: 'quill', size: 48, colour: sepia, align: 'left' }),
    )
    .join('');

const flat = (title: string, ground: Colour, age: number, printing: Draw, tags = ''): Design => ({
  title,
  tags,
  size: [W, H],
  draw: (w, h, random) => card(OUTLINES.box(w, h), COLOURS[ground], age, random, printing(w, h, random)),
});

const folds = (ground: string, random: Random) =>
  card(`M0 0L${W / 2} ${H * 0.58}L${W} 0V${H}H0Z`, darker(ground, 0.04), 0.3, random) +
  shadowed(card(`M0 ${H}L${W / 2 - 40} ${H * 0.46}q40-24 80 0L${W} ${H}Z`, ground, 0.3, random));
const flap = (way: number) => `M0 0H${W}L${W / 2 + 40} ${way * H * 0.58}q-40 ${way * 28}-80 0Z`;

const sealed = (title: string, ground: Colour, wax: Colour, icon: string): Design => ({
  title,
  tags: 'sealed wax',
  size: [W, H],
  draw: (w, h, random) =>
    rect(0, 0, w, h, COLOURS[ground]) +
    folds(COLOURS[ground], random) +
    shadowed(card(flap(1), lighter(COLOURS[ground], 0.06), 0.3, random)) +
    placed(
      w / 2,
      h * 0.57,
      shadowed(waxSeal(COLOURS[wax], (relief) => engraving(icon, 0, 0, 146, relief), random)),
      0,
      0.42,
    ),
});

const opened = (
  title: string,
  ground: Colour,
  lining: PrintName,
  colour: Colour,
  contents: (random: Random) => string,
): Design => ({
  title,
  tags: 'open lined',
  size: [W, H + 290],
  draw: (w, h, random) => {
    const inside = `M30 290L${w / 2} 46L${w - 30} 290V${h}H30Z`;
    return (
      placed(0, 290, card(`${flap(-1)}M0 0H${W}V${H}H0Z`, COLOURS[ground], 0.3, random)) +
      card(inside, ivory, 0.2, random, PRINTS[lining](w, h, COLOURS[colour], random)) +
      shadowed(contents(random)) +
      placed(0, 290, shadowed(folds(COLOURS[ground], random)))
    );
  },
});

const airmailBorder: Draw = (w, h) =>
  clipped(
    OUTLINES.box(w, h) + OUTLINES.box(w, h, 22),
    times((w + h) / 64, (at) => path(`M${at * 64} 0h36l${-h} ${h}h-36Z`, at % 2 ? red : navy)),
  );

const ruledCard =
  (heading: string, colour: string): Draw =>
  (w, h) =>
    text(heading, 40, 78, { face: 'script', size: 60, align: 'left', colour }) +
    line(0, 100, w, 100, pen(red, 2)) +
    times((h - 160) / 48, (row) => line(0, 150 + row * 48, w, 150 + row * 48, pen(blue, 1.3)));

const libraryCard: Draw = (w, h, random) =>
  card(
    OUTLINES.rounded(w, h),
    ivory,
    0.35,
    random,
    text('DATE DUE', w / 2, 72, { face: 'bold', size: 42, tracking: 0.14 }),
    times(10, (row) => line(0, 104 + row * 52, w, 104 + row * 52, pen(ink, row ? 1.2 : 3))),
    line(w * 0.48, 104, w * 0.48, h, pen(ink, 1.2)),
    worn(
      0.4,
      random,
      times(6, (row) =>
        placed(
          w * 0.24,
          142 + row * 52,
          text(
            `${random.whole(1, 28)} ${cycle(MONTHS, row * 2)
              .slice(0, 3)
              .toUpperCase()} 1964`,
            0,
            0,
            { face: 'gothic', size: 27, colour: cycle([red, navy, COLOURS.plum], row) },
          ),
          random.spread(4),
        ),
      ),
    ),
  );

export const envelopes = family({ category: 'envelopes', tags: 'mail post stationery' }, [
  flat(
    'Airmail envelope',
    'white',
    0.25,
    (w, h, random) =>
      airmailBorder(w, h, random) +
      rect(52, 56, 190, 58, navy) +
      text('BY AIR MAIL', 147, 97, { face: 'gothic', size: 30, colour: ivory }) +
      franked('biplane', red, random),
    'letter travel',
  ),
  flat(
    'Addressed envelope',
    'cream',
    0.6,
    (_, __, random) =>
      franked('swan', COLOURS.forest, random) + address(['The Occupier', 'Pear Tree Cottage', 'Fernhollow']),
    'letter',
  ),
  sealed('Cream envelope', 'cream', 'red', 'rose'),
  sealed('Kraft envelope', 'kraft', 'forest', 'fern'),
  sealed('Midnight envelope', 'navy', 'gold', 'moon'),
  opened('Love letter envelope', 'blush', 'hearts', 'rose', (random) =>
    placed(
      80,
      200,
      card(OUTLINES.box(520, 420), COLOURS.white, 0.15, random, DOCUMENTS.letter(520, 420, random)),
      -4,
    ),
  ),
  opened('Envelope of flowers', 'tea', 'ticking', 'sage', (random) =>
    (['fern', 'lavender', 'forget-me-not', 'cosmos', 'daisy'] as const)
      .map((plant, at) =>
        planted(plant, W / 2, 700, 660 - at * 36, random, (at % 2 ? 1 : -1) * (20 - at * 4)),
      )
      .join(''),
  ),
  opened('Open envelope', 'sage', 'rosebuds', 'rose', () => ''),
  flat(
    'Postcard',
    'ivory',
    0.45,
    (w, h, random) =>
      text('Post Card', 190, 88, { face: 'circus', size: 50, colour: sepia }) +
      flourish(190, 118, sepia, 0.8) +
      line(w * 0.54, 190, w * 0.54, h - 40, pen(sepia, 2)) +
      times(3, (row) => line(w * 0.58, 280 + row * 56, w - 36, 280 + row * 56, dashed(sepia, 2, 1, 6))) +
      franked('lighthouse', COLOURS.teal, random),
    'travel',
  ),
  flat(
    'Telegram',
    'butter',
    0.5,
    (w, _, random) =>
      text('TELEGRAM', w / 2, 100, { face: 'poster', size: 72, tracking: 0.1, colour: red }) +
      line(36, 130, w - 36, 130, pen(red, 5)) +
      ['ARRIVED SAFELY STOP', 'WEATHER GLORIOUS STOP', 'WISH YOU WERE HERE']
        .map((words, row) =>
          placed(
            w / 2,
            206 + row * 80,
            shadowed(rect(-270, -30, 540, 56, COLOURS.white)) +
              text(words, 0, 12, { face: 'typewriter', size: 38 }),
            random.spread(2),
          ),
        )
        .join(''),
  ),
  flat('Index card', 'white', 0.2, ruledCard(' ', ink), 'notes lined'),
  flat(
    'Recipe card',
    'ivory',
    0.35,
    (w, h, random) => ruledCard('Recipe', red)(w, h, random) + engraving('whisk', w - 70, 52, 70, red),
    'cooking',
  ),
  { title: 'Library card', tags: 'book due date', size: [400, 620], draw: libraryCard },
  {
    title: 'Library pocket',
    tags: 'book tuck',
    size: [460, 700],
    draw: (w, h, random) =>
      placed(34, 14, libraryCard(400, 620, random), -2) +
      shadowed(
        card(
          `M0 330H${w / 2 - 60}a60 52 0 0 0 120 0H${w}V${h}H0Z`,
          manila,
          0.5,
          random,
          text('Reading Room', w / 2, 500, { face: 'antique', size: 54 }),
          flourish(w / 2, 546, ink),
          text('Kindly keep this card in its pocket', w / 2, 620, { face: 'italic', size: 28 }),
        ),
      ),
  },
  {
    title: 'String-tie envelope',
    tags: 'coin kraft',
    size: [400, 620],
    draw: (w, h, random) =>
      card(OUTLINES.box(w, h), COLOURS.kraft, 0.3, random) +
      shadowed(card(`M0 0H${w}L${w - 44} 170H44Z`, lighter(COLOURS.kraft, 0.08), 0.3, random)) +
      shadowed(
        path('M176 110L224 260M224 110L176 260Q150 360 250 420T280 520', pen(ivory, 5)),
        ...[104, 264].map(
          (y) => circle(w / 2, y, 38, COLOURS.wine) + circle(w / 2, y, 8, pen(COLOURS.butter, 5)),
        ),
      ),
  },
  {
    title: 'Address file card',
    tags: 'index tab',
    size: [640, 420],
    draw: (w, h, random) =>
      punched(
        card(
          `M0 50H40L60 0H230L250 50H${w}V${h}H0Z`,
          COLOURS.mint,
          0.3,
          random,
          times(5, (row) => line(36, 120 + row * 50, w - 36, 120 + row * 50, pen(COLOURS.teal, 1.3))),
        ),
        [-70, 70]
          .map(
            (x) => rect(w / 2 + x - 16, h - 62, 32, 40, HOLE, 12) + rect(w / 2 + x - 7, h - 30, 14, 30, HOLE),
          )
          .join(''),
      ),
  },
]);
