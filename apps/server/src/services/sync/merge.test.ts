import { randomUUID } from 'node:crypto';
import {
  adding,
  addingPage,
  changing,
  ensuring,
  localDate,
  moving,
  removing,
  summarise,
} from '@junk-journal/rules';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sampleCanvas, sampleDay, samplePage, samplePhoto, sampleText } from '../../testing/samples';
import { backendOver, openTestDevice } from '../../testing/test-device';
import { startTestServer } from '../../testing/test-server';
import { retype, syncInTurn, twoDevices, wordsOn } from '../../testing/two-devices';

let server;
beforeAll(async () => void (server = await startTestServer({ pullPage: { rows: 10, bytes: 20_000 } })));
afterAll(() => server.close());

const tablesOf = (device) => device.store.snapshot.tables;
const ORDERS = [
  ['A first', (a, b) => syncInTurn(a, b, a)],
  ['B first', (a, b) => syncInTurn(b, a, b)],
];

describe.each(ORDERS)('two devices that reconnect %s', (_, reconnect) => {
  it('share one Daily journal, one page for the day and all three elements', async () => {
    const { account, a, b } = await twoDevices(server);
    const { pageId, edits } = sampleDay(account.user.id, '2027-03-04');
    const key = await a.store.pictures.keep(await sampleCanvas().png().toBuffer());
    await a.store.commit([...edits, adding('element', samplePhoto(pageId, key))]);
    await b.store.commit([
      ...edits,
      ...['one', 'two'].map((word) => adding('element', sampleText(pageId, word))),
    ]);
    await reconnect(a, b);

    const elements = await b.store.readElements(pageId);
    expect(elements).toHaveLength(3);
    expect(tablesOf(a)).toEqual(tablesOf(b));
    expect(tablesOf(a).page.get(pageId)).toMatchObject(summarise(elements));
    expect([...tablesOf(a).journal.values()].filter(({ isDaily }) => isDaily)).toMatchObject([
      { pageOrder: [pageId] },
    ]);
    expect((await account.call('GET', `/media/${key}`)).statusCode).toBe(200);
  });

  it('keep both texts, and say so', async () => {
    const { a, b, page } = await twoDevices(server);
    await retype(a, page.id, 'first', 'from A');
    await retype(b, page.id, 'first', 'from B');
    await reconnect(a, b);
    for (const device of [a, b]) expect(await wordsOn(device, page.id)).toEqual(['from A', 'from B']);
    expect([...a.told.keptBothOn, ...b.told.keptBothOn]).toEqual([page.id]);
  });

  it('merge a move with a new text, and give a field to the higher version', async () => {
    const { a, b, page, text } = await twoDevices(server);
    await a.store.commit([changing('element', text, { x: 1 })]);
    await a.store.commit([changing('element', text, { x: 2 })]);
    await b.store.commit([changing('element', text, { x: 3 })]);
    await retype(b, page.id, 'first', 'second');
    await reconnect(a, b);
    expect(await b.store.readElements(page.id)).toMatchObject([{ x: 2, payload: { text: 'second' } }]);
  });

  it('keep both their ticks', async () => {
    const { a, b, page, text } = await twoDevices(server);
    await a.store.commit([changing('element', text, { ticks: ['1'] })]);
    await b.store.commit([changing('element', text, { ticks: ['2'] })]);
    await reconnect(a, b);
    expect(await a.store.readElements(page.id)).toMatchObject([{ ticks: ['1', '2'] }]);
  });

  it.each(['element', 'page', 'journal'])(
    'keep the deleted %s for the sake of unseen work',
    async (entity) => {
      const { a, b, journal, page, text } = await twoDevices(server);
      await a.store.commit([removing(entity, { element: text, page, journal }[entity])]);
      await retype(b, page.id, 'first', 'unseen');
      await reconnect(a, b);
      expect(await wordsOn(a, page.id)).toEqual(['unseen']);
      expect(tablesOf(a).page.get(page.id).deletedAt).toBeNull();
      expect(tablesOf(a).journal.get(journal.id).deletedAt).toBeNull();
    },
  );

  it('leave a page deleted that the stale one only reordered and seeded, and can restore it', async () => {
    const { a, b, journal, page } = await twoDevices(server);
    const place = { journalId: journal.id, anchor: 'start' };
    await a.store.commit([removing('page', page)]);
    await b.store.commit([
      moving(page.id, place, place),
      ensuring('element', { ...sampleText(page.id, 'prompt'), seeded: true }),
    ]);
    await reconnect(a, b);
    for (const device of [a, b]) expect(tablesOf(device).page.get(page.id).deletedAt).not.toBeNull();

    await b.store.commit([adding('page', page)]);
    await syncInTurn(b, a);
    expect(tablesOf(a).page.get(page.id).deletedAt).toBeNull();
    expect(await wordsOn(a, page.id)).toEqual(['first', 'prompt']);
  });

  it('keep both new pages and a reorder', async () => {
    const { a, b, journal, page } = await twoDevices(server);
    const [fromA, fromB] = [samplePage(journal.id), samplePage(journal.id)];
    await a.store.commit([addingPage(fromA, 'start')]);
    await b.store.commit([addingPage(fromB, { after: page.id })]);
    await reconnect(a, b);
    expect(tablesOf(b).journal.get(journal.id).pageOrder).toEqual([fromA.id, page.id, fromB.id]);
  });

  it('count one streak and order the days by date', async () => {
    const { account, a, b } = await twoDevices(server);
    const days = ['2026-03-27', '2026-03-28', '2026-03-29'].map((date) => sampleDay(account.user.id, date));
    await a.store.commit([...days[2].edits, ...days[0].edits]);
    await b.store.commit(days[1].edits);
    await reconnect(a, b);
    const { user } = await backendOver(account.call).pull(0);
    expect(user).toMatchObject({ streakCurrent: 3, streakBest: 3, lastDailyDate: '2026-03-29' });
    const { journalId } = tablesOf(a).page.get(days[0].pageId);
    expect(tablesOf(a).journal.get(journalId).pageOrder).toEqual(days.map(({ pageId }) => pageId));
  });
});

