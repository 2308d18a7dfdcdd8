import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { cells, shape, sticker } from '../pieces';

const DAYS_OF_MONTH = { calendar: 'month-days', labelSize: 22 } as const;
const numbers = (count: number, first = 1) =>
  Array.from({ length: count }, (_, step) => String(first + step));

export const TRACKERS: Designs = {
  'habit-tracker': {
    title: 'Habit tracker',
    theme: 'sage',
    draw: (k) => [
      k.title('Habits', [60, 30, 400]),
      k.label(on('month-year'), [400, 84, 480], RIGHT),
      sticker('botanicals/potted-plant', 965, 90, 140),
      // Three rows of days to a habit, so that a finger can tick one on a phone without zooming.
      cells([60, 172, 960, 1230], 1, 4, 18).map(([left, top, width, height], habit) => [
        k.panel([left, top, width, 58]),
        k.prompt(['Walk', 'Read'][habit] ?? 'Name a habit', [left + 20, top + 3, width - 40]),
        k.grid([left, top + 66, width, height - 66], 11, 3, {
          ...DAYS_OF_MONTH,
          labelSize: 30,
          gap: 6,
          mark: 'fill',
          markColour: '#a5c9a1',
        }),
      ]),
    ],
  },
  'six-habits': {
    title: 'Six little calendars',
    theme: 'honey',
    draw: (k) => [
      k.title('Little by little', [70, 40, 640], { size: 80 }),
      k.label(on('month-year'), [74, 144, 640], { size: 36 }),
      sticker('animals/honeybee', 920, 120, 170, -10),
      cells([70, 220, 940, 1170], 2, 3, 30).map(([left, top, width, height]) => [
        k.panel([left, top, width, height]),
        k.prompt('Name a habit', [left + 20, top + 6, width - 40], CENTRED),
        k.month(
          [left + 40, top + 52, width - 80, height - 66],
          { cell: 'circle', gap: 5, mark: 'fill', markColour: '#f2b83f', labelSize: 20, fill: k.paper },
          'weekday-initials',
        ),
      ]),
    ],
  },
  'mood-tracker': {
    title: 'Mood tracker',
    theme: 'lilac',
    draw: (k) => [
      k.title('How I felt', [60, 30, 520]),
      k.label(on('month-year'), [560, 80, 460], { size: 36, ...RIGHT }),
      k.captions([60, 240, 60, 1150], 1, 31, { ...DAYS_OF_MONTH, gap: 5 }),
      Object.entries({
        Low: '#8a9cc9',
        Tired: '#a99bd1',
        Calm: '#8fc4b0',
        Glad: '#f3cf74',
        Joyful: '#f09a9a',
      }).map(([mood, colour], column) => [
        k.text(mood, [130 + column * 104, 180, 100], { size: 28, ...CENTRED }),
        k.dots([130 + column * 104, 240, 100, 1150], 1, 31, {
          calendar: 'days-down',
          gap: 5,
          markColour: colour,
          borderColour: colour,
          borderWidth: 3,
        }),
      ]),
      k.card('What lifted me', 'People, places', [690, 180, 330, 480]),
      k.card('What weighed', 'No judging', [690, 690, 330, 480]),
      sticker('sky/rainbow', 860, 1300, 200),
    ],
  },
  'sleep-log': {
    title: 'Sleep log',
    theme: 'night',
    draw: (k) => [
      k.title('Sleep', [70, 30, 400], { size: 120, colour: k.accent }),
      k.text(on('month-year'), [380, 100, 460], RIGHT),
      sticker('sky/crescent-moon', 950, 110, 150, 10),
      k.captions([130, 220, 890, 44], 13, 1, {
        labels: [...numbers(3, 21), ...numbers(10, 0)],
        labelSize: 24,
        gap: 4,
      }),
      k.captions([56, 270, 60, 1120], 1, 31, { ...DAYS_OF_MONTH, gap: 4 }),
      k.grid([130, 270, 890, 1120], 13, 31, {
        calendar: 'days-down',
        gap: 4,
        mark: 'fill',
        fill: k.tint,
        borderWidth: 0,
      }),
    ],
  },
  'year-in-pixels': {
    title: 'Year in pixels',
    theme: 'rose',
    premium: true,
    draw: (k) => [
      k.captions([120, 60, 600, 50], 12, 1, { calendar: 'month-initials', labelSize: 28 }),
      k.captions([60, 114, 54, 1270], 1, 31, { labels: numbers(31), labelSize: 24 }),
      k.grid([120, 114, 600, 1270], 12, 31, { calendar: 'year-days', mark: 'fill', fill: '#ffffff' }),
      k.title('Year in pixels', [750, 90, 300], { size: 84, lines: 2, ...CENTRED }),
      k.label(on('year'), [750, 320, 300], { size: 56, ...CENTRED }),
      k.notes('A square for each day I', 'wrote, ran, called home', [750, 460, 300, 330]),
      sticker('pressed/pressed-poppy', 900, 1120, 280, 5),
    ],
  },
  'hundred-days': {
    title: '100 days',
    theme: 'sea',
    premium: true,
    draw: (k) => [
      k.title('100 days of', [80, 60, 440], { size: 84 }),
      k.prompt('something small', [510, 88, 490], { size: 58 }),
      k.rule([510, 166, 490]),
      k.label(on('short-date'), [80, 200, 400]),
      shape('arrow', [480, 202, 120, 36], { fill: k.line }),
      k.label(on('short-date', 'date', 99), [600, 200, 400], RIGHT),
      k.dots([80, 280, 920, 920], 10, 10, { labels: numbers(100), markColour: '#9fd0ea' }),
      k.entry('When I finish', 'My reward', [80, 1250, 720]),
      sticker('doodles/star', 920, 1310, 160, 10),
    ],
  },
};
