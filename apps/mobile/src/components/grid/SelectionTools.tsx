import type { Page } from '@junk-journal/records';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { toolRow } from './tool-row';

interface SelectionToolsProps {
  pages: readonly Page[];
  selectedIds: ReadonlySet<string>;
  /** Undefined ends selecting. */
  onSelect: (pageIds: ReadonlySet<string> | undefined) => void;
}

export function SelectionTools({ pages, selectedIds, onSelect }: SelectionToolsProps) {
  const hasAll = selectedIds.size === pages.length;
  return (
    <View style={toolRow.row}>
      <Text variant="label" aria-live="polite" tabular style={toolRow.spacer}>
        {`${selectedIds.size} selected`}
      </Text>
      <Button
        compact
        variant="plain"
        label={hasAll ? 'Select none' : 'Select all'}
        onPress={() => onSelect(new Set(hasAll ? [] : pages.map(({ id }) => id)))}
      />
      <Button compact variant="plain" label="Done" onPress={() => onSelect(undefined)} />
    </View>
  );
}
