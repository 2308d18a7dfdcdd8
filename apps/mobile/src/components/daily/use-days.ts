import type { Page } from '@junk-journal/records';
import { dayPagesOf } from '@junk-journal/rules';
import { useMemo } from 'react';
import { accountId, useJournals } from '@/stores/account';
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

export function useDays(): Days {
  const today = useToday();
  const visited = useVisitedDates();
  const table = useJournals((snapshot) => snapshot.tables.page);
  const pages = useMemo(() => dayPagesOf(accountId(), table.values()), [table]);
  return useMemo(() => ({ today, pages, visited }), [today, pages, visited]);
}
