import type { Asset } from '@junk-journal/records';
import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './accounts';

/** Rows are retired and never deleted, because pages point to them. */
export const assets = pgTable('assets', {
  id: uuid().primaryKey().defaultRandom(),
  type: text().$type<Asset['type']>().notNull(),
  name: text().notNull(),
  category: text().notNull(),
  tags: text().array().notNull(),
  fileKey: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  isPremium: boolean().notNull(),
  milestone: integer(),
  createdAt: instant().notNull().defaultNow(),
  retiredAt: instant(),
  /** Every insert and update raises the column's sum, which tells each server that its listing is stale. */
  revision: integer()
    .notNull()
    .default(1)
    .$onUpdate(() => sql`revision + 1`),
});

export type AssetRow = typeof assets.$inferSelect;
