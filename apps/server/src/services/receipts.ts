import { idSchema, TEST_RECEIPT_PREFIX } from '@junk-journal/records';
import dayjs from 'dayjs';
import { HttpProblem } from '../lib/problems';
import type { Settings } from '../settings';

export interface Purchase {
  providerRef: string;
  /** Undefined where the store does not say: the purchase then runs a month from when it was first verified. */
  periodEnd?: Date;
}

export const firstPeriodEnd = (): Date => dayjs().add(1, 'month').toDate();

/** The purchase that a receipt proves. A store's own verification belongs here. */
export async function purchaseOf(settings: Settings, receipt: string): Promise<Purchase> {
  const isTestReceipt =
    receipt.startsWith(TEST_RECEIPT_PREFIX) &&
    idSchema.safeParse(receipt.slice(TEST_RECEIPT_PREFIX.length)).success;
  if (!isTestReceipt)
    throw new HttpProblem(402, 'invalid-receipt', 'That receipt is not from a store that this server knows');
  if (!settings.testStore)
    throw new HttpProblem(402, 'invalid-receipt', 'This server does not take test store receipts');
  return { providerRef: receipt };
}
