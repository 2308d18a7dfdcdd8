import type { Background, Cover, Template, TemplateContent } from '@junk-journal/records';
import { boolean, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from './accounts';

/** The Collection. A row names no curator, so it outlasts the account that it was made from. */
export const templates = pgTable('templates', {
  id: uuid().primaryKey(),
  kind: text().$type<Template['kind']>().notNull(),
  title: text().notNull(),
  category: text().notNull(),
  previewKey: text().notNull(),
  /** Null for a built-in template, whose content is in the catalogue. */
  content: json().$type<TemplateContent>(),
  contentBytes: integer().notNull(),
  cover: json().$type<Cover>(),
  paper: json().$type<Background>().notNull(),
  pageCount: integer().notNull(),
  isPremium: boolean().notNull(),
  publishedAt: instant().notNull().defaultNow(),
  retiredAt: instant(),
});

/** Counts are taken from these rows, so no race or deleted account can put one out. */
export const likes = pgTable(
  'likes',
  {
    templateId: uuid()
      .notNull()
      .references(() => templates.id, { onDelete: 'cascade' }),
    userId: owner(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.userId] }), index().on(table.userId)],
);
