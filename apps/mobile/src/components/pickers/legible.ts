import { colord } from 'colord';
import { COLOUR_PALETTES } from './colour-palettes';

const LEGIBLE_GAP = 0.3;

/** The words' colour, unless it would be lost on a new ground. */
export function legibleOn(ground: string, colour: string): string {
  if (Math.abs(colord(ground).brightness() - colord(colour).brightness()) >= LEGIBLE_GAP) return colour;
  return colord(ground).isDark() ? COLOUR_PALETTES.Papers.Cream : COLOUR_PALETTES.Inks['Black ink'];
}
