import type { Box, Point } from '@junk-journal/canvas';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

interface CropGripProps extends ViewProps {
  part: Box;
  /** Points on the screen for each pixel of the picture. */
  zoom: number;
  /** Gives the crop as it was when the finger landed, and how many pixels the finger has gone since. */
  onPull: (from: Box, pull: Point) => void;
}

export function CropGrip({ part, zoom, onPull, ...view }: CropGripProps) {
  const landing = useSharedValue({ part, x: 0, y: 0 });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => landing.set({ part, x: absoluteX, y: absoluteY }))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const from = landing.get();
      onPull(from.part, { x: (absoluteX - from.x) / zoom, y: (absoluteY - from.y) / zoom });
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
