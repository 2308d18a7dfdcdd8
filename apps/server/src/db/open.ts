import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = ({ databaseUrl, dataDir }: Settings): Promise<Database> =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
