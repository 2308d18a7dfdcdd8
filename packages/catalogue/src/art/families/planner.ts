import { family, type Design, type Draw, type Size } from '../piece';
import { paper } from '../kit/finishes';
import { centredText, text } from '../kit/lettering';
import { heart, OUTLINES, polar, star } from '../kit/outlines';
import { COLOURS, darker, lighter, type Colour } from '../kit/palette';
import { PRINTS, type PrintName } from '../kit/prints';
import { WEEKDAYS } from '../kit/prose';
import { cycle } from '../kit/random';
import { card } from '../kit/sheets';
import {
  around,
  circle,
  dashed,
  faded,
  grid,
  line,
  path,
  pen,
  placed,
  rect,
  times,
  type Attributes,
} from '../kit/svg';
import { ribbonBanner } from '../kit/word-styles';

const { ink, white } = COLOURS;
const fine = pen(COLOURS.sepia, 2.4);

const panel = (title: string, tags: string, size: Size, colour: Colour, body: Draw): Design => ({
  title,
  tags,
  size,
  draw: (w, h, random) =>
    card(
      OUTLINES.rounded(w, h),
      white,
      0.12,
      random,
      rect(0, 0, w, 84, lighter(COLOURS[colour], 0.25)),
      centredText(title, w / 2, 44, { face: 'hand', size: 56, fit: w - 50 }),
      placed(0, 84, body(w, h - 84, random)),
    ),
});

const listOf =
  (bullet: (row: number) => string, indent = 92): Draw =>
  (w, h) =>
    times(
      Math.floor((h - 30) / 66),
      (row) =>
        placed(50, 50 + row * 66, bullet(row)) +
        line(indent, 68 + row * 66, w - 32, 68 + row * 66, dashed(COLOURS.grey, 2.4, 1, 8)),
    );
const rowOf =
  (count: number, mark: (index: number) => string): Draw =>
  (w, h) =>
    times(count, (at) => placed(30 + ((at + 0.5) * (w - 60)) / count, h / 2, mark(at)));
const small = (words: string | number, x = 0, y = 0) =>
  centredText(`${words}`, x, y, { face: 'gothic', size: 24, colour: COLOURS.sepia });

const weekGrid =
  (rows: number, left: number, cell: (step: number) => string): Draw =>
  (w, h) => {
    const step = (w - left - 24) / 7;
    return (
      times(7, (day) => small(cycle(WEEKDAYS, day).charAt(0), left + (day + 0.5) * step, 36)) +
      grid(7, rows, (day, row) =>
        placed(left + (day + 0.5) * step, 64 + ((row + 0.5) * (h - 88)) / rows, cell(step)),
      )
    );
  };

const face = (at: number) =>
  circle(0, 0, 40, {
    ...fine,
    fill: lighter(cycle([COLOURS.blue, COLOURS.lilac, COLOURS.sage, COLOURS.butter, COLOURS.peach], at), 0.3),
  }) +
  circle(-14, -9, 4, ink) +
  circle(14, -9, 4, ink) +
  path(`M-17 ${19 - at * 2.5}q17 ${(at - 2) * 11} 34 0`, pen(ink, 3.4));

const sticky = (title: string, colour: Colour, print: PrintName): Design => ({
  title: `${title} sticky note`,
  tags: 'memo blank',
  size: [460, 460],
  draw: (w, h, random) =>
    card(
      `M0 0H${w}V${h - 70}L${w - 70} ${h}H0Z`,
      COLOURS[colour],
      0.1,
      random,
      PRINTS[print](w, h, darker(COLOURS[colour], 0.14), random),
      faded(0.05, rect(0, 0, w, 70, ink)),
    ) + path(`M${w} ${h - 70}L${w - 70} ${h}q10-36-2-70q36 10 72 0Z`, lighter(COLOURS[colour], 0.5)),
});

const marker = (
  title: string,
  size: Size,
  outline: string,
  colour: Colour,
  trim: Attributes = pen('none', 0),
): Design => ({
  title,
  tags: 'marker blank',
  size,
  draw: (_, __, random) => card(outline, COLOURS[colour], 0.2, random, path(outline, trim)),
});

