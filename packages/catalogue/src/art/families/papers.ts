import { family, PAGE, type Design, type Draw } from '../piece';
import { DOCUMENTS, type DocumentName } from '../kit/documents';
import { paper, worn } from '../kit/finishes';
import { cornerScroll, flourish } from '../kit/ornaments';
import { OUTLINES } from '../kit/outlines';
import { COLOURS, type Colour } from '../kit/palette';
import { planted } from '../kit/plants';
import { cancelWaves, datedMark } from '../kit/post';
import { PLACES } from '../kit/prose';
import { cycle } from '../kit/random';
import { RULINGS, type RulingName } from '../kit/rulings';
import { circle, faded, inCorners, line, path, pen, placed, rect, times } from '../kit/svg';

const { sepia, white } = COLOURS;

const sheet = (title: string, ground: Colour, age: number, printing: Draw, tags = ''): Design => ({
  title,
  tags: `${ground} ${tags}`,
  size: PAGE,
  draw: (w, h, random) => paper(age, random, rect(0, 0, w, h, COLOURS[ground]), printing(w, h, random)),
});

// prettier-ignore
const STATIONERY: [title: string, RulingName, ground: Colour, ink: Colour, age: number][] = [
  ['Tea-stained', 'blank', 'cream', 'ink', 0.6], ['Old ledger', 'ledger', 'cream', 'blue', 0.4], ['Parchment', 'blank', 'manila', 'ink', 1],
  ['Exercise book', 'ruled', 'ivory', 'blue', 0.25], ['Squared', 'squared', 'ivory', 'teal', 0.3], ['Engineer’s graph', 'graph', 'mint', 'forest', 0.2],
  ['Dotted kraft', 'dotted', 'kraft', 'ivory', 0.2], ['Blank music', 'staves', 'ivory', 'sepia', 0.35], ['Copybook', 'copybook', 'white', 'blue', 0.2],
  ['Legal pad', 'ruled', 'butter', 'teal', 0.12], ['Blueprint', 'graph', 'navy', 'sky', 0.1],
];

// prettier-ignore
const WRITTEN: [title: string, DocumentName, ground: Colour, age: number][] = [
  ['Love letter', 'letter', 'cream', 0.55], ['Diary', 'diary', 'ivory', 0.3], ['Typescript', 'typescript', 'ivory', 0.3], ['Manuscript', 'manuscript', 'manila', 0.8],
  ['Sheet music', 'music', 'cream', 0.5], ['Novel', 'novel', 'cream', 0.45], ['Dictionary', 'dictionary', 'ivory', 0.4], ['Newsprint', 'newspaper', 'cream', 0.3],
  ['Accounts', 'accounts', 'ivory', 0.45], ['Timetable', 'timetable', 'cream', 0.4], ['Field guide', 'flora', 'ivory', 0.4],
];

const crease = (x1: number, y1: number, x2: number, y2: number) =>
  line(x1, y1, x2, y2, pen(sepia, 14, { opacity: 0.05 })) +
  line(x1, y1, x2, y2, pen(sepia, 2, { opacity: 0.3 })) +
  line(x1 + 2, y1 + 2, x2 + 2, y2 + 2, pen(white, 2, { opacity: 0.7 }));

export const papers = family({ category: 'papers', noun: 'paper', tags: 'page background vintage' }, [
  ...STATIONERY.map(([title, ruling, ground, ink, age]) =>
    sheet(title, ground, age, (w, h) => RULINGS[ruling](w, h, COLOURS[ink]), 'writing'),
  ),
  ...WRITTEN.map(([title, document, ground, age]) =>
    sheet(
      title,
      ground,
      age,
      (w, h, random) => faded(0.8, placed(0, 0, DOCUMENTS[document](w / 1.25, h / 1.25, random), 0, 1.25)),
      'book text',
    ),
  ),
  sheet(
    'Folded',
    'ivory',
    0.35,
    (w, h) =>
      crease(w / 2, 0, w / 2 + 4, h) + crease(0, h / 3, w, h / 3 - 4) + crease(0, h * 0.67, w, h * 0.672),
    'creased',
  ),
  sheet(
    'Foxed',
    'ivory',
    0.4,
    (w, h, random) =>
      worn(
        0.9,
        random,
        times(220, () =>
          faded(
            random.between(0.08, 0.4),
            circle(
              random.between(0, w),
              random.between(0, h),
              2 + 16 * random.between(0, 1) ** 4,
              COLOURS.rust,
            ),
          ),
        ),
      ),
    'spotted',
  ),
  sheet(
    'Certificate',
    'ivory',
    0.35,
    (w, h) =>
      path(OUTLINES.box(w, h, 44), pen(sepia, 7)) +
      path(OUTLINES.box(w, h, 60), pen(sepia, 2)) +
      inCorners(w, h, placed(80, 80, cornerScroll(sepia), 0, 2.2)) +
      flourish(w / 2, 124, sepia, 1.7) +
      flourish(w / 2, h - 124, sepia, 1.7),
    'border ornate',
  ),
  sheet(
    'Postmarked',
    'tea',
    0.4,
    (w, h, random) =>
      faded(
        0.5,
        worn(
          0.7,
          random,
          times(12, (at) => {
            const ink = cycle([sepia, COLOURS.wine, COLOURS.navy], at);
            return placed(
              ((at % 3) * w) / 2.6 + random.spread(90),
              (Math.floor(at / 3) + 0.5) * (h / 4) + random.spread(90),
              datedMark(cycle(PLACES, at), `${at + 3} JUL`, 1912 + at, ink) +
                placed(156, 0, cancelWaves(at % 3, ink)),
              random.spread(40),
              0.9,
            );
          }),
        ),
      ),
    'mail parcel',
  ),
  sheet(
    'Herbarium',
    'ivory',
    0.35,
    (w, h, random) =>
      faded(0.12, DOCUMENTS.letter(w, h, random)) +
      planted('fern', 120, h + 20, 760, random, 8) +
      planted('cow parsley', 260, h + 10, 520, random, 10) +
      planted('ginkgo', w + 10, -20, 520, random, 215),
    'botanical',
  ),
]);
