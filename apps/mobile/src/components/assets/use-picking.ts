import { useMemo } from 'react';
import { notifyError } from '@/components/ui';
import { keepPicture } from '@/lib/pictures-shelf';
import { deviceStore } from '@/stores/account';
import { noteAssetUse } from '@/stores/asset-browser';
import type { Catalogue } from '@/stores/catalogue';
import { liveFavourite } from '@/stores/favourites';
import { countUse, type Filed } from '@/stores/library';
import { liveScrap } from '@/stores/scraps';
import type { Destination } from './destinations';
import { elementsOf, type Insertable } from './insertable';
import { explainLock, useLocks } from './use-locks';

function filingOf({ id }: Insertable): Filed[] {
  const { tables } = deviceStore().snapshot;
  const [favourite, scrap] = [liveFavourite(tables, id), liveScrap(tables, id)];
  if (favourite) return [{ entity: 'favourite', record: favourite }];
  return scrap ? [{ entity: 'scrap', record: scrap }] : [];
}

function noteUse(items: readonly Insertable[]): void {
  const assetIds = items.flatMap((item) => (item.type === 'asset' ? item.id : []));
  if (assetIds.length > 0) noteAssetUse(assetIds);
  for (const assetId of assetIds) void keepPicture({ assetId });
  countUse(items.flatMap(filingOf));
}

/** Puts items on the destination's page, unless one is locked. Each function says whether it did. */
export function usePicking(catalogue: Catalogue, destination: Destination) {
  const lockOf = useLocks(catalogue);
  return useMemo(() => {
    async function unlessLocked(
      items: readonly Insertable[],
      place: () => Promise<boolean>,
    ): Promise<boolean> {
      for (const item of items) {
        const lock = lockOf(item);
        if (!lock) continue;
        explainLock(lock, item);
        return false;
      }
      const isPlaced = await place().catch(notifyError);
      if (isPlaced) noteUse(items);
      return isPlaced === true;
    }

    const pickAll = (items: readonly Insertable[]) =>
      unlessLocked(items, async () => destination.place(await Promise.all(items.map(elementsOf))));

    return {
      lockOf,
      pickAll,
      pick: (item: Insertable) => pickAll([item]),
      fillPage: (item: Insertable) =>
        unlessLocked([item], async () => item.type === 'asset' && destination.fill(item.asset)),
    };
  }, [lockOf, destination]);
}
