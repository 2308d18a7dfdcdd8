import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, TOUCH_TARGET } from '@/theme';

interface BottomBarProps {
  children: ReactNode;
}

/** The library's actions, under its grid and within a thumb's reach. */
export function BottomBar({ children }: BottomBarProps) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: TOUCH_TARGET + 2 * space.sm + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
