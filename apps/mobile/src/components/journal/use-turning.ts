import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { noteSwipe, useSwiping } from '@/lib/use-swiping';
import type { Stops } from './book-layout';

const GLIDE = { duration: 300, easing: Easing.out(Easing.cubic) };
/** A flick counts as if the finger had gone on for this many seconds. */
const FOLLOW_THROUGH = 0.2;
const SHARE_THAT_TURNS = 0.3;
const GIVE_AT_THE_ENDS = 0.25;

/** A position that follows a sideways swipe and comes to rest on a stop. A finger goes `travel` for one turn. */
export function useTurning({ stop, first, last, onTurn }: Stops, travel: number) {
  const position = useSharedValue(stop);
  const restingAt = useSharedValue(stop);
  const grabbedAt = useSharedValue(stop);
  const isSwiping = useSwiping();

  useEffect(() => {
    const distance = Math.abs(stop - restingAt.get());
    if (distance === 0) return;
    restingAt.set(stop);
    // What lies between far stops is not mounted, so there is nothing to glide over.
    position.set(distance > 1 ? stop : withTiming(stop, GLIDE));
  }, [stop, position, restingAt]);

  const swipe = Gesture.Pan()
    .withTestId('turn-pages')
    .activeOffsetX([-8, 8])
    .onStart(() => {
      isSwiping.set(true);
      grabbedAt.set(position.get());
    })
    .onUpdate(({ translationX }) => {
      const wanted = clamp(grabbedAt.get() - translationX / travel, restingAt.get() - 1, restingAt.get() + 1);
      const within = clamp(wanted, first, last);
      position.set(within + (wanted - within) * GIVE_AT_THE_ENDS);
    })
    .onEnd(({ translationX, velocityX }, finished) => {
      const reach = -(translationX + velocityX * FOLLOW_THROUGH) / travel;
      const step = finished && Math.abs(reach) > SHARE_THAT_TURNS ? Math.sign(reach) : 0;
      const next = clamp(restingAt.get() + step, first, last);
      if (next !== restingAt.get()) scheduleOnRN(onTurn, next);
      restingAt.set(next);
      position.set(withTiming(next, GLIDE));
      isSwiping.set(false);
      scheduleOnRN(noteSwipe);
    });

  return { position, swipe };
}
