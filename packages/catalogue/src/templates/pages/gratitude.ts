import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, cells, ground, sticker } from '../pieces';

export const GRATITUDE: Designs = {
  'three-good-things': {
    title: 'Three good things',
    theme: 'rose',
    draw: (k) => [
      k.title('Three good things', [80, 70, 920], { size: 110, ...CENTRED }),
      k.label(on('date'), [80, 220, 920], CENTRED),
      cells([80, 340, 920, 900], 1, 3, 60).map(([left, top, width, height], thing) => [
        k.panel([left, top, 150, 136], 'heart'),
        k.label(String(thing + 1), [left, top + 18, 150], { size: 64, ...CENTRED }),
        k.lines(['Something that happened', 'Someone who helped', 'Something I noticed'][thing] ?? '', [
          left + 190,
          top,
          width - 190,
          height + 1,
        ]),
      ]),
      sticker('tape/rosebuds-rose', 540, 1345, 420, -2),
    ],
  },
  'gratitude-month': {
    title: 'A month of thanks',
    theme: 'honey',
    draw: (k) => [
      sticker('words/grateful', 270, 120, 420, -4),
      k.title(on('month'), [500, 80, 340], { size: 60, colour: k.accent }),
      sticker('botanicals/sunflower', 940, 125, 190, 8),
      [0, 1].map((side) => [
        k.dots([60 + side * 500, 262, 50, 1116], 1, 16, {
          mark: null,
          gap: 20,
          fill: k.tint,
          borderWidth: 0,
          labels: Array.from({ length: 16 }, (_, row) =>
            side * 16 + row < 31 ? String(side * 16 + row + 1) : '+',
          ),
        }),
        k.rows('Thank you for', [122 + side * 500, 244, 400, 1136], 16),
      ]),
    ],
  },
  'little-joys': {
    title: 'Little joys',
    theme: 'lilac',
    paper: 'dots',
    draw: (k) => [
      sticker('words/little-things', 540, 130, 560, -2),
      k.label(on('date'), [140, 226, 800], CENTRED),
      (
        [
          ['cloud', [50, 310, 520, 340], '#dcebf7', 'I saw'],
          ['scallop', [620, 300, 390, 390], '#fbe3e6', 'I heard'],
          ['ellipse', [80, 690, 380, 340], '#fcf0c9', 'I tasted'],
          ['bubble', [510, 730, 500, 330], '#e0f0df', 'Someone said'],
          ['rounded', [130, 1100, 620, 270], '#ece5f7', 'I laughed at'],
        ] as const
      ).map(([type, [left, top, width, height], fill, hint]) => [
        k.panel([left, top, width, height], type, { fill }),
        k.prompt(hint, [left + width * 0.16, top + height * 0.3, width * 0.68], {
          size: 36,
          lines: 3,
          ...CENTRED,
        }),
      ]),
      sticker('doodles/heart', 890, 1240, 190, 12),
    ],
  },
  'thank-you-letter': {
    title: 'A letter of thanks',
    theme: 'attic',
    premium: true,
    draw: (k) => [
      backdrop('patterns/wildflower'),
      ground('envelopes/kraft-envelope', 700, 1160, 620, -6),
      k.panel([130, 110, 820, 1060], 'rectangle', { fill: '#fdf8ea', borderColour: k.line, borderWidth: 2 }),
      k.text(on('date'), [190, 170, 560], { size: 28 }),
      sticker('postage/poppy', 840, 230, 150, 4),
      k.prompt('Dear…', [190, 280, 540], { size: 60 }),
      k.lines('I never told you how much it meant when', [190, 390, 700, 630]),
      k.prompt('With love,', [490, 1060, 400], RIGHT),
      sticker('seals/rose', 190, 1150, 170, -10),
    ],
  },
};
