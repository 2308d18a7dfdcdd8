import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import { isBuiltInAsset } from '@junk-journal/catalogue/art';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { unlessMissing } from '../lib/files';
import { FILE_ENTRY, jsonEntry, MANIFEST, writeArchive } from './archive';
import { migrationCount, partsOf, TABLES } from './tables';

const FOLDERS = ['media', 'assets/full', 'templates'];

const isDrawnOnDemand = (path: string) =>
  path.startsWith('templates/previews/') || isBuiltInAsset(basename(path, '.webp'));

async function irreplaceableFiles(dataDir: string): Promise<string[]> {
  const folders = FOLDERS.filter((folder) => existsSync(join(dataDir, folder)));
  const listings = await Promise.all(
    folders.map(async (folder) => {
      const names = await readdir(join(dataDir, folder), { recursive: true });
      return names.map((name) => `${folder}/${name.replaceAll(sep, '/')}`);
    }),
  );
  return listings.flat().filter((path) => FILE_ENTRY.test(`files/${path}`) && !isDrawnOnDemand(path));
}

/** Servers may run meanwhile: the rows are one snapshot, and a picture is on disk before its row is. */
export async function writeBackup(db: Db, dataDir: string, file: string) {
  const counts = { accounts: 0, files: 0 };
  await writeArchive(file, async (add) => {
    await add(jsonEntry(MANIFEST, { migrations: migrationCount(), madeAt: new Date().toISOString() }));
    await db.transaction(
      async (tx) => {
        counts.accounts = await tx.$count(users);
        for (const table of TABLES) {
          let part = 0;
          for await (const lines of partsOf(tx, table))
            await add(jsonEntry(`tables/${table}/${part++}.json`, lines));
        }
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    for (const path of await irreplaceableFiles(dataDir)) {
      const data = await unlessMissing(readFile(join(dataDir, path)));
      if (!data) continue;
      await add({ name: `files/${path}`, data });
      counts.files += 1;
    }
  });
  return counts;
}
