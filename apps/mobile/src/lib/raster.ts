import {
  coverScale,
  pictureFromImage,
  shrinkImage,
  type DecodedPicture,
  type Size,
  type SkiaApi,
} from '@junk-journal/canvas';
import { ImageFormat, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';

/** Pixels that `RasterView` can show. */
export type Raster = SkImage;

/** PNG is exact and keeps clear pixels; JPEG is small and opaque. */
export type Encoding = 'png' | 'jpeg';

/** Keeps what a surface holds, after the surface has gone. */
export const rasterOf = (surface: SkSurface): Promise<Raster> => Promise.resolve(surface.makeImageSnapshot());

/** Skia's view draws after React has committed, and may still need a raster that has just been replaced. */
const LAST_FRAME_MS = 500;

export const disposeOfRaster = (raster: Raster): void =>
  void setTimeout(() => raster.dispose(), LAST_FRAME_MS);

export function encodeSurface(surface: SkSurface, encoding: Encoding): Promise<Uint8Array> {
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(encoding === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, 90);
  image.dispose();
  return Promise.resolve(bytes);
}

/** Decodes a picture no larger than it takes to cover `size`. */
export async function decodePicture(skia: SkiaApi, bytes: Uint8Array, size: Size): Promise<DecodedPicture> {
  const full = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  if (!full) throw new Error('The picture could not be read');
  const image = shrinkImage(skia, full, coverScale({ width: full.width(), height: full.height() }, size));
  full.dispose();
  return pictureFromImage(skia, image);
}

/** An address for an `Image`, good until it is released. */
export function addressOfPicture(
  bytes: Uint8Array,
  encoding: Encoding,
): { uri: string; release?: () => void } {
  return { uri: `data:image/${encoding};base64,${fromByteArray(bytes)}` };
}
