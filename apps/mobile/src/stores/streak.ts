import type { Visit } from '@junk-journal/records';
import { milestonesReached, streakOf, streakWithCache, type Streak } from '@junk-journal/rules';
import { useMemo } from 'react';
import { deviceStore, useJournals } from './account';
import { useSession } from './session';
import { useToday } from './today';

type Visits = ReadonlyMap<string, Visit>;

// Several screens ask, and ten years hold 3,650 visits.
const datesByTable = new WeakMap<Visits, ReadonlySet<string>>();

function datesOf(visits: Visits): ReadonlySet<string> {
  const dates = datesByTable.get(visits) ?? new Set(Array.from(visits.values(), ({ date }) => date));
  datesByTable.set(visits, dates);
  return dates;
}

export const useVisitedDates = (): ReadonlySet<string> => useJournals(({ tables }) => datesOf(tables.visit));

export function useStreak(): Streak {
  const visited = useVisitedDates();
  const today = useToday();
  const hasHistory = useJournals(() => deviceStore().hasHistory);
  const cache = useSession(({ user }) => (hasHistory ? null : user));
  return useMemo(
    () => (cache ? streakWithCache(visited, cache, today) : streakOf(visited, today)),
    [visited, cache, today],
  );
}

/** The milestones, in days, whose stickers the user has earned. A broken streak keeps them. */
export function useUnlockedMilestones(): readonly number[] {
  const { best } = useStreak();
  return useMemo(() => milestonesReached(best), [best]);
}
