import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { cells, ground, inset, shape, slot, sticker } from '../pieces';

export const LOGS: Designs = {
  'reading-log': {
    title: 'Reading log',
    theme: 'attic',
    draw: (k) => [
      sticker('objects/books', 150, 130, 170, -5),
      k.title('Books read', [260, 70, 560]),
      k.label(on('year'), [800, 116, 210], { size: 40, ...RIGHT }),
      k.panel([70, 240, 940, 56], 'rectangle', { fill: '#e5d3ac' }),
      k.text('Title', [80, 250, 300], { size: 28 }),
      k.text('Author', [490, 250, 250], { size: 28 }),
      k.text('Loved it', [780, 250, 230], { size: 28, ...CENTRED }),
      k.rows('What I read', [70, 300, 390, 1080], 12),
      k.rows('Who wrote it', [480, 300, 280, 1080], 12),
      cells([790, 338, 220, 1080], 1, 12).map(([left, top, width]) => k.rating([left, top, width])),
    ],
  },
  'book-review': {
    title: 'Book review',
    theme: 'sage',
    draw: (k) => [
      ground('print/novel-page', 230, 330, 360, -7),
      slot([130, 130, 330, 490], 'stamp', 2),
      sticker('tape/sprigs-forest', 300, 130, 220, -3),
      k.entry('Title', 'The book', [540, 100, 470]),
      k.entry('Author', 'Who wrote it', [540, 240, 470]),
      k.label('Finished', [540, 390, 200]),
      k.text(on('short-date'), [700, 390, 310], RIGHT),
      k.rating([540, 480, 360]),
      k.panel([70, 680, 940, 240]),
      k.label('“', [90, 670, 100], { size: 150 }),
      k.prompt('A line to keep', [190, 716, 780], { size: 44, lines: 3 }),
      k.notes('What stayed with me', 'Thoughts', [70, 960, 800, 420]),
      sticker('tags/fern', 965, 1170, 150, 8),
    ],
  },
  'film-log': {
    title: 'Film log',
    theme: 'night',
    draw: (k) => [
      k.title('At the pictures', [70, 80, 640], { font: 'rye', size: 70, colour: k.accent }),
      sticker('tickets/cinema', 870, 120, 300, 7),
      cells([60, 240, 960, 1140], 1, 4, 24).map(([left, top, width, height]) => [
        k.panel([left, top, width, height]),
        slot([left + 18, top + 18, 160, height - 36]),
        k.prompt('The film', [left + 210, top + 18, 470], { size: 50 }),
        k.rating([left + 710, top + 34, 220]),
        k.lines('Who with, and what I thought', [left + 210, top + 88, width - 240, 160]),
      ]),
    ],
  },
  'on-repeat': {
    title: 'On repeat',
    theme: 'ink',
    premium: true,
    draw: (k) => [
      ground('print/sheet-music', 250, 260, 440, -6),
      k.panel([460, 70, 540, 540], 'ellipse', { fill: k.ink }),
      [30, 60, 90, 120].map((groove) =>
        shape('ellipse', inset([460, 70, 540, 540], groove), { borderColour: '#4a4e57', borderWidth: 2 }),
      ),
      slot([615, 225, 230, 230], 'circle'),
      k.title('On repeat', [70, 470, 480], { size: 72, backing: '#f6c945', turn: -3, ...CENTRED }),
      k.text(on('month-year'), [80, 610, 480]),
      k.section('SIDE A', [70, 710, 450, 660], (room) => k.rows('Song and artist', room, 7)),
      k.section('SIDE B', [560, 710, 450, 660], (room) => k.rows('…', room, 7)),
    ],
  },
};
