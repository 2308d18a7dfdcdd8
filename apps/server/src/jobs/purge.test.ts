import { readdir } from 'node:fs/promises';
import { adding, removing } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { syncedRows, users } from '../db/schema';
import { mediaFolder } from '../services/media';
import { sampleCanvas, samplePhoto, sampleText } from '../testing/samples';
import { startTestServer } from '../testing/test-server';
import { syncInTurn, twoDevices, wordsOn } from '../testing/two-devices';
import { accountsToPurge, purgeAccount } from './purge';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Twice at once, as two servers would. */
async function purgeAfter(days) {
  const { db, settings } = server.app;
  const now = new Date(Date.now() + days * 86_400_000);
  const ids = await accountsToPurge(db, now);
  await Promise.all([...ids, ...ids].map((id) => purgeAccount(db, settings, id, now)));
}

async function withPhoto() {
  const world = await twoDevices(server);
  const key = await world.a.store.pictures.keep(await sampleCanvas().png().toBuffer());
  const photo = samplePhoto(world.page.id, key);
  await world.a.store.commit([adding('element', photo)]);
  await syncInTurn(world.a, world.b);
  return {
    ...world,
    photo,
    photoStatus: async () => (await world.account.call('GET', `/media/${key}`)).statusCode,
  };
}

describe('the purge', () => {
  it('leaves the bin alone for 30 days, then only tombstones, and later no file', async () => {
    const { account, a, b, journal, page, photoStatus } = await withPhoto();
    const { db, settings } = server.app;
    await a.store.commit([removing('journal', journal)]);
    await a.sync();
    await purgeAfter(29);
    await b.sync();
    expect(await b.store.readElements(page.id)).toHaveLength(2);

    await purgeAfter(31);
    await b.sync();
    expect([b.store.snapshot.tables.journal.size, b.store.snapshot.tables.page.size]).toEqual([0, 0]);
    expect(await b.store.readElements(page.id)).toEqual([]);
    const rows = await db.select().from(syncedRows).where(eq(syncedRows.ownerId, account.user.id));
    expect(rows.map(({ record }) => record)).toEqual([null, null, null, null]);
    const [{ recordBytes }] = await db.select().from(users).where(eq(users.id, account.user.id));
    expect(recordBytes).toBe(rows.reduce((sum, { bytes }) => sum + bytes, 0));
    expect(await photoStatus()).toBe(200);

    await purgeAfter(62);
    expect(await photoStatus()).toBe(404);
    expect(await readdir(mediaFolder(settings, account.user.id))).toEqual([]);
  });

  it('keeps a picture that another element shows, and takes a purged page out of the order', async () => {
    const { a, b, journal, page, photo, photoStatus } = await withPhoto();
    await a.store.commit([
      adding('element', samplePhoto(page.id, photo.payload.imageKey)),
      removing('element', photo),
    ]);
    await a.sync();
    for (const days of [31, 62]) await purgeAfter(days);
    expect(await photoStatus()).toBe(200);

    await a.store.commit([removing('page', page)]);
    await a.sync();
    await purgeAfter(31);
    await b.sync();
    expect(b.store.snapshot.tables.journal.get(journal.id).pageOrder).toEqual([]);
  });

  it('makes room again for work that comes after it, and asks for its picture', async () => {
    const { a, b, journal, page, photo, photoStatus } = await withPhoto();
    const late = [sampleText(page.id, 'late'), samplePhoto(page.id, photo.payload.imageKey)];
    await a.store.commit(late.map((element) => adding('element', element)));
    await b.store.commit([removing('journal', journal)]);
    await b.sync();
    for (const days of [31, 62]) await purgeAfter(days);
    expect(await photoStatus()).toBe(404);

    await syncInTurn(a, b);
    for (const device of [a, b]) expect(await wordsOn(device, page.id)).toEqual(['late']);
    expect(b.store.snapshot.tables.journal.get(journal.id)).toMatchObject({
      title: 'Recovered',
      pageOrder: [page.id],
    });
    expect(await photoStatus()).toBe(200);
  });
});