export const planner = family({ category: 'planner', tags: 'bullet journal bujo plan' }, [
  sticky('Yellow', 'butter', 'plain'),
  sticky('Squared', 'mint', 'grid'),
  sticky('Dotted', 'blush', 'pindot'),
  panel(
    'Checklist',
    'to do tasks',
    [440, 600],
    'sage',
    listOf(() => rect(-16, -16, 32, 32, fine, 5)),
  ),
  panel(
    'Grateful for',
    'gratitude list',
    [540, 330],
    'rose',
    listOf(() => path(heart(16), COLOURS.rose)),
  ),
  panel(
    'Top three',
    'priorities list',
    [540, 330],
    'mustard',
    listOf((row) => circle(0, 0, 21, fine) + small(row + 1)),
  ),
  panel(
    'This week',
    'weekly schedule meals',
    [480, 600],
    'sky',
    listOf((row) => small(cycle(WEEKDAYS, row).slice(0, 3).toUpperCase(), 4), 100),
  ),
  panel(
    'Habit tracker',
    'week routine',
    [660, 440],
    'lilac',
    (w, h, random) =>
      weekGrid(5, 240, () => circle(0, 0, 17, fine))(w, h, random) +
      times(5, (row) => line(30, 108 + row * 53.6, 224, 108 + row * 53.6, pen(COLOURS.grey, 2))),
  ),
  panel(
    'This month',
    'calendar grid',
    [560, 560],
    'peach',
    weekGrid(6, 24, (step) => rect(-step / 2 + 3, -29, step - 6, 58, pen(COLOURS.grey, 2), 6)),
  ),
  panel(
    'Water',
    'tracker drink',
    [620, 210],
    'sky',
    rowOf(8, () => path('M0-34C12-12 23 0 23 13a23 23 0 0 1-46 0C-23 0-12-12 0-34Z', pen(COLOURS.blue, 3))),
  ),
  panel('Feeling', 'mood tracker', [560, 220], 'blush', rowOf(5, face)),
  panel(
    'Rating',
    'stars review book film',
    [520, 210],
    'butter',
    rowOf(5, () => path(star(5, 38, 17), pen(COLOURS.gold, 3.4))),
  ),
  panel(
    'Hours of sleep',
    'tracker night',
    [620, 210],
    'lilac',
    rowOf(8, (at) => circle(0, 0, 28, fine) + small(at + 3)),
  ),
  panel(
    'Books read',
    'reading log shelf',
    [620, 400],
    'tea',
    (w, h, random) =>
      times(10, (at) =>
        placed(
          90 + at * 54,
          h - 40,
          rect(0, 0, 48, random.between(160, 240), fine, 4) + line(0, 26, 48, 26, fine),
          180,
        ),
      ) + line(24, h - 37, w - 24, h - 37, pen(COLOURS.sepia, 6)),
  ),
  {
    title: 'Month wheel',
    tags: 'habit mood tracker round',
    size: [600, 600],
    draw: (w, h, random) =>
      card(
        OUTLINES.oval(w, h),
        white,
        0.12,
        random,
        placed(
          w / 2,
          h / 2,
          times(4, (ring) => circle(0, 0, 124 + ring * 40, fine)) +
            around(31, () => line(0, -124, 0, -244, fine)) +
            times(31, (day) => small(day + 1, ...polar(268, (day + 0.5) / 31))) +
            text('My month', 0, 16, { face: 'hand', size: 56 }),
        ),
      ),
  },
  {
    title: 'Blank banner',
    tags: 'header title ribbon',
    size: [680, 154],
    draw: (w, _, random) => paper(0.3, random, ribbonBanner(w, COLOURS.cream)),
  },
  marker('Page flag', [380, 120], 'M0 0H380L330 60L380 120H0Z', 'rose'),
  marker('Arrow flag', [380, 150], 'M0 36H280V0L380 75L280 150V114H0Z', 'teal'),
  marker(
    'Index tab',
    [380, 150],
    'M0 150V110Q36 110 44 40Q48 0 90 0H290Q332 0 336 40Q344 110 380 110V150Z',
    'manila',
  ),
  marker('Hanging pennant', [280, 380], 'M0 0H280V290L140 380L0 290Z', 'sage', pen(COLOURS.ivory, 26)),
  marker(
    'Speech bubble',
    [480, 380],
    'M70 0H410Q480 0 480 70V230Q480 300 410 300H190L90 380L110 300H70Q0 300 0 230V70Q0 0 70 0Z',
    'white',
    pen(ink, 12),
  ),
]);
