import { emailSchema } from '@junk-journal/records';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema';

/** Only an account that exists can be made a curator, so signing up with an address never makes one. */
export async function setCurator(db: Db, address: string, isCurator: boolean): Promise<void> {
  const email = emailSchema.safeParse(address).data ?? '';
  const changed = await db.update(users).set({ isCurator }).where(eq(users.email, email)).returning();
  if (changed.length === 0)
    throw new Error(`No account has the address "${address}". Create it in the app first.`);
}
