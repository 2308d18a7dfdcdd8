import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface ScrollRowProps {
  children: ReactNode;
}

/** Buttons that share the width, and scroll where there is too little of it. */
export function ScrollRow({ children }: ScrollRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1, flexShrink: 1 },
  row: { flexGrow: 1, alignItems: 'center' },
});
