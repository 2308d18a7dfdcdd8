import { buildApp } from './app';
import { openDatabase } from './db/open';
import { scheduleJobs } from './jobs/schedule';
import { serve } from './lib/serve';
import { readSettings } from './settings';

await serve('Digital Junk Journal', async () => {
  const settings = readSettings();
  const database = await openDatabase(settings);
  const app = await buildApp(settings, database);
  scheduleJobs(app, database);
  return app;
});
