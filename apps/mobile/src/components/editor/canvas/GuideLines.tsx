import { PAGE_BOX, toScreen, type Box, type PageView } from '@junk-journal/canvas';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ownLayer } from '@/lib/own-layer';
import { onPaper } from '@/theme';
import type { Live } from './live';

interface GuideLinesProps {
  live: Live;
}

function covering(box: Box | null, view: PageView) {
  'worklet';
  if (!box) return { display: 'none' } as const;
  const { x, y } = toScreen(view, box);
  return {
    display: 'flex',
    width: Math.max(1, box.width * view.scale),
    height: Math.max(1, box.height * view.scale),
    transform: [{ translateX: x - 0.5 }, { translateY: y - 0.5 }],
  } as const;
}

/** The lines that a drag has snapped to, and the box being dragged out around things. */
export function GuideLines({ live: { guides, box, view } }: GuideLinesProps) {
  const upright = useAnimatedStyle(() => {
    const { x } = guides.get();
    return covering(x === null ? null : { ...PAGE_BOX, x, width: 0 }, view.get());
  });
  const level = useAnimatedStyle(() => {
    const { y } = guides.get();
    return covering(y === null ? null : { ...PAGE_BOX, y, height: 0 }, view.get());
  });
  const dragged = useAnimatedStyle(() => covering(box.get(), view.get()));
  return (
    <View style={styles.sheet}>
      <Animated.View testID="guide-x" style={[styles.mark, styles.line, upright]} />
      <Animated.View testID="guide-y" style={[styles.mark, styles.line, level]} />
      <Animated.View style={[styles.mark, styles.box, dragged]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  mark: { position: 'absolute', left: 0, top: 0 },
  line: { ...ownLayer, backgroundColor: onPaper.accent, opacity: 0.7 },
  box: { borderWidth: 1, borderColor: onPaper.primary, backgroundColor: `${onPaper.primary}1f` },
});
