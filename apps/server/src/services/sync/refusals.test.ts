import { randomUUID } from 'node:crypto';
import { LIMITS } from '@junk-journal/records';
import { adding, addingPage, changing, dailyJournalId, moving, removing } from '@junk-journal/rules';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sampleDay, sampleJournal, samplePage, sampleText } from '../../testing/samples';
import { backendOver, openTestDevice } from '../../testing/test-device';
import { startTestServer } from '../../testing/test-server';
import { retype, syncInTurn, twoDevices, wordsOn } from '../../testing/two-devices';
import { addRecords } from './add-records';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const refusalsOn = ({ store }) => store.snapshot.queue.map(({ refusal }) => refusal?.code);
const times = (length, make) => Array.from({ length }, make);

/** Both devices fill the journal's last free place; B's page, with its text, is the one too many. */
async function overThePageLimit() {
  const world = await twoDevices(server);
  const { a, b, journal } = world;
  const extra = samplePage(journal.id);
  await a.store.commit(
    times(LIMITS.freePagesPerJournal - 1, () => addingPage(samplePage(journal.id), 'end')),
  );
  await b.store.commit([addingPage(extra, 'end'), adding('element', sampleText(extra.id, 'held'))]);
  await syncInTurn(a, b);
  expect(refusalsOn(b)).toEqual(['page-limit', 'missing-parent']);
  return { ...world, extra };
}

describe('a page over the limit', () => {
  const WAYS_FORWARD = {
    'another page is deleted': ({ a, page }) => a.store.commit([removing('page', page)]).then(a.sync),
    'the account turns Premium': ({ account }) =>
      server.call('PUT', '/stand-in/account', { email: account.user.email, isPremium: true }),
    'it is moved to a journal with room': ({ account, b, extra }) => {
      const roomy = sampleJournal(account.user.id);
      const places = [extra.journalId, roomy.id].map((journalId) => ({ journalId, anchor: 'end' }));
      return b.store.commit([adding('journal', roomy), moving(extra.id, ...places)]);
    },
  };

  it('is not deleted by its own held delete after it was restored and accepted', async () => {
    const { account, a, b, page, extra } = await overThePageLimit();
    await b.store.commit([removing('page', extra)]);
    await b.sync();
    const held = b.store.snapshot.queue.map(({ change }) => change);
    await b.store.commit([removing('page', page), adding('page', extra)]);
    await b.sync();
    expect([b.store.snapshot.queue, b.told.spared]).toEqual([[], 0]);
    await backendOver(account.call).push(held);
    await a.sync();
    expect(a.store.snapshot.tables.page.get(extra.id).deletedAt).toBeNull();
    expect(await wordsOn(a, extra.id)).toEqual(['held']);
  });

  it.each(Object.keys(WAYS_FORWARD))('stays editable, blocks nothing, and syncs once %s', async (way) => {
    const world = await overThePageLimit();
    const { a, b, page, extra } = world;
    await retype(b, extra.id, 'held', 'edited');
    await retype(b, page.id, 'first', 'passes');
    await syncInTurn(b, b, a);
    expect(await wordsOn(a, page.id)).toEqual(['passes']);
    expect(b.store.snapshot.queue.map(({ change }) => change.attempts)).toEqual([1, 1, 1]);

    await WAYS_FORWARD[way](world);
    await syncInTurn(b, a);
    expect(b.store.snapshot.queue).toEqual([]);
    expect(await wordsOn(a, extra.id)).toEqual(['edited']);
  });
});

