import { memo, useMemo } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { FlatLayer } from '@/components/page-view';
import { ownLayer } from '@/lib/own-layer';
import { anchorOf, layerMotion } from './layer-motion';
import type { Live } from './live';
import type { Layer } from './scene-painter';

interface MovingLayerProps {
  layer: Layer;
  viewScale: number;
  placements: Live['placements'];
}

export const MovingLayer = memo(function MovingLayer({ layer, viewScale, placements }: MovingLayerProps) {
  const anchor = useMemo(() => anchorOf(layer, placements), [layer, placements]);
  const motion = useAnimatedStyle(() => {
    const { x, y, radians, scaleX, scaleY } = layerMotion(anchor);
    const shift = [{ translateX: x * viewScale }, { translateY: y * viewScale }];
    return { transform: [...shift, { rotate: `${radians}rad` }, { scaleX }, { scaleY }] };
  });
  return <FlatLayer layer={layer.flat} viewScale={viewScale} style={[layer.lifted && ownLayer, motion]} />;
});
