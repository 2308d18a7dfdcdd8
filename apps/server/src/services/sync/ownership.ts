import type { IndexRecord, Page } from '@junk-journal/records';
import { dailyJournalId, dailyPageId, favouriteId, preferencesId, visitId } from '@junk-journal/rules';
import { invalid } from './refusals';

/** The id that a record must have, where there can be only one of its kind. */
function derivedIdOf(record: IndexRecord, userId: string): string | undefined {
  if ('isDaily' in record) return record.isDaily ? dailyJournalId(userId) : undefined;
  if ('targetId' in record) return favouriteId(userId, record.targetId);
  if ('celebrated' in record) return preferencesId(userId);
  if (!('date' in record) || !record.date) return undefined;
  if (!('journalId' in record)) return visitId(userId, record.date);
  return record.journalId === dailyJournalId(userId) ? dailyPageId(record.journalId, record.date) : undefined;
}

/** The record as the caller's own, whatever owner it named. */
export function ownedBy(userId: string, record: IndexRecord): IndexRecord {
  const posesAsDaily = record.id === dailyJournalId(userId) && !('isDaily' in record && record.isDaily);
  if (posesAsDaily || (derivedIdOf(record, userId) ?? record.id) !== record.id) {
    throw invalid('There can be only one of these, and this is not its id');
  }
  return {
    ...record,
    ...('ownerId' in record && { ownerId: userId }),
    ...('userId' in record && { userId }),
  };
}

/** Daily has one page a date, under a derived id, so dated pages neither leave it nor enter it. */
export function checkMayChangeJournal(userId: string, page: Page, journalId: string): void {
  if (page.date && [page.journalId, journalId].includes(dailyJournalId(userId))) {
    throw invalid('A dated page cannot move into or out of Daily. Copy it instead');
  }
}
