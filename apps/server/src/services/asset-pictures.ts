import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { drawAsset, isBuiltInAsset, THUMB_SIDE } from '@junk-journal/catalogue/art';
import type { AssetSize } from '@junk-journal/records';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { writeWhole } from '../lib/files';

// Node has four threads for sharp and for files alike, so two stay free for the rest of the API.
const easel = new PQueue({ concurrency: 2 });
const underWay = new Map<string, Promise<void>>();

/** Where a picture is kept. An asset that is not built in needs its `full` WebP written here. */
export const assetFile = (dataDir: string, id: string, size: AssetSize): string =>
  join(dataDir, 'assets', size, `${id}.webp`);

const thumbnailOf = (file: string) =>
  sharp(file).resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true }).webp().toBuffer();

/** Gives the picture's file, drawing it first if need be, or nothing when there is no such asset. */
export async function ensureAssetFile(
  dataDir: string,
  id: string,
  size: AssetSize,
): Promise<string | undefined> {
  const file = assetFile(dataDir, id, size);
  if (existsSync(file)) return file;
  const original = assetFile(dataDir, id, 'full');
  if (!isBuiltInAsset(id) && !existsSync(original)) return undefined;

  const draw = async () =>
    writeWhole(file, await (isBuiltInAsset(id) ? drawAsset(id, size) : thumbnailOf(original)));
  // A picture that somebody is putting on a page goes ahead of the tiles.
  const drawing =
    underWay.get(file) ??
    easel.add(draw, { priority: size === 'full' ? 1 : 0 }).finally(() => underWay.delete(file));
  underWay.set(file, drawing);
  await drawing;
  return file;
}

export async function readAssetPicture(
  dataDir: string,
  id: string,
  size: AssetSize,
): Promise<Buffer | undefined> {
  const file = await ensureAssetFile(dataDir, id, size);
  return file ? readFile(file) : undefined;
}

/** Resolves once no picture is being drawn or waiting to be. */
export const drawingDone = (): Promise<void> => easel.onIdle();
