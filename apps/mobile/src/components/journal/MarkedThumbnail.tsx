import type { Page } from '@junk-journal/records';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HeldBackMark } from '@/components/journals/HeldBackMark';
import { PageThumbnail } from '@/components/page-view';
import { Text } from '@/components/ui';
import { onPaper, radius, space } from '@/theme';
import type { PageMarks } from './use-page-marks';

interface MarkedThumbnailProps {
  page: Page;
  marks: PageMarks;
  width: number;
  style?: StyleProp<ViewStyle>;
}

export function MarkedThumbnail({ page, marks, width, style }: MarkedThumbnailProps) {
  return (
    <View>
      <PageThumbnail holder={page} width={width} style={style} />
      {marks.isNew && (
        <View style={styles.ring}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.tag}>
            New
          </Text>
        </View>
      )}
      {marks.heldBack && <HeldBackMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    borderWidth: 2,
    borderRadius: radius.page,
    borderColor: onPaper.primaryStrong,
  },
  tag: {
    paddingHorizontal: space.xs,
    borderBottomRightRadius: radius.page,
    fontWeight: '600',
    color: onPaper.white,
    backgroundColor: onPaper.primaryStrong,
  },
});
