import { readdir, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@junk-journal/records';
import type { Provenance } from '@junk-journal/rules';
import { and, eq, exists, isNotNull, isNull, lt, not, or } from 'drizzle-orm';
import type { Db } from '../db/database';
import { media, syncedRows } from '../db/schema';
import { mediaFolder } from '../services/media';
import { takeOutOfJournal } from '../services/sync/placing';
import { RowSet, type Outline } from '../services/sync/row-set';
import { underUserLock } from '../services/user-lock';
import type { Settings } from '../settings';

const BIN_MS = LIMITS.daysInBin * 24 * 60 * 60 * 1000;
const cutoffAt = (now: Date) => new Date(now.getTime() - BIN_MS);

const isDue = (now: Date) => and(lt(syncedRows.binnedAt, cutoffAt(now)), isNotNull(syncedRows.record));

const isUsed = (db: Db) =>
  exists(
    db
      .select({ id: syncedRows.id })
      .from(syncedRows)
      .where(and(eq(syncedRows.ownerId, media.ownerId), eq(syncedRows.mediaKey, media.key))),
  );

/** Leaves bare tombstones of a record and of all that it holds, innermost first. */
async function entomb(rows: RowSet, row: Outline, inherited: Provenance['removal']): Promise<void> {
  const removal = row.provenance.removal ?? inherited;
  if (row.entity !== 'element') {
    for (const child of await rows.outlines(row.entity === 'journal' ? 'page' : 'element', row.id)) {
      await entomb(rows, child, removal);
    }
  }
  rows.save({ ...row, record: null, provenance: { removal } });
}

async function purgeRecords(tx: Db, rows: RowSet, now: Date): Promise<void> {
  const due = await tx
    .select({ id: syncedRows.id })
    .from(syncedRows)
    .where(and(eq(syncedRows.ownerId, rows.user.id), isDue(now)));
  await rows.load(due.map(({ id }) => id));
  for (const { id } of due) {
    const row = await rows.get(id);
    if (!row?.record) continue;
    await entomb(rows, row, undefined);
    if (row.entity === 'page') await takeOutOfJournal(rows, row);
  }
  await rows.write();
}

/** A picture waits unused for as long as the bin lasts, since an undo or a queued change may still want it. */
async function purgeMedia(tx: Db, userId: string, now: Date): Promise<void> {
  const owned = eq(media.ownerId, userId);
  const unused = and(owned, not(isUsed(tx)));
  await tx.delete(media).where(and(unused, lt(media.unusedSince, cutoffAt(now))));
  await tx
    .update(media)
    .set({ unusedSince: now })
    .where(and(unused, isNull(media.unusedSince)));
}

async function removeStrayFiles(tx: Db, folder: string, userId: string): Promise<void> {
  const kept = await tx.select({ key: media.key }).from(media).where(eq(media.ownerId, userId));
  const keys = new Set(kept.map(({ key }) => key));
  for (const name of await readdir(folder))
    if (!keys.has(name)) await rm(join(folder, name), { force: true });
}

/** Everything is decided under the user's lock, so pushes and another server's purge may run meanwhile. */
export async function purgeAccount(db: Db, settings: Settings, userId: string, now: Date): Promise<void> {
  await underUserLock(db, userId, async (tx, user) => {
    await purgeRecords(tx, new RowSet(tx, user), now);
    await purgeMedia(tx, userId, now);
  });
  // Files go only after their rows have, so that a crash leaves no row without its file.
  const folder = mediaFolder(settings, userId);
  if (existsSync(folder)) await underUserLock(db, userId, (tx) => removeStrayFiles(tx, folder, userId));
}

export async function accountsToPurge(db: Db, now: Date): Promise<string[]> {
  const mediaIsDue = and(
    not(isUsed(db)),
    or(isNull(media.unusedSince), lt(media.unusedSince, cutoffAt(now))),
  );
  const owners = await db
    .select({ id: syncedRows.ownerId })
    .from(syncedRows)
    .where(isDue(now))
    .union(db.select({ id: media.ownerId }).from(media).where(mediaIsDue));
  return owners.map(({ id }) => id);
}
