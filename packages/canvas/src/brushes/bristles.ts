import type { Point } from '../geometry/box';
import { chance, drift } from '../geometry/noise';
import type { Coat, Sample } from './brush';

interface Tuft {
  /** Tells one coat's hairs from another's. */
  name: number;
  count: number;
  /** How far from the centre line the outermost hair runs, as a share of the brush size. */
  spread: number;
  /** About the share of the way for which a hair touches the paper. */
  contact: number;
  /** How far a hair may lead or trail the brush, as a share of its size. It makes the ends ragged. */
  fray?: number;
}

/** A hair lifts where the line turns more sharply than this cosine, instead of cutting across the corner. */
const SHARPEST_TURN = 0.85;
const DAB_HEADING = { x: 0.8, y: -0.6 };

/** A tap leaves a short dab, not a point. */
const dab = (tap: Sample, size: number): Sample[] =>
  [-0.27, -0.18, -0.09, 0, 0.09, 0.18, 0.27].map((along) => ({
    ...tap,
    x: tap.x + along * size * DAB_HEADING.x,
    y: tap.y + along * size * DAB_HEADING.y,
    distance: (along + 0.27) * size * 1.5,
    heading: DAB_HEADING,
  }));

/** Hairs that run beside the centre line, lifting and landing as they go; for a coat with a `lineWidth`. */
export function bristles({ name, count, spread, contact, fray = 0 }: Tuft): Coat['trace'] {
  return (stretch, { size, seed }) => {
    const end = stretch.at(-1);
    const samples = end && end.distance < size / 5 ? dab(end, size) : stretch;
    const runs: Point[][] = [];
    for (let hair = 0; hair < count; hair++) {
      const own = seed + name * 7919 + hair * 131;
      const lane = ((hair + 0.2 + 0.6 * chance(own, -1)) / count) * 2 - 1;
      const reach = size * (0.8 + 2 * chance(own, -2));
      const lead = (2 * chance(own, -3) - 1) * fray * size * (1 - 0.6 * Math.abs(lane));
      let run: Point[] | undefined;
      samples.forEach(({ x, y, heading, pressure, distance }, index) => {
        const before = samples[index - 1]?.heading ?? heading;
        const touches = drift(own, distance / reach + 9 * chance(own, -4)) < contact * 2 - 1;
        if (!touches || before.x * heading.x + before.y * heading.y < SHARPEST_TURN) run = undefined;
        if (!touches) return;
        const sway = 0.08 * drift(own + 1, distance / size / 1.5);
        const aside = (lane + sway) * spread * size * (0.75 + 0.5 * pressure);
        if (!run) runs.push((run = []));
        run.push({
          x: x - heading.y * aside + heading.x * lead,
          y: y + heading.x * aside + heading.y * lead,
        });
      });
    }
    return runs.filter((run) => run.length > 1);
  };
}
