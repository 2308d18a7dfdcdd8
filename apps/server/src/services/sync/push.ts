import {
  pendingChangeSchema,
  type PendingChange,
  type PushReply,
  type pushRequestSchema,
  type Refusal,
} from '@junk-journal/records';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { users } from '../../db/schema';
import type { Settings } from '../../settings';
import { underUserLock } from '../user-lock';
import { mergeChanges } from './merge';
import { describeIssue } from './refusals';
import { eraOf } from './rewinds';

const TIMEZONE = /^[\w+\-:/]+$/;
/** A stroke has thousands of numbers to check. */
const compiledChangeSchema = z.compile(pendingChangeSchema);

export async function push(
  db: Db,
  settings: Settings,
  userId: string,
  { changes, timezone }: z.infer<typeof pushRequestSchema>,
): Promise<PushReply> {
  const wellFormed: PendingChange[] = [];
  const malformed: Refusal[] = [];
  for (const change of changes) {
    const { data, error } = compiledChangeSchema.safeParse(change);
    if (error) malformed.push({ changeId: change.id, code: 'invalid', message: describeIssue(error) });
    else wellFormed.push(data);
  }

  const reply = await underUserLock(db, userId, async (tx, user) => {
    if (timezone && timezone !== user.timezone && TIMEZONE.test(timezone)) {
      await tx.update(users).set({ timezone }).where(eq(users.id, userId));
    }
    return { ...(await mergeChanges(tx, settings, user, wellFormed)), era: eraOf(user) };
  });
  return { ...reply, refused: [...malformed, ...reply.refused] };
}
