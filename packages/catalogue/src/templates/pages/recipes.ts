import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, cells, ground, slot, sticker } from '../pieces';

export const RECIPES: Designs = {
  recipe: {
    title: 'Recipe',
    theme: 'honey',
    draw: (k) => [
      k.prompt('Name of the dish', [70, 70, 600], { font: k.display, size: 72, lines: 2 }),
      ground('lace/daisy-doily', 850, 230, 400),
      slot([710, 90, 280, 280], 'circle'),
      cells([70, 290, 560, 110], 3, 1, 24).map(([left, top, width], place) =>
        k.entry(['Serves', 'Time', 'Oven'][place] ?? '', '…', [left, top, width]),
      ),
      k.panel([50, 470, 400, 910]),
      k.tasks('Ingredients', 'Flour', [74, 494, 352, 850], 12),
      k.notes('Method', 'Step by step', [490, 494, 520, 790]),
      sticker('botanicals/herb', 950, 1330, 150, 20),
    ],
  },
  'family-recipe': {
    title: 'Handed down',
    theme: 'attic',
    premium: true,
    draw: (k) => [
      backdrop('papers/tea-stained'),
      ground('lace/broderie-lace-trim', 540, 110, 1000),
      slot([90, 250, 330, 410], 'stamp', -4),
      ground('labels/bracket', 740, 390, 520, 2),
      k.text('from the kitchen of', [540, 320, 400], { size: 26, turn: 2, ...CENTRED }),
      k.prompt('Who made it', [540, 370, 400], { size: 52, turn: 2, ...CENTRED }),
      k.prompt('What we call it', [480, 600, 520], { font: k.display, size: 56, ...CENTRED }),
      k.notes('You will need', 'A pinch of', [90, 730, 340, 580]),
      k.notes('The way it is done', 'As I was shown', [480, 730, 510, 580]),
      sticker('paint/coffee-ring', 900, 1290, 240),
      sticker('sewing/wooden-button', 400, 650, 90),
    ],
  },
  'eating-out': {
    title: 'Somewhere we ate',
    theme: 'rose',
    draw: (k) => [
      slot([60, 60, 600, 520], 'torn', -2),
      slot([640, 250, 380, 380], 'torn', 4),
      sticker('food/hot-beverage', 860, 140, 180, 8),
      k.prompt('The place', [70, 650, 640], { font: k.display, size: 84 }),
      k.label(on('short-date'), [700, 700, 310], RIGHT),
      k.notes('We had', 'Every course', [70, 810, 540, 330]),
      ['Food', 'Room', 'Welcome'].map((side, row) => [
        k.label(side, [670, 810 + row * 112, 340]),
        k.rating([670, 856 + row * 112, 280]),
      ]),
      k.card('Next time, order', 'A note to self', [70, 1180, 940, 210]),
    ],
  },
};
