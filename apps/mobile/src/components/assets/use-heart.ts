import { useMemo } from 'react';
import { toggleFavourite, useIsFavourite } from '@/stores/favourites';
import { removeFromLibrary } from '@/stores/library';
import { scrapIdOf, toggleScrap, useIsScrap } from '@/stores/scraps';
import type { Insertable } from './insertable';

function toggleHeart(item: Insertable): void {
  if (item.type === 'asset') toggleFavourite('asset', item.id, item.asset);
  else if (item.type === 'shape') toggleScrap({ kind: 'shape', payload: item.shape }, item.name);
  else removeFromLibrary([{ entity: 'scrap', record: item.scrap }]);
}

export function useHeart(item: Insertable): { isHearted: boolean; toggle: () => void } {
  const scrapId = useMemo(
    () => (item.type === 'shape' ? scrapIdOf({ kind: 'shape', payload: item.shape }) : item.id),
    [item],
  );
  const isFavourite = useIsFavourite(item.id);
  const isScrap = useIsScrap(scrapId);
  return { isHearted: isFavourite || isScrap, toggle: () => toggleHeart(item) };
}
