import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { READING_WIDTH, space, themedStyles } from '@/theme';

export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border },
  row: {
    width: '100%',
    maxWidth: READING_WIDTH,
    minHeight: 68,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
