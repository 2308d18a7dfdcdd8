import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { READING_WIDTH, space } from '@/theme';

/** A screen's scrolling content, with its margins, held to a readable width. */
export function Column({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: space.sm,
    gap: space.md,
  },
});
