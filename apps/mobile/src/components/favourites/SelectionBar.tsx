import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { removeFromLibrary, type LibraryItem } from '@/stores/library';
import { BottomBar } from './BottomBar';
import { FolderChoices } from './FolderChoices';

interface SelectionBarProps {
  selected: readonly LibraryItem[];
  placeLabel: string;
  onPlace: (items: readonly LibraryItem[]) => Promise<boolean>;
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar({ selected, placeLabel, onPlace, onSelectAll, onDone }: SelectionBarProps) {
  const [isFiling, setIsFiling] = useState(false);
  const disabled = selected.length === 0;
  const remove = () => {
    removeFromLibrary(selected);
    onDone();
  };
  return (
    <BottomBar>
      <View style={styles.line}>
        <Text role="status" variant="label" tabular style={styles.grow}>
          {selected.length} selected
        </Text>
        <Button compact variant="plain" label="Select all" onPress={onSelectAll} />
        <Button compact variant="plain" label="Cancel" onPress={onDone} />
      </View>
      <Button
        compact
        label={placeLabel}
        disabled={disabled}
        style={styles.grow}
        onPress={() => void onPlace(selected).then((isPlaced) => isPlaced && onDone())}
      />
      <IconButton
        icon="folder-outline"
        label="File in folders"
        disabled={disabled}
        onPress={() => setIsFiling(true)}
      />
      <IconButton icon="trash-outline" label="Remove" colour="error" disabled={disabled} onPress={remove} />
      <Sheet
        visible={isFiling}
        title={`File ${counted(selected.length, 'item')}`}
        footer={<Button label="Done" onPress={onDone} />}
        onClose={() => setIsFiling(false)}
      >
        <FolderChoices items={selected} />
      </Sheet>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
