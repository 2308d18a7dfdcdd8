import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { assetFileUrl } from '@junk-journal/backend-client';
import { BUILT_IN_ASSETS, THUMB_SIDE } from '@junk-journal/catalogue/art';
import { assetIdOf } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import Fastify from 'fastify';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { assets } from '../db/schema';
import { drawAhead } from '../jobs/draw-ahead';
import { writeWhole } from '../lib/files';
import { assetFile, drawingDone, ensureAssetFile } from '../services/asset-pictures';
import { seedAssets } from '../services/assets';
import { startTestServer, type TestServer } from '../testing/test-server';
import { drawBuiltIn } from '../threads';

vi.mock('../threads', async (original) => {
  const threads = await original();
  return { ...threads, drawBuiltIn: vi.fn(threads.drawBuiltIn) };
});

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const get = (path) => server.call('GET', path);
const list = async (query) => (await get(`/assets?${query}`)).json();
const picture = (id, size?) => get(assetFileUrl('', id, size));
const slugsOf = ({ items }) => items.map(({ fileKey }) => fileKey);

test('lists, filters, sorts and pages the built-in assets', async () => {
  expect(await list('limit=200&offset=5')).toEqual({
    items: BUILT_IN_ASSETS.slice(5, 205),
    total: BUILT_IN_ASSETS.length,
  });
  expect((await list('type=image')).total).toBe(
    BUILT_IN_ASSETS.filter(({ type }) => type === 'image').length,
  );
  expect(slugsOf(await list('category=milestones&sort=name&limit=3'))).toEqual(
    [3, 7, 14].map((days) => `milestones/${days}`),
  );
  expect(slugsOf(await list('q=BUTERFLIES&category=animals'))).toContain('animals/butterfly');
  expect(await list('q=%25%27%00')).toEqual({ items: [], total: 0 });
  expect((await list('limit=201')).message).toContain('limit');
});

test('curators’ changes reach listings at once and outlast seeding, and a retired picture stays', async () => {
  const { db } = server.app;
  const [rose, tulip] = ['botanicals/rose', 'botanicals/tulip'].map(assetIdOf);
  const before = await get('/assets/all');
  const { version } = before.json();
  expect((await get(`/assets/all?known=${version}`)).json()).toEqual({ version, items: null });
  const revalidate = () =>
    server.app.inject({ url: '/api/assets/all', headers: { 'if-none-match': before.headers.etag } });
  expect((await revalidate()).statusCode).toBe(304);

  await db
    .update(assets)
    .set({ tags: ['quixotic'], isPremium: true })
    .where(eq(assets.id, rose));
  await db.update(assets).set({ retiredAt: new Date() }).where(eq(assets.id, tulip));
  await seedAssets(db);

  expect((await list('q=quixotic')).items).toMatchObject([{ id: rose, isPremium: true }]);
  const after = (await revalidate()).json();
  expect(after.items).toHaveLength(BUILT_IN_ASSETS.length - 1);
  expect(slugsOf(after)).not.toContain('botanicals/tulip');
  expect((await picture(tulip, 'thumb')).statusCode).toBe(200);
});

test('draws a picture once however many ask, and again after a failure', async () => {
  const { id, width, height } = BUILT_IN_ASSETS[0];
  vi.mocked(drawBuiltIn).mockRejectedValueOnce(new Error('Out of memory'));
  const failed = await picture(id);
  expect([failed.statusCode, failed.headers['cache-control']]).toEqual([500, 'no-store']);

  vi.mocked(drawBuiltIn).mockClear();
  const replies = [...(await Promise.all([1, 2, 3, 4, 5].map(() => picture(id)))), await picture(id)];
  expect(drawBuiltIn).toHaveBeenCalledTimes(1);
  for (const reply of replies) {
    expect(reply.headers['cache-control']).toContain('immutable');
    expect(await sharp(reply.rawPayload).metadata()).toMatchObject({
      format: 'webp',
      width,
      height,
      hasAlpha: true,
    });
  }
});

test('draws no tile that everybody has stopped waiting for, until it is asked for again', async () => {
  const { dataDir } = server.app.settings;
  const [first, second, left, shared] = BUILT_IN_ASSETS.slice(10, 14).map(({ id }) => id);
  const gone = new AbortController();
  const isWaiting = () => !gone.signal.aborted;
  const asked = [
    ...[first, second, left, shared].map((id) => ensureAssetFile(dataDir, id, 'thumb', isWaiting)),
    ensureAssetFile(dataDir, shared, 'thumb'),
  ];
  gone.abort();
  await Promise.all(asked);
  expect([left, shared].map((id) => existsSync(assetFile(dataDir, id, 'thumb')))).toEqual([false, true]);
  expect((await picture(left, 'thumb')).statusCode).toBe(200);
});

test('makes the thumbnail of an added picture, and finds none for an unknown id', async () => {
  const id = randomUUID();
  expect((await picture(id, 'thumb')).statusCode).toBe(404);
  const upload = sharp({ create: { width: 900, height: 450, channels: 3, background: 'teal' } });
  await writeWhole(assetFile(server.app.settings.dataDir, id, 'full'), await upload.webp().toBuffer());
  expect((await sharp((await picture(id, 'thumb')).rawPayload).metadata()).width).toBe(THUMB_SIDE);
});

test('a listening server draws thumbnails ahead, and stops when it closes', async () => {
  const dataDir = join(server.app.settings.dataDir, 'ahead');
  const isDrawn = ({ id }) => existsSync(assetFile(dataDir, id, 'thumb'));
  const app = Fastify().decorate('settings', { dataDir });
  await app.register(async (api) => drawAhead(api));
  await app.listen({ host: '127.0.0.1', port: 0 });
  await vi.waitUntil(() => isDrawn(BUILT_IN_ASSETS[1]), { timeout: 60_000 });
  await app.close();
  await drawingDone();
  expect([BUILT_IN_ASSETS[0], BUILT_IN_ASSETS.at(-1)].map(isDrawn)).toEqual([true, false]);
});
