import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { useBackKey } from '@/lib/use-back-key';
import { removeFromLibrary, type LibraryItem } from '@/stores/library';
import { space } from '@/theme';
import { ActionBar } from './ActionBar';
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
  useBackKey(onDone);
  const disabled = selected.length === 0;
  const remove = () => {
    removeFromLibrary(selected);
    onDone();
  };
  return (
    <ActionBar>
      <Text role="status" variant="label" tabular style={styles.count}>
        {selected.length} selected
      </Text>
      <View style={styles.actions}>
        <IconButton icon="checkmark-done" label="Select all" onPress={onSelectAll} />
        <IconButton
          icon="add-circle"
          label={placeLabel}
          colour="primaryStrong"
          disabled={disabled}
          onPress={() => void onPlace(selected).then((isPlaced) => isPlaced && onDone())}
        />
        <IconButton
          icon="folder-outline"
          label="File in folders"
          disabled={disabled}
          onPress={() => setIsFiling(true)}
        />
        <IconButton icon="trash-outline" label="Remove" colour="error" disabled={disabled} onPress={remove} />
      </View>
      <Sheet
        visible={isFiling}
        title={`File ${counted(selected.length, 'item')}`}
        footer={<Button label="Done" onPress={onDone} />}
        onClose={() => setIsFiling(false)}
      >
        <FolderChoices items={selected} />
      </Sheet>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 }, actions: { flexDirection: 'row', gap: space.xs } });
