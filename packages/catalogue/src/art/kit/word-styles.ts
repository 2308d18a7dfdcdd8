import type { Design } from '../piece';
import { bordered, dry, paper, raised, shadowed } from './finishes';
import { centredText } from './lettering';
import { cornersOf, torn } from './outlines';
import { COLOURS, darker, inkOn, lighter } from './palette';
import { card, TEARS, tornSheet } from './sheets';
import { line, mirrored, path, pen, placed, rect, room } from './svg';

export type WordStyle = (words: string, colour: string) => Pick<Design, 'size' | 'draw'>;

// Sizes come from a count of the letters, so that listing the catalogue opens no font.
const span = (words: string, perLetter: number, padding: number) => words.length * perLetter + padding;

export const ribbonBanner = (w: number, colour: string): string =>
  placed(
    w / 2,
    0,
    mirrored(
      path(`M${w / 2 - 110} 40H${w / 2}l-36 55l36 55H${w / 2 - 110}Z`, darker(colour, 0.14)) +
        path(`M${w / 2 - 110} 150l50-36h-50Z`, darker(colour, 0.45)),
    ),
  ) + shadowed(rect(60, 4, w - 120, 112, colour));

export const WORD_STYLES = {
  typed: (words, colour) => ({
    size: [span(words, 31, 90), 120],
    draw: (w, h, random) =>
      card(
        torn(cornersOf(w, h), [5, 16], random),
        lighter(colour, 0.72),
        0.3,
        random,
        centredText(words.toLowerCase(), w / 2, h / 2, { face: 'typewriter', size: 56, fit: w - 60 }),
      ),
  }),
  embossed: (words, colour) => ({
    size: [span(words, 42, 90), 104],
    draw: (w, h) =>
      raised(2, path(`M10 0H${w}L${w - 10} ${h}H0Z`, darker(colour, 0.3))) +
      raised(
        1.5,
        centredText(words.toUpperCase(), w / 2, h / 2, {
          face: 'gothic',
          size: 58,
          tracking: 0.24,
          colour: COLOURS.white,
          fit: w - 60,
        }),
      ),
  }),
  script: (words, colour) => ({
    size: [span(words, 52, 190), 260],
    draw: (w, h, random) =>
      paper(
        0.08,
        random,
        bordered(
          bordered(
            room(0, 0, w, h) +
              centredText(words, w / 2, h / 2, {
                face: 'script',
                size: 164,
                colour: darker(colour, 0.4),
                fit: w - 80,
              }),
          ),
        ),
      ),
  }),
  painted: (words, colour) => ({
    size: [span(words, 42, 200), 210],
    draw: (w, h, random) =>
      dry(random, rect(40, 34, w - 80, h - 68, lighter(colour, 0.4), 40)) +
      centredText(words, w / 2, h / 2, { face: 'hand', size: 112, fit: w - 130 }),
  }),
  banner: (words, colour) => ({
    size: [span(words, 34, 240), 154],
    draw: (w, _, random) =>
      paper(
        0.25,
        random,
        ribbonBanner(w, colour),
        centredText(words, w / 2, 60, { face: 'antique', size: 66, colour: inkOn(colour), fit: w - 170 }),
      ),
  }),
  torn: (words, colour) => ({
    size: [span(words, 40, 130), 200],
    draw: (w, h, random) =>
      tornSheet(
        w,
        h,
        TEARS.all,
        colour,
        0.3,
        random,
        centredText(words, w / 2, h / 2 - 4, {
          face: 'poster',
          size: 76,
          colour: inkOn(colour),
          fit: w - 110,
        }),
        line(70, h - 50, w - 70, h - 50, pen(inkOn(colour), 1.5)),
      ),
  }),
} satisfies Record<string, WordStyle>;

export type WordStyleName = keyof typeof WORD_STYLES;

export const WORD_COLOURS = [
  COLOURS.rose,
  COLOURS.sage,
  COLOURS.mustard,
  COLOURS.blue,
  COLOURS.rust,
  COLOURS.teal,
  COLOURS.plum,
];
