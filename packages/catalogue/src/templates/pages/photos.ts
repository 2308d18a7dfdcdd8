import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, cells, ground, slot, sticker } from '../pieces';

export const PHOTOS: Designs = {
  'one-big-photo': {
    title: 'One big photo',
    theme: 'sea',
    draw: (k) => [
      slot([70, 70, 940, 1060]),
      k.prompt('A title', [70, 1170, 940], { font: k.display, size: 72, ...CENTRED }),
      k.rule([480, 1290, 120], { borderColour: k.accent }),
      k.label(on('date'), [70, 1316, 940], { size: 28, ...CENTRED }),
    ],
  },
  'four-instants': {
    title: 'Four instants',
    theme: 'honey',
    paper: 'dots',
    draw: (k) => [
      cells([70, 90, 940, 1140], 2, 2, 50).map((frame, place) => {
        const [left, top, width, height] = frame;
        const turn = [-4, 3, 2, -3][place] ?? 0;
        return [
          slot(frame, 'instant', turn),
          k.prompt('A caption', [left + 30 - turn * 4, top + height - 78, width - 60], { turn, ...CENTRED }),
          sticker(
            ['tape/gingham-rose', 'tape/candy-sage', 'tape/stars-butter', 'tape/polka-ivory'][place] ?? '',
            left + width / 2 + turn * 4,
            top,
            220,
            -turn,
          ),
        ];
      }),
      sticker('words/memories', 320, 1330, 380, -3),
      k.label(on('short-date'), [600, 1310, 410], { size: 40, ...RIGHT }),
    ],
  },
  mosaic: {
    title: 'Mosaic',
    theme: 'ink',
    draw: (k) => [
      slot([40, 40, 660, 660]),
      cells([720, 40, 320, 660], 1, 2, 20).map((frame) => slot(frame)),
      slot([40, 720, 320, 680]),
      k.panel([380, 720, 660, 240], 'rectangle', { fill: k.ink }),
      k.prompt('Highlights', [410, 756, 600], { font: k.display, size: 72, colour: k.paper }),
      k.text(on('month-year'), [414, 870, 600], { colour: '#f6c945' }),
      cells([380, 980, 660, 420], 2, 1, 20).map((frame) => slot(frame)),
    ],
  },
  'photo-booth': {
    title: 'Photo booth',
    theme: 'rose',
    draw: (k) => [
      backdrop('backdrops/blush-wash'),
      k.panel([90, 80, 380, 1280], 'rectangle', { fill: '#2b2426' }),
      cells([114, 104, 332, 1232], 1, 4, 20).map((frame) => slot(frame)),
      sticker('tape/rosebuds-rose', 280, 80, 260, -4),
      k.panel([530, 330, 470, 720], 'rectangle', { fill: k.paper }),
      k.prompt('Us', [520, 150, 490], { font: k.display, size: 110, ...CENTRED }),
      k.label(on('short-date'), [560, 366, 410], CENTRED),
      k.lines('What was so funny', [570, 430, 390, 580]),
      sticker('moods/red-heart', 960, 1060, 130, 14),
      sticker('tickets/admit-one', 730, 1220, 340, -7),
    ],
  },
  'family-album': {
    title: 'Old album',
    theme: 'night',
    premium: true,
    draw: (k) => [
      k.panel([0, 0, 1080, 1440], 'rectangle', { fill: '#2a2521' }),
      slot([150, 170, 340, 440]),
      ground('frames/gilt', 320, 390, 470),
      slot([650, 250, 300, 400]),
      ground('frames/oval-mount', 800, 450, 370),
      k.prompt('Who and when', [90, 690, 460], CENTRED),
      k.prompt('Who and when', [610, 710, 380], CENTRED),
      slot([260, 860, 560, 410]),
      ground('frames/deckled', 540, 1065, 630),
      k.prompt('The story behind it', [140, 1320, 800], CENTRED),
      sticker('pressed/pressed-daisy', 150, 1090, 200, -12),
      sticker('objects/old-key', 930, 1180, 180, 20),
      k.label('Kept', [620, 80, 360], { font: k.display, size: 100, ...CENTRED }),
    ],
  },
};
