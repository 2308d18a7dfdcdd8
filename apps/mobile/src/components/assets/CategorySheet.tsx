import { categoryLabel } from '@junk-journal/catalogue';
import type { Asset } from '@junk-journal/records';
import { useWindowDimensions, View } from 'react-native';
import { Sheet, Text, Touchable } from '@/components/ui';
import { onPaper, radius, READING_WIDTH, space, themedStyles } from '@/theme';
import { AssetPicture } from './AssetPicture';

interface CategorySheetProps {
  /** One asset to stand for each category. */
  covers: readonly Asset[];
  value: string | null;
  isServed: boolean;
  onChoose: (category: string) => void;
  onClose: () => void;
}

const NARROWEST_CELL = 84;
const COVER = 68;

/** Every category at a glance, since the row of chips shows only three or four. */
export function CategorySheet({ covers, value, isServed, onChoose, onClose }: CategorySheetProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, READING_WIDTH) - 2 * space.lg;
  const cell = Math.floor(room / Math.max(1, Math.floor(room / (NARROWEST_CELL * fontScale))));
  return (
    <Sheet title="All categories" onClose={onClose}>
      <View role="radiogroup" aria-label="Categories" style={styles.grid}>
        {covers.map(({ id, category }) => (
          <Touchable
            key={category}
            role="radio"
            aria-checked={category === value}
            style={[styles.category, { width: cell }]}
            onPress={() => onChoose(category)}
          >
            <View style={[styles.cover, category === value && styles.chosen]}>
              <AssetPicture assetId={id} size={COVER - space.md} served={isServed ? 'thumb' : undefined} />
            </View>
            <Text variant="caption" centred>
              {categoryLabel(category)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  category: { alignItems: 'center', gap: space.xs, paddingHorizontal: 2 },
  cover: {
    width: COVER,
    height: COVER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: onPaper.border,
  },
  chosen: { borderWidth: 3, borderColor: palette.primary },
}));
