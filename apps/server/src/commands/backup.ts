import { existsSync } from 'node:fs';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { embeddedFolder } from '../db/embedded';
import { withDatabase } from '../db/open';
import { fromCaller, readSettings } from '../settings';

export async function backUp(path: string): Promise<void> {
  const settings = readSettings();
  const file = fromCaller(path);
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
  if (!settings.databaseUrl && !existsSync(embeddedFolder(settings.dataDir))) {
    throw new Error(
      `${settings.dataDir} holds no database. Set DATA_DIR and DATABASE_URL as for the server.`,
    );
  }
  const { accounts, files } = await withDatabase(settings, (db) => writeBackup(db, settings.dataDir, file));
  console.log(`Backed up to ${file}. Accounts: ${accounts}. Pictures: ${files}.`);
}

export async function restore(path: string): Promise<void> {
  const settings = readSettings();
  const file = fromCaller(path);
  if (!existsSync(file)) throw new Error(`There is no file ${file}`);
  const { former } = await withDatabase(settings, (db) => restoreBackup(db, settings.dataDir, file));
  if (former) console.log(`The data that it replaces is saved in ${former}`);
  console.log(`Restored from ${file}.`);
}
