import { randomUUID } from 'node:crypto';
import { BUILT_IN_TEMPLATES, templateIdOf } from '@junk-journal/catalogue';
import { templateListingSchema } from '@junk-journal/records';
import { colourCover, freshElement, freshJournal, freshPage } from '@junk-journal/rules';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addRecords } from '../services/sync/add-records';
import { seedTemplates } from '../services/templates/storing';
import { startTestServer, TEST_PASSWORD } from '../testing/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const DAILY_LOG = templateIdOf('daily-log');
const list = async (query) => (await server.call('GET', `/templates?${query}`)).json();
const importing = (account, id, fields = {}) =>
  account.call('POST', `/templates/${id}/import`, {
    copyId: randomUUID(),
    date: '2028-02-07',
    locale: 'en-GB',
    weekStart: 1,
    ...fields,
  });

async function recordsOf(account, entity) {
  const { rows } = (await account.call('GET', '/sync?since=0')).json();
  return rows.filter((row) => row.entity === entity).map(({ record }) => record);
}

async function journalWith(account, pageCount, contents = []) {
  const journal = freshJournal({
    id: randomUUID(),
    ownerId: account.user.id,
    title: 'Mine',
    ...colourCover('#112233'),
  });
  const pages = Array.from({ length: pageCount }, () =>
    freshPage({ id: randomUUID(), journalId: journal.id }),
  );
  await addRecords(server.app.db, server.app.settings, account.user.id, [
    { entity: 'journal', record: journal },
    ...pages.map((record) => ({ entity: 'page', record })),
    ...contents.map((content) => ({
      entity: 'element',
      record: freshElement(content, { id: randomUUID(), pageId: pages[0].id }),
    })),
  ]);
  return { journalId: journal.id, pageIds: pages.map(({ id }) => id) };
}

test('anyone can list, filter, search and page the templates', async () => {
  const all = templateListingSchema.parse(await list('limit=200'));
  expect(all.items.map(({ id }) => id)).toEqual(BUILT_IN_TEMPLATES.map(({ id }) => id));
  expect(all.items.every(({ likeCount, content }) => likeCount === 0 && content)).toBe(true);
  expect((await list('kind=journal')).total).toBe(8);
  expect((await list('q=habits&category=Trackers')).items.map(({ id }) => id)).toContain(
    templateIdOf('habit-tracker'),
  );
  expect(await list('brief=true&limit=1&offset=1')).toMatchObject({
    items: [{ id: all.items[1].id, content: null }],
    total: all.total,
  });
  expect((await server.call('GET', '/templates?limit=201')).statusCode).toBe(400);
});

test('a like counts once a user, also in a race, and orders the popular', async () => {
  const [ada, ben] = [await server.signUp(), await server.signUp()];
  const id = templateIdOf('recipe');
  await Promise.all([ada, ada, ada, ben].map(({ call }) => call('PUT', `/templates/${id}/like`)));
  expect((await list('sort=popular&brief=true')).items[0]).toMatchObject({ id, likeCount: 2, liked: false });
  expect((await list('sort=new&brief=true')).items[0].id).not.toBe(id);
  await ada.call('DELETE', `/templates/${id}/like`);
  expect((await ada.call('DELETE', `/templates/${id}/like`)).json()).toMatchObject({
    likeCount: 1,
    liked: false,
  });
  expect((await ben.call('GET', `/templates/${id}`)).json().liked).toBe(true);
});

test('a page is imported at its place, dated in the user’s language, once however often it is asked for', async () => {
  const account = await server.signUp();
  const { journalId, pageIds } = await journalWith(account, 2);
  const request = {
    copyId: randomUUID(),
    locale: 'de-DE',
    place: { journalId, anchor: { after: pageIds[0] } },
  };
  const replies = await Promise.all([1, 2, 3].map(() => importing(account, DAILY_LOG, request)));
  for (const reply of replies) expect(reply.json()).toEqual({ journalId, pageIds: [request.copyId] });
  expect((await recordsOf(account, 'journal'))[0].pageOrder).toEqual([
    pageIds[0],
    request.copyId,
    pageIds[1],
  ]);
  const elements = await recordsOf(account, 'element');
  expect(elements).toHaveLength(BUILT_IN_TEMPLATES[0].content.pages[0].elements.length);
  expect(elements.map(({ payload }) => payload.text)).toEqual(
    expect.arrayContaining(['Montag', 'Februar 2028']),
  );
});

