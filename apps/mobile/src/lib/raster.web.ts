import {
  applyMatrix,
  boxAround,
  boxCorners,
  withMatrix,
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
import { transfer } from 'comlink';
import { blobOf, contextOf, convertAlpha } from './pixels.web';
import { nextCodec } from './codecs.web';
import type { Encoding } from './raster';

// The browser decodes, resamples and encodes pictures many times faster than Skia's WebAssembly does.

export type Raster = ImageBitmap;

const skiaFormat = ({ width, height }: Size) => ({
  width,
  height,
  colorType: SK.rgba,
  alphaType: SK.premultiplied,
});

function skiaPixelsOf(surface: SkSurface): ImageData {
  const size = { width: surface.width(), height: surface.height() };
  const read = surface.getCanvas().readPixels(0, 0, skiaFormat(size));
  if (!read) throw new Error('The painted picture could not be read');
  return new ImageData(new Uint8ClampedArray(read.buffer as ArrayBuffer), size.width, size.height);
}

export function pixelsOf(surface: SkSurface): ImageData {
  const pixels = skiaPixelsOf(surface);
  convertAlpha(pixels.data, 'browser');
  return pixels;
}

export const rasterOf = (surface: SkSurface): Promise<Raster> => createImageBitmap(pixelsOf(surface));

export const disposeOfRaster = (raster: Raster): void => raster.close();

export async function encodeSurface(surface: SkSurface, encoding: Encoding): Promise<Uint8Array> {
  const pixels = skiaPixelsOf(surface);
  return new Uint8Array(await nextCodec().encode(transfer(pixels, [pixels.data.buffer]), encoding));
}

const SCRATCH_SIZE = { width: 1024, height: 1024 };
let scratch: OffscreenCanvasRenderingContext2D | undefined;

/** Clear at its top left. A new canvas costs more than drawing a sticker does, so small patches share one. */
function contextFor(patch: Size): OffscreenCanvasRenderingContext2D {
  if (patch.width > SCRATCH_SIZE.width || patch.height > SCRATCH_SIZE.height) return contextOf(patch);
  scratch ??= contextOf(SCRATCH_SIZE);
  scratch.resetTransform();
  scratch.clearRect(0, 0, patch.width, patch.height);
  return scratch;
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

  const context = contextFor(patch);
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
  const bitmap = await nextCodec().decode(bytes, size);
  return {
    width: bitmap.width,
    height: bitmap.height,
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
