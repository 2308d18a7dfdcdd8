import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { holdScrollingWhile } from './scroll-hold';

const CLICK_AFTER_SWIPE_MS = 50;

let justSwiped = false;

/** Call from a swipe's end. */
export function noteSwipe(): void {
  justSwiped = true;
  setTimeout(() => (justSwiped = false), CLICK_AFTER_SWIPE_MS);
}

/** A browser ends a mouse's swipe with a click on whatever it began on. */
export const hasJustSwiped = (): boolean => justSwiped;

/** Set it for as long as a swipe lasts, or a browser starts a fling of its own and spends the next tap on stopping it. */
export function useSwiping() {
  const isSwiping = useSharedValue(false);
  useEffect(() => holdScrollingWhile(() => isSwiping.get()), [isSwiping]);
  return isSwiping;
}
