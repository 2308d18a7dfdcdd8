import {
  applyMatrix,
  boxAround,
  boxCorners,
  withMatrix,
  coverScale,
  invertMatrix,
  overlapOfBoxes,
  SK,
  snapToPixels,
  type Box,
  type DecodedPicture,
  type Matrix,
  type Size,
  type SkiaApi,
} from '@junk-journal/canvas';
import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { Canvas as KitCanvas } from 'canvaskit-wasm';
import type { Encoding } from './raster';

// The browser decodes, resamples and encodes pictures many times faster than Skia's WebAssembly does.

export type Raster = ImageBitmap;

const skiaFormat = ({ width, height }: Size) => ({
  width,
  height,
  colorType: SK.rgba,
  alphaType: SK.premultiplied,
});

const blobOf = (bytes: Uint8Array, type?: string) => new Blob([bytes as Uint8Array<ArrayBuffer>], { type });

function contextOf({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no memory left for a picture');
  return context;
}

/** Skia's colours are multiplied by their alpha and the browser's are not. Most pixels are the same in both. */
function convertAlpha(pixels: Uint8ClampedArray, to: 'skia' | 'browser'): void {
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = pixels[at + 3] ?? 0;
    if (alpha === 0 || alpha === 255) continue;
    const factor = to === 'skia' ? alpha / 255 : 255 / alpha;
    for (let channel = at; channel < at + 3; channel++) pixels[channel] = (pixels[channel] ?? 0) * factor;
  }
}

export function pixelsOf(surface: SkSurface): ImageData {
  const size = { width: surface.width(), height: surface.height() };
  const read = surface.getCanvas().readPixels(0, 0, skiaFormat(size));
  if (!read) throw new Error('The painted picture could not be read');
  const pixels = new Uint8ClampedArray(read.buffer as ArrayBuffer);
  convertAlpha(pixels, 'browser');
  return new ImageData(pixels, size.width, size.height);
}

export const rasterOf = (surface: SkSurface): Promise<Raster> => createImageBitmap(pixelsOf(surface));

export const disposeOfRaster = (raster: Raster): void => raster.close();

const QUALITY = 0.9;
/** Chromium makes a blob only in idle time, and can wait a second for that: too long for each row of a list. */
const MOST_PIXELS_AT_ONCE = 1_000_000;

function encodeAtOnce(pixels: ImageData, type: string): Uint8Array {
  const { width, height } = pixels;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(pixels, 0, 0);
  const [, base64] = canvas.toDataURL(type, QUALITY).split(',');
  if (!base64) throw new Error('The browser has no memory left for a picture');
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));
}

export async function encodeSurface(surface: SkSurface, encoding: Encoding): Promise<Uint8Array> {
  const pixels = pixelsOf(surface);
  const type = `image/${encoding}`;
  if (pixels.width * pixels.height <= MOST_PIXELS_AT_ONCE) return encodeAtOnce(pixels, type);
  const context = contextOf(pixels);
  context.putImageData(pixels, 0, 0);
  const blob = await context.canvas.convertToBlob({ type, quality: QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Has the browser turn and scale the picture, so that Skia only has to lay it down pixel for pixel. */
function drawBitmap(
  skia: SkiaApi,
  canvas: SkCanvas,
  bitmap: ImageBitmap,
  part: Box,
  target: Box,
  placement: Matrix,
): void {
  const kitCanvas = (canvas as SkCanvas & { ref: KitCanvas }).ref;
  const [a = 1, c = 0, e = 0, b = 0, d = 1, f = 0] = kitCanvas.getTotalMatrix();
  const [left = 0, top = 0, right = 0, bottom = 0] = kitCanvas.getDeviceClipBounds();
  const toPixels: Matrix = [a, b, c, d, e, f];
  const covered = snapToPixels(
    boxAround(boxCorners(target).map((corner) => applyMatrix(toPixels, applyMatrix(placement, corner)))),
    1,
  );
  const patch = overlapOfBoxes(covered, { x: left, y: top, width: right - left, height: bottom - top });
  if (!patch) return;

  const context = contextOf(patch);
  context.setTransform(a, b, c, d, e - patch.x, f - patch.y);
  context.transform(...placement);
  context.drawImage(
    bitmap,
    part.x,
    part.y,
    part.width,
    part.height,
    target.x,
    target.y,
    target.width,
    target.height,
  );
  const { data } = context.getImageData(0, 0, patch.width, patch.height);
  convertAlpha(data, 'skia');
  const image = skia.Image.MakeImage(
    skiaFormat(patch),
    skia.Data.fromBytes(new Uint8Array(data.buffer)),
    patch.width * 4,
  );
  if (!image) throw new Error('There is not enough memory to paint a picture');
  withMatrix(canvas, invertMatrix(toPixels), () =>
    canvas.drawImageOptions(image, patch.x, patch.y, SK.nearest, SK.noMipmap),
  );
  image.dispose();
}

export async function decodePicture(skia: SkiaApi, bytes: Uint8Array, size: Size): Promise<DecodedPicture> {
  const full = await createImageBitmap(blobOf(bytes));
  const scale = coverScale(full, size);
  const [width, height] = [Math.ceil(full.width * scale), Math.ceil(full.height * scale)];
  const shrinking = { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' } as const;
  const bitmap = await createImageBitmap(full, shrinking).finally(() => full.close());
  return {
    width,
    height,
    draw: (canvas, ...where) => drawBitmap(skia, canvas, bitmap, ...where),
    dispose: () => bitmap.close(),
  };
}

export function addressOfPicture(
  bytes: Uint8Array,
  encoding: Encoding,
): { uri: string; release?: () => void } {
  const uri = URL.createObjectURL(blobOf(bytes, `image/${encoding}`));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
