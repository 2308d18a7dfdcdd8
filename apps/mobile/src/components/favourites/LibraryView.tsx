import { createAssetSearch } from '@junk-journal/catalogue';
import { sortLibrary } from '@junk-journal/rules';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { Destination } from '@/components/assets/destinations';
import { SearchRow } from '@/components/assets/SearchRow';
import { TileGrid } from '@/components/assets/TileGrid';
import { usePicking } from '@/components/assets/use-picking';
import { usePlace } from '@/components/assets/use-place';
import { useWarmSearch } from '@/components/assets/use-warm-search';
import { AddPicturesBar } from '@/components/scraps/AddPicturesBar';
import { ScrapStudio } from '@/components/scraps/ScrapStudio';
import { EmptyState, IconButton } from '@/components/ui';
import { useSteadyCallback } from '@/lib/use-steady-callback';
import { useCatalogue } from '@/stores/catalogue';
import { useFolders } from '@/stores/folders';
import { useLibraryItems, useLibraryOrder, type LibraryItem } from '@/stores/library';
import { useToday } from '@/stores/today';
import { ItemSheet } from './ItemSheet';
import { LibraryTile, useCaptionHeight } from './LibraryTile';
import { SelectionBar } from './SelectionBar';
import { ShelfChips } from './ShelfChips';
import { shelvesOf } from './shelves';
import { SortButton } from './SortButton';
import { useHeldOrder } from './use-held-order';
import { useSelection } from './use-selection';

interface LibraryViewProps {
  destination: Destination;
  /** There a tap inserts, and the scraps added today come first. */
  inEditor?: boolean;
  /** Shown above the items, given what is searched for, unless a folder or kind is chosen. */
  renderHeader?: (query: string) => ReactNode;
}

/** The personal library, in the Favourites tab and in the Asset Browser alike. */
export function LibraryView({ destination, inEditor, renderHeader }: LibraryViewProps) {
  const { catalogue } = useCatalogue();
  const all = useLibraryItems(catalogue);
  const folders = useFolders();
  const order = useLibraryOrder();
  const today = useToday();
  const { query, group, ...place } = usePlace(inEditor ? 'favourites' : undefined);
  const { lockOf, pick, pickAll } = usePicking(catalogue, destination);
  const [openedId, setOpenedId] = useState<string>();
  const [cutId, setCutId] = useState<string>();

  const shelves = useMemo(() => shelvesOf(folders), [folders]);
  const shelf = shelves.find(({ value }) => value === group) ?? shelves[0];
  const search = useMemo(() => createAssetSearch(all), [all]);
  useWarmSearch(search);
  const latest = useMemo(
    () => sortLibrary(all, order, inEditor ? today : undefined),
    [all, order, inEditor, today],
  );
  const { items: sorted, hold } = useHeldOrder(latest, order);
  const items = useMemo(() => {
    const found = new Set(search(query));
    return sorted.filter((item) => found.has(item) && shelf.holds(item));
  }, [search, query, shelf, sorted]);
  const captionHeight = useCaptionHeight();
  const { selectedIds, toggle, ...selection } = useSelection();
  const opened = all.find(({ id }) => id === openedId);
  const cut = all.find(({ id }) => id === cutId);

  const open = useCallback(({ id }: LibraryItem) => setOpenedId(id), []);
  const send = useSteadyCallback((item: LibraryItem) => {
    hold();
    void pick(item);
  });
  const renderTile = useCallback(
    (item: LibraryItem, size: number) => {
      const handlers = inEditor
        ? { onPress: pick, onHold: open }
        : { onPress: open, onHold: toggle, onSend: send };
      return (
        <LibraryTile
          item={item}
          size={size}
          lock={lockOf(item)}
          isSelected={selectedIds?.has(item.id)}
          {...(selectedIds ? { onPress: toggle, onHold: toggle } : handlers)}
        />
      );
    },
    [inEditor, lockOf, pick, send, open, toggle, selectedIds],
  );

  return (
    <>
      {selectedIds ? (
        <SelectionBar
          selected={sorted.filter(({ id }) => selectedIds.has(id))}
          placeLabel={destination.label}
          onPlace={pickAll}
          onSelectAll={() => selection.add(items)}
          onDone={selection.end}
        />
      ) : (
        <AddPicturesBar
          folderId={shelf.folderId}
          onAdded={shelf.folderId ? undefined : place.showAll}
          onPhotographed={setCutId}
        />
      )}
      <SearchRow label="Search favourites" {...place.searchField}>
        <SortButton />
        <IconButton
          icon="checkmark-circle-outline"
          label="Select"
          active={selectedIds !== undefined}
          onPress={selectedIds ? selection.end : selection.begin}
        />
      </SearchRow>
      <ShelfChips shelves={shelves} value={shelf.value} onChange={place.chips.onChange} />
      <TileGrid
        {...place.grid}
        listing={`${order} ${place.grid.listing}`}
        items={items}
        renderTile={renderTile}
        captionHeight={captionHeight}
        header={shelf.value === null && renderHeader?.(query)}
        empty={query.trim() ? place.noMatches : <EmptyState {...shelf.empty} />}
      />
      {opened && (
        <ItemSheet
          item={opened}
          destination={destination}
          onCut={() => setCutId(opened.id)}
          onClose={() => setOpenedId(undefined)}
        />
      )}
      {cut?.entity === 'scrap' && (
        <ScrapStudio
          scrap={cut.record}
          placeLabel={destination.label}
          onPlace={pick}
          onClose={() => setCutId(undefined)}
        />
      )}
    </>
  );
}
