import type { ViewStyle } from 'react-native';

/** For a view that moves often. A phone moves every view without painting it again. */
export const ownLayer: ViewStyle = {};
