import { StyleSheet, View } from 'react-native';
import { Button, Segments, type Option } from '@/components/ui';
import type { JournalMode } from '@/stores/journal-place';
import { BottomBar } from './BottomBar';

interface JournalBarProps {
  mode: JournalMode;
  onMode: (mode: JournalMode) => void;
  onAdd: () => void;
}

const MODES: Option<JournalMode>[] = [
  { value: 'spreads', label: 'Spreads' },
  { value: 'flip', label: '3D' },
  { value: 'grid', label: 'Grid' },
];

export function JournalBar({ mode, onMode, onAdd }: JournalBarProps) {
  return (
    <BottomBar>
      <View style={styles.modes}>
        <Segments asTabs label="View" options={MODES} value={mode} onChange={onMode} />
      </View>
      <Button compact icon="add" label="Add page" style={styles.add} onPress={onAdd} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ modes: { flexGrow: 4 }, add: { flexGrow: 1 } });