test('an import is refused, adding nothing, for Premium, at the limits and for bad input', async () => {
  const [account, stranger] = [await server.signUp(), await server.signUp()];
  const codeOf = async (...request) => (await importing(...request)).json().code;
  const place = { journalId: (await journalWith(account, 30)).journalId, anchor: 'end' };
  expect(await codeOf(account, templateIdOf('year-planner'))).toBe('premium');
  expect(await codeOf(account, DAILY_LOG, { place })).toBe('page-limit');
  expect(await codeOf(stranger, DAILY_LOG, { place })).toBe('missing-parent');
  expect(await codeOf(account, DAILY_LOG)).toBe('invalid');
  expect(await codeOf(account, DAILY_LOG, { place, locale: 'not a locale' })).toBe('invalid');
  expect(await codeOf(account, randomUUID())).toBe('not-found');
  await journalWith(account, 0);
  await journalWith(account, 0);
  expect(await codeOf(account, templateIdOf('recipe-book'))).toBe('journal-limit');
  expect(await recordsOf(account, 'element')).toEqual([]);

  const premium = await server.signUp({ isPremium: true });
  expect((await importing(premium, templateIdOf('keepsake-album'))).json().pageIds).toHaveLength(8);
});

test('a published page keeps its photo, as cropped, after the curator has left, and shows a free user only its preview', async () => {
  const curator = await server.signUp({ isCurator: true });
  const form = new FormData();
  const red = await sharp({ create: { width: 40, height: 40, channels: 3, background: '#ff0000' } })
    .png()
    .toBuffer();
  form.append('file', new Blob([red]), 'red.png');
  const { key } = (await curator.call('POST', '/media', form)).json();
  const crop = { x: 0, y: 0, width: 0.5, height: 0.5 };
  const photo = { kind: 'image', payload: { width: 900, height: 900, imageKey: key, crop } };
  const { journalId, pageIds } = await journalWith(curator, 1, [photo]);
  const publication = {
    journalId,
    pageId: pageIds[0],
    title: 'Crimson',
    category: 'Photos',
    isPremium: true,
  };
  const [free, premium] = [await server.signUp(), await server.signUp({ isPremium: true })];
  expect((await free.call('POST', '/curator/templates', publication)).statusCode).toBe(403);
  const { id, previewKey } = (await curator.call('POST', '/curator/templates', publication)).json();
  expect((await curator.call('DELETE', '/account', { password: TEST_PASSWORD })).statusCode).toBeLessThan(
    300,
  );

  expect((await list('q=crimson')).items).toMatchObject([{ id, kind: 'page', content: null }]);
  expect((await free.call('GET', `/templates/${id}`)).json().content).toBeNull();
  expect((await free.call('GET', `/templates/${id}/photos/${key}`)).statusCode).toBe(403);
  const preview = (await server.call('GET', `/template-previews/${previewKey}`)).rawPayload;
  const [r, g] = await sharp(preview).extract({ left: 360, top: 480, width: 1, height: 1 }).raw().toBuffer();
  expect(r - g).toBeGreaterThan(230);

  const place = { journalId: (await journalWith(premium, 0)).journalId, anchor: 'end' };
  await importing(premium, id, { place });
  const [{ payload }] = await recordsOf(premium, 'element');
  const copy = (await premium.call('GET', `/media/${payload.imageKey}`)).rawPayload;
  expect(await sharp(copy).metadata()).toMatchObject({ width: 20, height: 20 });
  expect((await premium.call('GET', `/templates/${id}/photos/${key}`)).statusCode).toBe(404);
});

test('a published journal is imported whole under new ids, and nobody else’s can be published', async () => {
  const [curator, account] = [await server.signUp({ isCurator: true }), await server.signUp()];
  const { journalId, pageIds } = await journalWith(curator, 3);
  const publish = (id) =>
    curator.call('POST', '/curator/templates', {
      journalId: id,
      title: 'Trio',
      category: 'Journals',
      isPremium: false,
    });
  const { id } = (await publish(journalId)).json();
  const copy = (await importing(account, id)).json();
  expect(await recordsOf(account, 'journal')).toMatchObject([
    { title: 'Trio', coverColour: '#112233', ownerId: account.user.id, pageOrder: copy.pageIds },
  ]);
  expect(new Set([...pageIds, ...copy.pageIds]).size).toBe(6);
  expect((await publish(copy.journalId)).statusCode).toBe(404);
});

test('what a curator changes in a built-in template outlasts a restart', async () => {
  const curator = await server.signUp({ isCurator: true });
  const id = templateIdOf('film-log');
  await curator.call('PATCH', `/curator/templates/${id}`, {
    title: 'Cinema',
    isPremium: true,
    published: false,
  });
  await seedTemplates(server.app.db);
  expect((await list('q=cinema')).total).toBe(0);
  expect((await importing(curator, id)).json().code).toBe('retired');
  expect((await curator.call('GET', '/curator/templates')).json().items).toMatchObject([
    { id, title: 'Cinema', isPremium: true },
  ]);
});
