import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '@/lib/use-measured-size';
import type { TemplateEntry } from '@/stores/templates';
import { space } from '@/theme';
import { TemplateTile, type TemplateTileProps } from './TemplateTile';

interface TemplateGridProps
  extends
    Pick<TemplateTileProps, 'date' | 'onPress'>,
    Pick<FlashListProps<TemplateEntry>, 'refreshing' | 'onRefresh' | 'onEndReached'> {
  entries: readonly TemplateEntry[];
  empty: ReactElement;
}

const NARROWEST_CELL = 170;
const GAP = space.lg;
const UNANCHORED = { disabled: true };

export function TemplateGrid({ entries, empty, date, onPress, ...list }: TemplateGridProps) {
  const [size, onLayout] = useMeasuredSize();
  const room = (size?.width ?? 0) - GAP;
  const columns = Math.max(2, Math.floor(room / NARROWEST_CELL));
  const width = Math.floor(room / columns) - GAP;
  return (
    <View testID="template-grid" style={styles.frame} onLayout={onLayout}>
      {size && (
        <FlashList
          {...list}
          data={entries}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <TemplateTile entry={item} date={date} width={width} onPress={onPress} />
            </View>
          )}
          maintainVisibleContentPosition={UNANCHORED}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListEmptyComponent={empty}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: GAP / 2, paddingBottom: space.lg },
  cell: { alignItems: 'center', paddingVertical: space.sm },
});
