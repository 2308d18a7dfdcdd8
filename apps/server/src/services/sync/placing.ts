import type { Anchor, Journal } from '@junk-journal/records';
import { anchorByDate, placePage } from '@junk-journal/rules';
import type { Outline, RowSet } from './row-set';

async function reorder(rows: RowSet, journalId: string | null, order: (before: string[]) => string[]) {
  const journal = journalId && (await rows.get<Journal>(journalId));
  if (!journal || !journal.record) return;
  rows.save({ ...journal, record: { ...journal.record, pageOrder: order(journal.record.pageOrder) } });
}

export async function placeInJournal(
  rows: RowSet,
  { id, parentId, date }: Outline,
  anchor: Anchor,
): Promise<void> {
  const siblings = anchor === 'date' && date ? await rows.outlines('page', parentId) : [];
  await reorder(rows, parentId, (order) => {
    if (anchor !== 'date' || !date) return placePage(order, id, anchor);
    // A purged page keeps its date but has no place to follow.
    const placed = new Set(order);
    const byDate = anchorByDate(
      siblings.filter((sibling) => placed.has(sibling.id)),
      date,
    );
    return placePage(order, id, byDate);
  });
}

export const takeOutOfJournal = (rows: RowSet, page: Outline): Promise<void> =>
  reorder(rows, page.parentId, (order) => order.filter((id) => id !== page.id));
