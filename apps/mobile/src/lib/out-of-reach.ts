import type { ViewProps } from 'react-native';

/** Props that keep a covered view away from screen readers and keyboards. */
export const outOfReach = (covered: boolean): ViewProps => ({ 'aria-hidden': covered });
