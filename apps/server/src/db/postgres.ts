import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database } from './database';

const MIGRATION_LOCK = 7_140_001;

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString });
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
