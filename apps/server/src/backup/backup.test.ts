import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BackendFailure, formWithFile } from '@junk-journal/backend-client';
import { BUILT_IN_ASSETS } from '@junk-journal/catalogue/art';
import { adding, addingPage, changing, moving, removing } from '@junk-journal/rules';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { contentsOf, furnish } from '../testing/lived-in';
import { sampleCanvas, sampleJournal, samplePage, samplePhoto, sampleText } from '../testing/samples';
import { backendOver, openTestDevice } from '../testing/test-device';
import { startTestServer } from '../testing/test-server';
import { retype, syncInTurn, twoDevices, wordsOn } from '../testing/two-devices';
import { jsonEntry, MANIFEST, writeArchive } from './archive';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

let server;
// Small pages, so that every comparison takes several.
beforeAll(async () => void (server = await startTestServer({ pullPage: { rows: 4, bytes: 1e6 } })));
afterAll(() => server.close());

const inData = (...path) => join(server.app.settings.dataDir, ...path);
const restore = (file) => restoreBackup(server.app.db, inData(), file);

async function backUp() {
  const file = inData(`${randomUUID()}.tar.gz`);
  await writeBackup(server.app.db, inData(), file);
  return file;
}

async function newDevice({ call }) {
  const device = await openTestDevice(backendOver(call));
  await device.sync();
  return device;
}

describe('a back-up', () => {
  it('brings back every record, users’ pictures and what curators added, and saves what it replaces', async () => {
    const curator = await server.signUp({ isCurator: true });
    const device = await newDevice(curator);
    const { journal, imageKey } = await furnish(device.store, curator.user.id, 'Words');
    await device.sync();
    const picture = formWithFile(await sampleCanvas().png().toBuffer());
    const [builtIn] = BUILT_IN_ASSETS;
    const asset = (
      await curator.call('POST', `/curator/assets?name=Tape&category=${builtIn.category}`, picture)
    ).json();
    const labels = { title: 'Trips', category: 'travel', isPremium: false, journalId: journal.id };
    const template = (await curator.call('POST', '/curator/templates', labels)).json();
    const paths = [
      `/media/${imageKey}`,
      `/assets/${asset.id}/file`,
      `/assets/${builtIn.id}/file`,
      `/templates/${template.id}`,
      `/templates/${template.id}/photos/${imageKey}`,
    ];
    const read = () =>
      Promise.all(paths.map(async (path) => (await curator.call('GET', path)).rawPayload.toString('hex')));
    const before = await read();

    const file = inData('whole.tar.gz');
    expect(await writeBackup(server.app.db, inData(), file)).toEqual({ accounts: 1, files: 3 });
    expect((await stat(file)).mode & 0o077).toBe(0);
    const latecomer = await server.signUp();
    for (const folder of ['media', 'assets', 'templates']) await rm(inData(folder), { recursive: true });
    await latecomer.call('POST', '/media', picture);

    const { former } = await restore(file);
    expect(await read()).toEqual(before);
    expect(await contentsOf((await newDevice(curator)).store)).toEqual(await contentsOf(device.store));
    expect((await latecomer.call('GET', '/sync')).statusCode).toBe(401);
    expect(await readdir(inData('media'))).toEqual([curator.user.id]);
    await restore(former);
    expect((await latecomer.call('GET', '/sync')).statusCode).toBe(200);
    expect(await readdir(inData('media', latecomer.user.id))).toHaveLength(1);
  });

  it('changes nothing when it is cut short, foreign, newer or holds a bad row', async () => {
    const whole = await readFile(await backUp());
    const account = await server.signUp();
    const file = inData('bad.tar.gz');
    const archive = (migrations, entry) => () =>
      writeArchive(file, async (add) => {
        await add(jsonEntry(MANIFEST, { migrations, madeAt: '' }));
        if (entry) await add(entry);
      });
    const cases = [
      [() => writeFile(file, whole.subarray(0, -9)), 'is damaged'],
      [() => writeFile(file, 'some words'), 'is not a back-up'],
      [() => writeFile(file, ''), 'is not a back-up'],
      [archive(1, jsonEntry('files/media/../stray', 1)), 'is not a back-up'],
      [archive(999), 'newer version'],
      [archive(1, jsonEntry('tables/users/0.json', ['(1)'])), 'Failed query'],
    ];
    for (const [make, cause] of cases) {
      await make();
      await expect(restore(file)).rejects.toThrow(cause);
    }
    expect((await account.call('GET', '/sync')).statusCode).toBe(200);
    expect(existsSync(inData('stray'))).toBe(false);
  });
});

