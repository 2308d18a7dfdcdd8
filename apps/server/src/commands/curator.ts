import { withDatabase } from '../db/open';
import { setCurator } from '../services/curators';
import { readSettings } from '../settings';

export async function appointCurator(email: string, { remove }: { remove?: boolean }): Promise<void> {
  await withDatabase(readSettings(), (db) => setCurator(db, email, !remove));
  console.log(`${email} is ${remove ? 'no longer' : 'now'} a curator.`);
}
