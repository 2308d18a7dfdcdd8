import type { Credentials, User } from '@junk-journal/records';
import { hasPremium } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users, type UserRow } from '../db/schema';
import { sha256 } from '../lib/hash';
import { HttpProblem } from '../lib/problems';
import { hashSecret, secretMatches } from '../threads';

/** bcrypt reads 72 bytes at most, and keyboards differ in how they compose accents. */
const digestOf = (password: string): string => sha256(password.normalize('NFKC'));

export const hashPassword = (password: string, cost: number): Promise<string> =>
  hashSecret({ secret: digestOf(password), cost });

export const passwordMatches = (password: string, user: UserRow): Promise<boolean> =>
  secretMatches({ secret: digestOf(password), hash: user.passwordHash });

export async function createAccount(
  db: Db,
  { email, password }: Credentials,
  cost: number,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password, cost);
  const [user] = await db.insert(users).values({ email, passwordHash }).onConflictDoNothing().returning();
  if (!user) throw new HttpProblem(409, 'email-taken', 'That e-mail address has an account. Sign in instead');
  return user;
}

export async function authenticate(db: Db, { email, password }: Credentials, cost: number): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  // An unknown address takes as long as a wrong password.
  if (!user) await hashPassword(password, cost);
  else if (await passwordMatches(password, user)) return user;
  throw new HttpProblem(401, 'wrong-credentials', 'The e-mail address or the password is wrong');
}

/** The account as the API shows it. `isPremium` turns false when Premium lapses. */
export function toUser(row: UserRow): User {
  const { id, email, isCurator, streakCurrent, streakBest, lastDailyDate, timezone } = row;
  const premiumUntil = row.premiumUntil?.toISOString() ?? null;
  return {
    id,
    email,
    createdAt: row.createdAt.toISOString(),
    isPremium: hasPremium({ isPremium: row.isPremium, premiumUntil }),
    premiumUntil,
    isCurator,
    streakCurrent,
    streakBest,
    lastDailyDate,
    timezone,
  };
}
