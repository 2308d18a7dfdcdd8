import { buildApp } from './app';
import { openDatabase } from './db/open';
import { serve } from './lib/serve';
import { readSettings } from './settings';

await serve('Digital Junk Journal', async () => {
  const settings = readSettings();
  return buildApp(settings, await openDatabase(settings));
});
