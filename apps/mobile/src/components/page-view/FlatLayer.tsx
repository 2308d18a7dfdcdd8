import { scaleSize } from '@junk-journal/canvas';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Flattened } from '@/lib/flatten';
import { RasterView } from './RasterView';
import { regionStyle } from './region-style';

interface FlatLayerProps {
  layer: Flattened;
  /** Points for each page unit. */
  viewScale: number;
  /** Move or fade the layer through this. A transformed wrapper would cut a highlighter off from the page. */
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** Shows flattened elements at their place, in a parent whose top left is the page's. */
export function FlatLayer({ layer: { region, body, tint }, viewScale, style }: FlatLayerProps) {
  const place = regionStyle(region, viewScale);
  const size = scaleSize(region, viewScale);
  return (
    <>
      {tint && (
        <Animated.View style={[place, styles.tint, style]}>
          <RasterView raster={tint} {...size} />
        </Animated.View>
      )}
      <Animated.View style={[place, style]}>
        <RasterView raster={body} {...size} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ tint: { mixBlendMode: 'multiply' } });
