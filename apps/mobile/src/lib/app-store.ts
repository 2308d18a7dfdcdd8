import { TEST_RECEIPT_PREFIX } from '@junk-journal/records';
import { newId } from './ids';

/** A store's own billing. The App Store's and Google Play's plug in here; only the test store is built. */
export interface AppStore {
  /** Takes the payment and gives its receipt. Rejects, with a message for the user, if it is refused. */
  buy(): Promise<string>;
  /** Receipts of the purchases that the store remembers for this person. */
  pastReceipts(): Promise<string[]>;
}

export type TestCard = 'approved' | 'declined';

/** Charges nothing, and answers as the chosen card scripts it to. */
export const testStore = (card: TestCard = 'approved'): AppStore => ({
  async buy() {
    if (card === 'declined') throw new Error('The card was declined. Nothing was charged.');
    return TEST_RECEIPT_PREFIX + newId();
  },
  pastReceipts: async () => [],
});
