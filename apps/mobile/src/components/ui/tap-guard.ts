import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

interface Spot {
  x: number;
  y: number;
}

/** The phones' own limit on the pause within a double tap. */
const DOUBLE_TAP_MS = 300;
/** A change that comes later than this was not the tap's doing. */
const AFTERMATH_MS = 1000;

export const useGuardedSpot = create<{ spot?: Spot }>(() => ({}));

let lastTap: (Spot & { at: number }) | undefined;

export function noteTap({ nativeEvent }: GestureResponderEvent): void {
  const [touch] = nativeEvent.changedTouches;
  lastTap = touch && { x: touch.pageX, y: touch.pageY, at: performance.now() };
}

/** Call when a finger comes down: a patch laid under it now, for the tap before, would take its press. */
export function forgetTap(): void {
  lastTap = undefined;
}

/** Call when a tap has put something else under the finger, so that the rest of a double tap does not press it. */
export function guardLastTap(): void {
  const spot = lastTap;
  lastTap = undefined;
  if (!spot || performance.now() - spot.at > AFTERMATH_MS) return;
  useGuardedSpot.setState({ spot });
  setTimeout(() => {
    useGuardedSpot.setState((state) => (state.spot === spot ? { spot: undefined } : state));
  }, DOUBLE_TAP_MS);
}
