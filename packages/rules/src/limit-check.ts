import type { Journal, Page } from '@junk-journal/records';
import type { Edit } from './edit';
import { journalAllowance, pageAllowance } from './entitlement';
import { livePagesOf } from './page-order';

export interface JournalTables {
  journal: ReadonlyMap<string, Journal>;
  page: ReadonlyMap<string, Page>;
}

/** Premium lifts `journals` and `pages`. Nothing lifts `capacity`, the most pages that any journal holds. */
export type ExceededLimit = 'journals' | 'pages' | 'capacity';

const isCounted = (journal: Journal | undefined): boolean =>
  !!journal && !journal.isDaily && !journal.deletedAt;

export function limitOnJournals(
  { journal }: JournalTables,
  more: number,
  premium: boolean,
): ExceededLimit | null {
  if (more <= 0) return null;
  return [...journal.values()].filter(isCounted).length + more > journalAllowance(premium)
    ? 'journals'
    : null;
}

/** A journal that is not in the tables yet counts as an empty one. */
export function limitOnPages(
  tables: JournalTables,
  journalId: string,
  more: number,
  premium: boolean,
): ExceededLimit | null {
  if (more <= 0) return null;
  const journal = tables.journal.get(journalId);
  const total = (journal ? livePagesOf(journal, tables.page).length : 0) + more;
  const kind = { isDaily: journal?.isDaily ?? false };
  if (total > pageAllowance(kind, true)) return 'capacity';
  return total > pageAllowance(kind, premium) ? 'pages' : null;
}

/** How many live pages each journal gains by an action. */
function pageGains({ page: pages }: JournalTables, action: readonly Edit[]): Map<string, number> {
  const gains = new Map<string, number>();
  const count = (journalId: string, step: number) => gains.set(journalId, (gains.get(journalId) ?? 0) + step);
  for (const edit of action) {
    if (edit.entity === 'place') {
      const page = pages.get(edit.pageId);
      if (!page || page.deletedAt) continue;
      count(page.journalId, -1);
      count(edit.after.journalId, 1);
    } else if (edit.entity === 'page' && edit.after && !edit.before) {
      const known = pages.get(edit.after.id);
      if (!known || known.deletedAt) count((known ?? edit.after).journalId, 1);
    }
  }
  return gains;
}

/**
 * The limit that an action would pass, whether it adds, copies, moves, restores or undoes.
 * Only growth is refused, so whatever is already over a limit stays editable.
 */
export function limitExceededBy(
  tables: JournalTables,
  action: readonly Edit[],
  premium: boolean,
): ExceededLimit | null {
  const newJournals = action.filter(
    ({ entity, before, after }) =>
      entity === 'journal' && after && !before && !after.isDaily && !isCounted(tables.journal.get(after.id)),
  );
  const limits = [
    limitOnJournals(tables, newJournals.length, premium),
    ...[...pageGains(tables, action)].map(([journalId, more]) =>
      limitOnPages(tables, journalId, more, premium),
    ),
  ];
  return limits.find((limit) => limit !== null) ?? null;
}
