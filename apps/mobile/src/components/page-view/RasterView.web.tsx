import type { Size } from '@junk-journal/canvas';
import { useLayoutEffect, useRef } from 'react';
import type { Raster } from '@/lib/raster.web';

interface RasterViewProps extends Size {
  raster: Raster;
}

/** A plain canvas: unlike Skia's own view, it takes none of the browser's few WebGL contexts. */
export function RasterView({ raster, width, height }: RasterViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    // A raster that has been disposed of has no width.
    if (!canvas.current || raster.width === 0) return;
    Object.assign(canvas.current, { width: raster.width, height: raster.height });
    // Without a GPU, a 2D canvas is copied again for every frame. The transfer uses a bitmap up, hence the clone.
    canvas.current.getContext('bitmaprenderer')?.transferFromImageBitmap(structuredClone(raster));
  }, [raster]);
  return <canvas ref={canvas} style={{ display: 'block', width, height }} />;
}
