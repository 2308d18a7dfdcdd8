import { heart, leaf, star } from './outlines';
import { COLOURS, darker, lighter } from './palette';
import type { Random } from './random';
import {
  around,
  circle,
  dashed,
  ellipse,
  grid,
  line,
  mirrored,
  path,
  pen,
  placed,
  rect,
  times,
  tint,
} from './svg';

/** A repeat in one ink that covers a box; the ground is the caller's. */
export type Print = (width: number, height: number, ink: string, random: Random) => string;

/** Half-drop repeat of a motif drawn about the origin. */
export const repeat =
  (step: number, motif: (ink: string, random: Random, index: number) => string, toss = 0): Print =>
  (w, h, ink, random) =>
    grid(w / step + 1, h / (step * 0.6) + 1, (column, row) =>
      placed(
        (column + (row % 2) / 2) * step,
        row * step * 0.6,
        motif(ink, random, column + row),
        random.spread(toss),
      ),
    );

const bands = (w: number, h: number, step: number, width: number, ink: string, opacity: number, shift = 0) =>
  times(w / step, (at) => rect(at * step + shift, 0, width, h, tint(ink, opacity))) +
  times(h / step, (at) => rect(0, at * step + shift, w, width, tint(ink, opacity)));

const rows =
  (step: number, unit: string, span: number, weight: number): Print =>
  (w, h, ink) =>
    times(h / step + 2, (row) =>
      path(`M0 ${row * step}${unit.repeat(Math.ceil(w / span))}`, pen(ink, weight)),
    );

const sprig = (ink: string) =>
  line(0, 24, 0, -14, pen(ink, 2)) +
  placed(0, -12, path(leaf(18, 7), ink)) +
  times(3, (at) => mirrored(placed(0, 18 - at * 12, path(leaf(19, 7), ink), 52)));

export const PRINTS = {
  plain: () => '',
  gingham: (w, h, ink) => bands(w, h, 48, 24, ink, 0.45),
  tartan: (w, h, ink) =>
    bands(w, h, 110, 44, ink, 0.45) +
    bands(w, h, 110, 3, COLOURS.butter, 0.8, 75) +
    bands(w, h, 110, 7, ink, 0.6, 19),
  grid: (w, h, ink) => bands(w, h, 28, 1.6, ink, 0.65, 8),
  polka: repeat(54, (ink) => circle(0, 0, 9, ink)),
  pindot: repeat(24, (ink) => circle(0, 0, 2.6, ink)),
  candy: (w, h, ink) => times((w + h) / 56 + 1, (at) => path(`M${at * 56} 0h26l${-h} ${h}h-26Z`, ink)),
  ticking: (w, h, ink) =>
    times(w / 56, (at) => [0, 9, 25].map((x) => rect(at * 56 + x, 0, x === 9 ? 12 : 3.5, h, ink)).join('')),
  chevron: rows(30, 'l24-20l24 20', 48, 8),
  waves: rows(22, 'q15-16 30 0t30 0', 60, 3.5),
  scallop: repeat(56, (ink) => path('M-28 0a28 30 0 0 0 56 0M-17 4a17 18 0 0 0 34 0', pen(ink, 2.4))),
  harlequin: (w, h, ink) =>
    grid(w / 50 + 1, h / 76 + 1, (column, row) =>
      path(`M${column * 50} ${row * 76 - 38}l25 38l-25 38l-25-38Z`, ink),
    ),
  chequer: (w, h, ink) =>
    grid(w / 32, h / 32, (x, y) => ((x + y) % 2 ? rect(x * 32, y * 32, 32, 32, ink) : '')),
  hearts: repeat(62, (ink) => path(heart(12), ink), 22),
  stars: repeat(
    58,
    (ink, random) => (random.whole(0, 2) ? path(star(5, 12, 5), ink) : circle(0, 0, 3, ink)),
    40,
  ),
  moons: repeat(
    72,
    (ink, _, at) => path(at % 2 ? star(4, 11, 3) : 'M4-16a16 16 0 1 0 11 22a13 13 0 0 1-11-22Z', ink),
    25,
  ),
  daisies: repeat(
    78,
    (ink) => around(9, () => ellipse(0, -13, 4.2, 9, ink)) + circle(0, 0, 5.5, COLOURS.mustard),
    40,
  ),
  sprigs: repeat(80, sprig, 70),
  rosebuds: repeat(
    86,
    (ink) =>
      mirrored(placed(3, 5, path(leaf(27, 11), COLOURS.olive), 125)) +
      around(5, () => circle(0, -7, 9, ink)) +
      path('M0 0q4-4 5 2t-8 4t-3-11t14-2', pen(darker(ink, 0.35), 1.8)) +
      circle(28, -18, 2.5, lighter(ink, 0.2)),
    180,
  ),
  cherries: repeat(
    84,
    (ink) =>
      path('M-10 6Q-6-12 4-20Q6-6 11 9', pen(COLOURS.olive, 2.2)) +
      circle(-10, 10, 9, ink) +
      circle(11, 13, 9, ink),
    35,
  ),
  crosses: repeat(44, (ink) => path('M-7-7L7 7M7-7L-7 7', pen(ink, 3.4))),
  stitches: (w, h, ink) =>
    times(h / 22, (row) => line(-(row % 2) * 13, 12 + row * 22, w, 12 + row * 22, dashed(ink, 3, 14, 12))),
  rainbows: repeat(88, (ink) =>
    [ink, COLOURS.mustard, COLOURS.sage]
      .map((colour, at) => path(`M${at * 8 - 25} 12a1 1 0 0 1 ${50 - at * 16} 0`, pen(colour, 5)))
      .join(''),
  ),
  terrazzo: (w, h, ink, random) =>
    times((w * h) / 1100, () =>
      placed(
        random.between(0, w),
        random.between(0, h),
        path('M-8-5L3-9L10 2L-2 8Z', random.pick([ink, ink, COLOURS.mustard, COLOURS.sage, COLOURS.blush])),
        random.spread(180),
        random.between(0.3, 1.4),
      ),
    ),
} satisfies Record<string, Print>;

export type PrintName = keyof typeof PRINTS;
