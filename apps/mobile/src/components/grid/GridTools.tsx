import { View } from 'react-native';
import { Button, IconButton, Segments, type Option } from '@/components/ui';
import type { GridLook, GridSize } from './grid-layout';
import { toolRow } from './tool-row';

interface GridToolsProps {
  look: GridLook;
  canSelect: boolean;
  onLook: (look: GridLook) => void;
  onSelect: () => void;
}

const SIZES: Option<GridSize>[] = [
  { value: 'small', label: 'Small', icon: 'apps-outline' },
  { value: 'medium', label: 'Medium', icon: 'grid-outline' },
  { value: 'large', label: 'Large', icon: 'square-outline' },
];

export function GridTools({ look, canSelect, onLook, onSelect }: GridToolsProps) {
  return (
    <View style={toolRow.row}>
      <Segments
        iconsOnly
        label="Thumbnail size"
        options={SIZES}
        value={look.size}
        onChange={(size) => onLook({ ...look, size })}
      />
      <IconButton
        icon="book-outline"
        label="Pair as spreads"
        colour="secondaryText"
        active={look.paired}
        onPress={() => onLook({ ...look, paired: !look.paired })}
      />
      <View style={toolRow.spacer} />
      <Button compact variant="plain" label="Select" disabled={!canSelect} onPress={onSelect} />
    </View>
  );
}
