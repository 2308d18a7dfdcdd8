import { parseArgs } from 'node:util';
import { openDatabase } from './db/open';
import { setCurator } from './services/curators';
import { readSettings } from './settings';

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { remove: { type: 'boolean' } },
  });
  const [email] = positionals;
  if (!email) throw new Error('Usage: npm run curator -- <e-mail address> [--remove]');
  const database = await openDatabase(readSettings());
  await setCurator(database.db, email, !values.remove).finally(() => database.close());
  console.log(`${email} is ${values.remove ? 'no longer' : 'now'} a curator.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
