import dayjs from 'dayjs';

export const DATE_FORMAT = 'YYYY-MM-DD';

export const localDate = (moment: Date = new Date()): string => dayjs(moment).format(DATE_FORMAT);
export const addDays = (date: string, days: number): string =>
  dayjs(date).add(days, 'day').format(DATE_FORMAT);

export interface Streak {
  current: number;
  best: number;
  lastDate: string | null;
}

/** The streak rule applied to each visited date in calendar order, so the order of syncing cannot matter. */
export function streakOf(visitedDates: Iterable<string>): Streak {
  const streak: Streak = { current: 0, best: 0, lastDate: null };
  for (const date of [...new Set(visitedDates)].sort()) {
    streak.current = streak.lastDate === addDays(date, -1) ? streak.current + 1 : 1;
    streak.best = Math.max(streak.best, streak.current);
    streak.lastDate = date;
  }
  return streak;
}
