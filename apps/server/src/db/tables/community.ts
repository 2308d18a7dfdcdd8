import type { RequestStatus } from '@junk-journal/records';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './accounts';

export const featureRequests = pgTable(
  'feature_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: owner(),
    title: text().notNull(),
    body: text().notNull(),
    status: text().$type<RequestStatus>().notNull().default('open'),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.authorId)],
);

/** Counts are taken from these rows, so no race or deleted account can put one out. */
export const votes = pgTable(
  'votes',
  {
    requestId: uuid()
      .notNull()
      .references(() => featureRequests.id, { onDelete: 'cascade' }),
    userId: owner(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.userId] }), index().on(table.userId)],
);
