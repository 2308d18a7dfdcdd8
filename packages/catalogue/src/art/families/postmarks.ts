import { family, type Design } from '../piece';
import { worn } from '../kit/finishes';
import { engraving } from '../kit/icons';
import { centredText, text, type Face } from '../kit/lettering';
import { OUTLINES, type OutlineName } from '../kit/outlines';
import { COLOURS, type Colour } from '../kit/palette';
import { cancelWaves, datedMark, roundMark } from '../kit/post';
import { PLACES } from '../kit/prose';
import { cycle } from '../kit/random';
import { path, pen, placed } from '../kit/svg';

// prettier-ignore
const DATED: [date: string, Colour][] = [['14 FEB', 'wine'], ['21 JUN', 'ink'], ['3 OCT', 'navy'], ['24 DEC', 'forest'], ['1 MAY', 'sepia'], ['8 AUG', 'ink']];
// prettier-ignore
const ROUND: [top: string, bottom: string, icon: string, Colour][] = [
  ['SENT WITH', 'LOVE', 'love-letter', 'red'], ['SNAIL MAIL', 'IN NO HURRY', 'snail', 'sepia'], ['BY AIR', 'PAR AVION', 'biplane', 'navy'],
  ['EX LIBRIS', 'PLEASE RETURN', 'open-book', 'plum'], ['HANDMADE', 'WITH CARE', 'scissors', 'ink'], ['POSTED AT SEA', 'PAQUEBOT', 'anchor', 'teal'],
  ['NORTH POLE', 'NIGHT MAIL', 'snowflake-2', 'blue'], ['FIELD NOTES', 'COLLECTED', 'fern', 'forest'],
];
// prettier-ignore
const BOXED: [words: string, under: string, OutlineName, Face, Colour][] = [
  ['RECEIVED', 'with thanks', 'box', 'gothic', 'red'], ['FRAGILE', 'handle with care', 'octagon', 'poster', 'red'], ['APPROVED', 'without question', 'rounded', 'bold', 'forest'],
  ['PRIVATE', 'for my eyes only', 'box', 'typewriter', 'wine'], ['ARRIVED', 'passport control', 'pointed', 'gothic', 'teal'], ['DEPARTED', 'bon voyage', 'oval', 'gothic', 'plum'],
  ['PAID', 'in full', 'notched', 'circus', 'navy'], ['ARCHIVE', 'keep for ever', 'rounded', 'antique', 'sepia'], ['OVERDUE', 'and worth the wait', 'octagon', 'typewriter', 'rust'],
  ['FIRST CLASS', 'special delivery', 'pointed', 'poster', 'navy'],
];

export const postmarks = family(
  { category: 'postmarks', noun: 'postmark', tags: 'ink stamp mail post cancel', flat: true },
  [
    ...DATED.map(([date, colour], at): Design => ({
      title: cycle(PLACES, at),
      tags: 'date round',
      size: [at % 2 ? 680 : 310, 310],
      draw: (_, h, random) =>
        worn(
          0.55,
          random,
          placed(
            h / 2,
            h / 2,
            datedMark(cycle(PLACES, at), date, 1908 + at * 9, COLOURS[colour]),
            random.spread(18),
          ),
          at % 2 ? placed(h + 4, h / 2, cancelWaves(3, COLOURS[colour])) : '',
        ),
    })),
    ...ROUND.map(([top, bottom, icon, colour]): Design => ({
      title: `${top} ${bottom === 'LOVE' ? bottom : ''}`.trim().toLowerCase(),
      tags: `round ${bottom}`,
      size: [400, 400],
      draw: (w, h, random) =>
        worn(
          0.45,
          random,
          placed(
            w / 2,
            h / 2,
            roundMark(top, bottom, COLOURS[colour], engraving(icon, 0, 0, 120, COLOURS[colour])),
            random.spread(12),
            1.3,
          ),
        ),
    })),
    ...BOXED.map(([words, under, outline, face, ink]): Design => ({
      title: words.toLowerCase(),
      tags: `office passport ${under}`,
      size: [540, 240],
      draw: (w, h, random) => {
        const colour = COLOURS[ink];
        return worn(
          0.6,
          random,
          path(OUTLINES[outline](w, h, 5), pen(colour, 9)),
          path(OUTLINES[outline](w, h, 20), pen(colour, 3)),
          centredText(words, w / 2, 104, { face, size: 92, tracking: 0.06, colour, fit: w - 160 }),
          text(under, w / 2, 186, { face: 'typewriter', size: 32, colour }),
        );
      },
    })),
    {
      title: 'Wavy',
      tags: 'lines',
      size: [610, 200],
      draw: (_, h, random) => worn(0.6, random, placed(5, h / 2, cancelWaves(5, COLOURS.ink))),
    },
  ],
);
