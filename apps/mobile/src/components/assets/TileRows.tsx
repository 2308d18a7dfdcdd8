import type { Size } from '@junk-journal/canvas';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { useRowsInView, type Scrolling } from './use-rows-in-view';

export interface TileRowsProps<Item> extends Scrolling, Size {
  items: readonly Item[];
  renderTile: (item: Item, size: number) => ReactElement;
  /** The room that each tile needs under its square. */
  captionHeight?: number;
  header?: ReactNode;
  empty: ReactElement;
}

const FEWEST_COLUMNS = 3;
const NARROWEST_CELL = 116;
const GAP = space.sm;
const MARGIN = space.lg - GAP / 2;

/**
 * Every cell's place is worked out, so nothing is measured while scrolling. Cells are not recycled, which keeps
 * them in reading order for a keyboard or a screen reader.
 */
function PlainTileRows<Item extends { id: string }>({
  items,
  renderTile,
  captionHeight = 0,
  header,
  empty,
  width,
  height,
  ...scrolling
}: TileRowsProps<Item>) {
  const [headerHeight, setHeaderHeight] = useState(0);
  const columns = Math.max(FEWEST_COLUMNS, Math.floor((width - 2 * MARGIN) / NARROWEST_CELL));
  const pitch = Math.floor((width - 2 * MARGIN) / columns);
  const rowHeight = pitch + captionHeight;
  const rowCount = Math.ceil(items.length / columns);
  const { scrollProps, firstRow, endRow } = useRowsInView(
    { columns, rowHeight, rowCount, headerHeight, viewportHeight: height },
    scrolling,
  );
  const first = firstRow * columns;

  return (
    <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeaderHeight(layout.height)}>
        {header}
      </View>
      {items.length === 0 && empty}
      <View style={{ height: rowCount * rowHeight }}>
        {items.slice(first, endRow * columns).map((item, at) => (
          <Cell
            key={item.id}
            item={item}
            size={pitch - GAP}
            left={(at % columns) * pitch}
            top={(firstRow + Math.floor(at / columns)) * rowHeight}
            renderTile={renderTile}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export const TileRows = memo(PlainTileRows) as typeof PlainTileRows;

interface CellProps<Item> extends Pick<TileRowsProps<Item>, 'renderTile'> {
  item: Item;
  size: number;
  left: number;
  top: number;
}

function PlainCell<Item>({ item, size, left, top, renderTile }: CellProps<Item>) {
  return <View style={[styles.cell, { left, top }]}>{renderTile(item, size)}</View>;
}

const Cell = memo(PlainCell) as typeof PlainCell;

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: space.lg },
  cell: { position: 'absolute', margin: GAP / 2 },
});
