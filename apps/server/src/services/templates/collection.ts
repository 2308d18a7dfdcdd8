import { builtInTemplate, createTemplateSearch } from '@junk-journal/catalogue';
import type { Template, TemplateContent, TemplateQuery } from '@junk-journal/records';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../../db/database';
import { likes, templates, type UserRow } from '../../db/schema';
import { HttpProblem, notFound } from '../../lib/problems';
import { toUser } from '../accounts';

/** A listing carries no content above this; it is read one template at a time. */
const LISTED_CONTENT_BYTES = 400_000;

const { content: _, ...briefColumns } = getTableColumns(templates);

const briefRows = (db: Db, where: SQL) =>
  db.select(briefColumns).from(templates).where(where).orderBy(desc(templates.publishedAt), templates.id);

type BriefRow = Awaited<ReturnType<typeof briefRows>>[number];
type CountedRow = BriefRow & Pick<Template, 'likeCount' | 'liked'>;

async function withLikes(db: Db, viewer: UserRow | null, rows: BriefRow[]): Promise<CountedRow[]> {
  const ids = rows.map(({ id }) => id);
  const tallies = await db
    .select({
      id: likes.templateId,
      likeCount: count(),
      liked: sql<boolean>`coalesce(bool_or(${likes.userId} = ${viewer?.id ?? null}), false)`,
    })
    .from(likes)
    .where(inArray(likes.templateId, ids))
    .groupBy(likes.templateId);
  const byId = new Map(tallies.map((tally) => [tally.id, tally]));
  return rows.map((row) => ({ ...row, likeCount: 0, liked: false, ...byId.get(row.id) }));
}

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

async function briefRow(db: Db, id: string, evenRetired = false): Promise<BriefRow> {
  const [row] = await briefRows(db, eq(templates.id, id));
  if (!row) throw notFound('template');
  if (row.retiredAt && !evenRetired) {
    throw new HttpProblem(404, 'retired', 'That template is no longer in the Collection');
  }
  return row;
}

export async function readTemplate(
  db: Db,
  viewer: UserRow | null,
  id: string,
  { brief = true, evenRetired = false } = {},
): Promise<Template> {
  const [row] = await withLikes(db, viewer, [await briefRow(db, id, evenRetired)]);
  return shown(db, viewer, row as CountedRow, brief);
}

/** A template with its content, for a user who may use it. */
export async function usableTemplate(db: Db, user: UserRow, id: string) {
  const template = await briefRow(db, id);
  if (!mayUse(user, template)) throw new HttpProblem(403, 'premium', 'That template comes with Premium');
  return { ...template, content: await contentOf(db, id) };
}

export async function listTemplates(
  db: Db,
  viewer: UserRow | null,
  { q, kind, category, sort, brief, limit, offset }: TemplateQuery,
  { retired = false } = {},
) {
  const rows = await briefRows(db, (retired ? isNotNull : isNull)(templates.retiredAt));
  const matches = new Set(createTemplateSearch(rows)(q));
  const found = rows.filter(
    (row) => matches.has(row) && (!kind || row.kind === kind) && (!category || row.category === category),
  );
  const pageOf = <Row>(all: Row[]) => all.slice(offset, offset + limit);
  const page =
    sort === 'popular'
      ? pageOf((await withLikes(db, viewer, found)).sort((a, b) => b.likeCount - a.likeCount))
      : await withLikes(db, viewer, pageOf(found));
  const items = page.map((row) => shown(db, viewer, row, brief || row.contentBytes > LISTED_CONTENT_BYTES));
  return { items: await Promise.all(items), total: found.length };
}

export async function setLike(db: Db, user: UserRow, templateId: string, liked: boolean): Promise<Template> {
  await briefRow(db, templateId);
  if (liked) await db.insert(likes).values({ templateId, userId: user.id }).onConflictDoNothing();
  else await db.delete(likes).where(and(eq(likes.templateId, templateId), eq(likes.userId, user.id)));
  return readTemplate(db, user, templateId);
}
