import type { ViewProps } from 'react-native';

export const outOfReach = (covered: boolean): ViewProps =>
  ({ 'aria-hidden': covered, inert: covered }) as ViewProps;
