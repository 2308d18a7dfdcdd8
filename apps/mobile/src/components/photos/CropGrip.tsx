import type { Box, Point } from '@junk-journal/canvas';
import { useRef } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface CropGripProps extends ViewProps {
  part: Box;
  /** Points on the screen for each pixel of the picture. */
  zoom: number;
  /** Gives the crop as it was when the finger landed, and how many pixels the finger has gone since. */
  onPull: (from: Box, pull: Point) => void;
}

/** A plain responder: in a browser, a pan gesture drops each move that crosses the edge of so small a view. */
export function CropGrip({ part, zoom, onPull, style, ...view }: CropGripProps) {
  const landing = useRef({ part, x: 0, y: 0 });
  return (
    <View
      {...view}
      style={[style, NO_BROWSER_PANNING]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        landing.current = { part, x: pageX, y: pageY };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const from = landing.current;
        onPull(from.part, { x: (pageX - from.x) / zoom, y: (pageY - from.y) / zoom });
      }}
    />
  );
}

const NO_BROWSER_PANNING = { touchAction: 'none' } as ViewStyle;
