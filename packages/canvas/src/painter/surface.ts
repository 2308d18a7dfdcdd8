import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import { scaleSize, type Box, type Size } from '../geometry/box';
import type { Matrix } from '../geometry/matrix';
import { SK, type SkiaApi } from './skia-values';

/** A clear surface in main memory, which the caller disposes of. A browser allows too few on the GPU. */
export function makeSurface(skia: SkiaApi, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)));
  if (!surface) throw new Error('There is not enough memory to paint the page');
  surface.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
  return surface;
}

export async function withSurface<Result>(
  skia: SkiaApi,
  size: Size,
  use: (surface: SkSurface) => Result | Promise<Result>,
): Promise<Result> {
  const surface = makeSurface(skia, size);
  try {
    return await use(surface);
  } finally {
    surface.dispose();
  }
}

/** The surface's canvas, set so that a region in page units fills it. Call it once for a surface. */
export function canvasShowing(surface: SkSurface, region: Box): SkCanvas {
  const canvas = surface.getCanvas();
  canvas.scale(surface.width() / region.width, surface.height() / region.height);
  canvas.translate(-region.x, -region.y);
  return canvas;
}

export const skiaMatrix = ([a, b, c, d, e, f]: Matrix): number[] => [a, c, e, b, d, f, 0, 0, 1];

export function withMatrix(canvas: SkCanvas, matrix: Matrix, paint: () => void): void {
  canvas.save();
  canvas.concat(skiaMatrix(matrix));
  paint();
  canvas.restore();
}

/** A smoothly shrunk copy of an image, which the caller disposes of. */
export function shrinkImage(skia: SkiaApi, image: SkImage, scale: number): SkImage {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  const surface = makeSurface(skia, scaleSize(whole, scale));
  // Drawn whole, since Skia uses no mipmaps for a part of an image.
  canvasShowing(surface, whole).drawImageOptions(image, 0, 0, SK.linear, SK.nearestMipmap);
  const shrunk = surface.makeImageSnapshot();
  surface.dispose();
  return shrunk;
}
