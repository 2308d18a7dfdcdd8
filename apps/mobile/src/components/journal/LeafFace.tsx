import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { bookbinding } from '@/theme';
import type { BookProps, Half } from './book-layout';

interface LeafFaceProps extends Pick<BookProps, 'layout' | 'position' | 'spread'> {
  leaf: number;
  /** The last spread, past which nothing turns. */
  last: number;
  /** Where it rests: a leaf's front on the right, its back on the left. */
  half: Half;
  children: ReactNode;
}

const DEEPEST_SHADE = 0.3;

/**
 * One side of a leaf, hinged at the spine. Each side turns through its own quarter circle and hands over to the other
 * when upright, so neither is ever seen mirrored.
 */
export function LeafFace({ layout, position, spread, leaf, last, half, children }: LeafFaceProps) {
  const { board, rim, pageWidth } = layout;
  const isFront = half === 'right';

  // 0 lying flat, 1 upright, and more once the other side shows.
  const raised = useDerivedValue(() => {
    const turned = clamp(Math.min(position.get(), last) - leaf, 0, 1);
    return 2 * (isFront ? turned : 1 - turned);
  });

  const hinged = useAnimatedStyle(() => ({
    opacity: raised.get() < 1 ? 1 : 0,
    transform: [
      { perspective: pageWidth * 6 },
      { rotateY: `${Math.min(raised.get(), 1) * (isFront ? -90 : 90)}deg` },
    ],
  }));
  const shaded = useAnimatedStyle(() => ({ opacity: Math.min(raised.get(), 1) * DEEPEST_SHADE }));
  const isOnTop = spread === (isFront ? leaf : leaf + 1);

  return (
    <Animated.View
      testID={`leaf-${leaf}-${half}`}
      style={[styles.face, styles[half], board, !isOnTop && styles.beneath, hinged]}
    >
      {children}
      {leaf >= 0 && (
        <Animated.View
          style={[styles.shade, { top: rim, bottom: rim, width: pageWidth, [half]: rim }, shaded]}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', top: 0 },
  left: { left: 0, transformOrigin: 'right' },
  right: { right: 0, transformOrigin: 'left' },
  beneath: { pointerEvents: 'none' },
  shade: { position: 'absolute', backgroundColor: bookbinding.shade, pointerEvents: 'none' },
});
