import type { Standing } from '@junk-journal/records';
import { desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { subscriptions, users, type UserRow } from '../db/schema';
import { HttpProblem } from '../lib/problems';
import type { Settings } from '../settings';
import { toUser } from './accounts';
import { firstPeriodEnd, purchaseOf } from './receipts';
import { underUserLock } from './user-lock';

export async function standingOf(db: Db, settings: Settings, user: UserRow): Promise<Standing> {
  const [longest] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, user.id))
    .orderBy(desc(subscriptions.periodEnd))
    .limit(1);
  return {
    user: toUser(user),
    store: settings.testStore ? 'test' : null,
    subscription: longest
      ? {
          ...longest,
          status: longest.periodEnd > new Date() ? longest.status : 'expired',
          periodEnd: longest.periodEnd.toISOString(),
        }
      : null,
  };
}

/** The only way to Premium. Sending a receipt again changes nothing, unless its store has renewed it. */
export async function redeemReceipt(
  db: Db,
  settings: Settings,
  userId: string,
  receipt: string,
): Promise<Standing> {
  const { providerRef, periodEnd } = await purchaseOf(settings, receipt);
  return underUserLock(db, userId, async (tx, user) => {
    const [own] = await tx
      .insert(subscriptions)
      .values({ userId, providerRef, status: 'active', periodEnd: periodEnd ?? firstPeriodEnd() })
      .onConflictDoUpdate({
        target: subscriptions.providerRef,
        set: { periodEnd: periodEnd ?? sql`${subscriptions.periodEnd}` },
        setWhere: eq(subscriptions.userId, userId),
      })
      .returning();
    if (!own) throw new HttpProblem(409, 'receipt-taken', 'That purchase belongs to another account');
    const premiumUntil =
      user.premiumUntil && user.premiumUntil > own.periodEnd ? user.premiumUntil : own.periodEnd;
    await tx.update(users).set({ isPremium: true, premiumUntil }).where(eq(users.id, userId));
    return standingOf(tx, settings, { ...user, isPremium: true, premiumUntil });
  });
}
