import type { Visit } from '@junk-journal/records';
import { milestonesReached, streakWithCache, type CachedStreak, type Streak } from '@junk-journal/rules';
import { useMemo } from 'react';
import { useJournals } from './account';
import { useSession } from './session';
import { useToday } from './today';

const NO_STREAK: CachedStreak = { streakCurrent: 0, streakBest: 0, lastDailyDate: null };

const datesOf = (visits: ReadonlyMap<string, Visit>) =>
  new Set(Array.from(visits.values(), ({ date }) => date));

export function useVisitedDates(): ReadonlySet<string> {
  const visits = useJournals((snapshot) => snapshot.tables.visit);
  return useMemo(() => datesOf(visits), [visits]);
}

export function useStreak(): Streak {
  const visited = useVisitedDates();
  const today = useToday();
  const cache = useSession((session) => session.user) ?? NO_STREAK;
  return useMemo(() => streakWithCache(visited, cache, today), [visited, cache, today]);
}

/** The milestones, in days, whose stickers the user has earned. A broken streak keeps them. */
export function useUnlockedMilestones(): readonly number[] {
  const { best } = useStreak();
  return useMemo(() => milestonesReached(best), [best]);
}
