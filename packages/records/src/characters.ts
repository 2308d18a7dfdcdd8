import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Characters are counted as a reader sees them. Hermes has no Intl.Segmenter, and device and server must agree.

/** The longest emoji takes 15 code units. Without a bound, one letter could carry any number of accents. */
const UNITS_PER_CHARACTER = 16;

export const fitsCharacters = (text: string, most: number): boolean =>
  text.length <= most || (text.length <= most * UNITS_PER_CHARACTER && countGraphemes(text) <= most);

/** The longest start of a text that fits, in whole characters. */
export function firstCharacters(text: string, most: number): string {
  let start = '';
  for (const character of splitGraphemes(text)) {
    if (!fitsCharacters(start + character, most)) break;
    start += character;
  }
  return start;
}
