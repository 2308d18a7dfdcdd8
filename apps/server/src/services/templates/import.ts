import { readFile } from 'node:fs/promises';
import type { Anchor, Imported, TemplateImport } from '@junk-journal/records';
import { derivedId, elementsFromTemplate, freshJournal, freshPage, photoKeysOf } from '@junk-journal/rules';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { syncedRows, type UserRow } from '../../db/schema';
import { HttpProblem } from '../../lib/problems';
import type { Settings } from '../../settings';
import { storeMedia } from '../media';
import { addRecords, type NewRecord } from '../sync/add-records';
import { underUserLock } from '../user-lock';
import { usableTemplate } from './collection';
import { templatePhotoFile } from './pictures';

/** Deep-copies a template into the account. Every new id follows from `copyId`, so a retry finds its copy made. */
export async function importTemplate(
  db: Db,
  settings: Settings,
  user: UserRow,
  templateId: string,
  { copyId, place, ...dating }: TemplateImport,
): Promise<Imported> {
  const { title, content } = await usableTemplate(db, user, templateId);
  const { cover } = content;
  const journalId = cover ? copyId : place?.journalId;
  if (!journalId) throw new HttpProblem(400, 'invalid', 'Choose a journal for the page (place)');
  const anchor: Anchor = (!cover && place?.anchor) || 'end';
  const pageIdAt = (index: number) => (cover ? derivedId('imported-page', copyId, String(index)) : copyId);

  const records = content.pages.flatMap((page, index): NewRecord[] => {
    const id = pageIdAt(index);
    return [
      { entity: 'page', record: freshPage({ id, journalId, background: page.background }), anchor },
      ...elementsFromTemplate(page, id, dating).map((record) => ({ entity: 'element' as const, record })),
    ];
  });
  if (cover) {
    records.unshift({
      entity: 'journal',
      record: freshJournal({ ...cover, id: copyId, ownerId: user.id, title }),
    });
  }

  for (const key of photoKeysOf(content)) {
    const bytes = await readFile(templatePhotoFile(settings.dataDir, templateId, key));
    await storeMedia(db, settings, { ownerId: user.id, key, bytes });
  }
  await underUserLock(db, user.id, async (tx) => {
    const copies = await tx.$count(
      syncedRows,
      and(eq(syncedRows.ownerId, user.id), eq(syncedRows.id, copyId)),
    );
    if (copies === 0) await addRecords(tx, settings, user.id, records);
  });
  return { journalId, pageIds: content.pages.map((_, index) => pageIdAt(index)) };
}
