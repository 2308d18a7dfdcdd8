import { LIMITS, type Journal } from '@junk-journal/records';
import { dailyJournalId, hasPremium, journalAllowance, pageAllowance } from '@junk-journal/rules';
import { toUser } from '../accounts';
import { Refused } from './refusals';
import { isLive, type RowSet } from './row-set';

/** Restoring for the sake of unseen work may pass an allowance, by this factor at most. */
export const RESCUE_MARGIN = 2;

export async function checkRoomForJournal(rows: RowSet, margin = 1): Promise<void> {
  const allowance = journalAllowance(hasPremium(toUser(rows.user)));
  const dailyId = dailyJournalId(rows.user.id);
  const journals = (await rows.outlines('journal', null)).filter((row) => isLive(row) && row.id !== dailyId);
  if (journals.length < allowance * margin) return;
  throw new Refused('journal-limit', `The free plan holds ${allowance} journals`);
}

export async function checkRoomForPage(rows: RowSet, journalId: string, margin = 1): Promise<void> {
  const isDaily = journalId === dailyJournalId(rows.user.id);
  const allowance = pageAllowance({ isDaily }, hasPremium(toUser(rows.user)));
  // The order has every live page and those in the bin, so the pages need reading only near the limit.
  const order = (await rows.get<Journal>(journalId))?.record?.pageOrder;
  if (order && order.length < allowance * margin) return;
  if ((await rows.outlines('page', journalId)).filter(isLive).length < allowance * margin) return;
  const plan = allowance === LIMITS.freePagesPerJournal ? ' on the free plan' : '';
  throw new Refused('page-limit', `A journal holds ${allowance} pages${plan}`);
}

export function checkRoomForElements(count: number): void {
  if (count > LIMITS.mergedElementsPerPage) throw new Refused('element-limit', 'The page is full');
}
