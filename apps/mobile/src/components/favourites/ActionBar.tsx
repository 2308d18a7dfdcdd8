import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';

interface ActionBarProps {
  children: ReactNode;
}

/** The library's actions. They sit above the grid, since a toast would cover them below it. */
export function ActionBar({ children }: ActionBarProps) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
  },
});
