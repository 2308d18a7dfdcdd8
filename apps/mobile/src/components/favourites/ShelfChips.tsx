import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, IconButton } from '@/components/ui';
import { space } from '@/theme';
import { FoldersSheet } from './FoldersSheet';
import type { Shelf } from './shelves';

interface ShelfChipsProps {
  shelves: readonly Shelf[];
  value: string | null;
  onChange: (value: string | null) => void;
}

export function ShelfChips({ shelves, ...choice }: ShelfChipsProps) {
  const [isArranging, setIsArranging] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <Chips label="Show" options={shelves} {...choice} />
      </View>
      <IconButton icon="folder-open-outline" label="Folders" onPress={() => setIsArranging(true)} />
      {isArranging && <FoldersSheet onClose={() => setIsArranging(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.lg },
  chips: { flex: 1 },
});
