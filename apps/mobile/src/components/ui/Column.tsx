import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { readingColumn, space } from '@/theme';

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
    ...readingColumn,
    padding: space.lg,
    paddingTop: space.sm,
    gap: space.md,
  },
});
