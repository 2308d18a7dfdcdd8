import { family, type Design } from '../piece';
import { centredText, text } from '../kit/lettering';
import { OUTLINES, torn, cornersOf } from '../kit/outlines';
import { COLOURS, darker } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { MONTHS, WEEKDAYS } from '../kit/prose';
import { cycle } from '../kit/random';
import { card } from '../kit/sheets';
import { circle, HOLE, path, pen, punched, range, rect } from '../kit/svg';
import { WORD_COLOURS, WORD_STYLES, type WordStyleName } from '../kit/word-styles';

const lettered = (names: string[], style: WordStyleName, tags: string, premium = false) =>
  names.map((name, at): Design => ({
    title: `${name}, ${style}`,
    tags,
    premium,
    ...WORD_STYLES[style](name, cycle(WORD_COLOURS, at)),
  }));

// prettier-ignore
const IN_SEASON: PlantName[] = [
  'fir sprig', 'mimosa', 'cherry blossom', 'bluebell', 'lily of the valley', 'wild rose', 'lavender', 'poppy', 'wheat', 'oak twig', 'copper beech', 'winter berry',
];

const monthCard = (month: string, at: number): Design => ({
  title: `${month} card`,
  tags: `month botanical ${cycle(IN_SEASON, at)}`,
  premium: true,
  size: [380, 560],
  draw: (w, h, random) =>
    card(
      OUTLINES.arch(w, h),
      COLOURS.cream,
      0.3,
      random,
      path(OUTLINES.arch(w, h, 18), pen(COLOURS.sepia, 2)),
      planted(cycle(IN_SEASON, at), w / 2, h - 120, 390, random),
      centredText(month, w / 2, h - 74, { face: 'antique', size: 58, fit: w - 80 }),
    ),
});

const calendarLeaf = (day: number): Design => ({
  title: `Day ${day}`,
  tags: 'number tear-off',
  premium: false,
  size: [280, 320],
  draw: (w, h, random) =>
    punched(
      card(
        torn(cornersOf(w, h), [12, 0, 0, 0], random),
        COLOURS.ivory,
        0.3,
        random,
        rect(0, 0, w, 78, darker(cycle(WORD_COLOURS, day - 1), 0.1)),
        text(`${day}`, w / 2, 262, { face: 'poster', size: 190 }),
      ),
      circle(70, 44, 11, HOLE) + circle(w - 70, 44, 11, HOLE),
    ),
});

export const dates = family({ category: 'dates', tags: 'date calendar diary' }, [
  ...lettered(WEEKDAYS, 'painted', 'weekday week'),
  ...MONTHS.map(monthCard),
  ...lettered(WEEKDAYS, 'typed', 'weekday week'),
  ...lettered(MONTHS, 'script', 'month'),
  ...lettered(WEEKDAYS, 'embossed', 'weekday week', true),
  ...lettered(MONTHS, 'banner', 'month', true),
  ...range(31).map((at) => calendarLeaf(at + 1)),
]);
