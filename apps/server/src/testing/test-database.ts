import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../db/database';
import { openInMemory } from '../db/embedded';
import { openPostgres } from '../db/postgres';

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL when that is set, else in memory. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openInMemory();

  const name = `junk_journal_test_${randomUUID().replaceAll('-', '')}`;
  const server = new pg.Client(serverUrl);
  await server.connect();
  await server.query(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  const { db, close } = await openPostgres(url.href);
  return {
    db,
    async close() {
      await close();
      await server.query(`drop database ${name}`);
      await server.end();
    },
  };
}
