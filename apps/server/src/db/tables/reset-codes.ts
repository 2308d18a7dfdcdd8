import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './accounts';

/** Only an account's newest code counts. The day's older ones stay to limit how many are sent. */
export const resetCodes = pgTable('reset_codes', {
  id: uuid().primaryKey().defaultRandom(),
  userId: owner(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  sentAt: instant().notNull(),
});
