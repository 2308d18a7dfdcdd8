// Usage: pnpm sheet <slug pattern> <output.png> [tile size]
import sharp, { type OverlayOptions } from 'sharp';
import { BUILT_IN_ASSETS, drawAsset, THUMB_SIDE } from '../src/art';

const [pattern = '', output = 'sheet.png', tileSize = '160'] = process.argv.slice(2);
const assets = BUILT_IN_ASSETS.filter(({ fileKey }) => new RegExp(pattern).test(fileKey));
if (assets.length === 0) throw new Error(`No slug matches ${pattern}`);

const tile = Number(tileSize);
const columns = Math.ceil(Math.sqrt(assets.length * 1.3));
const tiles: OverlayOptions[] = [];
for (const [at, { id, fileKey }] of assets.entries()) {
  try {
    const input = await sharp(await drawAsset(id, tile > THUMB_SIDE ? 'full' : 'thumb'))
      .resize(tile - 4, tile - 4, { fit: 'contain', background: '#0000' })
      .png()
      .toBuffer();
    tiles.push({ input, left: (at % columns) * tile, top: Math.floor(at / columns) * tile });
  } catch (error) {
    console.error(`${fileKey} did not draw: ${String(error)}`);
    process.exitCode = 1;
  }
}

const height = Math.ceil(assets.length / columns) * tile;
await sharp({ create: { width: columns * tile, height, channels: 3, background: '#bdb3a4' } })
  .composite(tiles)
  .toFile(output);
console.log(`${tiles.length} assets, ${columns} to a row, are in ${output}.`);
