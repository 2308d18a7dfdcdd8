import { randomUUID } from 'node:crypto';
import type { DeviceStore } from '@junk-journal/device-store';
import {
  adding,
  addingPage,
  DEFAULT_PAPER,
  ensuring,
  favouriteId,
  freshElement,
  freshPreferences,
  freshTracking,
  NO_CONTENT,
} from '@junk-journal/rules';
import { sampleCanvas, sampleDay, sampleJournal, samplePage, samplePhoto, sampleText } from './samples';

export const LIVED_IN_DATE = '2026-05-04';

/** Commits one of every kind of record and of element, each carrying `words` where it has room for any. */
export async function furnish(store: DeviceStore, ownerId: string, words: string) {
  const tracked = () => freshTracking(randomUUID());
  const filing = { name: words, tags: [], folderIds: [], useCount: 0, usedAt: null };
  const imageKey = await store.pictures.keep(await sampleCanvas('#cc3366', 8, 9).png().toBuffer());
  const day = sampleDay(ownerId, LIVED_IN_DATE);
  const journal = { ...sampleJournal(ownerId), title: words };
  const page = samplePage(journal.id);
  const text = sampleText(page.id, `${words}, with a \0, a "\\" and half an emoji \ud83d`);
  const scrap = { ...tracked(), ...filing, ...NO_CONTENT, ownerId, kind: 'component' as const, pictures: [] };
  const template = { ...tracked(), ...NO_CONTENT, ownerId, title: words, background: DEFAULT_PAPER };
  const folder = { ...tracked(), name: words, position: 1 };
  const hearted = { userId: ownerId, targetType: 'template' as const, targetId: template.id };
  const onPage = () => ({ id: randomUUID(), pageId: page.id });
  const box = { width: 90, height: 90 };
  const ink = { brush: 'pen', colour: '#112233', size: 4, opacity: 1, seed: 1 } as const;
  const star = { ...box, shapeType: 'star', fill: null, borderColour: '#112233', borderWidth: 2 } as const;
  const elements = [
    text,
    samplePhoto(page.id, imageKey),
    freshElement({ kind: 'stroke', payload: { ...ink, points: [[0, 0, 0.5]], breaks: [] } }, onPage()),
    freshElement({ kind: 'shape', payload: star }, onPage()),
    freshElement({ kind: 'sticker', payload: { ...box, assetId: randomUUID() } }, onPage()),
    ...[day.pageId, scrap.id, template.id].map((holderId) => sampleText(holderId, words)),
  ];
  await store.commit([
    ...day.edits,
    ensuring('preferences', freshPreferences(ownerId)),
    adding('journal', journal),
    addingPage(page, 'end'),
    adding('scrap', scrap),
    adding('ownTemplate', template),
    adding('folder', folder),
    adding('favourite', { ...freshTracking(favouriteId(ownerId, template.id)), ...filing, ...hearted }),
    ...elements.map((element) => adding('element', element)),
  ]);
  const ids = [journal, page, text, scrap, template, folder].map(({ id }) => id);
  return { journal, page, text, imageKey, ids: [...ids, day.pageId, ownerId] };
}

/** All that a device shows, in a form to compare. */
export async function contentsOf(store: DeviceStore) {
  const { tables } = store.snapshot;
  const holderIds = [tables.page, tables.scrap, tables.ownTemplate].flatMap((table) => [...table.keys()]);
  const elements = await Promise.all(holderIds.sort().map((id) => store.readElements(id)));
  return { tables, elements };
}
