import { LIMITS, type Journal } from '@junk-journal/records';
import { pageAllowance } from '@junk-journal/rules';
import { counted } from '@/lib/counted';
import { usePagesOf } from '@/stores/journal-pages';
import { usePremium } from '@/stores/session';

/** "12 of 30 pages" under the free limit, and "12 pages" otherwise. */
export function usePageCountLabel(journal: Journal): string {
  const { length } = usePagesOf(journal);
  const allowance = pageAllowance(journal, usePremium());
  return allowance < LIMITS.pagesPerJournal ? `${length} of ${allowance} pages` : counted(length, 'page');
}
