import {
  alphaMaskOf,
  type AlphaMask,
  type DecodedPicture,
  pictureName,
  type PictureSource,
  type Point,
  type Size,
} from '@junk-journal/canvas';
import type { PicturePayload } from '@junk-journal/records';
import { LRUCache } from 'lru-cache';
import { loadPainter } from './painter';
import { readPicture } from './pictures-shelf';
import { decodePicture } from './raster';

const DECODED_BYTES = 80_000_000;
const LARGEST_SIDE = 2048;

const decoded = new LRUCache<string, DecodedPicture>({
  max: 400,
  maxSize: DECODED_BYTES,
  sizeCalculation: (image) => Math.min(DECODED_BYTES, image.width * image.height * 4),
  dispose: (image) => image.dispose(),
});
const decoding = new Map<string, Promise<void>>();
const masks = new LRUCache<string, AlphaMask>({ max: 400 });

/** Rounded up to a half power of two, so that a small change of size needs no new decoding. */
const stepUp = (side: number) =>
  Math.min(LARGEST_SIDE, Math.round(2 ** (Math.ceil(2 * Math.log2(Math.max(32, side))) / 2)));

async function decode(source: PictureSource, name: string, key: string, size: Size): Promise<void> {
  const [{ skia }, bytes] = await Promise.all([loadPainter(), readPicture(source)]);
  if (!bytes) return;
  const image = await decodePicture(skia, bytes, size);
  const mask = masks.get(name);
  if (!mask || mask.isCoarserThan(image)) masks.set(name, alphaMaskOf(skia, image));
  decoded.set(key, image);
}

/**
 * A picture that is on the device, decoded to cover `pixels`; `keepPicture` fetches one that is not.
 * The cache owns the image: paint with it at once, and ask again next time.
 */
export async function loadPicture(source: PictureSource, pixels: Size): Promise<DecodedPicture | undefined> {
  const name = pictureName(source);
  if (!name) return undefined;
  const size = { width: stepUp(pixels.width), height: stepUp(pixels.height) };
  const key = [name, size.width, size.height].join();
  if (decoded.has(key)) return decoded.get(key);
  const underWay = decoding.get(key) ?? decode(source, name, key, size).finally(() => decoding.delete(key));
  decoding.set(key, underWay);
  await underWay;
  return decoded.get(key);
}

/** From 0 to 1, how solid a picture is at a point in its own coordinates. One not yet painted is solid. */
export function pictureAlphaAt(picture: PicturePayload, point: Point): number {
  return masks.get(pictureName(picture) ?? '')?.alphaAt(picture, point) ?? 1;
}
