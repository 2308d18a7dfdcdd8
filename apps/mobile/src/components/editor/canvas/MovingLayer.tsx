import { Group, Image } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { anchorOf, layerMotion } from './layer-motion';
import type { Live } from './live';
import type { Layer } from './scene-painter';

interface MovingLayerProps {
  layer: Layer;
  placements: Live['placements'];
}

/** A layer inside a Skia canvas that is set to page units. */
export function MovingLayer({ layer, placements }: MovingLayerProps) {
  const anchor = useMemo(() => anchorOf(layer, placements), [layer, placements]);
  const transform = useDerivedValue(() => {
    const { x, y, radians, scaleX, scaleY } = layerMotion(anchor);
    return [{ translateX: x }, { translateY: y }, { rotate: radians }, { scaleX }, { scaleY }];
  });
  const { region, body, tint } = layer.flat;
  return (
    <Group transform={transform} origin={anchor?.centre}>
      {tint && <Image image={tint} rect={region} fit="fill" blendMode="multiply" />}
      <Image image={body} rect={region} fit="fill" />
    </Group>
  );
}
