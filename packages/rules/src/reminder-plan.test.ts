import { expect, it } from 'vitest';
import { addDays, weekdayOf } from './dates';
import { reminderPlan } from './reminder-plan';

it.each([
  [410, ['2027-12-30']],
  [210, ['2027-05-08', '2027-05-09']],
])('reminds once a day for %i days, except on %j', (length, opened) => {
  const { weekdays, dates } = reminderPlan(opened);
  const remindersOn = (date) =>
    Number(weekdays.includes(weekdayOf(date))) + dates.filter((each) => each === date).length;
  const days = Array.from({ length }, (_, day) => addDays(opened[0], day));
  expect(days.map(remindersOn)).toEqual(days.map((date) => (opened.includes(date) ? 0 : 1)));
  expect(weekdays.length).toBe(7 - opened.length);
  expect(weekdays.length + dates.length).toBeLessThanOrEqual(64);
});
