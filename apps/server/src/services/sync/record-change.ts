import type { Anchor, IndexRecord, Page, PendingChange } from '@junk-journal/records';
import {
  applyToRecord,
  contestFields,
  dailyJournalId,
  hasUnseenWork,
  isWork,
  predatesAddition,
  THE_MERGE,
  withAddition,
  withoutRemoval,
  withRemoval,
  withWork,
  type Provenance,
} from '@junk-journal/rules';
import { checkRoomForJournal, checkRoomForPage } from './allowances';
import { checkMayChangeJournal, ownedBy } from './ownership';
import { placeInJournal, takeOutOfJournal } from './placing';
import { checkStillValid, invalid, missingParent } from './refusals';
import { rescue, rescueJournal } from './rescue';
import { isLive, type Row, type RowSet } from './row-set';

/** Saves and gives the row that `change` makes of `current`. */
function saveChanged(
  rows: RowSet,
  current: Row['record'],
  provenance: Provenance,
  change: PendingChange,
): Row {
  const record = applyToRecord((current as IndexRecord) ?? undefined, change) as IndexRecord;
  const row = {
    id: record.id,
    entity: change.entity,
    parentId: 'journalId' in record ? record.journalId : null,
    date: 'date' in record ? record.date : null,
    record,
    provenance,
  };
  rows.save(row);
  return row;
}

const worked = (rows: RowSet, provenance: Provenance, change: PendingChange): Provenance =>
  isWork(change) ? withWork(provenance, change.device, rows.nextSeq) : provenance;

/** Checks that the journal can take one more live page, and brings it back if it was deleted meanwhile. */
async function admitPage(rows: RowSet, journalId: string, change: PendingChange): Promise<void> {
  const journal = await rows.get(journalId);
  if (!journal) throw missingParent();
  if (journal.entity !== 'journal') throw invalid('That record holds no pages');
  await checkRoomForPage(rows, journalId);
  if (!isLive(journal)) await rescueJournal(rows, journal, change);
}

async function add(
  rows: RowSet,
  row: Row | undefined,
  change: PendingChange,
  sent: IndexRecord,
  anchor?: Anchor,
) {
  const record = ownedBy(rows.user.id, sent);
  const kept = (row?.record as IndexRecord | undefined) ?? record;
  if (row && isLive(row)) await rescue(rows, row, change);
  else if ('isDaily' in kept && !kept.isDaily) await checkRoomForJournal(rows);
  else if ('journalId' in kept) await admitPage(rows, kept.journalId, change);

  const provenance = worked(rows, withAddition(withoutRemoval(row?.provenance ?? {}), change), change);
  const saved = saveChanged(rows, row?.record ?? null, provenance, {
    ...change,
    body: { type: 'add', record },
  });
  if (saved.entity === 'page' && !row?.record) await placeInJournal(rows, saved, anchor ?? 'end');
}

async function remove(rows: RowSet, row: Row, change: PendingChange): Promise<void> {
  if (row.id === dailyJournalId(rows.user.id) || row.entity === 'visit' || row.entity === 'preferences') {
    throw invalid('That cannot be deleted');
  }
  if (!isLive(row) || predatesAddition(row.provenance, change)) return;
  const pages = row.entity === 'journal' ? (await rows.outlines('page', row.id)).filter(isLive) : [];
  if ([row, ...pages].some(({ provenance }) => hasUnseenWork(provenance, change))) return;
  saveChanged(rows, row.record, withRemoval(row.provenance, change, rows.nextSeq), change);
}

async function move(rows: RowSet, row: Row, change: PendingChange, journalId: string, anchor: Anchor) {
  let { provenance } = row;
  if (journalId !== row.parentId) {
    checkMayChangeJournal(rows.user.id, row.record as Page, journalId);
    await admitPage(rows, journalId, change).catch((refusal: unknown) => {
      // The device shows the page as moved, so its delete of the former journal must not take the page along.
      rows.save({ ...row, provenance: withWork(provenance, THE_MERGE, rows.nextSeq) });
      throw refusal;
    });
    await takeOutOfJournal(rows, row);
    provenance = worked(rows, provenance, change);
  }
  await placeInJournal(rows, saveChanged(rows, row.record, provenance, change), anchor);
}

async function changeFields(rows: RowSet, found: Row, change: PendingChange): Promise<void> {
  const contested = contestFields(found.provenance, change);
  if (!contested) return;
  if (change.body.type === 'toggle') {
    checkStillValid(found.entity, applyToRecord(found.record as IndexRecord, change) as IndexRecord);
  }
  const row = await rescue(rows, found, change);
  saveChanged(
    rows,
    row.record,
    worked(rows, { ...row.provenance, stamps: contested.stamps }, change),
    change,
  );
}

/** Merges a change to anything but an element. */
export async function applyRecordChange(rows: RowSet, change: PendingChange): Promise<void> {
  const { body } = change;
  const row = await rows.get(change.entityId);
  if (row && row.entity !== change.entity) throw invalid('That id belongs to another record');
  if (body.type === 'ensure' && row) return;
  if (body.type === 'add' || body.type === 'ensure') {
    return add(rows, row, change, body.record as IndexRecord, body.anchor);
  }
  if (!row) throw missingParent();
  if (!row.record) return;
  if (body.type === 'remove') return remove(rows, row, change);
  if (body.type === 'move') return move(rows, row, change, body.journalId, body.anchor);
  return changeFields(rows, row, change);
}
