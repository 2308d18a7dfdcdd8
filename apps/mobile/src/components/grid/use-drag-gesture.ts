import type { Point } from '@junk-journal/canvas';
import { useEffect } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { clamp, scrollTo, useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { holdScrollingWhile } from '@/lib/scroll-hold';
import { duration } from '@/theme';
import { edgeSpeed, slotAt, slotOrigin, type GridLayout, type Lifted } from './grid-layout';
import type { GridScroll } from './use-grid-scroll';

/** `held` is a lift that was let go without having moved. */
export type DragEnding = 'dropped' | 'held' | 'cancelled';

interface DragSetting {
  layout: GridLayout;
  scroll: GridScroll;
  pageCount: number;
  /** How many pages lift together, and land only on a multiple of it: 2 for whole spreads. */
  unit: number;
  /** From the lift until the pages have settled. */
  isCarrying: boolean;
  onLift: (lifted: Lifted) => void;
  onLetGo: (ending: DragEnding, to: number) => void;
}

interface Grip extends Lifted {
  /** Where on the lifted pages the finger is. */
  hold: Point;
}

const HOLD_MS = 280;
const MOUSE_SLOP = 5;
const STILL_WITHIN = 10;
const LONGEST_FRAME_MS = 64;

/** The finger's side of a drag. All of it runs on the UI thread; React hears only of the lift and the letting go. */
export function useDragGesture({
  layout,
  scroll,
  pageCount,
  unit,
  isCarrying,
  onLift,
  onLetGo,
}: DragSetting) {
  const { scroller, offset, furthest } = scroll;
  const grip = useSharedValue<Grip | null>(null);
  const touchedAt = useSharedValue<Point>({ x: 0, y: 0 });
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);
  const secondsAtEdge = useSharedValue(0);
  const target = useSharedValue(0);
  const stackX = useSharedValue(0);
  const stackY = useSharedValue(0);

  const aim = () => {
    'worklet';
    const held = grip.get();
    if (!held) return;
    const { x } = finger.get();
    const y = clamp(finger.get().y, 0, layout.viewportHeight);
    stackX.set(x - held.hold.x);
    stackY.set(y - held.hold.y);
    const slot = Math.min(slotAt(layout, x, y + offset.get()), pageCount - held.span);
    if (hasMoved.get()) target.set(slot - (slot % unit));
  };

  const lift = () => {
    'worklet';
    const { x, y } = touchedAt.get();
    const slot = slotAt(layout, x, y + offset.get());
    if (isCarrying || grip.get() || slot >= pageCount) return;
    const from = slot - (slot % unit);
    const span = Math.min(unit, pageCount - from);
    const origin = slotOrigin(layout, from);
    grip.set({ from, span, hold: { x: x - origin.x, y: y + offset.get() - origin.y } });
    finger.set({ x, y });
    hasMoved.set(false);
    target.set(from);
    aim();
    scheduleOnRN(onLift, { from, span });
  };

  const follow = ({ x, y }: Point) => {
    'worklet';
    finger.set({ x, y });
    if (Math.hypot(x - touchedAt.get().x, y - touchedAt.get().y) > STILL_WITHIN) hasMoved.set(true);
    aim();
  };

  const letGo = (finished: boolean) => {
    'worklet';
    const held = grip.get();
    if (!held) return;
    grip.set(null);
    if (!finished) target.set(held.from);
    const home = slotOrigin(layout, target.get());
    stackX.set(withTiming(home.x, { duration: duration.calm }));
    stackY.set(withTiming(home.y - offset.get(), { duration: duration.calm }));
    const ending = hasMoved.get() ? 'dropped' : 'held';
    scheduleOnRN(onLetGo, finished ? ending : 'cancelled', target.get());
  };

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!grip.get() || !hasMoved.get()) return;
    const seconds = Math.min(timeSincePreviousFrame ?? 16, LONGEST_FRAME_MS) / 1000;
    const speed = edgeSpeed(finger.get().y, layout.viewportHeight, secondsAtEdge.get());
    secondsAtEdge.set(speed === 0 ? 0 : secondsAtEdge.get() + seconds);
    if (speed !== 0) {
      offset.set(clamp(offset.get() + speed * seconds, 0, furthest));
      scrollTo(scroller, 0, offset.get(), false);
    }
    // Also when still: a mouse's wheel moves the grid under the pointer.
    aim();
  }, false);
  useEffect(() => edgeScroll.setActive(isCarrying), [edgeScroll, isCarrying]);
  useEffect(() => holdScrollingWhile(() => grip.get() !== null), [grip]);

  const dragging = (pan: PanGesture) =>
    pan
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        'worklet';
        touchedAt.set({ x, y });
      })
      .onStart(lift)
      .onUpdate(follow)
      .onEnd((event, finished) => {
        'worklet';
        if (finished) follow(event);
        letGo(finished);
      });

  const afterHold = dragging(Gesture.Pan().withTestId('hold-and-drag').activateAfterLongPress(HOLD_MS));
  const byMouse = dragging(Gesture.Pan().minDistance(MOUSE_SLOP)).onTouchesDown(({ pointerType }, state) => {
    'worklet';
    if (pointerType !== PointerType.MOUSE) state.fail();
  });

  return {
    gesture: Gesture.Race(afterHold, byMouse),
    target,
    stackX,
    stackY,
    cancel: () => scheduleOnUI(letGo, false),
  };
}
