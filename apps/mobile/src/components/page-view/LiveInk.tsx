import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { liveInkStyle, type LiveInkProps } from './live-ink-props';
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

  // Laid out at the size of its pixels and scaled to fit, so that it is sharp on a zoomed page.
  const sharpScale = pixelScale / PixelRatio.get();
  const place = {
    ...liveInkStyle(brush, region, viewScale),
    width: region.width * sharpScale,
    height: region.height * sharpScale,
    transform: [{ scale: viewScale / sharpScale }],
  };
  return (
    <View style={[place, styles.fromCorner]}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={[{ scale: sharpScale }, { translateX: -region.x }, { translateY: -region.y }]}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ fromCorner: { transformOrigin: 'top left' } });
