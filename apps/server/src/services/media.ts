import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, inArray, sum } from 'drizzle-orm';
import type { Db } from '../db/database';
import { media } from '../db/schema';
import { unlessMissing, writeWhole } from '../lib/files';
import { cleanPicture } from '../lib/pictures';
import { HttpProblem } from '../lib/problems';
import type { Settings } from '../settings';
import { underUserLock } from './user-lock';

export const mediaFolder = ({ dataDir }: Settings, ownerId: string): string =>
  join(dataDir, 'media', ownerId);

const ownKeys = (ownerId: string, keys: string[]) =>
  and(eq(media.ownerId, ownerId), inArray(media.key, keys));

/** Those of `keys` that the owner has not uploaded. The others count as in use again. */
export async function claimMedia(db: Db, ownerId: string, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const held = await db
    .update(media)
    .set({ unusedSince: null })
    .where(ownKeys(ownerId, keys))
    .returning({ key: media.key });
  const heldKeys = new Set(held.map(({ key }) => key));
  return keys.filter((key) => !heldKeys.has(key));
}

/** Stores a picture under `key`, unless the owner has one there: what a key shows never changes. */
export async function storeMedia(
  db: Db,
  settings: Settings,
  { ownerId, key, bytes }: { ownerId: string; key: string; bytes: Uint8Array },
): Promise<void> {
  const { data, contentType } = await cleanPicture(bytes);
  await underUserLock(db, ownerId, async (tx) => {
    if ((await claimMedia(tx, ownerId, [key])).length === 0) return;
    const [stored] = await tx
      .select({ bytes: sum(media.bytes) })
      .from(media)
      .where(eq(media.ownerId, ownerId));
    if (Number(stored?.bytes) + data.length > settings.mediaBytesPerAccount) {
      throw new HttpProblem(413, 'storage-limit', 'Your account has no room for more pictures');
    }
    await writeWhole(join(mediaFolder(settings, ownerId), key), data);
    await tx.insert(media).values({ ownerId, key, contentType, bytes: data.length });
  });
}

export async function readMedia(db: Db, settings: Settings, ownerId: string, key: string) {
  const [row] = await db
    .select()
    .from(media)
    .where(ownKeys(ownerId, [key]));
  const data = row && (await unlessMissing(readFile(join(mediaFolder(settings, ownerId), key))));
  return data && { contentType: row.contentType, data };
}
