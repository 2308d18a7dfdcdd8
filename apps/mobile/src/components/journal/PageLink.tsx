import type { Page } from '@junk-journal/records';
import { Pressable, StyleSheet } from 'react-native';
import { MarkedThumbnail } from './MarkedThumbnail';
import { usePageMarks } from './use-page-marks';

interface PageLinkProps {
  page: Page;
  index: number;
  width: number;
  onPress: () => void;
}

/** A bound page dims when pressed. It does not shrink, which would pull it from the spine. */
export function PageLink({ page, index, width, onPress }: PageLinkProps) {
  const marks = usePageMarks(page, index);
  return (
    <Pressable
      role="button"
      testID="book-page"
      aria-label={marks.name}
      style={({ pressed }) => pressed && styles.pressed}
      onPress={onPress}
    >
      <MarkedThumbnail page={page} marks={marks} width={width} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.9 } });
