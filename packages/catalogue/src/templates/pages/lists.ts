import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, cells, ground, inset, sticker } from '../pieces';

export const LISTS: Designs = {
  'to-do-list': {
    title: 'To-do list',
    theme: 'sea',
    draw: (k) => [
      sticker('words/to-do', 260, 130, 380, -3),
      k.label(on('short-date'), [560, 116, 440], RIGHT),
      k.panel([60, 250, 960, 330]),
      k.tasks('First', 'If I do only one thing', [90, 276, 900, 276], 3),
      k.tasks('Then', 'When there is time', [90, 630, 900, 740], 9),
      sticker('fasteners/brass-paper-clip', 960, 265, 56, 12),
    ],
  },
  'shopping-list': {
    title: 'Shopping list',
    theme: 'sage',
    draw: (k) => [
      backdrop('patterns/gingham'),
      k.panel([60, 60, 960, 1320], 'rectangle', { fill: k.paper }),
      k.title('Shopping', [110, 90, 600], { size: 100 }),
      sticker('labels/wild-honey', 880, 150, 240, 7),
      cells([110, 270, 860, 1070], 2, 2, 50).map((aisle, place) =>
        k.tasks(['Fruit and vegetables', 'Cupboard', 'Fridge', 'Home'][place] ?? '', '…', aisle, 7),
      ),
    ],
  },
  'four-corners': {
    title: 'What matters first',
    theme: 'ink',
    paper: 'grid',
    draw: (k) => [
      k.title('What matters first', [70, 50, 940], { size: 72 }),
      k.text(on('date'), [74, 150, 700], { size: 28 }),
      cells([60, 230, 960, 1150], 2, 2, 24).map((corner, place) => [
        k.panel(corner, 'rectangle', {
          fill: ['#fbe0d8', '#fdf1cd', '#dfeaf4', '#e9e9e4'][place],
          borderColour: k.ink,
          borderWidth: 4,
        }),
        k.tasks(['DO NOW', 'PLAN', 'ASK FOR HELP', 'LET GO'][place] ?? '', '…', inset(corner, 30), 6),
      ]),
    ],
  },
  'wish-list': {
    title: 'Wishes on tags',
    theme: 'attic',
    premium: true,
    draw: (k) => [
      backdrop('backdrops/blush-wash'),
      k.title('Some day', [140, 50, 800], { size: 100, ...CENTRED }),
      [0, 1].map((row) => [
        k.rule([40, 240 + row * 590, 1000], { borderColour: '#9a7b55', borderWidth: 4 }),
        [0, 1, 2, 3].map((column) => {
          const [x, y] = [165 + column * 250, 485 + row * 590];
          return [
            ground((row + column) % 2 ? 'tags/kraft' : 'tags/manila', x, y, 245),
            k.prompt('A wish', [x - 90, y - 30, 180], { font: 'caveat', size: 36, lines: 5, ...CENTRED }),
          ];
        }),
      ]),
    ],
  },
};
