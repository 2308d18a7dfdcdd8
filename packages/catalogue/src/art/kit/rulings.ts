import { COLOURS } from './palette';
import type { Print } from './prints';
import { circle, dashed, grid, line, pen, times } from './svg';

const across = (w: number, h: number, step: number, ink: string, weight = 1.6, top = step) =>
  times((h - top) / step, (row) =>
    line(0, top + row * step, w, top + row * step, pen(ink, weight, { opacity: 0.6 })),
  );
const down = (xs: number[], h: number, ink: string, weight = 1.6) =>
  xs.map((x) => line(x, 0, x, h, pen(ink, weight, { opacity: 0.6 }))).join('');
const steps = (length: number, step: number) =>
  Array.from({ length: length / step }, (_, at) => (at + 1) * step);

/** The printed lines of stationery. */
export const RULINGS = {
  blank: () => '',
  ruled: (w, h, ink) => across(w, h, 46, ink, 1.6, 92) + down([w * 0.14], h, COLOURS.red, 2),
  squared: (w, h, ink) => across(w, h, 36, ink, 1.3) + down(steps(w, 36), h, ink, 1.3),
  graph: (w, h, ink) =>
    across(w, h, 18, ink, 0.8) +
    down(steps(w, 18), h, ink, 0.8) +
    across(w, h, 90, ink, 2) +
    down(steps(w, 90), h, ink, 2),
  dotted: (w, h, ink) => grid(w / 36, h / 36, (x, y) => circle(18 + x * 36, 18 + y * 36, 2.2, ink)),
  ledger: (w, h, ink) =>
    across(w, h, 42, ink, 1.4, 126) +
    across(w, 90, 6, COLOURS.red, 1.8, 78) +
    down([w * 0.13, w * 0.13 + 6, w * 0.7, w * 0.7 + 6, w * 0.82, w * 0.91], h, COLOURS.red),
  staves: (w, h, ink) =>
    times((h - 80) / 124, (stave) => across(w, 130 + stave * 124, 14, ink, 1.8, 60 + stave * 124)),
  copybook: (w, h, ink) =>
    across(w, h, 84, ink, 2) +
    times(h / 84, (row) => line(0, 42 + row * 84, w, 42 + row * 84, dashed(COLOURS.rose, 1.4, 9))),
} satisfies Record<string, Print>;

export type RulingName = keyof typeof RULINGS;
