import type { AssetSize } from '@junk-journal/records';
import sharp from 'sharp';
import { ENTRIES_BY_ID, STICKER_MARGIN } from './assets';
import { shadowed } from './kit/finishes';
import { randomFrom } from './kit/random';
import { tag } from './kit/svg';

/** The longer side of a thumbnail, in pixels. */
export const THUMB_SIDE = 288;

/** A built-in asset as WebP: at its record's width and height, or as a thumbnail. */
export async function drawAsset(id: string, size: AssetSize = 'full'): Promise<Buffer> {
  const entry = ENTRIES_BY_ID.get(id);
  if (!entry) throw new Error(`There is no built-in asset with the id ${id}`);
  const { asset, piece } = entry;
  const isSticker = asset.type === 'sticker';
  const margin = isSticker ? STICKER_MARGIN : 0;
  const scale = size === 'thumb' ? Math.min(1, THUMB_SIDE / Math.max(asset.width, asset.height)) : 1;
  const drawing = piece.draw(...piece.size, randomFrom(piece.slug));
  const svg = tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: Math.round(asset.width * scale),
      height: Math.round(asset.height * scale),
      viewBox: `${-margin} ${-margin} ${asset.width} ${asset.height}`,
      preserveAspectRatio: 'none',
    },
    isSticker && !piece.flat ? shadowed(drawing) : drawing,
  );
  const image = sharp(Buffer.from(svg), { unlimited: true });
  return (isSticker ? image : image.flatten({ background: '#efe2c2' }))
    .webp({ quality: 78, alphaQuality: 90, effort: 3 })
    .toBuffer();
}
