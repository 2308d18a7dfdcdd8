import { getStrokeOutlinePoints } from 'perfect-freehand';
import { boxAround, type Point } from '../geometry/box';
import { drift } from '../geometry/noise';
import type { Coat, Sample } from './brush';

interface Nib {
  /** The line's width at middling pressure, as a share of the brush size. */
  width: number;
  /** How much pressure changes the width, from 0 to 1. */
  thinning: number;
  /** How much the width wavers by itself, as a share of it. */
  waver?: number;
}

const DOT_CORNERS = 48;

const dot = ({ x, y }: Point, radius: number): Point[] =>
  Array.from({ length: DOT_CORNERS }, (_, corner) => {
    const angle = (corner / DOT_CORNERS) * 2 * Math.PI;
    return { x: x + Math.cos(angle) * radius, y: y + Math.sin(angle) * radius };
  });

/** The outline of a round nib. */
export function roundNib({ width, thinning, waver = 0 }: Nib): Coat['trace'] {
  return (samples, { size, seed }) => {
    // The outline's radius is `size` times `pressure` at full thinning, so each sample names its own.
    const radiusAt = ({ pressure, distance }: Sample) =>
      width *
      (0.5 + thinning * (pressure - 0.5)) *
      (1 + waver * drift(seed + Math.round(width * 100), distance / (3 + size * 0.3)));
    const [first] = samples;
    if (!first) return [];
    const extent = boxAround(samples);
    if (Math.max(extent.width, extent.height) < 1) return [dot(first, radiusAt(first) * size * 1.1)];
    const outline = getStrokeOutlinePoints(
      samples.map((sample) => ({
        point: [sample.x, sample.y],
        pressure: radiusAt(sample),
        vector: [-sample.heading.x, -sample.heading.y],
        distance: 0,
        // Scaled up, since the library drops the last three units of a line as noise.
        runningLength: sample.distance * 100,
      })),
      { size, thinning: 1, smoothing: 0.05, simulatePressure: false, last: true },
    );
    return [outline.map(([x, y]) => ({ x, y }))];
  };
}

/** The centre line itself, for a coat with a `lineWidth`. Its end comes twice, so that a tap shows. */
export const centreLine: Coat['trace'] = (samples) => [[...samples, ...samples.slice(-1)]];

/** Clockwise, in shares of the brush size. */
const CHISEL_CORNERS = [
  { x: -0.05, y: -0.5 },
  { x: 0.27, y: -0.5 },
  { x: 0.05, y: 0.5 },
  { x: -0.27, y: 0.5 },
];

/** The corner of the chisel that lies furthest to the left of its travel. */
function leftCorner({ x, y }: Point): number {
  const reaches = CHISEL_CORNERS.map((corner) => corner.x * y - corner.y * x);
  return reaches.indexOf(Math.max(...reaches));
}

/** What a flat, slanted nib sweeps: one band for each stretch over which the same two corners are outermost. */
export const chiselNib: Coat['trace'] = (samples, { size }) => {
  const bands: { left: number; centres: Point[] }[] = [];
  samples.forEach((sample, index) => {
    const left = leftCorner(sample.heading);
    const band = bands.at(-1);
    if (band?.left === left) band.centres.push(sample);
    else bands.push({ left, centres: [samples[index - 1] ?? sample, sample] });
  });
  const track = (centres: Point[], corner: number) => {
    const offset = CHISEL_CORNERS[corner % 4] ?? { x: 0, y: 0 };
    return centres.map(({ x, y }) => ({ x: x + offset.x * size, y: y + offset.y * size }));
  };
  return bands.map(({ left, centres }) => [
    ...track(centres, left),
    ...track(centres.slice(-1), left + 1),
    ...track(centres, left + 2).reverse(),
    ...track(centres.slice(0, 1), left + 3),
  ]);
};

/** The same trace, moved down and right by a share of the brush size, as a shadow falls. */
export function shifted(share: number, trace: Coat['trace']): Coat['trace'] {
  return (samples, style) => {
    const by = share * style.size;
    return trace(
      samples.map((sample) => ({ ...sample, x: sample.x + by * 0.6, y: sample.y + by })),
      style,
    );
  };
}
