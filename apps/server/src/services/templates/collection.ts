import { BUILT_IN_TEMPLATES, builtInTemplate, createTemplateSearch } from '@junk-journal/catalogue';
import type { Template, TemplateContent, TemplateQuery } from '@junk-journal/records';
import { and, desc, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { likes, templates, type UserRow } from '../../db/schema';
import { sha256 } from '../../lib/hash';
import { HttpProblem, notFound } from '../../lib/problems';
import { toUser } from '../accounts';

/** A listing carries no content above this; it is read one template at a time. */
const LISTED_CONTENT_BYTES = 400_000;

/** The columns that follow from a template's content. */
export function outlineOf(content: TemplateContent) {
  const [first] = content.pages;
  if (!first) throw new HttpProblem(400, 'invalid', 'A template needs at least one page');
  const text = JSON.stringify(content);
  return {
    previewKey: sha256(text),
    contentBytes: Buffer.byteLength(text),
    cover: content.cover ?? null,
    paper: first.background,
    pageCount: content.pages.length,
  };
}

/** Adds the built-in templates that the table lacks. Of the others, it leaves alone all that curators can change. */
export async function seedTemplates(db: Db): Promise<void> {
  const now = Date.now();
  const rows = BUILT_IN_TEMPLATES.map(({ content, ...labels }, place) => ({
    ...labels,
    ...outlineOf(content),
    // A millisecond apart, so that they are listed in the catalogue's order.
    publishedAt: new Date(now - place),
  }));
  await db
    .insert(templates)
    .values(rows)
    .onConflictDoUpdate({
      target: templates.id,
      set: {
        previewKey: sql`excluded.preview_key`,
        contentBytes: sql`excluded.content_bytes`,
        cover: sql`excluded.cover`,
        paper: sql`excluded.paper`,
        pageCount: sql`excluded.page_count`,
      },
    });
}

const { content: _, ...briefColumns } = getTableColumns(templates);

const withLikes = (db: Db, viewer: UserRow | null, where: SQL | undefined) =>
  db
    .select({
      ...briefColumns,
      likeCount: sql<number>`count(${likes.userId})`.mapWith(Number),
      liked: sql<boolean>`coalesce(bool_or(${likes.userId} = ${viewer?.id ?? null}), false)`,
    })
    .from(templates)
    .leftJoin(likes, eq(likes.templateId, templates.id))
    .where(where)
    .groupBy(templates.id)
    .orderBy(desc(templates.publishedAt), templates.id);

type CountedRow = Awaited<ReturnType<typeof withLikes>>[number];

const mayUse = (viewer: UserRow | null, { isPremium }: Pick<Template, 'isPremium'>): boolean =>
  !isPremium || (viewer !== null && toUser(viewer).isPremium);

export async function contentOf(db: Db, id: string): Promise<TemplateContent> {
  const builtIn = builtInTemplate(id);
  if (builtIn) return builtIn.content;
  const [row] = await db.select({ content: templates.content }).from(templates).where(eq(templates.id, id));
  if (!row?.content) throw notFound('template');
  return row.content;
}

async function shown(db: Db, viewer: UserRow | null, row: CountedRow, brief: boolean): Promise<Template> {
  const { contentBytes: _, retiredAt: __, ...fields } = row;
  // Built-in content ships with the app, so it is no secret.
  const showsContent = !brief && (mayUse(viewer, row) || builtInTemplate(row.id) !== undefined);
  return {
    ...fields,
    publishedAt: row.publishedAt.toISOString(),
    content: showsContent ? await contentOf(db, row.id) : null,
  };
}

export async function readTemplate(
  db: Db,
  viewer: UserRow | null,
  id: string,
  { brief = true, evenRetired = false } = {},
): Promise<Template> {
  const [row] = await withLikes(db, viewer, eq(templates.id, id));
  if (!row) throw notFound('template');
  if (row.retiredAt && !evenRetired) {
    throw new HttpProblem(404, 'retired', 'That template is no longer in the Collection');
  }
  return shown(db, viewer, row, brief);
}

/** A template with its content, for a user who may use it. */
export async function usableTemplate(db: Db, user: UserRow, id: string) {
  const template = await readTemplate(db, user, id);
  if (!mayUse(user, template)) throw new HttpProblem(403, 'premium', 'That template comes with Premium');
  return { ...template, content: await contentOf(db, id) };
}

export async function listTemplates(
  db: Db,
  viewer: UserRow | null,
  { q, kind, category, sort, brief, limit, offset }: TemplateQuery,
  { retired = false } = {},
) {
  const rows = await withLikes(db, viewer, (retired ? isNotNull : isNull)(templates.retiredAt));
  const matches = new Set(createTemplateSearch(rows)(q));
  const found = rows.filter(
    (row) => matches.has(row) && (!kind || row.kind === kind) && (!category || row.category === category),
  );
  if (sort === 'popular') found.sort((a, b) => b.likeCount - a.likeCount);
  const items = found
    .slice(offset, offset + limit)
    .map((row) => shown(db, viewer, row, brief || row.contentBytes > LISTED_CONTENT_BYTES));
  return { items: await Promise.all(items), total: found.length };
}

export async function setLike(db: Db, user: UserRow, templateId: string, liked: boolean): Promise<Template> {
  await readTemplate(db, user, templateId);
  if (liked) await db.insert(likes).values({ templateId, userId: user.id }).onConflictDoNothing();
  else await db.delete(likes).where(and(eq(likes.templateId, templateId), eq(likes.userId, user.id)));
  return readTemplate(db, user, templateId);
}
