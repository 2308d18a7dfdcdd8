import { buildApp } from '../app';
import { openDatabase } from '../db/open';
import { scheduleJobs } from '../jobs/schedule';
import { serve } from '../lib/serve';
import { readSettings } from '../settings';

export const startServer = (): Promise<void> =>
  serve('Digital Junk Journal', async () => {
    const settings = readSettings();
    const database = await openDatabase(settings);
    console.log(`${settings.databaseUrl ? 'Pictures are' : 'All data is'} kept in ${settings.dataDir}`);
    const app = await buildApp(settings, database);
    scheduleJobs(app, database);
    return app;
  });
