import type { Cover } from '@junk-journal/records';
import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { useJournalFonts } from '@/lib/fonts';
import { usePictureUri } from '@/lib/pictures-uri';
import { bookbinding, shadow } from '@/theme';
import { ClothWeave } from './ClothWeave';
import { boardColourOf, coverCorners, pageHeightFor } from './cover-geometry';
import { CoverMask } from './CoverMask';
import { Gradient } from './Gradient';

interface JournalCoverProps {
  journal: Cover & { title: string };
  width: number;
  /** A page's proportions, unless given. */
  height?: number;
}

const NARROWEST_WITH_TITLE = 72;

/** A closed book, seen from the front. */
export function JournalCover({ journal, width, height = pageHeightFor(width) }: JournalCoverProps) {
  const { title, coverType, coverGradient, coverImageKey } = journal;
  const uri = usePictureUri(coverType === 'image' && coverImageKey ? { imageKey: coverImageKey } : null);
  const fontFamily = useJournalFonts() ? 'special-elite' : undefined;
  const fontSize = width * 0.082;

  return (
    <View
      aria-hidden
      style={[styles.board, coverCorners(width), { width, height, backgroundColor: boardColourOf(journal) }]}
    >
      <CoverMask width={width}>
        {coverType === 'gradient' && coverGradient && (
          <Gradient testID="cover-gradient" colors={coverGradient.stops} angle={coverGradient.angle} />
        )}
        {uri ? (
          <Image
            testID="cover-image"
            source={{ uri }}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ClothWeave width={width} height={height} />
        )}
        <Gradient {...bookbinding.coverLight} angle={90} />
        <View style={styles.band} />
      </CoverMask>
      <View
        style={[styles.label, coverType === 'image' ? styles.low : styles.high, { padding: width * 0.018 }]}
      >
        <View style={[styles.rule, { minHeight: width * 0.2, padding: width * 0.03 }]}>
          {width >= NARROWEST_WITH_TITLE && (
            <Text
              allowFontScaling={false}
              numberOfLines={3}
              style={[
                styles.title,
                { fontFamily, fontSize, lineHeight: fontSize * 1.25, paddingTop: fontSize * 0.2 },
              ]}
            >
              {title}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { boxShadow: shadow.page, pointerEvents: 'none' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '7%',
    width: '3.5%',
    backgroundColor: bookbinding.band,
  },
  label: {
    position: 'absolute',
    left: '18%',
    right: '17%',
    borderRadius: 2,
    backgroundColor: bookbinding.label,
    boxShadow: shadow.card,
  },
  high: { top: '20%' },
  low: { bottom: '10%' },
  rule: { justifyContent: 'center', borderWidth: 1, borderColor: bookbinding.labelRule },
  title: { color: bookbinding.labelInk, textAlign: 'center' },
});
