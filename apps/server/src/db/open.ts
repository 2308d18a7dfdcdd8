import type { Settings } from '../settings';
import type { Database, Db } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = ({ databaseUrl, dataDir }: Settings): Promise<Database> =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);

export async function withDatabase<Result>(settings: Settings, work: (db: Db) => Promise<Result>) {
  const { db, close } = await openDatabase(settings);
  return work(db).finally(close);
}
