import type { User } from '@junk-journal/records';
import { addDays, dayOfMonth, latestDateOnEarth } from './dates';

/** The streaks, in days, that earn a badge and a sticker. */
export const MILESTONES: readonly number[] = [3, 7, 14, 30, 100, 365];

export interface Streak {
  current: number;
  best: number;
  /** The last day of the current streak. */
  lastDate: string | null;
  /** The length of the streak that ended before this one began. */
  previous: number;
}

interface Run {
  first: string;
  last: string;
  length: number;
}

/** Only a month's turn needs the calendar, which keeps ten years of visits to a millisecond or two. */
function isDayAfter(date: string, earlier: string): boolean {
  return date.startsWith(earlier.slice(0, 8))
    ? dayOfMonth(date) === dayOfMonth(earlier) + 1
    : date === addDays(earlier, 1);
}

function runsOf(dates: Iterable<string>): Run[] {
  const runs: Run[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const run = runs.at(-1);
    if (run && isDayAfter(date, run.last)) {
      run.last = date;
      run.length += 1;
    } else runs.push({ first: date, last: date, length: 1 });
  }
  return runs;
}

/**
 * The streak rule applied to each visited date in calendar order, so the order of syncing cannot matter.
 * The current streak is the last to have begun by `today`. It may reach past today, as after a flight west,
 * while a visit that a wrong clock put further ahead waits for its day.
 */
export function streakOf(visitedDates: Iterable<string>, today = latestDateOnEarth()): Streak {
  const runs = runsOf(visitedDates);
  const begun = runs.filter(({ first }) => first <= today);
  return {
    current: begun.at(-1)?.length ?? 0,
    best: runs.reduce((best, { length }) => Math.max(best, length), 0),
    lastDate: begun.at(-1)?.last ?? null,
    previous: begun.at(-2)?.length ?? 0,
  };
}

export type CachedStreak = Pick<User, 'streakCurrent' | 'streakBest' | 'lastDailyDate'>;

/** The streak on a device that has not pulled every visit yet: the account's cached figures stand in. */
export function streakWithCache(visited: Iterable<string>, cache: CachedStreak, today: string): Streak {
  const { streakCurrent, streakBest, lastDailyDate } = cache;
  const cached = lastDailyDate
    ? Array.from({ length: streakCurrent }, (_, back) => addDays(lastDailyDate, -back))
    : [];
  const streak = streakOf([...visited, ...cached], today);
  return { ...streak, best: Math.max(streak.best, streakBest) };
}

export const milestonesReached = (best: number): number[] => MILESTONES.filter((days) => days <= best);

export const nextMilestone = (best: number): number | undefined => MILESTONES.find((days) => days > best);
