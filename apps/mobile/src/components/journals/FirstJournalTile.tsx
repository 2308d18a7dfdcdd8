import { Icon, Text, Touchable } from '@/components/ui';
import { space, themedStyles } from '@/theme';
import { coverCorners, pageHeightFor } from './cover-geometry';

interface FirstJournalTileProps {
  width: number;
  onPress: () => void;
}

/** The empty state: the outline of a book, where the first one will stand. */
export function FirstJournalTile({ width, onPress }: FirstJournalTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.outline, coverCorners(width), { width, minHeight: pageHeightFor(width) }]}
      onPress={onPress}
    >
      <Icon name="book-outline" size={30} colour="primaryStrong" />
      <Text variant="strong" centred>
        Create your first journal
      </Text>
      <Text variant="caption" colour="secondaryText" centred>
        For a trip, a season or a box of scraps
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  outline: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
