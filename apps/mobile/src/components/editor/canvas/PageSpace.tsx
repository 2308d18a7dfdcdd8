import { PAGE_BOX, scaleSize } from '@junk-journal/canvas';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Live } from './live';

interface PageSpaceProps {
  view: Live['view'];
  /** The points that a page unit takes in the children's layout. */
  viewScale: number;
  style?: StyleProp<ViewStyle>;
  pointerEvents?: ViewProps['pointerEvents'];
  testID?: string;
  children: ReactNode;
}

/** A view that lies exactly on the page, however that is zoomed and panned. */
export function PageSpace({ view, viewScale, style, ...props }: PageSpaceProps) {
  const followsView = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / viewScale }] };
  });
  return (
    <Animated.View {...props} style={[styles.space, scaleSize(PAGE_BOX, viewScale), style, followsView]} />
  );
}

const styles = StyleSheet.create({
  space: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