describe('the merge', () => {
  it('says that a delete was overruled, and only then', async () => {
    const { a, b, page, text } = await twoDevices(server);
    const deletion = [removing('page', page)];
    await a.store.commit(deletion);
    await a.store.undo(deletion);
    await retype(b, page.id, 'first', 'unseen');
    await syncInTurn(a, b);
    expect(a.told.spared).toBe(0);
    for (const spared of [1, 1]) {
      await a.store.commit([removing('element', text)]);
      await a.sync();
      expect(a.told.spared).toBe(spared);
    }
    expect(await wordsOn(a, page.id)).toEqual([]);
  });

  it('makes one copy, however many writes of two chains arrive unseen', async () => {
    const { account, a, b, page } = await twoDevices(server);
    const backend = backendOver(account.call);
    for (let round = 1; round <= 4; round++) {
      for (const [name, device] of Object.entries({ a, b })) {
        await retype(device, page.id, round === 1 ? 'first' : `${name}${round - 1}`, `${name}${round}`);
        await backend.push(device.store.snapshot.queue.map(({ change }) => change));
      }
    }
    await syncInTurn(a, b);
    expect(await wordsOn(b, page.id)).toEqual(['a4', 'b4']);
  });

  it('ignores a push that arrives again, or after the write that replaced it', async () => {
    const { account, a, page } = await twoDevices(server);
    await retype(a, page.id, 'first', 'second');
    const late = a.store.snapshot.queue.map(({ change }) => change);
    await retype(a, page.id, 'second', 'third');
    await a.sync();
    const { cursor } = a.store;
    await Promise.all([late, late].map((changes) => backendOver(account.call).push(changes)));
    await a.sync();
    expect(a.store.cursor).toBe(cursor);
    expect(await wordsOn(a, page.id)).toEqual(['third']);
  });

  it('keeps an undone delete beside the write that overtook it', async () => {
    const { a, b, page } = await twoDevices(server);
    await retype(a, page.id, 'first', 'mine');
    const deletion = [removing('element', (await a.store.readElements(page.id))[0])];
    await a.store.commit(deletion);
    await a.sync();
    await retype(b, page.id, 'first', 'theirs');
    await b.sync();
    await a.store.undo(deletion);
    await a.sync();
    expect(await wordsOn(a, page.id)).toEqual(['mine', 'theirs']);
  });

  it('stores any text as it was typed', async () => {
    const { a, b, page } = await twoDevices(server);
    const typed = `'"\\ {a,b} NULL \u0000 \ud83d 👩‍👩‍👧 東京 </script>`;
    await retype(a, page.id, 'first', typed);
    await syncInTurn(a, b);
    expect(await wordsOn(b, page.id)).toEqual([typed]);
  });

  it('misses no row when pushes overlap pulls', async () => {
    const { account, b, page } = await twoDevices(server);
    const writers = await Promise.all(
      Array.from({ length: 6 }, () => openTestDevice(backendOver(account.call))),
    );
    await Promise.all(
      writers.map(async (writer) => {
        for (let round = 0; round < 4; round++) {
          await writer.store.commit([adding('element', sampleText(page.id, randomUUID()))]);
          await Promise.all([writer.sync(), b.sync()]);
        }
      }),
    );
    await b.sync();
    expect(await wordsOn(b, page.id)).toHaveLength(25);
  });

  it('gives a new device today’s page, and takes its work, while history still arrives', async () => {
    const { account, a, page } = await twoDevices(server);
    const today = sampleDay(account.user.id, localDate());
    await a.store.commit(Array.from({ length: 60 }, () => adding('element', sampleText(page.id, 'history'))));
    await a.store.commit([...today.edits, adding('element', sampleText(today.pageId, 'morning'))]);
    await a.sync();

    const backend = backendOver(account.call);
    let hasWritten = false;
    let historyAtPush;
    const newcomer = await openTestDevice({
      ...backend,
      // A page is asked for while the one before it is stored, so the count of requests does not tell what has arrived.
      async pull(since) {
        if ((await wordsOn(newcomer, today.pageId)).includes('morning') && !hasWritten) {
          hasWritten = true;
          await newcomer.store.commit([adding('element', sampleText(today.pageId, 'noon'))]);
        }
        return backend.pull(since);
      },
      async push(...request) {
        historyAtPush = await wordsOn(newcomer, page.id);
        return backend.push(...request);
      },
    });
    await newcomer.sync();
    expect(historyAtPush.length).toBeLessThan(30);
    await a.sync();
    expect(await wordsOn(a, today.pageId)).toEqual(['morning', 'noon']);
    expect(await wordsOn(newcomer, page.id)).toHaveLength(61);
  });
});
