import { PAGE_BOX, paperMarkings, type InkTrail, type Painter } from '@junk-journal/canvas';
import {
  Canvas,
  createPicture,
  Group,
  Image,
  Mask,
  PaintStyle,
  Path,
  Picture,
  Rect,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import { useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { usePainter } from '@/components/page-view';
import type { LayerStackProps } from './layer-stack-props';
import { MovingLayer } from './MovingLayer';
import { rubbingPath, type Rubbing } from './traces';

/** By a pen-down's last piece, which is replaced only when it grows. */
const recordings = new WeakMap<object, SkPicture>();

/** The pen-downs that wait for a layer are recorded once, not at each move of the next one. */
function recordingOf(painter: Painter, trail: InkTrail): SkPicture {
  const tip = trail.pieces().at(-1) ?? trail;
  const recording = recordings.get(tip) ?? createPicture((canvas) => painter.paintGrowingInk(canvas, trail));
  recordings.set(tip, recording);
  return recording;
}

function paintRubbing(canvas: SkCanvas, rubbing: Rubbing): void {
  const path = Skia.Path.MakeFromSVGString(rubbingPath(rubbing));
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(rubbing.width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (path) canvas.drawPath(path, paint);
}

/**
 * A phone's GPU stacks the layers in one canvas, the size of the screen: they swap in the same frame and are sharp
 * at any zoom. The paper is drawn in it too, since a highlighter must multiply with it.
 */
export function LayerStack({ ref, scene, background, live: { view, placements } }: LayerStackProps) {
  const { layers, sharp, backdrop, inkless } = scene;
  const painter = usePainter();
  const [nothing] = useState(() => createPicture(() => undefined));
  const ink = useSharedValue(nothing);
  const rubbed = useSharedValue(nothing);
  useImperativeHandle(ref, () => ({
    showInk: (trails) =>
      ink.set(
        createPicture((canvas) =>
          trails.forEach((trail) => painter && canvas.drawPicture(recordingOf(painter, trail))),
        ),
      ),
    showRubbings: (rubbings) =>
      rubbed.set(
        rubbings.length
          ? createPicture((canvas) => rubbings.forEach((one) => paintRubbing(canvas, one)))
          : nothing,
      ),
  }));

  const followsView = useDerivedValue(() => {
    const { x, y, scale } = view.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const markings = useMemo(() => paperMarkings(background), [background]);

  return (
    <Canvas testID="page-layers" style={styles.canvas}>
      <Group transform={followsView} clip={PAGE_BOX}>
        {backdrop && <Image image={backdrop.flat.body} rect={backdrop.flat.region} fit="fill" />}
        <Group clip={backdrop ? sharp.region : PAGE_BOX}>
          <Rect rect={PAGE_BOX} color={background.colour} />
          {markings && (
            <Path
              path={markings.path}
              style="stroke"
              strokeCap="round"
              strokeWidth={markings.lineWidth}
              color={background.lineColour}
            />
          )}
        </Group>
        {layers.map((layer) => (
          <MovingLayer key={layer.key} layer={layer} placements={placements} />
        ))}
        {inkless && (
          <Mask mask={<Picture picture={rubbed} />}>
            <Image image={inkless.flat.body} rect={inkless.flat.region} fit="fill" />
          </Mask>
        )}
        <Picture picture={ink} />
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
