import { getStrokeOutlinePoints } from 'perfect-freehand';
import { boxAround, type Point } from '../geometry/box';
import { chance, drift } from '../geometry/noise';
import { circlePath, polygonPath, polylinePath } from '../geometry/path-data';
import type { Coat, Sample } from './brush';

interface Nib {
  /** The line's width at middling pressure, as a share of the brush size. */
  width: number;
  /** How much pressure changes the width, from 0 to 1. */
  thinning: number;
  /** How much the width wavers by itself, as a share of it. */
  waver?: number;
}

/** The outline of a round nib. */
export function roundNib({ width, thinning, waver = 0 }: Nib): Coat['trace'] {
  return (samples, { size, seed }) => {
    // The outline's radius is `size` times `pressure` at full thinning, so each sample names its own.
    const radiusAt = ({ pressure, distance }: Sample) =>
      width *
      (0.5 + thinning * (pressure - 0.5)) *
      (1 + waver * drift(seed + Math.round(width * 100), distance / (3 + size * 0.3)));
    const [first] = samples;
    if (!first) return '';
    const extent = boxAround(samples);
    if (Math.max(extent.width, extent.height) < 1) return circlePath(first, radiusAt(first) * size * 1.1);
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
    return polygonPath(outline.map(([x, y]) => ({ x, y })));
  };
}

/** The centre line itself, for a coat with a `lineWidth`. */
export const centreLine: Coat['trace'] = (samples) => `${polylinePath(samples)}h.01`;

/** What a slanted, flat nib sweeps: each of its sides drags a four-cornered patch from sample to sample. */
export const chiselNib: Coat['trace'] = (samples, { size }) => {
  const corners = [
    { x: -0.05, y: -0.5 },
    { x: 0.27, y: -0.5 },
    { x: 0.05, y: 0.5 },
    { x: -0.27, y: 0.5 },
  ];
  const at = (centre: Point, index: number): Point => {
    const corner = corners[index % 4] ?? centre;
    return { x: centre.x + corner.x * size, y: centre.y + corner.y * size };
  };
  return samples
    .map((sample, index) => {
      const from = samples[index - 1] ?? sample;
      const [dx, dy] = [sample.x - from.x, sample.y - from.y];
      const leads = (side: number) => {
        const [a, b] = [at(from, side), at(from, side + 1)];
        return (b.y - a.y) * dx - (b.x - a.x) * dy > 0;
      };
      // The hull of the nib at both ends: leading sides lie at the far end, the others at the near one.
      const hull = corners.flatMap((_, side) => {
        const end = leads(side) ? sample : from;
        return [at(end, side), at(end, side + 1)];
      });
      return polygonPath(hull);
    })
    .join('');
};

interface Tuft {
  /** Tells one coat's hairs from another's. */
  name: number;
  count: number;
  /** How far from the centre line the outermost hair runs, as a share of the brush size. */
  spread: number;
  /** The share of the way for which a hair touches the paper. */
  contact: number;
}

const TAP_SWEEP = [-0.3, -0.15, 0, 0.15, 0.3];

/** A tap leaves a short dab, not a point. */
const dab = (tap: Sample, size: number): Sample[] =>
  TAP_SWEEP.map((along) => ({
    ...tap,
    x: tap.x + along * size * 0.8,
    y: tap.y - along * size * 0.6,
    distance: (along + 0.3) * size * 4,
    heading: { x: 0.8, y: -0.6 },
  }));

/** Hairs that run beside the centre line, lifting and landing as they go; for a coat with a `lineWidth`. */
export function bristles({ name, count, spread, contact }: Tuft): Coat['trace'] {
  return (stretch, { size, seed }) => {
    const tap = stretch.length === 1 ? stretch[0] : undefined;
    const samples = tap ? dab(tap, size) : stretch;
    const runs: Point[][] = [];
    for (let hair = 0; hair < count; hair++) {
      const own = seed + name * 1000 + hair * 13;
      const lane = ((hair + chance(own, 0)) / count) * 2 - 1;
      const reach = size * (1 + 2.5 * chance(own, 1));
      let run: Point[] | undefined;
      for (const { x, y, heading, pressure, distance } of samples) {
        if (drift(own, distance / reach) > contact * 2 - 1) {
          run = undefined;
          continue;
        }
        const sway = 0.07 * drift(own + 1, distance / size / 2);
        const aside = (lane + sway) * spread * size * (0.75 + 0.5 * pressure) * (tap ? 0.75 : 1);
        if (!run) runs.push((run = []));
        run.push({ x: x - heading.y * aside, y: y + heading.x * aside });
      }
    }
    return runs
      .filter((run) => run.length > 1)
      .map(polylinePath)
      .join('');
  };
}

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
