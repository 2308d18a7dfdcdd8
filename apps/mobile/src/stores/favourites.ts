import { liveRecords, type Tables } from '@junk-journal/device-store';
import type { Asset, Favourite } from '@junk-journal/records';
import { adding, changing, favouriteId, freshFavourite, removing } from '@junk-journal/rules';
import { useMemo } from 'react';
import { accountId, deviceStore, useJournals } from './account';
import { commitWithUndo } from './undoable-action';

export function liveFavourite(tables: Tables, targetId: string): Favourite | undefined {
  const favourite = tables.favourite.get(favouriteId(accountId(), targetId));
  return favourite?.deletedAt ? undefined : favourite;
}

const heartedTargets = new WeakMap<Tables['favourite'], ReadonlySet<string>>();

function heartedIn(table: Tables['favourite']): ReadonlySet<string> {
  const targets = heartedTargets.get(table) ?? new Set(liveRecords(table).map(({ targetId }) => targetId));
  heartedTargets.set(table, targets);
  return targets;
}

/** Takes the id of the asset or template. */
export const useIsFavourite = (targetId: string): boolean =>
  useJournals(({ tables }) => heartedIn(tables.favourite).has(targetId));

/** The favourites of one type, the latest first. */
export function useFavourites(targetType: Favourite['targetType']): Favourite[] {
  const table = useJournals(({ tables }) => tables.favourite);
  return useMemo(
    () =>
      liveRecords(table)
        .filter((favourite) => favourite.targetType === targetType)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [table, targetType],
  );
}

export function toggleFavourite(targetType: Favourite['targetType'], targetId: string, asset?: Asset): void {
  const favourite = liveFavourite(deviceStore().snapshot.tables, targetId);
  if (favourite) return commitWithUndo([removing('favourite', favourite)], 'Removed from Favourites');
  const fresh = freshFavourite({ userId: accountId(), targetType, targetId, ...(asset && { asset }) });
  // One that was hearted before keeps its name and folders, and comes to the front.
  const binned = deviceStore().snapshot.tables.favourite.get(fresh.id);
  const renewal = binned ? [changing('favourite', binned, { usedAt: fresh.createdAt })] : [];
  void deviceStore().commit([adding('favourite', fresh), ...renewal]);
}
