import { leaf, polyline } from './outlines';
import { darker, lighter } from './palette';
import type { Random } from './random';
import { around, circle, line, path, pen, placed, range, times, type Point } from './svg';

export interface Stem {
  drawn: string;
  /** Attaches a part that grows upward from its origin, `share` of the way from root to tip. */
  at(share: number, part: string, degrees?: number, scale?: number): string;
  /** Attaches `count` parts between two shares; `side` alternates between 1 and -1. */
  row(count: number, from: number, to: number, part: (side: number, progress: number) => string): string;
}

/** Grows upward from the origin, its tip `bend` to one side. */
export function stem(length: number, bend: number, colour: string, width = 5): Stem {
  const point = (share: number): Point => [bend * share * share, -length * share];
  const at: Stem['at'] = (share, part, degrees = 0, scale = 1) =>
    placed(...point(share), part, degrees + (Math.atan2(2 * bend * share, length) * 180) / Math.PI, scale);
  return {
    drawn: path(polyline(range(17).map((step) => point(step / 16))), pen(colour, width)),
    at,
    row: (count, from, to, part) =>
      times(count, (index) => {
        const progress = index / (count - 1);
        return at(from + (to - from) * progress, part(index % 2 ? 1 : -1, progress));
      }),
  };
}

export const turned = (degrees: number, part: string, scale = 1): string =>
  placed(0, 0, part, degrees, scale);

/** No two leaves or petals dry to the same colour. */
export const varied = (colour: string, random: Random, reach = 0.2): string =>
  random.pick([lighter, darker])(colour, random.between(0, reach));

export const veinedLeaf = (length: number, width: number, colour: string): string => {
  const vein = pen(lighter(colour, 0.35), Math.max(1, length / 90), { opacity: 0.8 });
  const ribs = times(length > 70 ? 4 : 0, (rib) => {
    const [y, reach] = [-length * (0.16 + rib * 0.16), width * (0.46 - rib * 0.06)];
    return path(`M${-reach} ${y - length * 0.14}L0 ${y}L${reach} ${y - length * 0.14}`, vein);
  });
  return path(leaf(length, width), colour) + line(0, 0, 0, -length * 0.9, vein) + ribs;
};

/** Narrow at the origin and blunt at the tip. */
export const petal = (length: number, width: number, colour: string): string =>
  path(
    `M0 0C${width} ${-length * 0.5} ${width} ${-length} 0 ${-length}C${-width} ${-length} ${-width} ${-length * 0.5} 0 0Z`,
    {
      fill: colour,
      'fill-opacity': 0.93,
      stroke: darker(colour, 0.22),
      'stroke-width': 0.9,
    },
  ) +
  times(length > 45 ? 5 : 0, (vein) =>
    line(0, 0, (vein - 2) * width * 0.22, -length * 0.8, pen(darker(colour, 0.4), 1, { opacity: 0.3 })),
  );

export interface Bloom {
  petals: number;
  length: number;
  width: number;
  colour: string;
  eye: string;
  eyeSize: number;
}

export const bloom = ({ petals, length, width, colour, eye, eyeSize }: Bloom, random: Random): string =>
  around(petals, () =>
    turned(
      random.spread(50 / petals),
      petal(length * random.between(0.88, 1.05), width, varied(colour, random, 0.12)),
    ),
  ) +
  circle(0, 0, eyeSize, eye) +
  times(eyeSize > 10 ? eyeSize * 3 : 0, (seed) =>
    turned(seed * 137.5, circle(0, eyeSize * Math.sqrt(seed / (eyeSize * 3)), 2.2, varied(eye, random, 0.5))),
  );
