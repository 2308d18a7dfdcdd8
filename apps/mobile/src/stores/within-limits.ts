import { LIMITS } from '@junk-journal/records';
import {
  inverted,
  limitExceededBy,
  limitOnJournals,
  limitOnPages,
  type Edit,
  type ExceededLimit,
} from '@junk-journal/rules';
import { notifyError } from '@/components/ui/notify';
import { openPaywall } from '@/lib/navigation';
import { deviceStore } from './account';
import { isPremium } from './session';
import { commitWithUndo } from './undoable-action';

const tables = () => deviceStore().snapshot.tables;

/** True if there is no limit in the way. Otherwise the user is shown it. */
function clears(limit: ExceededLimit | null): boolean {
  if (limit === 'capacity')
    notifyError(`A journal holds at most ${LIMITS.pagesPerJournal.toLocaleString()} pages.`);
  else if (limit) openPaywall(limit);
  return limit === null;
}

export const actionFits = (action: readonly Edit[]): boolean =>
  clears(limitExceededBy(tables(), action, isPremium()));

// These two ask ahead, so that nobody fills in a form or picks photos for nothing.
export const journalFits = (pageCount = 0): boolean =>
  clears(limitOnJournals(tables(), 1, isPremium()) ?? limitOnPages(tables(), '', pageCount, isPremium()));
export const pagesFit = (journalId: string, count: number): boolean =>
  clears(limitOnPages(tables(), journalId, count, isPremium()));

/** The way of every journal and page operation: all of it or, at a limit, none. Its Undo is checked too. */
export function commitWithinLimits(action: readonly Edit[], message: string): boolean {
  if (action.length === 0 || !actionFits(action)) return false;
  commitWithUndo(action, message, () => actionFits(inverted(action)));
  return true;
}
