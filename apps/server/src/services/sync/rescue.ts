import type { IndexRecord, PendingChange } from '@junk-journal/records';
import { recovered, restores, withoutRemoval } from '@junk-journal/rules';
import { checkRoomForJournal, checkRoomForPage, RESCUE_MARGIN } from './allowances';
import { placeInJournal } from './placing';
import { isLive, type Row, type RowSet } from './row-set';

async function bringBack(rows: RowSet, row: Row): Promise<void> {
  const record = { ...((row.record as IndexRecord) ?? recovered(row, rows.user.id)), deletedAt: null };
  rows.save({ ...row, record, provenance: withoutRemoval(row.provenance) });
  if (row.entity === 'page' && !row.record) await placeInJournal(rows, row, row.date ? 'date' : 'end');
}

/** Brings back a deleted journal for the sake of a live page in it, if the change calls for that. */
export async function rescueJournal(rows: RowSet, journal: Row | undefined, change: PendingChange) {
  if (!journal || (journal.record && !restores(journal.provenance, change))) return;
  await checkRoomForJournal(rows, RESCUE_MARGIN);
  await bringBack(rows, journal);
}

/** Brings back a deleted record, and a page's deleted journal, if the change is work that their delete missed. */
export async function rescue(rows: RowSet, row: Row, change: PendingChange): Promise<Row> {
  if (row.entity === 'journal') {
    if (restores(row.provenance, change)) await rescueJournal(rows, row, change);
  } else if (isLive(row)) {
    await rescueJournal(rows, rows.deletedParentOf(row), change);
  } else if (restores(row.provenance, change)) {
    if (row.parentId) await checkRoomForPage(rows, row.parentId, RESCUE_MARGIN);
    await rescueJournal(rows, rows.deletedParentOf(row), change);
    await bringBack(rows, row);
  }
  return (await rows.get(row.id)) ?? row;
}
