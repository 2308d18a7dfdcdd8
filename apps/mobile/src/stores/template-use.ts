import { BackendFailure, importTemplate } from '@junk-journal/backend-client';
import type { Imported, TemplateImport, TemplatePage } from '@junk-journal/records';
import {
  adding,
  addPeriods,
  changing,
  elementsFromTemplate,
  periodOf,
  removing,
  stackedUnder,
  type PageDraft,
} from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { deviceStore } from './account';
import { pageElements, perform, select, useEditor } from './editor';
import { addPages } from './page-actions';
import { backend } from './session';
import { syncNow } from './sync';
import { datingFor, readTemplate } from './template-content';
import { rememberUse, type TemplateEntry } from './templates';

/** A page template, and the day to fill it in for. */
export interface TemplateChoice {
  entry: TemplateEntry;
  page: TemplatePage;
  date: string;
}

/** `count` pages in a row. Their dates run on by the day, week or month that the template covers. */
export function draftsFrom({ page, date }: Omit<TemplateChoice, 'entry'>, count: number): PageDraft[] {
  const period = periodOf(page.elements);
  return Array.from({ length: count }, (_, turn) => ({
    background: page.background,
    elements: elementsFromTemplate(page, newId(), datingFor(period ? addPeriods(date, period, turn) : date)),
  }));
}

/** One step of undo on the open page. A daily template that nobody has touched makes way. */
export function putUnderPage({ page: template, date }: TemplateChoice): boolean {
  const page = deviceStore().snapshot.tables.page.get(useEditor.getState().pageId);
  if (!page) return false;
  select([]);
  const present = pageElements();
  const elements = elementsFromTemplate(template, page.id, datingFor(date), newId());
  return perform([
    changing('page', page, { background: template.background }),
    ...(page.contentCount === 0 ? present : []).map((element) => removing('element', element)),
    ...stackedUnder(elements, present).map((element) => adding('element', element)),
  ]);
}

export type ImportRequest = Pick<TemplateImport, 'copyId' | 'date' | 'place'>;

/** Imports on the server, and brings the copy to this device. Null if a limit was in the way and has been shown. */
export async function importFromCollection(id: string, request: ImportRequest): Promise<Imported | null> {
  const { place, date } = request;
  // The server needs the journal and the neighbouring page, and must know of deletions before it counts.
  await syncNow();
  const { pages } = await readTemplate(id);
  rememberUse(id);
  try {
    const imported = await importTemplate(backend.request, id, { ...request, ...datingFor(date) });
    await syncNow();
    return imported;
  } catch (error) {
    const isOnlyOnDevice = error instanceof BackendFailure && error.code === 'missing-parent';
    if (!isOnlyOnDevice || !place) throw error;
    const pageIds = addPages(
      place.journalId,
      place.anchor,
      pages.flatMap((page) => draftsFrom({ page, date }, 1)),
    );
    return pageIds.length > 0 ? { journalId: place.journalId, pageIds } : null;
  }
}
