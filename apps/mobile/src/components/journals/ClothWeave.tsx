import { chance, type Size } from '@junk-journal/canvas';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { bookbinding } from '@/theme';

/** Threads at uneven steps, which is what makes them read as linen. */
function threads({ width, height }: Size, seed: number): string {
  const steps = (length: number) =>
    Array.from({ length: Math.ceil(length / 2.5) }, (_, at) =>
      (at * 2.5 + chance(seed, at) * 1.6).toFixed(1),
    );
  return [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

export const ClothWeave = memo(function ClothWeave(size: Size) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={threads(size, 1)} stroke={bookbinding.lightThread} strokeWidth={0.5} />
      <Path d={threads(size, 2)} stroke={bookbinding.darkThread} strokeWidth={0.5} />
    </Svg>
  );
});
