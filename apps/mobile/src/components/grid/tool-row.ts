import { StyleSheet } from 'react-native';
import { space } from '@/theme';

/** Both rows over the grid are one height, so that the pages stay put when selecting begins. */
export const toolRow = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  spacer: { flex: 1 },
});
