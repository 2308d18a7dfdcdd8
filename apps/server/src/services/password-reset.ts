import { randomInt } from 'node:crypto';
import type { PasswordReset } from '@junk-journal/records';
import dayjs from 'dayjs';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Db } from '../db/database';
import { resetCodes, sessions, users, type UserRow } from '../db/schema';
import { sha256 } from '../lib/hash';
import { sendMail } from '../lib/mail';
import { HttpProblem } from '../lib/problems';
import type { Settings } from '../settings';
import { hashPassword } from './accounts';
import { underUserLock } from './user-lock';

const MINUTES_VALID = 15;
const TRIES = 5;
const CODES_PER_DAY = 5;

const userWith = async (db: Db, email: string) =>
  (await db.select().from(users).where(eq(users.email, email)))[0];

export async function mailResetCode(db: Db, settings: Settings, email: string): Promise<void> {
  const user = await userWith(db, email);
  if (!user) return;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const issued = await underUserLock(db, user.id, async (tx) => {
    const own = eq(resetCodes.userId, user.id);
    await tx.delete(resetCodes).where(and(own, lt(resetCodes.sentAt, dayjs().subtract(1, 'day').toDate())));
    if ((await tx.$count(resetCodes, own)) >= CODES_PER_DAY) return false;
    await tx
      .insert(resetCodes)
      .values({ userId: user.id, codeHash: sha256(code), triesLeft: TRIES, sentAt: new Date() });
    return true;
  });
  if (!issued) return;
  await sendMail(settings, {
    to: email,
    subject: 'Your Junk Journal code',
    text: `Your code is ${code}\n\nIt works once, for ${MINUTES_VALID} minutes. If you did not ask for it, do nothing.\n`,
  });
}

/** Uses up one try of the newest code, or all of them if `code` is right. */
async function tryCode(tx: Db, userId: string, code: string): Promise<boolean> {
  const [newest] = await tx
    .select()
    .from(resetCodes)
    .where(eq(resetCodes.userId, userId))
    .orderBy(desc(resetCodes.sentAt))
    .limit(1);
  if (!newest?.triesLeft || dayjs().diff(newest.sentAt, 'minute') >= MINUTES_VALID) return false;
  const right = newest.codeHash === sha256(code);
  await tx
    .update(resetCodes)
    .set({ triesLeft: right ? 0 : newest.triesLeft - 1 })
    .where(eq(resetCodes.id, newest.id));
  return right;
}

/** Sets the new password and signs every device out. */
export async function resetPassword(
  db: Db,
  settings: Settings,
  { email, code, password }: PasswordReset,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password, settings.passwordCost);
  const user = await userWith(db, email);
  const done =
    user &&
    (await underUserLock(db, user.id, async (tx) => {
      if (!(await tryCode(tx, user.id, code))) return false;
      await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await tx.delete(sessions).where(eq(sessions.userId, user.id));
      return true;
    }));
  if (!done)
    throw new HttpProblem(
      400,
      'wrong-code',
      'That code is wrong or has run out. Check it, or ask for a new one',
    );
  return user;
}
