import { liveRecords } from '@junk-journal/device-store';
import type { Favourite, Filing, Scrap } from '@junk-journal/records';
import { changing, removing, timeInBatch, type Edit, type LibraryOrder } from '@junk-journal/rules';
import { useMemo } from 'react';
import { deviceStore, useJournals, useNote, writeNote } from './account';
import type { Catalogue } from './catalogue';
import { commitWithUndo } from './undoable-action';
import { insertableAsset, insertableScrap, type Insertable } from '@/components/assets/insertable';

export type Filed = { entity: 'favourite'; record: Favourite } | { entity: 'scrap'; record: Scrap };

/** A favourite asset or a scrap. Its name and tags are all that it can be searched by. */
export type LibraryItem = Filed & Insertable & { tags: string[]; category?: string };

const SCRAP_WORDS: Record<Scrap['kind'], string[]> = {
  picture: ['picture', 'photo', 'scrap'],
  shape: ['shape'],
  component: ['component'],
};

function favouriteItem(record: Favourite, catalogue: Catalogue): LibraryItem | undefined {
  const asset = record.targetType === 'asset' && (catalogue.byId.get(record.targetId) ?? record.asset);
  if (!asset) return undefined;
  return {
    ...insertableAsset(asset),
    entity: 'favourite',
    record,
    name: record.name || asset.name,
    tags: [...record.tags, asset.name, ...asset.tags],
    category: asset.category,
  };
}

const scrapItem = (record: Scrap): LibraryItem => ({
  ...insertableScrap(record),
  entity: 'scrap',
  record,
  tags: [...record.tags, ...SCRAP_WORDS[record.kind]],
});

// An unchanged record keeps its item, so that a change to one tile renders no other.
const itemCaches = new WeakMap<Catalogue, WeakMap<Favourite | Scrap, LibraryItem | undefined>>();

function itemOf(record: Favourite | Scrap, catalogue: Catalogue): LibraryItem | undefined {
  const cache = itemCaches.get(catalogue) ?? new WeakMap();
  itemCaches.set(catalogue, cache);
  if (!cache.has(record))
    cache.set(record, 'kind' in record ? scrapItem(record) : favouriteItem(record, catalogue));
  return cache.get(record);
}

export function useLibraryItems(catalogue: Catalogue): LibraryItem[] {
  const favourites = useJournals(({ tables }) => tables.favourite);
  const scraps = useJournals(({ tables }) => tables.scrap);
  return useMemo(
    () =>
      [...liveRecords(favourites), ...liveRecords(scraps)].flatMap(
        (record) => itemOf(record, catalogue) ?? [],
      ),
    [favourites, scraps, catalogue],
  );
}

const filing = ({ entity, record }: Filed, fields: Partial<Filing>): Edit => changing(entity, record, fields);

export function refile(
  items: readonly Filed[],
  revise: (record: Filing, index: number) => Partial<Filing>,
): void {
  void deviceStore().commit(items.map((item, index) => filing(item, revise(item.record, index))));
}

export function countUse(items: readonly Filed[]): void {
  const now = new Date();
  refile(items, ({ useCount }, index) => ({ useCount: useCount + 1, usedAt: timeInBatch(now, index) }));
}

/** Pages hold their own copies, so none of them is touched. */
export function removeFromLibrary(items: readonly Filed[]): void {
  commitWithUndo(
    items.map(({ entity, record }) => removing(entity, record)),
    items.length === 1 ? 'Removed from Favourites' : `${items.length} items removed from Favourites`,
  );
}

const ORDER_NOTE = 'library-order';

export const useLibraryOrder = (): LibraryOrder => useNote<LibraryOrder>(ORDER_NOTE) ?? 'recent';
export const setLibraryOrder = (order: LibraryOrder): void => writeNote(ORDER_NOTE, order);
