import type { Journal, Page } from '@junk-journal/records';
import { daysLeftInBin, livePagesOf, type JournalTables } from '@junk-journal/rules';
import { counted } from '@/lib/counted';
import { pageLabel } from '@/stores/journal-pages';

export interface BinEntry {
  record: Journal | Page;
  deletedAt: string;
  name: string;
  detail: string;
}

/** A deleted journal stands for its pages. A deleted page is named by the place that it would go back to. */
function entriesOf(journal: Journal, pages: JournalTables['page']): BinEntry[] {
  if (journal.deletedAt) {
    const detail = counted(livePagesOf(journal, pages).length, 'page');
    return [{ record: journal, deletedAt: journal.deletedAt, name: journal.title, detail }];
  }
  let livePagesBefore = 0;
  const deletedTogether = new Map<string, number>();
  return journal.pageOrder.flatMap((id) => {
    const page = pages.get(id);
    if (page?.journalId !== journal.id) return [];
    const { deletedAt } = page;
    if (!deletedAt) {
      livePagesBefore++;
      return [];
    }
    const companionsBefore = deletedTogether.get(deletedAt) ?? 0;
    deletedTogether.set(deletedAt, companionsBefore + 1);
    return {
      record: page,
      deletedAt,
      name: pageLabel(page, livePagesBefore + companionsBefore),
      detail: journal.title,
    };
  });
}

/** What can still be restored, the latest first. */
export const binEntries = ({ journal, page }: JournalTables): BinEntry[] =>
  [...journal.values()]
    .flatMap((each) => entriesOf(each, page))
    .filter(({ deletedAt }) => daysLeftInBin(deletedAt) > 0)
    .sort((a, b) => b.deletedAt.localeCompare(a.deletedAt));
