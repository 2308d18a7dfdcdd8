import { Icon, Touchable } from '@/components/ui';
import { radius, themedStyles } from '@/theme';
import { slotOrigin, type GridLayout } from './grid-layout';

interface AddPageTileProps {
  layout: GridLayout;
  slot: number;
  onPress: () => void;
}

export function AddPageTile({ layout, slot, onPress }: AddPageTileProps) {
  const styles = useStyles();
  const { x, y } = slotOrigin(layout, slot);
  return (
    <Touchable
      aria-label="Add a page here"
      style={[styles.tile, { left: x, top: y, width: layout.pageWidth, height: layout.pageHeight }]}
      onPress={onPress}
    >
      <Icon name="add" size={28} colour="secondaryText" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.page,
    borderColor: palette.outline,
  },
}));
