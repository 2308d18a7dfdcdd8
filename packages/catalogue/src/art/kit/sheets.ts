import { paper } from './finishes';
import { cornersOf, OUTLINES, torn } from './outlines';
import { COLOURS } from './palette';
import type { Random } from './random';
import { clipped, path, type Point } from './svg';

/** Card cut to an outline, printed and aged. */
export const card = (
  outline: string,
  ground: string,
  age: number,
  random: Random,
  ...printing: string[]
): string => paper(age, random, path(outline, ground), clipped(outline, ...printing));

export interface Tear {
  corners(width: number, height: number): Point[];
  /** How deep each side is torn, clockwise from the top. */
  depths: number[];
}

export const TEARS = {
  all: { corners: cornersOf, depths: [34] },
  ends: { corners: cornersOf, depths: [36, 0] },
  spine: { corners: cornersOf, depths: [0, 0, 0, 36] },
  foot: { corners: cornersOf, depths: [0, 0, 52, 0] },
  corner: {
    corners: (w, h) => [
      [0, 0],
      [w, 0],
      [w * 0.7, h * 0.62],
      [0, h],
    ],
    depths: [0, 40, 40, 0],
  },
  shard: {
    corners: (w, h) => [
      [w * 0.1, h * 0.06],
      [w * 0.86, 0],
      [w, h * 0.58],
      [w * 0.8, h],
      [0, h * 0.9],
    ],
    depths: [32],
  },
} satisfies Record<string, Tear>;

export type TearName = keyof typeof TEARS;

/** Torn paper shows a pale core along the tear. */
export function tornSheet(
  w: number,
  h: number,
  tear: Tear,
  ground: string,
  age: number,
  random: Random,
  ...printing: string[]
): string {
  const edge = (share: number) =>
    torn(
      tear.corners(w, h),
      tear.depths.map((depth) => depth * share),
      random,
    );
  const core = paper(0.06, random, path(edge(0.55), COLOURS.ivory));
  // A tear that meets a cut side at a sharp angle would wander past it.
  return clipped(OUTLINES.box(w, h), core, card(edge(1), ground, age, random, ...printing));
}
