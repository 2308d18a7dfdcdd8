import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users, type UserRow } from '../db/schema';
import { signedOut } from '../lib/problems';

/** Runs `work` in a transaction that no other writer of this account's rows or pictures overlaps. */
export function underUserLock<Result>(
  db: Db,
  userId: string,
  work: (tx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw signedOut();
    return work(tx, user);
  });
}
