import type { Entity, IndexRecord } from '@junk-journal/records';
import { colourCover, DEFAULT_PAPER, freshJournal, freshPage, freshTracking, NO_CONTENT } from './fresh';
import { UNFILED } from './library';

export interface Tombstone {
  id: string;
  entity: Entity;
  parentId: string | null;
  date: string | null;
}

const TITLE = 'Recovered';

/** An empty record in place of a purged one, to hold work from a device that was away for longer than the bin lasts. */
export function recovered({ id, entity, parentId, date }: Tombstone, ownerId: string): IndexRecord {
  if (entity === 'journal') return freshJournal({ id, ownerId, title: TITLE, ...colourCover('#cfc6b4') });
  if (entity === 'page') return freshPage({ id, journalId: parentId ?? '', date });
  const holder = { ...freshTracking(id), ...NO_CONTENT, ownerId };
  if (entity === 'ownTemplate') return { ...holder, title: TITLE, background: DEFAULT_PAPER };
  return { ...holder, ...UNFILED, kind: 'component', name: TITLE, pictures: [] };
}
