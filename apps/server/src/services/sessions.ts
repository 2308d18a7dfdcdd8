import { randomBytes } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { sessions, users, type UserRow } from '../db/schema';
import { sha256 } from '../lib/hash';
import { builtOnce } from '../lib/prepared';

/** Only the token's hash is stored, so a copy of the database signs nobody in. */
export async function openSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: sha256(token), userId });
  return token;
}

export async function revokeSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}

const sessionUser = builtOnce((db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_user'),
);

export async function userOfToken(db: Db, token: string): Promise<UserRow | null> {
  const [user] = await sessionUser(db).execute({ tokenHash: sha256(token) });
  return user ?? null;
}
