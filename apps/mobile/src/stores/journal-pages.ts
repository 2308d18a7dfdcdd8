import { liveRecords } from '@junk-journal/device-store';
import type { Journal, Page } from '@junk-journal/records';
import { livePagesOf, type DateStyle } from '@junk-journal/rules';
import { useEffect, useMemo } from 'react';
import { formatDate } from '@/lib/locale';
import { useJournals } from './account';
import { rememberPlace } from './journal-place';

/** Undefined for a journal that is unknown or in the bin. */
export function useJournal(journalId: string | undefined): Journal | undefined {
  const journal = useJournals(({ tables }) => tables.journal.get(journalId ?? ''));
  return journal?.deletedAt ? undefined : journal;
}

/** Daily first, then the others, oldest first. */
export function useShelvedJournals(): Journal[] {
  const table = useJournals(({ tables }) => tables.journal);
  return useMemo(
    () =>
      liveRecords(table).sort(
        (a, b) => Number(b.isDaily) - Number(a.isDaily) || a.createdAt.localeCompare(b.createdAt),
      ),
    [table],
  );
}

export function usePagesOf(journal: Journal | undefined): Page[] {
  const table = useJournals(({ tables }) => tables.page);
  return useMemo(() => (journal ? livePagesOf(journal, table) : []), [journal, table]);
}

/** A daily page goes by its date and any other by its number. `index` counts from 0. */
export const pageLabel = (page: Pick<Page, 'date'>, index: number, style: DateStyle = 'date'): string =>
  page.date ? formatDate(page.date, style) : `Page ${index + 1}`;

export interface PageNeighbours {
  journal: Journal | undefined;
  index: number;
  count: number;
  previous: Page | undefined;
  next: Page | undefined;
}

/** Where the open page lies in its journal. The journal keeps that place, so it is open there afterwards. */
export function usePageNeighbours(pageId: string): PageNeighbours {
  const journalId = useJournals(({ tables }) => tables.page.get(pageId)?.journalId);
  const journal = useJournal(journalId);
  const pages = usePagesOf(journal);
  const index = pages.findIndex(({ id }) => id === pageId);
  useEffect(() => {
    if (journalId) rememberPlace(journalId, { pageId });
  }, [journalId, pageId]);
  return {
    journal,
    index,
    count: pages.length,
    previous: pages[index - 1],
    next: index < 0 ? undefined : pages[index + 1],
  };
}
