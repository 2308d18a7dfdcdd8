import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { formWithFile } from '@junk-journal/backend-client';
import { BUILT_IN_ASSETS } from '@junk-journal/catalogue/art';
import { memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { TEST_RECEIPT_PREFIX } from '@junk-journal/records';
import { adding } from '@junk-journal/rules';
import { sql } from 'drizzle-orm';
import { writeBackup } from '../backup/write';
import { contentsOf, furnish } from './lived-in';
import { sampleCanvas, samplePhoto } from './samples';
import { backendOver, openTestDevice } from './test-device';
import { startTestServer } from './test-server';
import { retype } from './two-devices';

// Saves a release's server data and device store, for formats.test.ts to open in every later version.

const [release] = process.argv.slice(2);
if (!release) throw new Error('Usage: pnpm fixtures <version>');
const folder = new URL(`../../fixtures/${release}/`, import.meta.url);
// It fails where the folder exists: a release's fixtures never change.
await mkdir(folder);

const server = await startTestServer();
const { call, user, token } = await server.signUp({ isCurator: true });
const [folders, files] = [new Map<string, Map<string, string>>(), new Map<string, Uint8Array>()];
const device = await openTestDevice(backendOver(call), {
  storage: memoryStorage(folders),
  shelf: memoryShelf(files),
});
const { journal, page, text, imageKey } = await furnish(device.store, user.id, 'Pressed flowers');
await device.sync();

const post = async (path: string, body: object) => (await call('POST', path, body)).json<{ id: string }>().id;
const picture = await sampleCanvas('#336699').png().toBuffer();
const labels = { title: 'Trips', category: 'travel', isPremium: false, journalId: journal.id };
const assetId = await post(
  `/curator/assets?name=Tape&category=${BUILT_IN_ASSETS[0]?.category}`,
  formWithFile(picture),
);
const templateId = await post('/curator/templates', labels);
await call('PUT', `/templates/${templateId}/like`);
await call('PUT', `/requests/${await post('/requests', { title: 'More washi tape', body: '' })}/vote`);
await post('/subscription/verify', { receipt: TEST_RECEIPT_PREFIX + user.id });
await writeBackup(
  server.app.db,
  server.app.settings.dataDir,
  fileURLToPath(new URL('server.tar.gz', folder)),
);

// Work that has not been sent.
await retype(device, page.id, text.payload.text, 'Retyped offline');
const unsentKey = await device.store.pictures.keep(picture);
await device.store.commit([adding('element', samplePhoto(page.id, unsentKey))]);

const { tables, elements } = await contentsOf(device.store);
const version = sql<number>`current_setting('server_version_num')::int / 10000`;
const [engine] = await server.app.db.select({ version }).from(sql`(select) as nothing`);
const saved = {
  'device.json': {
    folders: Array.from(folders, ([name, values]) => [name, [...values]]),
    files: Array.from(files, ([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
  },
  'expected.json': {
    embeddedVersion: engine?.version,
    email: user.email,
    token,
    records: Object.fromEntries(Object.values(tables).flatMap((table) => [...table])),
    elements,
    pictures: [
      `/media/${imageKey}`,
      `/media/${unsentKey}`,
      `/assets/${assetId}/file`,
      `/templates/${templateId}/photos/${imageKey}`,
    ],
    templateId,
  },
};
for (const [name, content] of Object.entries(saved))
  await writeFile(new URL(name, folder), `${JSON.stringify(content)}\n`);
await server.close();
