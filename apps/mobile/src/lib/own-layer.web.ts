import type { ViewStyle } from 'react-native';

/** Without it, a browser paints a view and all behind it again for each change of its transform. */
export const ownLayer = { willChange: 'transform' } as ViewStyle;
