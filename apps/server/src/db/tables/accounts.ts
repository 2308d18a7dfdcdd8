import { bigint, boolean, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true });
export const counter = () => bigint({ mode: 'number' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull().defaultNow(),
  isPremium: boolean().notNull().default(false),
  premiumUntil: instant(),
  isCurator: boolean().notNull().default(false),
  streakCurrent: integer().notNull().default(0),
  streakBest: integer().notNull().default(0),
  lastDailyDate: text(),
  timezone: text().notNull().default('UTC'),
  /** The number of the last synced row written. Raised only under this row's lock. */
  cursor: counter().notNull().default(0),
  recordBytes: counter().notNull().default(0),
  /** For each restore from a back-up: where the counter stood in the back-up, and where it went on from. */
  rewinds: jsonb().$type<{ kept: number; resumed: number }[]>().notNull().default([]),
});

/** A column that ties a row to an account, and takes it along when the account is deleted. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
