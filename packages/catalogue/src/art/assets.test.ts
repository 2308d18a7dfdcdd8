import { readdirSync, readFileSync } from 'node:fs';
import { assetSchema } from '@junk-journal/records';
import { assetIdOf } from '@junk-journal/rules';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CATEGORIES, MILESTONE_ASSETS, STARTER_ASSETS } from '..';
import { BUILT_IN_ASSETS, drawAsset, THUMB_SIDE } from '.';
import { FAMILIES } from './pieces';
import { STARTER_SLUGS } from './starter-slugs';

const starterFolder = new URL('../../../../apps/mobile/assets/starter/', import.meta.url);
const assetOf = (slug) => BUILT_IN_ASSETS.find(({ fileKey }) => fileKey === slug);
const freeShare = (assets) => assets.filter(({ isPremium }) => !isPremium).length / assets.length;

test('the catalogue is large, tagged, and about two thirds free with some in every category', () => {
  expect(assetSchema.array().parse(BUILT_IN_ASSETS).length).toBeGreaterThanOrEqual(2000);
  expect(BUILT_IN_ASSETS.filter(({ tags }) => tags.length === 0)).toEqual([]);
  expect(freeShare(BUILT_IN_ASSETS)).toBeCloseTo(2 / 3, 1);
  expect(CATEGORIES.length).toBeGreaterThanOrEqual(20);
  for (const { id } of CATEGORIES) {
    expect(freeShare(BUILT_IN_ASSETS.filter(({ category }) => category === id)), id).toBeGreaterThan(1 / 3);
  }

  const images = BUILT_IN_ASSETS.filter(({ type }) => type === 'image');
  expect(
    images.filter(({ width, height }) => width === 1080 && height === 1440).length,
  ).toBeGreaterThanOrEqual(100);
  const { pictureStickers, rubberStamps, doodles } = FAMILIES;
  const notEphemera = [images, pictureStickers, rubberStamps, doodles].flat().length;
  expect(BUILT_IN_ASSETS.length - notEphemera).toBeGreaterThanOrEqual(500);
});

test('every published asset keeps its id and size', () => {
  const published = readFileSync(new URL('../../published.txt', import.meta.url), 'utf8')
    .trim()
    .split(/\r?\n/);
  expect(BUILT_IN_ASSETS.map(({ fileKey, width, height }) => `${fileKey} ${width}x${height}`).sort()).toEqual(
    published.sort(),
  );
  expect(new Set(BUILT_IN_ASSETS.map(({ id }) => id)).size).toBe(published.length);
  expect(assetOf('tape/gingham-rose').id).toBe('0a104bfe-b3b0-54bd-80d3-5bd42a790b04');
});

test('the starter set is free, up to date and in the app, with a sticker for each milestone', () => {
  expect(STARTER_ASSETS).toEqual(BUILT_IN_ASSETS.filter(({ fileKey }) => STARTER_SLUGS.has(fileKey)));
  expect(STARTER_ASSETS).toHaveLength(STARTER_SLUGS.size);
  expect(freeShare(STARTER_ASSETS)).toBe(1);
  expect(readdirSync(starterFolder).sort()).toEqual(STARTER_ASSETS.map(({ id }) => `${id}.webp`).sort());
  expect(MILESTONE_ASSETS.map(({ milestone }) => milestone)).toEqual([3, 7, 14, 30, 100, 365]);
});

test.each(Object.keys(FAMILIES))('%s draw at their stated size, as they did when published', async (name) => {
  const { slug } = FAMILIES[name].findLast((piece) => STARTER_SLUGS.has(piece.slug)) ?? FAMILIES[name][0];
  const { id, type, width, height } = assetOf(slug);
  const drawn = await drawAsset(id);
  expect(await sharp(drawn).metadata()).toMatchObject({
    format: 'webp',
    width,
    height,
    hasAlpha: type === 'sticker',
  });

  const shades = (picture) =>
    sharp(picture)
      .flatten({ background: '#000' })
      .resize(64, 64, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
  const now = await shades(drawn);
  expect(Math.max(...now) - Math.min(...now)).toBeGreaterThan(8);
  if (!STARTER_SLUGS.has(slug)) return;
  // Processors round differently, so the shades may differ by a little.
  const shipped = await shades(readFileSync(new URL(`${id}.webp`, starterFolder)));
  expect(Math.max(...now.map((shade, at) => Math.abs(shade - shipped[at])))).toBeLessThan(8);
});

test('a frame’s thumbnail is small, with a clear hole', async () => {
  const thumbnail = sharp(await drawAsset(assetIdOf('frames/instant'), 'thumb'));
  const { data, info } = await thumbnail.extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  expect(info.height).toBe(THUMB_SIDE);
  expect([120, 260].map((y) => data[y * info.width + 120])).toEqual([0, 255]);
});
