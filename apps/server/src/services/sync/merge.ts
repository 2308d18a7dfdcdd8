import type { PendingChange, PushReply } from '@junk-journal/records';
import { mediaKeyOf, streakOf } from '@junk-journal/rules';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { syncedRows, users, type UserRow } from '../../db/schema';
import type { Settings } from '../../settings';
import { claimMedia } from '../media';
import { settleDailyTemplates } from './daily-templates';
import { applyElementChange } from './element-change';
import { applyRecordChange } from './record-change';
import { Refused } from './refusals';
import { RowSet } from './row-set';

function mediaKeysOf({ body }: PendingChange): string[] {
  const key = mediaKeyOf('record' in body ? body.record : 'fields' in body ? body.fields : {});
  return key ? [key] : [];
}

/** Reads the visits as they are written, and their dates alone: an old account has thousands. */
async function cacheStreak(tx: Db, userId: string): Promise<void> {
  const [visits] = await tx
    .select({ dates: sql<string | null>`string_agg(${syncedRows.date}, ' ')` })
    .from(syncedRows)
    .where(and(eq(syncedRows.ownerId, userId), eq(syncedRows.entity, 'visit')));
  const { current, best, lastDate } = streakOf(visits?.dates?.split(' ') ?? []);
  await tx
    .update(users)
    .set({ streakCurrent: current, streakBest: best, lastDailyDate: lastDate })
    .where(eq(users.id, userId));
}

/** Merges changes in order, each once. The caller holds the user's lock in `tx`. */
export async function mergeChanges(
  tx: Db,
  settings: Settings,
  user: UserRow,
  changes: readonly PendingChange[],
): Promise<PushReply> {
  const rows = new RowSet(tx, user);
  const targetIds = changes.flatMap(({ entityId, pageId }) => (pageId ? [entityId, pageId] : [entityId]));
  await rows.load(
    targetIds,
    changes.map(({ id }) => id),
  );
  const fresh = changes.filter(({ id }) => !rows.hasReceipt(id));

  const refused: PushReply['refused'] = [];
  const keptBothOn = new Set<string>();
  const isFull = user.recordBytes >= settings.recordBytesPerAccount;
  for (const change of fresh) {
    if (rows.hasReceipt(change.id)) continue;
    const { body, pageId } = change;
    try {
      if (isFull && 'record' in body) throw new Refused('storage-limit', 'Your account’s storage is full');
      if (!pageId) await applyRecordChange(rows, change);
      else if (await applyElementChange(rows, change)) keptBothOn.add(pageId);
      // A write that was replaced before it was acknowledged may still be on its way.
      for (const id of [change.id, ...(body.type === 'write' ? body.replaces : [])]) rows.addReceipt(id);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      refused.push({ changeId: change.id, code: error.code, message: error.message });
    }
  }

  await settleDailyTemplates(
    tx,
    rows,
    fresh.filter(({ id }) => rows.hasReceipt(id)),
  );
  await rows.write();
  if (fresh.some(({ entity }) => entity === 'visit')) await cacheStreak(tx, user.id);
  const usedKeys = new Set(changes.filter(({ id }) => rows.hasReceipt(id)).flatMap(mediaKeysOf));
  return { refused, keptBothOn: [...keptBothOn], missingMedia: await claimMedia(tx, user.id, [...usedKeys]) };
}
