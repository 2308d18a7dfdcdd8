import { randomUUID } from 'node:crypto';
import { formWithFile } from '@junk-journal/backend-client';
import { BUILT_IN_TEMPLATES } from '@junk-journal/catalogue';
import { adding } from '@junk-journal/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openSession } from './services/sessions';
import { fittingRequests, injectionOf, operationsIn } from './testing/api-requests';
import { furnish, LIVED_IN_DATE } from './testing/lived-in';
import { sampleCanvas, sampleJournal } from './testing/samples';
import { backendOver, openTestDevice } from './testing/test-device';
import { startTestServer, TEST_PASSWORD } from './testing/test-server';

const PRIVATE = 'for-my-eyes-only';
const DATING = { date: LIVED_IN_DATE, locale: 'en-GB', weekStart: 1 };

let server, owner, owned, ownersChanges, ownersPhoto, operations;
const ownersRows = async () => (await owner.call('GET', '/sync')).body;

beforeAll(async () => {
  server = await startTestServer({ printsMail: false });
  owner = await server.signUp();
  const device = await openTestDevice(backendOver(owner.call));
  owned = await furnish(device.store, owner.user.id, PRIVATE);
  ownersChanges = device.store.snapshot.queue.map(({ change }) => change);
  await device.sync();
  ownersPhoto = (await owner.call('GET', `/media/${owned.imageKey}`)).rawPayload;
  operations = operationsIn((await server.call('GET', '/openapi.json')).json());
});
afterAll(() => server.close());

/** Sends well-formed requests that name the owner's things to every route, and gives each route's statuses. */
async function walk(userId) {
  const fields = { locale: 'en-GB', email: 'nobody@example.com', code: '123456', brief: 'false' };
  const known = { ids: owned.ids, keys: [owned.imageKey], dates: [LIVED_IN_DATE], fields };
  const before = await ownersRows();
  const outcomes = [];
  for (const operation of operations) {
    const route = `${operation.method} ${operation.path}`;
    const statuses = new Set();
    for (const parts of fc.sample(fittingRequests(operation, known), { seed: 1, numRuns: 12 })) {
      const token = userId && (await openSession(server.app.db, userId));
      const reply = await server.app.inject(injectionOf(operation, parts, token));
      statuses.add(reply.statusCode);
      expect(reply.statusCode, route).toBeLessThan(500);
      for (const secret of [PRIVATE, owner.user.email, ownersPhoto])
        expect(reply.rawPayload.includes(secret), route).toBe(false);
    }
    outcomes.push({ ...operation, route, statuses: [...statuses] });
  }
  expect(await ownersRows()).toBe(before);
  return outcomes;
}

describe('every route in the OpenAPI document', () => {
  it('turns nobody away, but for signing in and for reading what is published', async () => {
    const outcomes = await walk(undefined);
    for (const { route, spec, statuses } of outcomes) {
      if (spec.security) expect(statuses, route).toEqual([401]);
      else expect(route).toMatch(/^(POST \/api\/auth\/|GET \/api\/(assets|template|health|openapi))/);
    }
    expect(outcomes.length).toBeGreaterThan(30);
  });

  it('shows another user nothing of the owner’s, and keeps the curators’ routes from them', async () => {
    const stranger = await server.signUp({ isPremium: true, premiumUntil: '2099-01-01T00:00:00Z' });
    for (const { route, path, statuses } of await walk(stranger.user.id)) {
      if (path.startsWith('/api/curator/')) expect(statuses, route).toEqual([403]);
      else if (path !== '/api/auth/sign-in') expect(statuses, route).not.toContain(401);
    }
  });

  it('shows a curator nothing of the owner’s either', async () => {
    const outcomes = await walk((await server.signUp({ isCurator: true })).user.id);
    expect(outcomes.find(({ route }) => route === 'POST /api/curator/templates').statuses).toEqual([404]);
  });
});

