import type { Cover, Journal } from '@junk-journal/records';
import { adding, changing, duplicatingJournal, freshJournal, removing } from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { accountId, deviceStore } from './account';
import { draftOf, readJournal } from './page-actions';
import { actionFits, commitWithinLimits, journalFits } from './within-limits';

export type JournalDetails = Cover & Pick<Journal, 'title'>;

/** False if the limit is in the way, which opens the Paywall. */
export function createJournal(details: JournalDetails): boolean {
  const action = [adding('journal', freshJournal({ id: newId(), ownerId: accountId(), ...details }))];
  if (!actionFits(action)) return false;
  void deviceStore().commit(action);
  return true;
}

/** Writes only what differs from `shown`, so that another device's change to the rest is kept. */
export function editJournal(shown: Journal, details: JournalDetails): void {
  void deviceStore().commit([changing('journal', shown, details)]);
}

export async function duplicateJournal(journalId: string): Promise<void> {
  const { journal, pages } = readJournal(journalId);
  if (!journalFits(pages.length)) return;
  const drafts = await Promise.all(pages.map(draftOf));
  commitWithinLimits(duplicatingJournal(journal, drafts, newId), `${journal.title} duplicated`);
}

export function deleteJournal(journal: Journal): void {
  commitWithinLimits([removing('journal', journal)], `${journal.title} deleted`);
}

export function restoreJournal(journal: Journal): void {
  commitWithinLimits([adding('journal', journal)], `${journal.title} restored`);
}
