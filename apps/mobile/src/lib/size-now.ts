import type { Size } from '@junk-journal/canvas';
import type { View } from 'react-native';

/** For a layout effect: tells a view's size before it is first shown, which `onLayout` does only afterwards. */
export const readSizeNow = (view: View, take: (size: Size) => void): void =>
  view.measure((_x, _y, width, height) => take({ width, height }));
