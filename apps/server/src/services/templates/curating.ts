import { randomUUID } from 'node:crypto';
import {
  coverSchema,
  type Entity,
  type Publication,
  type RecordOf,
  type Template,
  type TemplateContent,
  type TemplateRevision,
} from '@junk-journal/records';
import { byStacking, elementsForTemplate, livePagesOf } from '@junk-journal/rules';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { syncedRows, templates, type UserRow } from '../../db/schema';
import { writeWhole } from '../../lib/files';
import { sha256 } from '../../lib/hash';
import { HttpProblem, notFound } from '../../lib/problems';
import { storableText } from '../../lib/storable-text';
import type { Settings } from '../../settings';
import { readMedia } from '../media';
import { readTemplate } from './collection';
import { templatePhotoFile } from './pictures';
import { withShownPhotos } from './shown-photos';
import { outlineOf } from './storing';

const MOST_PAGES = 100;
const MOST_MEGABYTES = 10;

async function liveRecords<E extends Entity>(db: Db, ownerId: string, entity: E, parentId?: string) {
  const rows = await db
    .select({ record: syncedRows.record, provenance: syncedRows.provenance })
    .from(syncedRows)
    .where(
      and(
        eq(syncedRows.ownerId, ownerId),
        eq(syncedRows.entity, entity),
        parentId ? eq(syncedRows.parentId, parentId) : undefined,
      ),
    );
  return rows.flatMap(({ record, provenance }) =>
    record && !provenance.removal ? [record as RecordOf<E>] : [],
  );
}

/** The curator's own journals with their pages in order. */
export async function listSources(db: Db, curatorId: string) {
  const pages = new Map((await liveRecords(db, curatorId, 'page')).map((page) => [page.id, page]));
  return (await liveRecords(db, curatorId, 'journal'))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .map((journal) => ({ ...journal, pages: livePagesOf(journal, pages) }));
}

async function contentFrom(
  db: Db,
  curatorId: string,
  templateId: string,
  { journalId, pageId }: Publication,
) {
  const journal = (await listSources(db, curatorId)).find(({ id }) => id === journalId);
  if (!journal) throw notFound('journal');
  const pages = journal.pages.filter(({ id }) => !pageId || id === pageId);
  if (pageId && pages.length === 0) throw notFound('page');
  if (pages.length > MOST_PAGES) {
    throw new HttpProblem(413, 'too-large', `A journal template holds up to ${MOST_PAGES} pages`);
  }
  // A picture that the cover no longer shows must not go public with it.
  const coverImageKey = journal.coverType === 'image' ? journal.coverImageKey : null;
  const cover = coverSchema.parse({ ...journal, coverImageKey });
  const content: TemplateContent = { ...(!pageId && { cover }), pages: [] };
  for (const { id, background } of pages) {
    const stacked = (await liveRecords(db, curatorId, 'element', id)).sort(byStacking);
    const elements = elementsForTemplate(stacked, templateId, { photos: true, texts: true }, randomUUID);
    content.pages.push({ background, elements });
  }
  return content;
}

/** Copies the source with its photos, so that nothing the curator does later reaches the template. */
export async function publishTemplate(
  db: Db,
  settings: Settings,
  curator: UserRow,
  publication: Publication,
): Promise<Template> {
  const id = randomUUID();
  const source = await contentFrom(db, curator.id, id, publication);
  if (outlineOf(source).contentBytes > MOST_MEGABYTES * 1_000_000) {
    throw new HttpProblem(413, 'too-large', `A template holds up to ${MOST_MEGABYTES} MB of ink and text`);
  }
  const content = await withShownPhotos(source, {
    async read(key) {
      const photo = await readMedia(db, settings, curator.id, key);
      if (photo) return photo.data;
      throw new HttpProblem(
        409,
        'missing-photo',
        'A photo has not reached the server yet. Let the app sync first',
      );
    },
    async keep(photo) {
      const key = sha256(photo);
      await writeWhole(templatePhotoFile(settings.dataDir, id, key), photo);
      return key;
    },
  });
  await db.insert(templates).values({
    ...outlineOf(content),
    id,
    content,
    kind: content.cover ? 'journal' : 'page',
    title: storableText(publication.title),
    category: storableText(publication.category),
    isPremium: publication.isPremium,
  });
  return readTemplate(db, curator, id);
}

export async function reviseTemplate(
  db: Db,
  curator: UserRow,
  id: string,
  { title, category, isPremium, published }: TemplateRevision,
): Promise<Template> {
  await db
    .update(templates)
    .set({
      id,
      title: title && storableText(title),
      category: category && storableText(category),
      isPremium,
      ...(published !== undefined && { retiredAt: published ? null : new Date() }),
    })
    .where(eq(templates.id, id));
  return readTemplate(db, curator, id, { evenRetired: true });
}
