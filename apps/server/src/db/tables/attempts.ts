import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './accounts';

/** The counts behind the rate limits. They are here so that every server process shares them. */
export const attempts = pgTable('attempts', {
  /** A hash of the route and the caller's address. */
  key: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});