describe('another user', () => {
  it('gets only copies of their own by replaying the owner’s changes, personal items included', async () => {
    const before = await ownersRows();
    const stranger = await server.signUp();
    const removals = ownersChanges.map((change) => ({
      ...change,
      id: randomUUID(),
      op: 'delete',
      body: { type: 'remove' },
    }));
    const { refused } = (await stranger.call('POST', '/sync', { changes: removals })).json();
    expect(refused).toHaveLength(removals.length);

    const { missingMedia } = (await stranger.call('POST', '/sync', { changes: ownersChanges })).json();
    expect(missingMedia).toEqual([owned.imageKey]);
    const theirs = await stranger.call('GET', '/sync');
    expect(theirs.body).toContain(owned.journal.id);
    expect(theirs.body).not.toContain(owner.user.id);
    expect(await ownersRows()).toBe(before);
  });

  it('can neither read nor replace a picture by its key', async () => {
    const stranger = await server.signUp();
    expect((await stranger.call('GET', `/media/${owned.imageKey}`)).statusCode).toBe(404);
    const other = formWithFile(await sampleCanvas('#000000').png().toBuffer());
    await stranger.call('POST', `/media?key=${owned.imageKey}`, other);
    expect((await stranger.call('GET', `/media/${owned.imageKey}`)).rawPayload).not.toEqual(ownersPhoto);
    expect((await owner.call('GET', `/media/${owned.imageKey}`)).rawPayload).toEqual(ownersPhoto);
  });

  it('imports nothing into the owner’s journal, and nothing premium without Premium', async () => {
    const lapsed = await server.signUp({ isPremium: true, premiumUntil: '2020-01-01T00:00:00Z' });
    const importing = async (wanted, more) => {
      const { id } = BUILT_IN_TEMPLATES.find(wanted);
      const body = { copyId: randomUUID(), ...DATING, ...more };
      return (await lapsed.call('POST', `/templates/${id}/import`, body)).json().code;
    };
    const place = { journalId: owned.journal.id, anchor: 'end' };
    expect(await importing(({ kind, isPremium }) => kind === 'page' && !isPremium, { place })).toBe(
      'missing-parent',
    );
    expect(await importing(({ isPremium }) => isPremium, { isPremium: false })).toBe('premium');
    expect((await lapsed.call('GET', '/sync')).json().rows).toEqual([]);
  });
});

it('takes no field that the server owns from a sign-up, a push or a post', async () => {
  const claims = { isPremium: true, premiumUntil: '2099-01-01T00:00:00Z', isCurator: true, streakBest: 99 };
  const credentials = { email: 'claims@example.com', password: TEST_PASSWORD };
  const { token, user } = (
    await server.call('POST', '/auth/sign-up', { ...credentials, ...claims, id: owner.user.id })
  ).json();
  const call = server.callerWith(token);
  const { store } = await openTestDevice(backendOver(call));
  await store.commit([
    adding('journal', { ...sampleJournal(owner.user.id), ...claims, pageOrder: [owned.page.id] }),
  ]);
  const [{ change }] = store.snapshot.queue;
  const setting = (fields, more) => ({ ...change, id: randomUUID(), body: { type: 'set', fields }, ...more });
  const forbidden = [
    setting(claims, { entity: 'user', entityId: user.id }),
    setting({ ownerId: owner.user.id }),
    setting({ title: 'Mine', isDaily: true }),
  ];
  const { refused } = (
    await call('POST', '/sync', { changes: [change, ...forbidden], ...claims, user: claims })
  ).json();
  expect(refused.map(({ changeId }) => changeId)).toEqual(forbidden.map(({ id }) => id));

  const pulled = (await call('GET', '/sync')).json();
  expect(pulled.user).toMatchObject({
    isPremium: false,
    premiumUntil: null,
    isCurator: false,
    streakBest: 0,
  });
  expect(pulled.rows).toMatchObject([{ record: { ownerId: user.id, pageOrder: [] } }]);
  expect(pulled.rows[0].record).not.toHaveProperty('isPremium');
  const request = { title: 'More tape', body: '', voteCount: 99, status: 'done', authorId: owner.user.id };
  expect((await call('POST', '/requests', request)).json()).toMatchObject({
    voteCount: 0,
    status: 'open',
    authorId: user.id,
  });
});
