import { boxAround, type Box, type Point } from '@junk-journal/canvas';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { onPaper } from '@/theme';

interface TracerProps {
  /** Where the picture lies under the tracer. */
  frame: Box;
  onTraced: (outline: Point[]) => void;
}

/** In points. A smaller loop is a tap or a slip, and leaves the last outline alone. */
const SMALLEST_LOOP = 16;
const always = () => true;

export function Tracer({ frame, onTraced }: TracerProps) {
  const [trail, setTrail] = useState<Point[]>([]);
  // The finger can lift before its last moves have been rendered.
  const touched = useRef<Point[]>([]);

  function show(points: Point[]): void {
    touched.current = points;
    setTrail(points);
  }

  const extend = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) =>
    show([...touched.current, { x: locationX, y: locationY }]);

  function finish(): void {
    const points = touched.current;
    const { width, height } = boxAround(points);
    if (Math.min(width, height) >= SMALLEST_LOOP) {
      onTraced(
        points.map(({ x, y }) => ({ x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height })),
      );
    }
    show([]);
  }

  const line = {
    points: trail.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View
      style={styles.tracer}
      onStartShouldSetResponder={always}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={() => show([])}
    >
      {trail.length > 1 && (
        <Svg aria-hidden width="100%" height="100%">
          <Polyline {...line} stroke={onPaper.white} strokeWidth={5} />
          <Polyline {...line} stroke={onPaper.accent} strokeWidth={2.5} strokeDasharray="8 6" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tracer: { position: 'absolute', inset: 0, pointerEvents: 'box-only', userSelect: 'none' },
});
