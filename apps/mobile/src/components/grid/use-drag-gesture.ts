import type { Point } from '@junk-journal/canvas';
import { useEffect } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { holdScrollingWhile } from '@/lib/scroll-hold';
import { duration } from '@/theme';
import { slotAt, slotOrigin, type GridLayout, type Lifted } from './grid-layout';
import { useEdgeScroll } from './use-edge-scroll';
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
  const { offset } = scroll;
  const grip = useSharedValue<Grip | null>(null);
  const touchedAt = useSharedValue<Point>({ x: 0, y: 0 });
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);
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

  const fingerY = useDerivedValue(() => (grip.get() && hasMoved.get() ? finger.get().y : null));
  useEdgeScroll(scroll, layout.viewportHeight, fingerY, isCarrying);
  // The grid also moves under a still finger: at an edge, or by a mouse's wheel.
  useAnimatedReaction(
    () => offset.get(),
    () => aim(),
  );
  useEffect(() => holdScrollingWhile(() => grip.get() !== null), [grip]);

  const dragging = (pan: PanGesture, pointers: PointerType[]) =>
    pan
      .maxPointers(1)
      .onTouchesDown(({ pointerType }, state) => {
        'worklet';
        if (!pointers.includes(pointerType)) state.fail();
      })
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

  // Listed, because a browser's Enter key counts as a pointer too.
  const holders = [PointerType.TOUCH, PointerType.STYLUS, PointerType.MOUSE];
  const afterHold = dragging(
    Gesture.Pan().withTestId('hold-and-drag').activateAfterLongPress(HOLD_MS),
    holders,
  );
  const byMouse = dragging(Gesture.Pan().minDistance(MOUSE_SLOP), [PointerType.MOUSE]);

  return {
    gesture: Gesture.Race(afterHold, byMouse),
    target,
    stackX,
    stackY,
    cancel: () => scheduleOnUI(letGo, false),
  };
}
