import type { Size } from '@junk-journal/canvas';
import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useMeasuredSize } from '@/lib/use-measured-size';
import { gradientEnds } from './cover-geometry';

interface GradientProps extends Pick<LinearGradientProps, 'colors' | 'locations' | 'testID'> {
  /** Degrees clockwise from straight up. */
  angle: number;
}

const SQUARE: Size = { width: 1, height: 1 };

/** Fills its parent, at a true angle whatever the parent's proportions. */
export function Gradient({ angle, ...props }: GradientProps) {
  const [size = SQUARE, onLayout] = useMeasuredSize();
  return <LinearGradient {...props} {...gradientEnds(angle, size)} style={styles.fill} onLayout={onLayout} />;
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
