import type { SQL } from 'drizzle-orm';
import { PgDialect, type PgColumn } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS, type Db } from '../db/database';

/** Builds a hot query once for each database: building it costs more than running it. */
export function builtOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}

/**
 * A hot statement for transactions, which `builtOnce` cannot serve. It is built once, and planned once for each
 * connection. `columns` are what it selects, in order.
 */
export function statement<Row>(name: string, query: SQL, columns: Record<string, PgColumn> = {}) {
  const built = new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(query);
  const fields = Object.entries(columns).map(([key, field]) => ({ path: [key], field }));
  return (tx: Db, values: Record<string, unknown>) =>
    tx._.session.prepareQuery(built, fields, name, true).execute(values) as Promise<Row[]>;
}
