import { z } from 'zod';
import { userSchema } from './account';
import { idSchema, instantSchema } from './basics';

export const subscriptionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  providerRef: z.string(),
  status: z.enum(['pending', 'active', 'cancelled', 'expired', 'failed']),
  periodEnd: instantSchema,
});

export const receiptSchema = z.object({ receipt: z.string().min(1).max(100_000) });

export const standingSchema = z.object({
  user: userSchema,
  /** The one that runs longest. */
  subscription: subscriptionSchema.nullable(),
  /** The store whose receipts this server takes, if any. */
  store: z.enum(['test']).nullable(),
});

/** A receipt of the test store is this, then an id. */
export const TEST_RECEIPT_PREFIX = 'test-store:';

export type Subscription = z.infer<typeof subscriptionSchema>;
export type Standing = z.infer<typeof standingSchema>;
