import type { Placement } from '@junk-journal/records';
import { boxAround, boxCorners, type Box, type Point } from './box';

/** In SVG's order: x' = ax + cy + e, y' = bx + dy + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const UNMOVED: Matrix = [1, 0, 0, 1, 0, 0];

/** From an element's own coordinates to the page's: flip, scale, rotate, then move. */
export function placementMatrix({ x, y, scale, rotation, flipped }: Placement): Matrix {
  'worklet';
  const radians = (rotation * Math.PI) / 180;
  const cos = Math.cos(radians) * scale;
  const sin = Math.sin(radians) * scale;
  const mirror = flipped ? -1 : 1;
  return [cos * mirror, sin * mirror, -sin, cos, x, y];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  'worklet';
  const det = a * d - b * c;
  return [d / det, -b / det, -c / det, a / det, (c * f - d * e) / det, (b * e - a * f) / det];
}

export function applyMatrix([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  'worklet';
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function localToPage(placement: Placement, point: Point): Point {
  'worklet';
  return applyMatrix(placementMatrix(placement), point);
}

export function pageToLocal(placement: Placement, point: Point): Point {
  'worklet';
  return applyMatrix(invertMatrix(placementMatrix(placement)), point);
}

/** The upright page box around a box in an element's own coordinates. */
export function placedBounds(placement: Placement, box: Box): Box {
  'worklet';
  const matrix = placementMatrix(placement);
  return boxAround(boxCorners(box).map((corner) => applyMatrix(matrix, corner)));
}
