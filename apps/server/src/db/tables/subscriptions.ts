import type { Subscription } from '@junk-journal/records';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './accounts';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** The store's own name for the purchase. Being unique, it serves one account. */
    providerRef: text().notNull().unique(),
    status: text().$type<Subscription['status']>().notNull(),
    periodEnd: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