describe('the limits', () => {
  it('allow three journals besides Daily, also after Premium has lapsed', async () => {
    const { user, call } = await server.signUp({ isPremium: true, premiumUntil: '2020-01-01T00:00:00.000Z' });
    const device = await openTestDevice(backendOver(call));
    await device.store.commit(sampleDay(user.id, '2026-01-01').edits);
    await device.store.commit(times(4, () => adding('journal', sampleJournal(user.id))));
    await device.sync();
    expect(refusalsOn(device)).toEqual(['journal-limit']);
  });

  it('let two full pages merge, and hold what goes beyond', async () => {
    const { a, b, page } = await twoDevices(server);
    for (const { store } of [a, b]) {
      await store.commit(times(LIMITS.elementsPerPage, () => adding('element', sampleText(page.id, 'many'))));
    }
    await syncInTurn(a, b, a);
    expect(await wordsOn(a, page.id)).toHaveLength(LIMITS.mergedElementsPerPage);
    expect(refusalsOn(b)).toEqual(['element-limit']);
  });

  it('keep a page whose move was refused out of its old journal’s delete', async () => {
    const { account, a, b, journal, page } = await overThePageLimit();
    const source = sampleJournal(account.user.id);
    const mover = samplePage(source.id);
    await b.store.commit([adding('journal', source), addingPage(mover, 'end')]);
    await b.sync();
    await b.store.commit([
      moving(mover.id, ...[source, journal].map(({ id }) => ({ journalId: id, anchor: 'end' }))),
    ]);
    await b.sync();
    await b.store.commit([removing('journal', source)]);
    await b.sync();
    expect(b.store.snapshot.tables.journal.get(source.id).deletedAt).toBeNull();

    // The held move does not stop the delete that makes room, whoever worked on that page since.
    await retype(a, page.id, 'first', 'later');
    await syncInTurn(a, b);
    await b.store.commit([removing('page', page)]);
    await b.sync();
    expect(b.store.snapshot.tables.page.get(page.id).deletedAt).not.toBeNull();
  });

  it('refuse new content in a full account, but not a delete', async () => {
    const { a, page, text } = await twoDevices(server);
    const { recordBytesPerAccount } = server.app.settings;
    server.app.settings.recordBytesPerAccount = 1000;
    await a.store.commit([adding('element', sampleText(page.id, 'more')), removing('element', text)]);
    await a.sync().finally(() => Object.assign(server.app.settings, { recordBytesPerAccount }));
    expect(refusalsOn(a)).toEqual(['storage-limit']);
  });

  it('apply to records that the server adds, all or none', async () => {
    const { account, a } = await twoDevices(server);
    const journalOf = (pageCount) => {
      const record = sampleJournal(account.user.id);
      return [
        { entity: 'journal', record },
        ...times(pageCount, () => ({ entity: 'page', record: samplePage(record.id) })),
      ];
    };
    const add = (records) => addRecords(server.app.db, server.app.settings, account.user.id, records);
    await expect(add(journalOf(31))).rejects.toMatchObject({ statusCode: 403, code: 'page-limit' });
    await add(journalOf(2));
    await a.sync();
    expect([...a.store.snapshot.tables.journal.values()].map(({ pageOrder }) => pageOrder.length)).toEqual([
      1, 2,
    ]);
  });
});

describe('a change that makes no sense', () => {
  it('is refused alone, with its cause', async () => {
    const { account, a, b, journal, page, text } = await twoDevices(server);
    const { pageId, edits } = sampleDay(account.user.id, '2026-01-01');
    await a.store.commit(edits);
    const daily = a.store.snapshot.tables.journal.get(dailyJournalId(account.user.id));
    const nonsense = [
      changing('element', text, { scale: 99 }),
      removing('journal', daily),
      adding('journal', { ...sampleJournal(account.user.id), isDaily: true }),
      addingPage({ ...samplePage(daily.id), date: '2026-01-01' }, 'date'),
      moving(pageId, { journalId: daily.id, anchor: 'start' }, { journalId: journal.id, anchor: 'end' }),
      addingPage(samplePage(page.id), 'end'),
      adding('element', sampleText(journal.id, 'in a journal')),
      adding('element', sampleText(page.id, 'a page’s id', pageId)),
    ];
    await a.store.commit([...nonsense, adding('element', sampleText(page.id, 'sound'))]);
    await syncInTurn(a, b);
    expect(refusalsOn(a)).toEqual(nonsense.map(() => 'invalid'));
    expect(a.store.snapshot.queue[0].refusal.message).toContain('fields');
    expect(await wordsOn(b, page.id)).toEqual(['first', 'sound']);
  });

  it('cannot grow a list past what devices can read', async () => {
    const { a, b, page, text } = await twoDevices(server);
    const full = { ...text, id: randomUUID(), ticks: times(1600, (_, cell) => `${cell}`) };
    await a.store.commit([
      adding('element', full),
      changing('element', full, { ticks: [...full.ticks, '1600'] }),
    ]);
    await syncInTurn(a, b);
    expect(refusalsOn(a)).toEqual(['invalid']);
    expect(await wordsOn(b, page.id)).toHaveLength(2);
  });

  it('reaches nothing of another account', async () => {
    const { account, a, journal, page, text } = await twoDevices(server);
    const stranger = await server.signUp();
    const device = await openTestDevice(backendOver(stranger.call));
    await device.store.commit([
      removing('page', page),
      changing('element', text, { x: 1 }),
      adding('journal', journal),
    ]);
    const { cursor } = a.store;
    await syncInTurn(device, a);
    expect(a.store.cursor).toBe(cursor);
    expect(refusalsOn(device)).toEqual(['missing-parent', 'missing-parent']);
    expect(device.store.snapshot.tables.journal.get(journal.id)).toMatchObject({
      ownerId: stranger.user.id,
      pageOrder: [],
    });
    expect(a.store.snapshot.tables.journal.get(journal.id).ownerId).toBe(account.user.id);
  });
});
