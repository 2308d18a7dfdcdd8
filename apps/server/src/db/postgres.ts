import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database, type Db } from './database';

const MIGRATION_LOCK = 7_140_001;
const CLIENT_NAME = 'junk-journal';

export async function openPostgres(connectionString: string): Promise<Database> {
  // One named connection stays open, by which a restore knows that a server is running.
  const pool = new pg.Pool({ connectionString, min: 1, application_name: `${CLIENT_NAME} ${randomUUID()}` });
  // A lost connection fails its own query and is replaced; unheard, its error would end the process.
  pool.on('error', (error) => console.error(`A database connection was lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}

export async function isUsedByOthers(db: Db): Promise<boolean> {
  const others = sql`datname = current_database() and starts_with(application_name, ${CLIENT_NAME})
    and application_name <> current_setting('application_name')`;
  return (await db.$count(sql`pg_stat_activity`, others)) > 0;
}
