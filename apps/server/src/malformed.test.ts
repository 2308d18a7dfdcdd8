import { randomUUID } from 'node:crypto';
import { BUILT_IN_TEMPLATES } from '@junk-journal/catalogue';
import { BUILT_IN_ASSETS } from '@junk-journal/catalogue/art';
import { problemSchema, pullReplySchema } from '@junk-journal/records';
import { changing, moving, removing } from '@junk-journal/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openSession } from './services/sessions';
import { fittingRequests, injectionOf, operationsIn, spoiled } from './testing/api-requests';
import { furnish, LIVED_IN_DATE } from './testing/lived-in';
import { backendOver, openTestDevice } from './testing/test-device';
import { startTestServer } from './testing/test-server';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const effort = Number(process.env.FUZZ_EFFORT ?? 1);
const runs = (numRuns) => ({ seed, numRuns: numRuns * effort, endOnFailure: true });

let server, account, known, changes, operations;

beforeAll(async () => {
  server = await startTestServer({ printsMail: false });
  account = await server.signUp({ isCurator: true, isPremium: true, premiumUntil: '2099-01-01T00:00:00Z' });
  const { store, sync } = await openTestDevice(backendOver(account.call));
  const { ids, imageKey, journal, page, text } = await furnish(store, account.user.id, 'Words');
  const place = { journalId: journal.id, anchor: 'start' };
  await store.commit([
    changing('element', text, { x: 1, ticks: ['1'], payload: { ...text.payload, text: 'Other words' } }),
    changing('journal', journal, { title: 'Renamed' }),
    moving(page.id, place, place),
    removing('element', text),
  ]);
  changes = store.snapshot.queue.map(({ change }) => change);
  await sync();
  const request = (await account.call('POST', '/requests', { title: 'More tape', body: '' })).json();
  const [asset] = BUILT_IN_ASSETS;
  known = {
    ids: [journal.id, page.id, request.id, asset.id, BUILT_IN_TEMPLATES[0].id, randomUUID()],
    keys: [imageKey],
    dates: [LIVED_IN_DATE],
    fields: {
      locale: 'en-GB',
      email: 'nobody@example.com',
      code: '123456',
      brief: 'true',
      category: asset.category,
    },
    ownIds: ids,
  };
  operations = operationsIn((await server.call('GET', '/openapi.json')).json());
});
afterAll(() => server.close());

async function expectAnswered(injection) {
  const authorization = `Bearer ${await openSession(server.app.db, account.user.id)}`;
  const reply = await server.app.inject({ ...injection, headers: { ...injection.headers, authorization } });
  expect(reply.statusCode, `${injection.method} ${injection.url}`).toBeLessThan(500);
  if (reply.statusCode >= 400) expect(problemSchema.parse(reply.json()).message).not.toBe('');
}

it('no route fails on a request with one part spoiled', async () => {
  for (const operation of operations) {
    const { parameters, requestBody } = operation.spec;
    const requests = spoiled(fittingRequests(operation, known), known.ids);
    await fc.assert(
      fc.asyncProperty(requests, (parts) => expectAnswered(injectionOf(operation, parts))),
      runs(parameters || requestBody ? 40 : 3),
    );
  }
});

it('no route fails on a body that is not what it says', async () => {
  const part = (disposition, rest) => `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${rest}`;
  const payloads = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.constantFrom(
      '',
      '{"changes":[',
      '{"__proto__":{"isCurator":true}}',
      '['.repeat(50_000) + ']'.repeat(50_000),
      part('name="file"; filename="a.png"', 'cut short'),
      part('name="file"', 'no file\r\n--b--'),
      part('name="other"; filename="a"', 'x\r\n--b--'),
      part('name="__proto__"; filename="a"', 'x\r\n--b--'),
    ),
  );
  const types = fc.constantFrom(
    'application/json',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    ';',
  );
  for (const operation of operations.filter(({ method }) => method !== 'GET')) {
    const property = fc.asyncProperty(
      fittingRequests(operation, known),
      payloads,
      types,
      (parts, payload, type) =>
        expectAnswered({ ...injectionOf(operation, parts), payload, headers: { 'content-type': type } }),
    );
    await fc.assert(property, runs(20));
  }
});

it('no spoiled change fails a push, or leaves a row that a device cannot read', async () => {
  const underNewIds = (change, isNew) => {
    const entityId = isNew ? randomUUID() : change.entityId;
    const body = JSON.parse(JSON.stringify(change.body).replaceAll(change.entityId, entityId));
    return { ...change, id: randomUUID(), entityId, body };
  };
  const originals = fc
    .tuple(fc.constantFrom(...changes), fc.boolean())
    .map((picked) => underNewIds(...picked));
  let cursor = 0;
  const property = fc.asyncProperty(
    fc.array(spoiled(originals, known.ownIds), { minLength: 8, maxLength: 12 }),
    async (batch) => {
      await expectAnswered({ method: 'POST', url: '/api/sync', payload: { changes: batch } });
      ({ cursor } = pullReplySchema.parse((await account.call('GET', `/sync?since=${cursor}`)).json()));
    },
  );
  await fc.assert(property, runs(120));
  expect(cursor).toBeGreaterThan(changes.length * 3);
});
