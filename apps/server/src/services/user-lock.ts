import { getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users, type UserRow } from '../db/schema';
import { statement } from '../lib/prepared';
import { signedOut } from '../lib/problems';

const columns = getTableColumns(users);
const lockUser = statement<UserRow>(
  'lock_user',
  sql`select ${sql.join(Object.values(columns), sql`, `)} from ${users}
    where id = ${sql.placeholder('userId')} for no key update`,
  columns,
);

/** Runs `work` in a transaction that no other writer of this account's rows or pictures overlaps. */
export function underUserLock<Result>(
  db: Db,
  userId: string,
  work: (tx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await lockUser(tx, { userId });
    if (!user) throw signedOut();
    return work(tx, user);
  });
}
