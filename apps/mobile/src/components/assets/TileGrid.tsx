import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

interface TileGridProps<Item> {
  items: readonly Item[];
  renderTile: (item: Item, size: number) => ReactElement;
  /** Names the search and filter behind `items`; a new name scrolls back to the top. */
  listing: string;
  startIndex?: number;
  onScrolled?: (firstIndex: number) => void;
  header?: ReactElement;
  empty: ReactElement;
}

const FEWEST_COLUMNS = 3;
const NARROWEST_CELL = 116;
const GAP = space.sm;
const MARGIN = space.lg - GAP / 2;
const UNANCHORED = { disabled: true };

const keyOf = ({ id }: { id: string }) => id;
const typeOf = ({ type }: { type: string }) => type;

/** Square tiles, of which only those in view exist. */
export function TileGrid<Item extends { id: string; type: string }>({
  items,
  renderTile,
  listing,
  startIndex = 0,
  onScrolled,
  header,
  empty,
}: TileGridProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [width, setWidth] = useState(0);
  const [initialIndex] = useState(startIndex > 0 && startIndex < items.length ? startIndex : undefined);
  const columns = Math.max(FEWEST_COLUMNS, Math.floor((width - 2 * MARGIN) / NARROWEST_CELL));
  const size = Math.floor((width - 2 * MARGIN) / columns) - GAP;

  const shownListing = useRef(listing);
  useEffect(() => {
    if (shownListing.current !== listing) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownListing.current = listing;
  }, [listing]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => <View style={styles.cell}>{renderTile(item, size)}</View>,
    [renderTile, size],
  );

  return (
    <View
      testID="tile-grid"
      style={styles.frame}
      // A screen that is covered by another measures nothing, and must keep its place.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <FlashList
          ref={list}
          data={items}
          numColumns={columns}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={initialIndex}
          maintainVisibleContentPosition={UNANCHORED}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          onScroll={() => onScrolled?.(list.current?.getFirstVisibleIndex() ?? 0)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: MARGIN, paddingBottom: space.lg },
  cell: { alignItems: 'center', paddingVertical: GAP / 2 },
});
