import type { Finger, TouchReport } from '@junk-journal/canvas';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createPointerReader } from '@/lib/pointer-details';
import type { CanvasDriver } from './canvas-driver';
import { followFingers, type Live } from './live';

function fingersOf(touches: readonly Finger[]): Finger[] {
  'worklet';
  return touches.map(({ id, x, y }) => ({ id, x, y }));
}

/**
 * Raw touches, since the stock gestures swallow their first few points. The driver decides what is gripped and
 * what is saved; the UI thread follows the grip by itself, so a busy JavaScript thread cannot hold a drag up.
 */
export function useCanvasGesture(driver: CanvasDriver, live: Live, view: RefObject<View | null>) {
  const [pointers] = useState(createPointerReader);
  useEffect(() => pointers.watch(view), [pointers, view]);

  // The fingers may have moved on, and stopped, by the time that a grip arrives.
  const { grip } = live;
  const follow = useMemo(() => followerOf(live), [live]);
  useAnimatedReaction(() => grip.get(), follow, [grip, follow]);

  return useMemo(() => {
    const { read, namesFirstContactOnly } = pointers;
    const take = (report: TouchReport, extendsSelection: boolean) => driver.take(report, extendsSelection);
    const pass = (phase: TouchReport['phase'], event: GestureTouchEvent) => {
      'worklet';
      live.fingers.set(fingersOf(event.allTouches));
      if (phase === 'move') followFingers(live);
      else live.grip.set(null);
      const { kind, pressure, extendsSelection } = read(event.pointerType);
      const changed = fingersOf(event.changedTouches).map((finger) => ({ ...finger, kind, pressure }));
      const kindIsGuessed = namesFirstContactOnly && event.numberOfTouches > changed.length;
      scheduleOnRN(take, { phase, changed, kindIsGuessed }, extendsSelection);
    };
    const touches = Gesture.Manual()
      .withTestId('canvas-touches')
      .onTouchesDown((event, state) => {
        'worklet';
        state.activate();
        pass('down', event);
      })
      .onTouchesMove((event) => {
        'worklet';
        pass('move', event);
      })
      .onTouchesUp((event, state) => {
        'worklet';
        pass('up', event);
        if (event.numberOfTouches === 0) state.end();
      })
      .onTouchesCancelled((event, state) => {
        'worklet';
        pass('cancel', event);
        state.end();
      });
    return Gesture.Simultaneous(touches, ...pointers.gestures);
  }, [driver, live, pointers]);
}

function followerOf(live: Live) {
  return () => {
    'worklet';
    followFingers(live);
  };
}
