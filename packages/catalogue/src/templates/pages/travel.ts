import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, cells, ground, shape, slot, sticker } from '../pieces';

export const TRAVEL: Designs = {
  'travel-day': {
    title: 'A day away',
    theme: 'sea',
    draw: (k) => [
      ground('scraps/sea-chart', 350, 280, 640, -4),
      slot([480, 130, 520, 440], 'stamp', 4),
      slot([90, 440, 360, 430], 'instant', -5),
      sticker('postmarks/arrived', 850, 560, 300, -10),
      k.prompt('Where are we?', [500, 660, 510], { font: k.display, size: 68 }),
      k.label(on('date'), [504, 760, 510], { size: 30 }),
      k.notes('The day', 'What we saw, ate and overheard', [70, 930, 940, 380]),
      sticker('tape/airmail', 290, 1380, 500),
      sticker('tickets/first-class-rail', 880, 1330, 280, -6),
    ],
  },
  itinerary: {
    title: 'Five-day itinerary',
    theme: 'sea',
    draw: (k) => [
      k.prompt('Off to…', [70, 60, 700], { font: k.display, size: 92 }),
      sticker('travel/airplane', 920, 130, 190),
      shape('rectangle', [147, 300, 6, 920], { fill: k.line }),
      cells([70, 240, 940, 1140], 1, 5, 20).map(([left, top, width, height], day) => [
        k.panel([left, top, 160, 160], 'ellipse', { borderColour: k.accent, borderWidth: 3 }),
        k.label(on('short-weekday', 'date', day), [left, top + 28, 160], { size: 28, ...CENTRED }),
        k.title(on('day', 'date', day), [left, top + 56, 160], { size: 64, ...CENTRED }),
        k.lines('Plans and bookings', [left + 200, top, width - 200, height - 10]),
      ]),
    ],
  },
  'packing-list': {
    title: 'Packing list',
    theme: 'attic',
    draw: (k) => [
      k.panel([70, 70, 640, 170], 'tag', { fill: '#e3c48d' }),
      k.text('Packing for', [210, 92, 460], { size: 28 }),
      k.prompt('the trip', [210, 136, 460], { font: k.display, size: 64 }),
      sticker('stamps/compass', 890, 155, 210, 10),
      cells([70, 300, 940, 1080], 2, 3, 40).map((bag, place) =>
        k.tasks(
          ['Clothes', 'Papers', 'Wash bag', 'Gadgets', 'For the journal', 'Last minute'][place] ?? '',
          '…',
          bag,
          5,
        ),
      ),
    ],
  },
  'postcard-home': {
    title: 'Postcard home',
    theme: 'attic',
    premium: true,
    draw: (k) => [
      backdrop('maps/island-chart'),
      slot([100, 100, 860, 580], 'torn', -3),
      sticker('words/adventure', 300, 650, 420, -6),
      k.panel([90, 780, 900, 580], 'rectangle', { borderColour: k.line, borderWidth: 3 }),
      shape('rectangle', [610, 830, 3, 480], { fill: k.line }),
      k.prompt('Wish you were here', [130, 830, 450], { lines: 9 }),
      k.rows('To', [650, 1100, 300, 210], 3),
      sticker('postage/hummingbird', 880, 910, 150, 3),
      sticker('postmarks/sent-with-love', 750, 950, 190, -12),
      k.text(on('short-date'), [650, 1060, 300], { size: 26, ...RIGHT }),
      sticker('fasteners/clear-tape', 900, 110, 240, 25),
    ],
  },
};
