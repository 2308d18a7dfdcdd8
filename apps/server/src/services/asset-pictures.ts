import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isBuiltInAsset, THUMB_SIDE } from '@junk-journal/catalogue/art';
import type { AssetSize } from '@junk-journal/records';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { writeWhole } from '../lib/files';
import { drawBuiltIn } from '../threads';

type StillWaiting = () => boolean;

// Node has four threads for sharp and for files alike, so two stay free for the rest of the API.
const easel = new PQueue({ concurrency: 2 });
const underWay = new Map<string, { drawing: Promise<void>; askers: StillWaiting[] }>();

/** Where a picture is kept. An asset that is not built in needs its `full` WebP written here. */
export const assetFile = (dataDir: string, id: string, size: AssetSize): string =>
  join(dataDir, 'assets', size, `${id}.webp`);

const thumbnailOf = (file: string) =>
  sharp(file).resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true }).webp().toBuffer();

/**
 * Gives the picture's file, drawing it first if need be, or nothing when there is no such asset. A picture that
 * nobody waits for by its turn, such as a tile that has scrolled away, is not drawn.
 */
export async function ensureAssetFile(
  dataDir: string,
  id: string,
  size: AssetSize,
  isWaiting: StillWaiting = () => true,
): Promise<string | undefined> {
  const file = assetFile(dataDir, id, size);
  if (existsSync(file)) return file;
  if (!isWaiting()) return undefined;
  const original = assetFile(dataDir, id, 'full');
  if (!isBuiltInAsset(id) && !existsSync(original)) return undefined;

  const askers = underWay.get(file)?.askers ?? [];
  askers.push(isWaiting);
  async function draw(): Promise<void> {
    try {
      if (!askers.some((asker) => asker())) return;
      await writeWhole(file, await (isBuiltInAsset(id) ? drawBuiltIn({ id, size }) : thumbnailOf(original)));
    } finally {
      underWay.delete(file);
    }
  }
  // A picture that somebody is putting on a page goes ahead of the tiles.
  const drawing = underWay.get(file)?.drawing ?? easel.add(draw, { priority: size === 'full' ? 1 : 0 });
  underWay.set(file, { drawing, askers });
  await drawing;
  return existsSync(file) ? file : undefined;
}

export async function readAssetPicture(
  dataDir: string,
  id: string,
  size: AssetSize,
  isWaiting?: StillWaiting,
): Promise<Buffer | undefined> {
  const file = await ensureAssetFile(dataDir, id, size, isWaiting);
  return file ? readFile(file) : undefined;
}

/** Resolves once no picture is being drawn or waiting to be. */
export const drawingDone = (): Promise<void> => easel.onIdle();
