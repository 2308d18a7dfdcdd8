import type { Page } from '@junk-journal/records';
import { dayPagesOf } from '@junk-journal/rules';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { accountId, deviceStore, useJournals } from '@/stores/account';
import { useVisitedDates } from '@/stores/streak';
import { useToday } from '@/stores/today';

export interface Days {
  today: string;
  pages: ReadonlyMap<string, Page>;
  visited: ReadonlySet<string>;
}

export type DayState = 'filled' | 'opened' | 'started' | 'empty';

export function dayState({ pages, visited, today }: Days, date: string): DayState {
  const page = pages.get(date);
  if (page && page.contentCount > 0) return 'filled';
  if (date <= today && visited.has(date)) return 'opened';
  return page ? 'started' : 'empty';
}

/** The tab stays mounted under the editor, where every stroke changes the table. */
function usePagesWhileFocused(): ReadonlyMap<string, Page> {
  const isFocused = useIsFocused();
  const latest = useJournals(({ tables }) => (isFocused ? tables.page : undefined));
  const [shown, setShown] = useState(() => deviceStore().snapshot.tables.page);
  if (latest && latest !== shown) setShown(latest);
  return latest ?? shown;
}

export function useDays(): Days {
  const today = useToday();
  const visited = useVisitedDates();
  const table = usePagesWhileFocused();
  const pages = useMemo(() => dayPagesOf(accountId(), table.values()), [table]);
  return useMemo(() => ({ today, pages, visited }), [today, pages, visited]);
}
