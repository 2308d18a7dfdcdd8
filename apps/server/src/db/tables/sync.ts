import type { Entity, SyncedRecord } from '@junk-journal/records';
import type { Provenance } from '@junk-journal/rules';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { counter, instant, owner } from './accounts';

/** Every record that syncs. The owner is part of the key, so another account's ids cannot be reached. */
export const syncedRows = pgTable(
  'synced_rows',
  {
    ownerId: owner(),
    id: uuid().notNull(),
    entity: text().$type<Entity>().notNull(),
    /** An element's holder, or a page's journal. */
    parentId: uuid(),
    seq: counter().notNull(),
    /** Null once purged. It is `json` because `jsonb` refuses a NUL or half an emoji in a text. */
    record: json().$type<SyncedRecord>(),
    provenance: json().$type<Provenance>().notNull(),
    /** When the server put it in the bin, by its own clock. */
    binnedAt: instant(),
    bytes: integer().notNull(),
    /** A visit's or a page's date. */
    date: text(),
    mediaKey: text(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    uniqueIndex().on(table.ownerId, table.seq),
    index().on(table.ownerId, table.entity, table.parentId),
    index()
      .on(table.ownerId, table.mediaKey)
      .where(sql`${table.mediaKey} is not null`),
    index()
      .on(table.binnedAt)
      .where(sql`${table.binnedAt} is not null and ${table.record} is not null`),
  ],
);

/** The changes that have been dealt with. They are kept for good, as a device may retry after any gap. */
export const receipts = pgTable('receipts', { ownerId: owner(), changeId: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.ownerId, table.changeId] }),
]);

export const media = pgTable(
  'media',
  {
    ownerId: owner(),
    key: text().notNull(),
    contentType: text().notNull(),
    bytes: integer().notNull(),
    /** Since when nothing has referred to it; null while something does. */
    unusedSince: instant(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.key] })],
);