describe('a device that is ahead of a restored server', () => {
  it('gives back all that was done since, and misses nothing that others did meanwhile', async () => {
    const { account, a, b, journal, page, text } = await twoDevices(server);
    const [second, doomed, erased] = [
      samplePage(journal.id),
      samplePage(journal.id),
      sampleText(page.id, 'erased'),
    ];
    await a.store.commit([addingPage(second, 'end'), addingPage(doomed, 'end'), adding('element', erased)]);
    await syncInTurn(a, b);
    const file = await backUp();

    const later = sampleJournal(account.user.id);
    const laterPage = samplePage(later.id);
    const imageKey = await a.store.pictures.keep(await sampleCanvas().png().toBuffer());
    await retype(a, page.id, 'first', 'retyped');
    await a.store.commit([
      changing('journal', journal, { title: 'Renamed' }),
      changing('element', text, { x: 7 }),
      removing('element', erased),
      removing('page', doomed),
      moving(second.id, { journalId: journal.id, anchor: 'end' }, { journalId: journal.id, anchor: 'start' }),
      adding('journal', later),
      addingPage(laterPage, 'end'),
      adding('element', samplePhoto(laterPage.id, imageKey)),
    ]);
    await a.sync();
    await a.store.commit([adding('element', sampleText(laterPage.id, 'queued'))]);
    await restore(file);

    // Enough to take a plain counter past the first device's cursor.
    await b.store.commit(
      Array.from({ length: 30 }, () => adding('element', sampleText(second.id, 'meanwhile'))),
    );
    await syncInTurn(b, a, b);

    const fresh = await newDevice(account);
    const { tables } = fresh.store.snapshot;
    expect(tables.journal.get(journal.id)).toMatchObject({
      title: 'Renamed',
      pageOrder: [second.id, page.id, doomed.id],
    });
    expect(tables.page.get(doomed.id).deletedAt).not.toBeNull();
    expect(await fresh.store.readElements(page.id)).toMatchObject([{ x: 7, payload: { text: 'retyped' } }]);
    expect(await wordsOn(fresh, laterPage.id)).toEqual(['queued']);
    expect(await wordsOn(fresh, second.id)).toHaveLength(30);
    expect((await account.call('GET', `/media/${imageKey}`)).statusCode).toBe(200);
    for (const { store } of [a, b]) {
      expect(store.snapshot.queue).toEqual([]);
      expect(await contentsOf(store)).toEqual(await contentsOf(fresh.store));
    }
  });

  it('keeps both versions of a text that another device has changed since the restore', async () => {
    const { a, b, page } = await twoDevices(server);
    const file = await backUp();
    await retype(a, page.id, 'first', 'before the restore');
    await a.sync();
    await restore(file);
    await retype(b, page.id, 'first', 'after the restore');
    await syncInTurn(b, a, b);
    for (const device of [a, b])
      expect(await wordsOn(device, page.id)).toEqual(['after the restore', 'before the restore']);
  });

  it('sends again what the server acknowledged just before it was lost', async () => {
    const { account, page } = await twoDevices(server);
    const backend = backendOver(account.call);
    let isDown = false;
    const pull = (since) => (isDown ? Promise.reject(new BackendFailure('offline')) : backend.pull(since));
    const device = await openTestDevice({ ...backend, pull });
    await device.sync();
    const file = await backUp();
    await retype(device, page.id, 'first', 'acknowledged');
    isDown = true;
    await expect(device.sync()).rejects.toThrow();
    await restore(file);
    isDown = false;
    await syncInTurn(device, device);
    expect(await wordsOn(await newDevice(account), page.id)).toEqual(['acknowledged']);
  });
});
