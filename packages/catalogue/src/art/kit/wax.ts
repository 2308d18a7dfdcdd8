import { raised } from './finishes';
import { blob } from './outlines';
import { darker, lighter } from './palette';
import type { Random } from './random';
import { around, circle, path } from './svg';

/** About the origin, 340 across. `emblem` draws the relief in the colour that it is given. */
export function waxSeal(colour: string, emblem: (relief: string) => string, random: Random): string {
  const relief = lighter(colour, 0.16);
  return (
    raised(9, path(blob(160, 0.08, random, [0, 0], 15), colour)) +
    raised(-7, circle(0, 0, 122, darker(colour, 0.16))) +
    raised(
      2,
      around(44, () => circle(0, -105, 3.6, relief)),
      emblem(relief),
    )
  );
}
