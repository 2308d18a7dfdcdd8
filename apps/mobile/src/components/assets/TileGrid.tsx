import type { Size } from '@junk-journal/canvas';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '@/lib/use-measured-size';
import { TileRows, type TileRowsProps } from './TileRows';

/** Square tiles, of which only those in view exist. */
export function TileGrid<Item extends { id: string }>(props: Omit<TileRowsProps<Item>, keyof Size>) {
  const [frame, onLayout] = useMeasuredSize();
  return (
    <View testID="tile-grid" style={styles.frame} onLayout={onLayout}>
      {frame && <TileRows {...props} {...frame} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
