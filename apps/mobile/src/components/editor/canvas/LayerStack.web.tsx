import { PAGE_BOX, scaleSize } from '@junk-journal/canvas';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatLayer, Paper } from '@/components/page-view';
import { LiveInk, type LiveInkHandle } from '@/components/page-view/LiveInk.web';
import { regionStyle } from '@/components/page-view/region-style';
import type { Raster } from '@/lib/raster.web';
import type { LayerStackProps } from './layer-stack-props';
import { MovingLayer } from './MovingLayer.web';
import { PageSpace } from './PageSpace';
import type { Layer } from './scene-painter';
import { rubbingPath, type Rubbing } from './traces';

/** Any size will do: the layers are laid out at their own, inside it, so that a zoom's end changes no transform. */
const SPACE_SCALE = 1 / 3;

function uncover(canvas: HTMLCanvasElement, { flat, pixelScale }: Layer, rubbings: readonly Rubbing[]): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  context.reset();
  if (rubbings.length === 0) return;
  context.setTransform(
    pixelScale,
    0,
    0,
    pixelScale,
    -flat.region.x * pixelScale,
    -flat.region.y * pixelScale,
  );
  Object.assign(context, { lineCap: 'round', lineJoin: 'round' });
  for (const rubbing of rubbings) {
    context.lineWidth = rubbing.width;
    context.stroke(new Path2D(rubbingPath(rubbing)));
  }
  context.resetTransform();
  context.globalCompositeOperation = 'source-in';
  context.drawImage(flat.body as unknown as Raster, 0, 0);
}

/** The browser composites stacked canvases far more cheaply than it repaints one. */
export function LayerStack({ ref, scene, background, brush, live }: LayerStackProps) {
  const { layers, sharp, backdrop, inkless } = scene;
  const { region, viewScale, pixelScale } = sharp;
  const ink = useRef<LiveInkHandle>(null);
  const rubbed = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => ({
    showInk: (trails) => ink.current?.show(trails),
    showRubbings: (rubbings) => rubbed.current && inkless && uncover(rubbed.current, inkless, rubbings),
  }));

  const size = scaleSize(PAGE_BOX, viewScale);
  return (
    <PageSpace view={live.view} viewScale={SPACE_SCALE} pointerEvents="none">
      <View
        testID="page-layers"
        style={[styles.layers, size, { transform: [{ scale: SPACE_SCALE / viewScale }] }]}
      >
        {backdrop ? (
          <>
            <FlatLayer layer={backdrop.flat} viewScale={viewScale} />
            <View style={[regionStyle(region, viewScale), styles.clipping]}>
              <View style={regionStyle({ ...PAGE_BOX, x: -region.x, y: -region.y }, viewScale)}>
                <Paper background={background} />
              </View>
            </View>
          </>
        ) : (
          <Paper background={background} />
        )}
        {layers.map((layer) => (
          <MovingLayer key={layer.key} layer={layer} viewScale={viewScale} placements={live.placements} />
        ))}
        {inkless && (
          <canvas
            ref={rubbed}
            width={Math.round(inkless.flat.region.width * pixelScale)}
            height={Math.round(inkless.flat.region.height * pixelScale)}
            style={regionStyle(inkless.flat.region, viewScale)}
          />
        )}
        <LiveInk ref={ink} brush={brush} region={region} viewScale={viewScale} pixelScale={pixelScale} />
      </View>
    </PageSpace>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', overflow: 'hidden', transformOrigin: 'top left' },
  clipping: { overflow: 'hidden' },
});
