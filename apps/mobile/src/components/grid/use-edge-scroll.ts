import { useCallback, useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { edgeSpeed } from './grid-layout';
import type { GridScroll } from './use-grid-scroll';

const USUAL_FRAME_MS = 16;
/** After a stall the grid goes on from where it was, rather than leap. */
const LONGEST_FRAME_MS = 64;

/** Scrolls the grid, on the UI thread, while a dragging finger is near its top or bottom. */
export function useEdgeScroll(
  { scroller, offset, furthest }: GridScroll,
  viewportHeight: number,
  fingerY: DerivedValue<number | null>,
  isCarrying: boolean,
): void {
  const secondsAtEdge = useSharedValue(0);

  // Memoised, because a new callback loses frames and the grid renders for each row that scrolls in.
  const onFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const y = fingerY.get();
      const seconds = Math.min(timeSincePreviousFrame ?? USUAL_FRAME_MS, LONGEST_FRAME_MS) / 1000;
      const speed = y === null ? 0 : edgeSpeed(y, viewportHeight, secondsAtEdge.get());
      secondsAtEdge.set(speed === 0 ? 0 : secondsAtEdge.get() + seconds);
      const next = clamp(offset.get() + speed * seconds, 0, furthest);
      if (speed === 0 || next === offset.get()) return;
      offset.set(next);
      scrollTo(scroller, 0, next, false);
    },
    [scroller, offset, furthest, viewportHeight, fingerY, secondsAtEdge],
  );

  const frames = useFrameCallback(onFrame, false);
  useEffect(() => frames.setActive(isCarrying), [frames, isCarrying]);
}
