import { addDays, weekdayOf, type Weekday } from './dates';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface ReminderPlan {
  /** Each repeats weekly, without end. */
  weekdays: Weekday[];
  dates: string[];
}

const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
/** How many pending notifications iOS keeps. */
const MOST_PENDING = 64;

/**
 * Reminders for every day but the opened ones, which lie in the coming week. A repeating reminder cannot skip a day
 * and one-offs run out, so the other weekdays repeat, and an opened day's weekday gets one-offs from next week on.
 */
export function reminderPlan(openedDates: readonly string[]): ReminderPlan {
  const skipped = openedDates.map(weekdayOf);
  const weekdays = WEEKDAYS.filter((weekday) => !skipped.includes(weekday));
  const weeksAhead = Math.floor((MOST_PENDING - weekdays.length) / openedDates.length);
  return {
    weekdays,
    dates: openedDates.flatMap((date) =>
      Array.from({ length: weeksAhead }, (_, week) => addDays(date, 7 * (week + 1))),
    ),
  };
}
