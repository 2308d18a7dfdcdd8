import type { Size } from '@junk-journal/canvas';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size and the `onLayout` that keeps it. A screen that is covered keeps the size that it had. */
export function useMeasuredSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      layout.width > 0 && setSize({ width: layout.width, height: layout.height }),
  ];
}
