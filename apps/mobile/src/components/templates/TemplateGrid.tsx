import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { useMeasuredSize } from '@/lib/use-measured-size';
import type { TemplateEntry } from '@/stores/templates';
import { space } from '@/theme';
import { TemplateTile, tileHeightFor, type TemplateTileProps } from './TemplateTile';

interface TemplateGridProps
  extends
    Pick<TemplateTileProps, 'date' | 'onPress'>,
    Pick<FlatListProps<TemplateEntry>, 'refreshing' | 'onRefresh' | 'onEndReached'> {
  entries: readonly TemplateEntry[];
  empty: ReactElement;
}

const NARROWEST_CELL = 170;
const GAP = space.lg;

// Rows are reckoned, not measured: under another screen in a browser they measure nothing, and all would be painted.
export function TemplateGrid({ entries, empty, date, onPress, ...list }: TemplateGridProps) {
  const [size, onLayout] = useMeasuredSize();
  const room = (size?.width ?? 0) - GAP;
  const columns = Math.max(2, Math.floor(room / NARROWEST_CELL));
  const width = Math.floor(room / columns) - GAP;
  const rowHeight = Math.ceil(tileHeightFor(width, useWindowDimensions().fontScale)) + space.xs;
  return (
    <View testID="template-grid" style={styles.frame} onLayout={onLayout}>
      {size && (
        <FlatList
          key={columns}
          {...list}
          data={entries}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TemplateTile entry={item} date={date} width={width} onPress={onPress} />}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          columnWrapperStyle={[styles.row, { height: rowHeight }]}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          ListEmptyComponent={empty}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GAP, paddingBottom: space.lg },
  row: { gap: GAP, paddingTop: space.xs },
});
