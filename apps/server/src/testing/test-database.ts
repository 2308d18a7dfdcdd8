import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../db/database';
import { openInMemory } from '../db/embedded';
import { openPostgres } from '../db/postgres';

/** A new, empty database on a PostgreSQL server. */
export async function createPostgresDatabase(serverUrl: string) {
  const name = `junk_journal_test_${randomUUID().replaceAll('-', '')}`;
  const server = new pg.Client(serverUrl);
  await server.connect();
  await server.query(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop(): Promise<void> {
      await server.query(`drop database ${name}`);
      await server.end();
    },
  };
}

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL when that is set, else in memory. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openInMemory();
  const { url, drop } = await createPostgresDatabase(serverUrl);
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}
