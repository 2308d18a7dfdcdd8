import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { cells, ground, slot, sticker } from '../pieces';

export const MONTHLY: Designs = {
  'month-calendar': {
    title: 'Month calendar',
    theme: 'rose',
    draw: (k) => [
      ground('paint/rose-watercolour', 220, 150, 300),
      k.title(on('month'), [90, 56, 700], { size: 130 }),
      k.label(on('year'), [760, 150, 250], { size: 48, ...RIGHT }),
      k.month([50, 290, 980, 860], { ...k.inCorners, gap: 8, fill: '#ffffff' }),
      k.notes('This month', 'Birthdays, plans, things to look forward to', [60, 1180, 800, 220]),
      sticker('botanicals/tulip', 950, 1290, 190, 10),
    ],
  },
  'monthly-log': {
    title: 'Monthly log',
    theme: 'ink',
    draw: (k) => [
      k.title(on('month-year'), [60, 40, 960], { size: 68 }),
      k.panel([60, 150, 104, 1240]),
      k.captions([60, 150, 56, 1240], 1, 31, { calendar: 'month-days', labelSize: 24 }),
      k.captions([116, 150, 44, 1240], 1, 31, { calendar: 'month-weekdays', labelSize: 24 }),
      k.rows('One line a day', [176, 150, 490, 1240], 31),
      k.tasks('TASKS', 'This month', [710, 160, 320, 760], 10),
      k.card('NEXT MONTH', 'Carry over', [700, 970, 330, 420]),
    ],
  },
  'month-cover': {
    title: 'Hello, month',
    theme: 'sage',
    draw: (k) => [
      ground('pressed/olive-wreath', 540, 460, 820),
      k.label('hello', [340, 320, 400], { size: 44, ...CENTRED }),
      k.title(on('month'), [300, 390, 480], { size: 96, ...CENTRED }),
      k.label(on('year'), [340, 530, 400], { size: 40, ...CENTRED }),
      sticker('animals/butterfly', 830, 190, 170, 22),
      k.smallMonth([80, 960, 420, 400]),
      k.tasks('Three hopes', 'This month I would love to', [560, 966, 450, 330], 3),
    ],
  },
  'future-log': {
    title: 'Future log',
    theme: 'sea',
    premium: true,
    draw: (k) => [
      k.title('The months ahead', [70, 50, 760], { size: 80 }),
      sticker('postage/air-balloon', 920, 110, 200, 6),
      cells([60, 220, 960, 1160], 1, 3, 30).map(([left, top, width, height], ahead) => [
        k.panel([left, top, 380, height]),
        k.label(on('month-year', 'month', ahead + 1), [left, top + 20, 380], { size: 30, ...CENTRED }),
        k.smallMonth([left + 20, top + 62, 340, height - 76], ahead + 1),
        k.rows('Dates to keep', [left + 420, top, width - 420, height - 10], 5),
      ]),
    ],
  },
  'month-in-review': {
    title: 'Month in review',
    theme: 'night',
    premium: true,
    draw: (k) => [
      sticker('paint/gold-spatter', 860, 190, 360),
      k.title(on('month'), [70, 50, 700], { size: 130, colour: k.accent }),
      k.text('in review', [90, 220, 500], { size: 40 }),
      cells([70, 320, 940, 290], 3, 1, 35).map((frame) => slot(frame, 'circle')),
      k.card('Went well', 'Small wins count', [70, 660, 455, 380]),
      k.card('Was hard', 'Be gentle', [555, 660, 455, 380]),
      k.notes('What I am taking with me', 'One lesson', [70, 1090, 620, 280]),
      k.section('The month was', [740, 1090, 270, 110], ([left, top, width]) =>
        k.rating([left, top + 10, width]),
      ),
      sticker('sky/crescent-moon', 890, 1310, 150),
    ],
  },
};
