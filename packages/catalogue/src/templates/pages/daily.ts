import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, ground, slot, sticker } from '../pieces';

const HOURS = Array.from({ length: 16 }, (_, hour) => String(hour + 6).padStart(2, '0'));

export const DAILY: Designs = {
  'daily-log': {
    title: 'Daily log',
    theme: 'sage',
    draw: (k) => [
      ground('paint/sage-watercolour', 190, 160, 280),
      k.title(on('day'), [80, 70, 220], { size: 130, ...CENTRED }),
      k.title(on('weekday'), [340, 70, 560]),
      k.label(on('month-year'), [344, 186, 560], { size: 36 }),
      sticker('pressed/pressed-eucalyptus', 950, 190, 150, 14),
      k.tasks('To do', 'The one thing that matters', [80, 340, 920, 500], 6),
      k.notes('Notes', 'What happened today?', [80, 890, 920, 480]),
    ],
  },
  'hour-by-hour': {
    title: 'Hour by hour',
    theme: 'sea',
    draw: (k) => [
      k.panel([0, 0, 1080, 220]),
      k.title(on('weekday'), [70, 36, 700]),
      k.label(on('date'), [74, 152, 700]),
      sticker('food/hot-beverage', 920, 130, 190, 6),
      k.captions([60, 276, 60, 1104], 1, 16, { labels: HOURS }),
      k.rows('First thing', [130, 260, 480, 1104], 16),
      k.tasks('Top three', 'Most important', [660, 270, 360, 280], 3),
      k.section('Water', [660, 600, 360, 220], (room) => k.dots(room, 4, 2, { gap: 18 })),
      k.card('Do not forget', 'Calls, errands', [650, 870, 380, 500]),
    ],
  },
  'rapid-log': {
    title: 'Rapid log',
    theme: 'ink',
    paper: 'dots',
    draw: (k) => [
      k.title(on('day-month'), [90, 60, 560], { size: 84 }),
      k.text(on('weekday'), [620, 84, 370], { ...RIGHT, size: 36 }),
      k.label(on('week'), [620, 132, 370], { ...RIGHT, size: 28 }),
      k.rule([90, 200, 900], { borderColour: k.ink, borderWidth: 5 }),
      k.checklist('A task, an event, a thought', [90, 240, 900, 1080], 12, 'circle'),
      sticker('tape/grid-charcoal', 900, 1380, 280, -6),
    ],
  },
  'morning-and-evening': {
    title: 'Morning and evening',
    theme: 'honey',
    draw: (k) => [
      k.title(on('date'), [80, 50, 920], { size: 64, ...CENTRED }),
      sticker('doodles/sunny', 150, 250, 160, -8),
      k.title('Morning', [250, 200, 500], { size: 72, colour: k.accent }),
      k.entry('Today will be good if', 'One small hope', [80, 350, 920]),
      k.notes('I am looking forward to', 'Anything at all', [80, 500, 920, 220]),
      k.panel([0, 770, 1080, 670], 'rectangle', { fill: '#e7e6f3' }),
      sticker('sky/crescent-moon', 930, 880, 160, 8),
      k.title('Evening', [330, 830, 500], { size: 72, colour: '#5a5891', ...RIGHT }),
      k.notes('The best part was', 'Look back', [80, 970, 920, 220]),
      k.entry('Tomorrow I will', 'One thing', [80, 1240, 920]),
    ],
  },
  'photo-diary': {
    title: 'One photo, a few lines',
    theme: 'rose',
    draw: (k) => [
      ground('scraps/rosebuds-wrapping', 330, 440, 540, -7),
      slot([300, 130, 620, 730], 'instant', 3),
      sticker('tape/gingham-rose', 630, 135, 280, -2),
      sticker('pressed/pressed-forget-me-not', 200, 720, 230, -16),
      k.title(on('weekday'), [90, 900, 560], { size: 80 }),
      k.label(on('short-date'), [620, 944, 370], RIGHT),
      k.lines('The story of this picture', [90, 1040, 900, 330]),
    ],
  },
  'desk-notes': {
    title: 'Desk notes',
    theme: 'ink',
    premium: true,
    draw: (k) => [
      backdrop('textures/kraft-paper'),
      k.panel([70, 250, 560, 800], 'rectangle', { fill: '#fdfbf4' }),
      sticker('fasteners/black-binder-clip', 350, 235, 110),
      k.tasks('TODAY', 'Start here', [110, 330, 480, 680], 8),
      k.text(on('date'), [70, 70, 700], {
        font: 'special-elite',
        size: 48,
        backing: '#fdfbf4',
        turn: -1.5,
        ...CENTRED,
      }),
      ground('planner/yellow-sticky-note', 850, 420, 360, 4),
      k.prompt('Remember!', [715, 320, 270], { lines: 4, turn: 4 }),
      sticker('fasteners/red-push-pin', 860, 255, 70),
      slot([680, 660, 330, 400], 'instant', -4),
      ground('scraps/cream-strip', 540, 1240, 940, 1),
      k.prompt('Thought of the day', [150, 1185, 780], { lines: 2, turn: 1 }),
      sticker('paint/coffee-ring', 920, 130, 200),
    ],
  },
};
