import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { restoreBackup } from './backup/restore';
import { contentsOf } from './testing/lived-in';
import { backendOver, openTestDevice } from './testing/test-device';
import { startTestServer, TEST_PASSWORD } from './testing/test-server';

const FIXTURES = join(import.meta.dirname, '../fixtures');

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe.each(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const read = (name) => JSON.parse(readFileSync(join(FIXTURES, release, name), 'utf8'));
  const expected = read('expected.json');

  /** Later versions may add fields, and may lose none. */
  async function expectItsContents({ store }) {
    const { tables, elements } = await contentsOf(store);
    const records = Object.fromEntries(Object.values(tables).flatMap((table) => [...table]));
    expect({ records, elements }).toMatchObject({ records: expected.records, elements: expected.elements });
  }

  it('opens on a device and on a server, and the two go on syncing', async () => {
    const { folders, files } = read('device.json');
    const call = server.callerWith(expected.token);
    const device = await openTestDevice(backendOver(call), {
      storage: memoryStorage(new Map(folders.map(([name, values]) => [name, new Map(values)]))),
      shelf: memoryShelf(new Map(files.map(([name, bytes]) => [name, Buffer.from(bytes, 'base64')]))),
    });
    await expectItsContents(device);

    await restoreBackup(server.app.db, server.app.settings.dataDir, join(FIXTURES, release, 'server.tar.gz'));
    await device.sync();
    const another = await openTestDevice(backendOver(call));
    await another.sync();
    await expectItsContents(another);
    expect(device.store.snapshot.queue).toEqual([]);

    for (const path of expected.pictures) expect((await call('GET', path)).statusCode, path).toBe(200);
    expect((await call('GET', `/templates/${expected.templateId}`)).json()).toMatchObject({
      title: 'Trips',
      likeCount: 1,
    });
    expect((await call('GET', '/requests')).json().items).toMatchObject([
      { title: 'More washi tape', voteCount: 1 },
    ]);
    expect((await call('GET', '/subscription')).json().subscription).not.toBeNull();
    const credentials = { email: expected.email, password: TEST_PASSWORD };
    expect((await server.call('POST', '/auth/sign-in', credentials)).json().user.isCurator).toBe(true);
  });

  it('is in a folder that the embedded database can open: one of the same major version', async () => {
    const engine = await PGlite.create();
    const { rows } = await engine.query('show server_version_num');
    await engine.close();
    expect(Math.floor(rows[0].server_version_num / 10_000)).toBe(expected.embeddedVersion);
  });
});
