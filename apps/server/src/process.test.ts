import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { adding } from '@junk-journal/rules';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { backendAt, createDeployment, signUpAt } from './testing/deployment';
import { contentsOf, furnish } from './testing/lived-in';
import { sampleCanvas, sampleText } from './testing/samples';
import { openTestDevice } from './testing/test-device';

const PRIVATE = 'for-my-eyes-only';
const POSTGRES = process.env.TEST_DATABASE_URL;

// The tests follow one server's life, in order.
let deployment, server, session, owned;
const backend = () => backendAt(server.url, session.token);

async function newDevice() {
  const device = await openTestDevice(backend());
  await device.sync();
  return device;
}

beforeAll(async () => {
  deployment = await createDeployment(POSTGRES, { LOG_LEVEL: 'debug' });
  server = await deployment.serve();
  session = await signUpAt(server.url);
  const device = await newDevice();
  owned = await furnish(device.store, session.user.id, PRIVATE);
  await device.sync();
}, 300_000);
afterAll(() => deployment.remove());

/** Pushes pairs of texts and uploads pictures from several clients, and kills the server among them. */
async function killUnderLoad(round) {
  const acknowledged = { pairs: [], pictures: [] };
  const keepUp = async (step) => {
    for (;;) await step();
  };
  const pushing = async () => {
    const { store } = await openTestDevice(backend());
    const words = randomUUID();
    await store.commit([1, 2].map(() => adding('element', sampleText(owned.page.id, words))));
    const { refused } = await backend().push(store.snapshot.queue.map(({ change }) => change));
    if (refused.length === 0) acknowledged.pairs.push(words);
  };
  let width = 100 + 1000 * round;
  const uploading = async () => {
    const picture = { width: width++ };
    const bytes = await sampleCanvas('#336699', picture.width, 50).png().toBuffer();
    acknowledged.pictures.push({ ...picture, key: await backend().uploadMedia(bytes) });
  };
  const clients = Promise.allSettled([pushing, pushing, pushing, uploading, uploading].map(keepUp));
  await vi.waitUntil(() => acknowledged.pairs.length > 8 && acknowledged.pictures.length > 4, {
    timeout: 100_000,
    interval: 5,
  });
  await server.stop('SIGKILL');
  await clients;
  return acknowledged;
}

describe('the server as a process', () => {
  it('loses nothing that it acknowledged, and keeps no half of a push, when it is killed', async () => {
    for (const round of [0, 1]) {
      const { pairs, pictures } = await killUnderLoad(round);
      server = await deployment.serve();
      const { store } = await newDevice();
      const elements = await store.readElements(owned.page.id);
      const counts = new Map(pairs.map((words) => [words, 0]));
      for (const { payload } of elements.filter((each) => each.payload.text?.length === 36))
        counts.set(payload.text, (counts.get(payload.text) ?? 0) + 1);
      expect(new Set(counts.values())).toEqual(new Set([2]));
      expect(store.snapshot.tables.page.get(owned.page.id).elementCount).toBe(elements.length);
      for (const { key, width } of pictures) {
        const decoded = await sharp(await backend().downloadMedia(key)).toBuffer({ resolveWithObject: true });
        expect(decoded.info.width).toBe(width);
      }
    }
  }, 300_000);

  it('shares PostgreSQL with a back-up but not a restore, and its embedded database with nothing', async () => {
    const backup = await deployment.run('backup', 'live.tar.gz');
    const refused = await (POSTGRES ? deployment.run('restore', 'live.tar.gz') : deployment.run());
    const cause = POSTGRES ? 'Stop every server first' : 'Another process is using the data folder';
    expect([backup.exitCode, backup.all]).toEqual(
      POSTGRES ? [0, expect.stringContaining('Accounts: 1.')] : [1, expect.stringContaining(cause)],
    );
    expect([refused.exitCode, refused.all]).toEqual([1, expect.stringContaining(cause)]);
  });

  it('finishes the request under way before it stops, and has logged nothing private', async () => {
    await backendAt(server.url).signIn(session.credentials);
    await fetch(`${server.url}/api/assets?q=${PRIVATE}`);
    const device = await newDevice();
    await device.store.commit([adding('element', sampleText(owned.page.id, PRIVATE))]);
    const slow = request(`${server.url}/api/sync`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${session.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');

    const stopping = server.stop();
    const isClosed = () =>
      fetch(`${server.url}/api/health`).then(
        ({ ok }) => !ok,
        () => true,
      );
    await vi.waitUntil(isClosed, { timeout: 60_000 });
    slow.end(JSON.stringify({ changes: device.store.snapshot.queue.map(({ change }) => change) }));
    const [reply] = await once(slow, 'response');
    expect(reply.resume().statusCode).toBe(200);

    const { exitCode, all: log } = await stopping;
    expect(exitCode).toBe(0);
    expect(log).toContain('/api/auth/sign-in');
    for (const secret of [PRIVATE, session.token, ...Object.values(session.credentials)])
      expect(log).not.toContain(secret);
  });

  it('is backed up and restored by one command each', async () => {
    expect((await deployment.run('backup', 'all data.tar.gz')).all).toContain('Accounts: 1.');
    const elsewhere = await createDeployment(POSTGRES);
    try {
      expect((await elsewhere.run('restore', `${deployment.folder}/all data.tar.gz`)).exitCode).toBe(0);
      server = await elsewhere.serve();
      const { elements } = await contentsOf((await newDevice()).store);
      const texts = elements
        .flat()
        .filter(({ pageId, payload }) => pageId === owned.page.id && payload.text?.startsWith(PRIVATE));
      expect(texts).toHaveLength(2);
      expect(await backend().downloadMedia(owned.imageKey)).not.toBeNull();
    } finally {
      await elsewhere.remove();
    }
  }, 300_000);
});
