import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users, type UserRow } from '../../db/schema';

/** Taken from the clock, a restored counter starts above any number given out before, whichever back-up is used. */
const NUMBERS_PER_MS = 1000;
/** A cursor further on than this was given out after another restore, and says nothing of this back-up's rows. */
const LONGEST_STRETCH = 1_000_000;

/** After a restore: devices may hold numbers that the back-up never reached, so none of those is used again. */
export async function skipLostCursors(tx: Db): Promise<void> {
  const resumed = sql`greatest(${Date.now() * NUMBERS_PER_MS}::bigint, ${users.cursor} + 1)`;
  await tx.update(users).set({
    cursor: resumed,
    rewinds: sql`${users.rewinds} || jsonb_build_object('kept', ${users.cursor}, 'resumed', ${resumed})`,
  });
}

/** Names the account's last restore, if it has had one. */
export const eraOf = (user: UserRow): number | undefined => user.rewinds.at(-1)?.resumed;

/** If a device at `cursor` has seen rows that the server has lost: the number up to which their pasts agree. */
export function rewoundTo(user: UserRow, cursor: number): number | undefined {
  if (cursor > user.cursor) return 0;
  const rewind = user.rewinds.find(({ kept, resumed }) => kept < cursor && cursor < resumed);
  return rewind && (cursor - rewind.kept < LONGEST_STRETCH ? rewind.kept : 0);
}
