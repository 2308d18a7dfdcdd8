import type { Asset } from '@junk-journal/records';
import { useCallback, useMemo, useState } from 'react';
import { Button } from '@/components/ui';
import { useAssetBrowser, useRecentAssetIds } from '@/stores/asset-browser';
import { useCatalogue } from '@/stores/catalogue';
import { CategoryChips, RECENT } from './CategoryChips';
import type { Destination } from './destinations';
import { insertableAsset, type Insertable } from './insertable';
import { OfflineNote } from './OfflineNote';
import { PreviewSheet } from './PreviewSheet';
import { SearchRow } from './SearchRow';
import { Tile } from './Tile';
import { TileGrid } from './TileGrid';
import { usePicking } from './use-picking';
import { usePlace } from './use-place';
import { useShowable } from './use-showable';
import { useWarmSearch } from './use-warm-search';

interface CatalogueTabProps {
  tab: 'stickers' | 'images';
  destination: Destination;
}

export function CatalogueTab({ tab, destination }: CatalogueTabProps) {
  const { catalogue, isRead, isServed } = useCatalogue();
  const { canShow, onBroken } = useShowable(isServed);
  const { lockOf, pick, fillPage } = usePicking(catalogue, destination);
  const place = usePlace(tab);
  useWarmSearch(catalogue.search);
  const recentIds = useRecentAssetIds();
  const fillsPage = useAssetBrowser((state) => state.imagesFillPage) && tab === 'images';
  const [previewed, setPreviewed] = useState<Insertable>();

  const belongs = useCallback(
    (asset: Asset) => (asset.type === 'image') === (tab === 'images') && canShow(asset),
    [tab, canShow],
  );
  const recent = useMemo(
    () => (recentIds ?? []).flatMap((id) => catalogue.byId.get(id) ?? []).filter(belongs),
    [recentIds, catalogue, belongs],
  );
  const assets = useMemo(() => catalogue.search('').filter(belongs), [catalogue, belongs]);

  const { query, group } = place;
  const items = useMemo(() => {
    const found = catalogue.search(query).filter(belongs);
    if (group === RECENT) return recent.filter((asset) => found.includes(asset)).map(insertableAsset);
    if (group) return found.filter(({ category }) => category === group).map(insertableAsset);
    return (query.trim() ? found : mixed(found)).map(insertableAsset);
  }, [catalogue, belongs, recent, query, group]);

  const onPress = fillsPage ? fillPage : pick;
  const renderTile = useCallback(
    (item: Insertable, size: number) => (
      <Tile
        item={item}
        size={size}
        lock={lockOf(item)}
        isServed={isServed}
        onPress={onPress}
        onHold={setPreviewed}
        onBroken={onBroken}
      />
    ),
    [lockOf, isServed, onPress, onBroken],
  );

  return (
    <>
      <SearchRow label={`Search ${tab}`} {...place.searchField}>
        {tab === 'images' && (
          <Button
            compact
            role="switch"
            aria-checked={fillsPage}
            label="Fill page"
            icon={fillsPage ? 'checkbox' : 'square-outline'}
            variant={fillsPage ? 'tinted' : 'plain'}
            onPress={() => useAssetBrowser.setState({ imagesFillPage: !fillsPage })}
          />
        )}
      </SearchRow>
      <CategoryChips assets={assets} hasRecent={recent.length > 0} isServed={isServed} {...place.chips} />
      {!isServed && <OfflineNote />}
      {isRead && <TileGrid items={items} renderTile={renderTile} empty={place.noMatches} {...place.grid} />}
      {previewed && (
        <PreviewSheet
          item={previewed}
          isServed={isServed}
          destination={destination}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </>
  );
}

/** One from each category in turn, so that the first screen shows the range and not a hundred tapes. */
function mixed(assets: readonly Asset[]): Asset[] {
  const counts = new Map<string, number>();
  const rounds: Asset[][] = [];
  for (const asset of assets) {
    const round = counts.get(asset.category) ?? 0;
    counts.set(asset.category, round + 1);
    (rounds[round] ??= []).push(asset);
  }
  return rounds.flat();
}
