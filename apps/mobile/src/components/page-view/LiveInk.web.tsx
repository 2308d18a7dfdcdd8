import {
  BRUSH_RECIPES,
  canvasShowing,
  makeSurface,
  overlapOfBoxes,
  scaleSize,
  ShownInk,
  snapToPixels,
  type Box,
  type InkTrail,
} from '@junk-journal/canvas';
import type { Brush } from '@junk-journal/records';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from 'react';
import { pixelsOf } from '@/lib/raster.web';
import { regionStyle } from './region-style';
import { usePainter } from './use-painter';

export interface LiveInkHandle {
  /** Shows exactly these pen-downs as they now stand, without a React render. Their points are in page units. */
  show(trails: readonly InkTrail[]): void;
}

interface LiveInkProps {
  ref: Ref<LiveInkHandle>;
  brush: Brush;
  /** The part of the page in view. */
  region: Box;
  /** Points for each page unit. */
  viewScale: number;
  /** Pixels for each page unit, as given to `flatten`. */
  pixelScale: number;
}

/** Pen-downs that are still being drawn, or not yet flattened. Only the patch that changed is painted again. */
export function LiveInk({ ref, brush, region: asked, viewScale, pixelScale }: LiveInkProps) {
  const painter = usePainter();
  const view = useRef<HTMLCanvasElement>(null);
  const [ink] = useState(() => new ShownInk());
  const region = snapToPixels(asked, pixelScale);
  const pixels = (units: number) => Math.round(units * pixelScale);

  const isUsed = useRef(false);

  function repaint(area: Box | null) {
    isUsed.current ||= area !== null;
    const patch = area && overlapOfBoxes(snapToPixels(area, pixelScale), region);
    const context = patch && view.current?.getContext('2d');
    if (!patch || !painter || !context) return;
    const [left, top] = [pixels(patch.x - region.x), pixels(patch.y - region.y)];
    const touching = ink.within(patch);
    if (touching.length === 0) return context.clearRect(left, top, pixels(patch.width), pixels(patch.height));
    const surface = makeSurface(painter.skia, scaleSize(patch, pixelScale));
    const canvas = canvasShowing(surface, patch);
    for (const { trail, pieces } of touching) painter.paintLiveInk(canvas, trail, pieces);
    context.putImageData(pixelsOf(surface), left, top);
    surface.dispose();
  }

  useImperativeHandle(ref, () => ({ show: (trails) => repaint(ink.update(trails)) }));

  const paintedFor = useRef('');
  useLayoutEffect(() => {
    const shown = [Boolean(painter), region.x, region.y, region.width, region.height, pixelScale].join();
    // A canvas takes no memory until it is first drawn on.
    if (shown !== paintedFor.current && isUsed.current) repaint(region);
    paintedFor.current = shown;
  });

  return (
    <canvas
      ref={view}
      width={pixels(region.width)}
      height={pixels(region.height)}
      style={{
        ...regionStyle(region, viewScale),
        mixBlendMode: BRUSH_RECIPES[brush].tints ? 'multiply' : 'normal',
      }}
    />
  );
}
