import { cycle, type Random } from './random';
import { range, type Point } from './svg';

const written = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const halfway = (from: Point, to: Point): Point => [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];

export const polyline = (points: readonly Point[]): string => `M${points.map(written).join('L')}`;
export const polygon = (points: readonly Point[]): string => `${polyline(points)}Z`;

/** A closed curve that rounds off each point. */
function smooth(points: readonly Point[]): string {
  const curves = points.map(
    (point, at) => `Q${written(point)} ${written(halfway(point, cycle(points, at + 1)))}`,
  );
  return `M${written(halfway(cycle(points, points.length - 1), cycle(points, 0)))}${curves.join('')}Z`;
}

/** Clockwise from the top, `turn` being the share of a full circle. */
export const polar = (radius: number, turn: number, [x, y]: Point = [0, 0]): Point => [
  x + radius * Math.sin(turn * 2 * Math.PI),
  y - radius * Math.cos(turn * 2 * Math.PI),
];

export const ringOf = (count: number, radius: (index: number) => number, centre?: Point): Point[] =>
  range(count).map((index) => polar(radius(index), index / count, centre));

export const cornersOf = (w: number, h: number, inset = 0): Point[] => [
  [inset, inset],
  [w - inset, inset],
  [w - inset, h - inset],
  [inset, h - inset],
];

export const star = (points: number, outer: number, inner: number, centre?: Point): string =>
  polygon(ringOf(points * 2, (index) => (index % 2 ? inner : outer), centre));

/** About the origin, reaching `size` to each side. */
export const heart = (size: number): string =>
  `M0 ${size}C${-size * 1.7} ${-size * 0.1} ${-size * 0.7} ${-size * 1.35} 0 ${-size * 0.45}` +
  `C${size * 0.7} ${-size * 1.35} ${size * 1.7} ${-size * 0.1} 0 ${size}Z`;

/** A pointed leaf or petal that grows upward from the origin. */
export const leaf = (length: number, width: number): string =>
  `M0 0C${width} ${-length * 0.25} ${width * 0.7} ${-length * 0.7} 0 ${-length}` +
  `C${-width * 0.7} ${-length * 0.7} ${-width} ${-length * 0.25} 0 0Z`;

export const blob = (radius: number, wobble: number, random: Random, centre?: Point, lobes = 12): string =>
  smooth(ringOf(lobes, () => radius * (1 + random.spread(wobble)), centre));

/** Points about `step` apart along each side of a polygon. */
export const along = (corners: readonly Point[], step: number): Point[] =>
  corners.flatMap(([x, y], side) => {
    const [toX, toY] = cycle(corners, side + 1);
    const count = Math.max(1, Math.round(Math.hypot(toX - x, toY - y) / step));
    return range(count).map((at): Point => [x + ((toX - x) * at) / count, y + ((toY - y) * at) / count]);
  });

/** Joins clockwise points with outward arcs. */
export function scalloped(points: readonly Point[]): string {
  const arcs = points.map(([x, y], at) => {
    const next = cycle(points, at + 1);
    const radius = Math.hypot(next[0] - x, next[1] - y) * 0.54;
    return `A${radius} ${radius} 0 0 1 ${written(next)}`;
  });
  return `M${written(cycle(points, 0))}${arcs.join('')}Z`;
}

/** A clockwise polygon whose sides wander inward, each by up to its `depths` entry; 0 leaves a side cut. */
export const torn = (corners: readonly Point[], depths: readonly number[], random: Random): string =>
  polygon(
    corners.flatMap(([x, y], side) => {
      const [toX, toY] = cycle(corners, side + 1);
      const depth = cycle(depths, side);
      const length = Math.hypot(toX - x, toY - y);
      const [dx, dy] = [(toX - x) / length, (toY - y) / length];
      let [inward, drift] = [0.4, 0];
      // The sides stop short of a corner that their neighbours have torn away.
      const [start, end] = [
        cycle(depths, side + corners.length - 1) / 2,
        length - cycle(depths, side + 1) / 2,
      ];
      return range((end - start) / 5 + 1).map((at): Point => {
        drift = drift * 0.7 + random.spread(0.06) + (0.5 - inward) * 0.025;
        inward = Math.min(1, Math.max(0, inward + drift));
        const travelled = Math.min(end, start + at * 5);
        const offset = depth && inward * depth + random.spread(1.6);
        return [x + dx * travelled - dy * offset, y + dy * travelled + dx * offset];
      });
    }),
  );

const corneredBy =
  (size: number, join: (x: number, y: number) => string): Outline =>
  (w, h, i = 0) =>
    `M${i + size} ${i}H${w - i - size}${join(w - i, i + size)}V${h - i - size}${join(w - i - size, h - i)}` +
    `H${i + size}${join(i, h - i - size)}V${i + size}${join(i + size, i)}Z`;

/** Path data that fills a box, drawn `inset` inside it. */
export type Outline = (width: number, height: number, inset?: number) => string;

export const OUTLINES = {
  box: (w, h, i = 0) => polygon(cornersOf(w, h, i)),
  rounded: corneredBy(26, (x, y) => `A26 26 0 0 1 ${x} ${y}`),
  notched: corneredBy(30, (x, y) => `A30 30 0 0 0 ${x} ${y}`),
  octagon: corneredBy(42, (x, y) => `L${x} ${y}`),
  oval: (w, h, i = 0) =>
    `M${i} ${h / 2}a${w / 2 - i} ${h / 2 - i} 0 0 1 ${w - 2 * i} 0a${w / 2 - i} ${h / 2 - i} 0 0 1 ${2 * i - w} 0Z`,
  arch: (w, h, i = 0) => `M${i} ${h - i}V${w / 2}a${w / 2 - i} ${w / 2 - i} 0 0 1 ${w - 2 * i} 0V${h - i}Z`,
  pointed: (w, h, i = 0) =>
    `M${i * 1.2} ${h / 2}L${h * 0.3 + i * 0.6} ${i}H${w - h * 0.3 - i * 0.6}L${w - i * 1.2} ${h / 2}` +
    `L${w - h * 0.3 - i * 0.6} ${h - i}H${h * 0.3 + i * 0.6}Z`,
  plaque: (w, h, i = 0) => {
    const [left, right, top, low] = [i, w - i, i + 44, h - i - 44];
    return (
      `M${left} ${top + 26}q26 0 26-26H${w * 0.26}Q${w / 2} ${top - 86} ${w * 0.74} ${top}H${right - 26}q0 26 26 26` +
      `V${low - 26}q-26 0-26 26H${w * 0.74}Q${w / 2} ${low + 86} ${w * 0.26} ${low}H${left + 26}q0-26-26-26Z`
    );
  },
} satisfies Record<string, Outline>;

export type OutlineName = keyof typeof OUTLINES;
