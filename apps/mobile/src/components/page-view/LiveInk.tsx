import { scaleSize } from '@junk-journal/canvas';
import { createPicture, Group, Picture } from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { liveInkStyle, type LiveInkProps } from './live-ink-props';
import { SharpCanvas } from './SharpCanvas';
import { usePainter } from './use-painter';

/** Pen-downs that are still being drawn, or not yet flattened. A phone's GPU paints them whole each frame. */
export function LiveInk({ ref, brush, region, viewScale, pixelScale }: LiveInkProps) {
  const painter = usePainter();
  const [nothing] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(nothing);

  useImperativeHandle(ref, () => ({
    show(trails) {
      picture.set(
        createPicture((canvas) =>
          trails.forEach((trail) => painter?.paintLiveInk(canvas, trail, trail.pieces())),
        ),
      );
    },
  }));

  return (
    <View style={liveInkStyle(brush, region, viewScale)}>
      <SharpCanvas shown={scaleSize(region, viewScale)} pixels={scaleSize(region, pixelScale)}>
        <Group transform={[{ scale: pixelScale }, { translateX: -region.x }, { translateY: -region.y }]}>
          <Picture picture={picture} />
        </Group>
      </SharpCanvas>
    </View>
  );
}
