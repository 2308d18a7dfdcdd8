import { coverScale, SK, type Size, type SkiaApi } from '@junk-journal/canvas';
import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Encoding } from './raster';

// The browser decodes and encodes several times faster than Skia's WebAssembly, and off the main thread.

export type Raster = ImageBitmap;

const straightRgba = ({ width, height }: Size) => ({
  width,
  height,
  colorType: SK.rgba,
  alphaType: SK.unpremultiplied,
});

const blobOf = (bytes: Uint8Array, type?: string) => new Blob([bytes as Uint8Array<ArrayBuffer>], { type });

function contextOf({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no memory left for a picture');
  return context;
}

export function pixelsOf(surface: SkSurface): ImageData {
  const size = { width: surface.width(), height: surface.height() };
  const pixels = surface.getCanvas().readPixels(0, 0, straightRgba(size));
  if (!pixels) throw new Error('The painted picture could not be read');
  return new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), size.width, size.height);
}

export const rasterOf = (surface: SkSurface): Promise<Raster> => createImageBitmap(pixelsOf(surface));

export const disposeOfRaster = (raster: Raster): void => raster.close();

export async function encodeSurface(surface: SkSurface, encoding: Encoding): Promise<Uint8Array> {
  const pixels = pixelsOf(surface);
  const context = contextOf(pixels);
  context.putImageData(pixels, 0, 0);
  const blob = await context.canvas.convertToBlob({ type: `image/${encoding}`, quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function decodePicture(skia: SkiaApi, bytes: Uint8Array, size: Size): Promise<SkImage> {
  const full = await createImageBitmap(blobOf(bytes));
  const scale = coverScale(full, size);
  const [width, height] = [Math.ceil(full.width * scale), Math.ceil(full.height * scale)];
  const context = contextOf({ width, height });
  context.imageSmoothingQuality = 'medium';
  context.drawImage(full, 0, 0, width, height);
  full.close();
  const pixels = skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const image = skia.Image.MakeImage(straightRgba({ width, height }), pixels, width * 4);
  if (!image) throw new Error('The picture could not be read');
  return image;
}

export function addressOfPicture(
  bytes: Uint8Array,
  encoding: Encoding,
): { uri: string; release?: () => void } {
  const uri = URL.createObjectURL(blobOf(bytes, `image/${encoding}`));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
