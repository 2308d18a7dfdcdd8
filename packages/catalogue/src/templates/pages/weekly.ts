import type { Designs } from '../design';
import { CENTRED, on, RIGHT } from '../kit';
import { backdrop, cells, ground, slot, sticker } from '../pieces';

const dayOfWeek = (format: Parameters<typeof on>[0], day: number) => on(format, 'week-start', day);

export const WEEKLY: Designs = {
  'week-in-rows': {
    title: 'Week in rows',
    theme: 'sage',
    draw: (k) => [
      k.title(on('week'), [70, 50, 420]),
      k.label(on('week-range'), [480, 106, 530], RIGHT),
      cells([70, 200, 940, 1180], 1, 7, 14).map(([left, top, width, height], day) => [
        k.panel([left, top, 150, height]),
        k.label(dayOfWeek('short-weekday', day), [left, top + 16, 150], CENTRED),
        k.title(dayOfWeek('day', day), [left, top + 52, 150], { size: 70, ...CENTRED }),
        k.lines('Plans', [left + 180, top, width - 180, height + 1]),
      ]),
      sticker('tape/daisies-white', 900, 56, 260, 5),
    ],
  },
  'week-in-boxes': {
    title: 'Week in boxes',
    theme: 'lilac',
    paper: 'dots',
    draw: (k) => [
      k.title(on('week-range'), [70, 50, 800], { size: 76 }),
      sticker('pressed/pressed-lavender', 950, 114, 105, 35),
      cells([60, 200, 960, 1180], 2, 4, 24).map((box, day) => {
        const [left, top, width] = box;
        if (day === 7) return k.card('Notes', 'For next week', box);
        return [
          k.panel(box, 'rectangle', { fill: k.paper, borderColour: k.accent, borderWidth: 3 }),
          k.panel([left + 2, top + 2, width - 4, 60]),
          k.label(dayOfWeek('weekday', day), [left + 20, top + 10, 300], { size: 34 }),
          k.text(dayOfWeek('day', day), [left + width - 110, top + 10, 90], { size: 34, ...RIGHT }),
          k.prompt('Plans', [left + 20, top + 72, width - 40], { size: 36, lines: 4 }),
        ];
      }),
    ],
  },
  'weekly-dashboard': {
    title: 'Weekly dashboard',
    theme: 'ink',
    draw: (k) => [
      k.title(on('week'), [70, 60, 520]),
      k.text(on('week-range'), [74, 186, 520]),
      k.entry('FOCUS', 'This week is about', [70, 280, 500]),
      k.panel([630, 60, 380, 350]),
      k.label(on('month'), [650, 74, 340], { size: 28, ...CENTRED }),
      k.smallMonth([650, 112, 340, 286]),
      k.tasks('TASKS', 'What has to happen', [70, 450, 450, 520], 7),
      k.notes('EVENTS', 'Where and when', [570, 450, 440, 530]),
      k.label('HABITS', [70, 1030, 300]),
      k.captions([500, 1024, 510, 56], 7, 1, { calendar: 'weekday-initials', gap: 14 }),
      k.rows('Stretch', [70, 1080, 400, 296], 4),
      k.grid([500, 1092, 510, 282], 7, 4, { gap: 14, mark: 'cross', borderColour: k.ink }),
    ],
  },
  'meal-plan': {
    title: 'Meal plan',
    theme: 'honey',
    draw: (k) => [
      ground('tape/plain-manila', 250, 110, 400, -3),
      k.title('Meals', [90, 56, 320], { size: 76, turn: -3, ...CENTRED }),
      k.label(on('week-range'), [470, 92, 380], { size: 34 }),
      sticker('food/strawberry', 950, 110, 150, 12),
      k.captions([170, 200, 840, 56], 3, 1, { labels: ['Breakfast', 'Lunch', 'Dinner'], labelSize: 32 }),
      k.captions([50, 260, 110, 805], 1, 7, { calendar: 'weekdays', labelSize: 32 }),
      k.grid([170, 260, 840, 805], 3, 7, { gap: 8, fill: k.tint, borderWidth: 0 }),
      cells([170, 260, 840, 805], 3, 7, 8).map(([left, top, width]) =>
        k.prompt('…', [left + 12, top + 8, width - 24], { size: 34, lines: 2 }),
      ),
      k.tasks('To buy', 'Eggs', [70, 1100, 450, 270], 3),
      k.checklist('…', [560, 1152, 450, 218], 3),
    ],
  },
  'week-in-pictures': {
    title: 'Week in pictures',
    theme: 'attic',
    premium: true,
    draw: (k) => [
      backdrop('papers/squared'),
      cells([50, 60, 980, 1320], 3, 3, 30)
        .filter((_, cell) => cell !== 0 && cell !== 4)
        .map(([left, top, width], day) => [
          slot([left, top + 20, width, 370], 'instant', [3, -2, -3, 2, 2, -3, 3][day]),
          k.text(dayOfWeek('short-weekday', day), [left + 80, top, 150], {
            backing: '#e9d3a8',
            turn: (day % 3) * 2 - 2,
            ...CENTRED,
          }),
        ]),
      ground('labels/red-bordered', 205, 200, 320, -4),
      k.title(on('week'), [65, 156, 280], { size: 58, turn: -4, ...CENTRED }),
      k.text(on('week-range'), [50, 330, 310], { size: 28, lines: 2, ...CENTRED }),
      ground('lace/daisy-doily', 540, 720, 330),
      sticker('objects/camera', 540, 720, 200, -8),
    ],
  },
};
