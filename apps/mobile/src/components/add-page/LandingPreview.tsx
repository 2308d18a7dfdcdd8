import type { Page } from '@junk-journal/records';
import { View } from 'react-native';
import { pageHeightFor } from '@/components/journals/cover-geometry';
import { PageThumbnail } from '@/components/page-view';
import { Text } from '@/components/ui';
import { radius, shadow, space, themedStyles } from '@/theme';
import type { Landing } from './landing';

interface LandingPreviewProps extends Landing {
  pages: readonly Page[];
}

const PAGE_WIDTH = 39;

function placeInWords(index: number, pageCount: number): string {
  if (pageCount === 0) return 'The first in this journal';
  if (index === 0) return 'Before page 1';
  return index === pageCount ? `After page ${index}` : `Between pages ${index} and ${index + 1}`;
}

/** The new pages between their neighbours. */
export function LandingPreview({ pages, index, count }: LandingPreviewProps) {
  const styles = useStyles();
  const neighbour = (page: Page | undefined) =>
    page && <PageThumbnail holder={page} width={PAGE_WIDTH} style={styles.page} />;
  return (
    <View testID="landing" style={styles.preview}>
      <View aria-hidden style={styles.pages}>
        {neighbour(pages[index - 1])}
        <View style={styles.added}>
          <Text variant="label" colour="primaryStrong" maxFontSizeMultiplier={1}>
            {count === 1 ? '+' : `+${count}`}
          </Text>
        </View>
        {neighbour(pages[index])}
      </View>
      <View aria-live="polite" style={styles.words}>
        <Text variant="label">
          {count === 1 ? `New page ${index + 1}` : `New pages ${index + 1}–${index + count}`}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {placeInWords(index, pages.length)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.sunken,
  },
  pages: { flexDirection: 'row', gap: space.xs },
  page: { borderRadius: 2, boxShadow: shadow.paper },
  added: {
    width: PAGE_WIDTH,
    height: pageHeightFor(PAGE_WIDTH),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.page,
    borderColor: palette.primaryStrong,
    backgroundColor: palette.primaryTint,
  },
  words: { flex: 1 },
}));
