import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import dayjs from 'dayjs';
import type { Db } from '../db/database';
import { isUsedByOthers } from '../db/postgres';
import { users } from '../db/schema';
import { unlessMissing, writeWhole } from '../lib/files';
import { skipLostCursors } from '../services/sync/rewinds';
import { FILE_ENTRY, MANIFEST, manifestSchema, readArchive, TABLE_ENTRY, type Entry } from './archive';
import { insertPart, migrationCount, refillTables } from './tables';
import { writeBackup } from './write';

/** Reads the whole file, so that a damaged one is found out before anything is touched. */
async function checkedManifest(file: string) {
  let found: Entry | undefined;
  let isForeign = false;
  for await (const entry of readArchive(file)) {
    if (entry.name === MANIFEST) found = entry;
    else isForeign ||= !TABLE_ENTRY.test(entry.name) && !FILE_ENTRY.test(entry.name);
  }
  if (!found || isForeign) throw new Error(`${file} is not a back-up of Digital Junk Journal.`);
  const manifest = manifestSchema.parse(JSON.parse(found.data.toString()));
  if (manifest.migrations > migrationCount())
    throw new Error(`${file} was made by a newer version. Update the server first.`);
  return manifest;
}

async function unpack(tx: Db, dataDir: string, file: string): Promise<void> {
  for await (const { name, data } of readArchive(file)) {
    const [table, path] = [TABLE_ENTRY.exec(name)?.[1], FILE_ENTRY.exec(name)?.[1]];
    if (table) await insertPart(tx, table, JSON.parse(data.toString()) as string[]);
    if (path) await writeWhole(join(dataDir, path), data);
  }
}

async function removeOwnerlessMedia(db: Db, dataDir: string): Promise<void> {
  const owners = new Set((await db.select({ id: users.id }).from(users)).map(({ id }) => id));
  for (const name of (await unlessMissing(readdir(join(dataDir, 'media')))) ?? [])
    if (!owners.has(name)) await rm(join(dataDir, 'media', name), { recursive: true });
}

/** All or nothing. Accounts that are there are first backed up to `former`, in the data folder. */
export async function restoreBackup(db: Db, dataDir: string, file: string): Promise<{ former?: string }> {
  const { migrations } = await checkedManifest(file);
  if (await isUsedByOthers(db)) throw new Error('A server is using the database. Stop every server first.');

  const name = `before-restore-${dayjs().format('YYYYMMDD-HHmmss-SSS')}.tar.gz`;
  const former = (await db.$count(users)) > 0 ? join(dataDir, name) : undefined;
  if (former) await writeBackup(db, dataDir, former);
  await db.transaction(async (tx) => {
    await refillTables(tx, migrations, () => unpack(tx, dataDir, file));
    await skipLostCursors(tx);
  });
  if (former) await removeOwnerlessMedia(db, dataDir);
  return { former };
}
