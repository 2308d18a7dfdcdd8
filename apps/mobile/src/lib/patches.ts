import {
  isOpaque,
  SK,
  withSurface,
  type Box,
  type Patch,
  type PictureSource,
  type Size,
} from '@junk-journal/canvas';
import type { SkSurface } from '@shopify/react-native-skia';
import { loadPainter } from './painter';
import { keepPicture, readPicture } from './pictures-shelf';
import { decodePicture, encodeSurface, rasterOf, type Raster } from './raster';

export const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

const formatOf = ({ width, height }: Size) => ({
  width,
  height,
  colorType: SK.rgba,
  alphaType: SK.unpremultiplied,
});

/** The pixels of part of a picture, given in shares of its size. They are never enlarged to `longEdge`. */
export async function readPatch(source: PictureSource, shares: Box, longEdge: number): Promise<Patch> {
  await keepPicture(source);
  const bytes = await readPicture(source);
  if (!bytes) throw new Error('This picture has not reached this device yet. Connect, and try again.');
  const { skia } = await loadPainter();
  const picture = await decodePicture(skia, bytes, {
    width: longEdge / shares.width,
    height: longEdge / shares.height,
  });
  const part = {
    x: shares.x * picture.width,
    y: shares.y * picture.height,
    width: shares.width * picture.width,
    height: shares.height * picture.height,
  };
  const scale = Math.min(1, longEdge / Math.max(part.width, part.height));
  try {
    return await withSurface(skia, { width: part.width * scale, height: part.height * scale }, (surface) => {
      const box = { x: 0, y: 0, width: surface.width(), height: surface.height() };
      picture.draw(surface.getCanvas(), part, box, [1, 0, 0, 1, 0, 0]);
      const data = surface.getCanvas().readPixels(0, 0, formatOf(box));
      if (!(data instanceof Uint8Array)) throw new Error('The picture could not be read');
      return { ...box, data };
    });
  } finally {
    picture.dispose();
  }
}

async function painted<Result>(patch: Patch, take: (surface: SkSurface) => Promise<Result>): Promise<Result> {
  const { skia } = await loadPainter();
  return withSurface(skia, patch, (surface) => {
    const image = skia.Image.MakeImage(formatOf(patch), skia.Data.fromBytes(patch.data), patch.width * 4);
    if (!image) throw new Error('There is not enough memory for the picture');
    surface.getCanvas().drawImage(image, 0, 0);
    image.dispose();
    return take(surface);
  });
}

export const rasterOfPatch = (patch: Patch): Promise<Raster> => painted(patch, rasterOf);

export const encodePatch = (patch: Patch): Promise<Uint8Array> =>
  painted(patch, (surface) => encodeSurface(surface, isOpaque(patch) ? 'jpeg' : 'png'));
