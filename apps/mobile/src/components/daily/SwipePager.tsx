import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { noteSwipe, useSwiping } from '@/lib/use-swiping';
import { duration } from '@/theme';

interface SwipePagerProps {
  width: number;
  /** 1 after a swipe to the left, -1 after one to the right. */
  onStep: (step: number) => void;
  children: ReactNode;
}

const SLACK = 14;
const TURNING_DISTANCE = 56;
/** How far ahead, in seconds, a flick is taken to carry. */
const FLICK_REACH = 0.1;

/** Follows a sideways swipe, and leaves upright ones to the screen's scrolling. */
export function SwipePager({ width, onStep, children }: SwipePagerProps) {
  const offset = useSharedValue(0);
  const isSwiping = useSwiping();
  const swipe = Gesture.Pan()
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onStart(() => isSwiping.set(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, completed) => {
      isSwiping.set(false);
      scheduleOnRN(noteSwipe);
      const reach = translationX + velocityX * FLICK_REACH;
      const step = completed && Math.abs(reach) > TURNING_DISTANCE ? -Math.sign(reach) : 0;
      const settle = withTiming(0, { duration: duration.calm });
      if (step === 0) return offset.set(settle);
      scheduleOnRN(onStep, step);
      offset.set(withSequence(withTiming(step * width * 0.6, { duration: 0 }), settle));
    });
  const following = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / (width * 0.6)),
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={following}>{children}</Animated.View>
    </GestureDetector>
  );
}
