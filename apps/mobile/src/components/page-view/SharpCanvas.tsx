import { scaleSize, type Size } from '@junk-journal/canvas';
import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

interface SharpCanvasProps {
  /** In points. */
  shown: Size;
  /** How many pixels to paint. The children's coordinates are these pixels. */
  pixels: Size;
  children: ReactNode;
}

/** Skia's view has only the pixels of its layout, so it is laid out large and scaled, to stay sharp when zoomed. */
export function SharpCanvas({ shown, pixels, children }: SharpCanvasProps) {
  const pointsPerPixel = 1 / PixelRatio.get();
  const size = scaleSize(pixels, pointsPerPixel);
  const transform = [{ scaleX: shown.width / size.width }, { scaleY: shown.height / size.height }];
  return (
    <View style={[styles.fromCorner, size, { transform }]}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={[{ scale: pointsPerPixel }]}>{children}</Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ fromCorner: { position: 'absolute', transformOrigin: 'top left' } });
