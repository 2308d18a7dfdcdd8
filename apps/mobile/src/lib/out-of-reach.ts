import type { ViewProps } from 'react-native';

/** Props that keep a covered view away from fingers, screen readers and keyboards. */
export const outOfReach = (covered: boolean): ViewProps => ({
  'aria-hidden': covered,
  // On Android, gestures reach through a cover that has no background.
  pointerEvents: covered ? 'none' : 'auto',
  // Otherwise the view exists only while covered, and all within it is detached and attached again each time.
  collapsable: false,
});
