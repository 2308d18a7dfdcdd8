import { getTableName, is, sql, Table, type SQL } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS, type Db } from '../db/database';
import * as schema from '../db/schema';

const ROWS_PER_PART = 200;

const rowsOf = async <Row>(db: Db, query: SQL) => ((await db.execute(query)) as { rows: Row[] }).rows;

export const TABLES = Object.values(schema).flatMap((each) => (is(each, Table) ? getTableName(each) : []));

const FOREIGN_KEYS = sql`
  select conrelid::regclass::text as table, quote_ident(conname) as name, pg_get_constraintdef(oid) as rule
  from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`;

/** Each row as a row literal, which carries any column type unaltered and reads alike on both engines. */
export async function* partsOf(tx: Db, table: string): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare parts cursor for select whole::text as line from ${sql.identifier(table)} whole`,
  );
  for (;;) {
    const rows = await rowsOf<{ line: string }>(tx, sql.raw(`fetch ${ROWS_PER_PART} from parts`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await tx.execute(sql`close parts`);
}

export async function insertPart(tx: Db, table: string, lines: string[]): Promise<void> {
  const name = sql.identifier(table);
  await tx.execute(sql`insert into ${name} select * from unnest(${sql.param(lines)}::text[]::${name}[])`);
}

export const migrationCount = (): number => readMigrationFiles(MIGRATIONS).length;

async function runMigrations(tx: Db, from: number, to?: number): Promise<void> {
  const statements = readMigrationFiles(MIGRATIONS)
    .slice(from, to)
    .flatMap((migration) => migration.sql);
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

/** Makes the tables afresh as they were after `migrations`, lets `fill` insert in any order, and migrates the rest. */
export async function refillTables(tx: Db, migrations: number, fill: () => Promise<void>): Promise<void> {
  for (const table of TABLES) await tx.execute(sql`drop table ${sql.identifier(table)} cascade`);
  await runMigrations(tx, 0, migrations);

  const keys = await rowsOf<{ table: string; name: string; rule: string }>(tx, FOREIGN_KEYS);
  for (const { table, name } of keys)
    await tx.execute(sql.raw(`alter table ${table} drop constraint ${name}`));
  await fill();
  for (const { table, name, rule } of keys)
    await tx.execute(sql.raw(`alter table ${table} add constraint ${name} ${rule}`));
  await runMigrations(tx, migrations);
}
