import { createHash, randomUUID } from 'node:crypto';
import { pendingChangeSchema } from '@junk-journal/records';
import {
  adding,
  addingPage,
  changing,
  colourCover,
  ensuring,
  ensuringDailyRecords,
  daysLeftInBin,
  freshElement,
  freshJournal,
  freshPage,
  freshPreferences,
  moving,
  removing,
} from '@junk-journal/rules';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { DeviceStore, memoryShelf, memoryStorage } from './index';

const open = (storage) =>
  DeviceStore.open({
    storage,
    shelf: memoryShelf(),
    newId: randomUUID,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  });

const ink = (pageId, points = [[0, 0, 0.5]]) =>
  freshElement(
    {
      kind: 'stroke',
      payload: { brush: 'pen', colour: '#000000', size: 4, opacity: 1, points, breaks: [], seed: 1 },
    },
    { id: randomUUID(), pageId },
  );

async function withPage() {
  const storage = memoryStorage();
  const store = await open(storage);
  const journal = freshJournal({
    id: randomUUID(),
    ownerId: randomUUID(),
    title: 'Trips',
    ...colourCover('#aabbcc'),
  });
  const page = freshPage({ id: randomUUID(), journalId: journal.id });
  await store.commit([adding('journal', journal), addingPage(page, 'end')]);
  await store.openElements(page.id);
  return { storage, store, journal, page, elements: () => store.snapshot.elements.get(page.id) };
}

/** Plays the server's part for a store that is alone: what it shows becomes confirmed. */
async function confirmAll(store, alter = (element) => element) {
  const { tables, elements, queue } = JSON.parse(
    JSON.stringify(store.snapshot, (_, value) => (value instanceof Map ? [...value.values()] : value)),
  );
  const rows = Object.entries({ ...tables, element: elements.flat().map(alter) }).flatMap(
    ([entity, records]) => records.map((record) => ({ entity, record })),
  );
  await store.absorb({ rows, gone: [], cursor: store.cursor + 1 });
  await store.drop(queue.map(({ change }) => change.id));
}

describe('the device store', () => {
  it('shows an action at once, saves it in one write and has it after a relaunch', async () => {
    const { storage, store, page, elements } = await withPage();
    const write = vi.spyOn(storage, 'write');
    const saved = store.commit([adding('element', ink(page.id)), adding('element', ink(page.id))]);
    expect(elements()).toHaveLength(2);
    await saved;
    expect(write).toHaveBeenCalledTimes(1);

    const relaunched = await open(storage);
    expect(await relaunched.readElements(page.id)).toEqual(elements());
    expect(relaunched.snapshot.tables.page.get(page.id).contentCount).toBe(2);
  });

  it('reads no page at launch once all is confirmed', async () => {
    const { storage, store, page } = await withPage();
    await store.commit([adding('element', ink(page.id))]);
    await confirmAll(store);
    const read = vi.spyOn(storage, 'read');
    const relaunched = await open(storage);
    expect(read.mock.calls.flat().filter((folder) => folder.startsWith('elements'))).toEqual([]);
    expect(relaunched.snapshot.tables.page.get(page.id).elementCount).toBe(1);
  });

  it('keeps the same objects when a sync confirms what it already shows', async () => {
    const { store, page, elements } = await withPage();
    await store.commit([adding('element', ink(page.id))]);
    const [shown, pages] = [elements(), store.snapshot.tables.page];
    await confirmAll(store);
    expect(store.snapshot.queue).toEqual([]);
    expect(elements()).toBe(shown);
    expect(store.snapshot.tables.page).toBe(pages);
  });

  it('shows a failed write, keeps the work and saves it when storage recovers', async () => {
    const { storage, store, page, elements } = await withPage();
    const write = vi.spyOn(storage, 'write').mockRejectedValue(new Error('The disk is full'));
    await store.commit([adding('element', ink(page.id))]);
    await store.catchUp();
    expect(store.snapshot.saveFailure).toBe('The disk is full');
    expect(elements()).toHaveLength(1);

    write.mockRestore();
    await store.save();
    expect(store.snapshot.saveFailure).toBeNull();
    expect(await (await open(storage)).readElements(page.id)).toHaveLength(1);
  });

  it('refuses to open storage that it cannot read, or that a later format wrote', async () => {
    const { storage } = await withPage();
    const unreadable = { ...storage, read: () => Promise.reject(new Error('I/O error')) };
    await expect(open(unreadable)).rejects.toThrow('I/O error');
    await storage.write([{ folder: 'meta', key: 'identity', value: '{"format":99}' }]);
    await expect(open(storage)).rejects.toThrow('newer version');
  });

  it('queues only the last of a run of writes to one element, naming all that it replaces', async () => {
    const { store, page, elements } = await withPage();
    await store.commit([adding('element', ink(page.id))]);
    for (let x = 1; x <= 20; x++) {
      const [stroke] = elements();
      const payload = { ...stroke.payload, points: [...stroke.payload.points, [x, 0, 0.5]] };
      await store.commit([changing('element', stroke, { payload })]);
    }
    const writes = store.snapshot.queue.filter(({ change }) => change.body.type === 'write');
    expect(writes.map(({ change }) => change.body.replaces.length)).toEqual([20]);
    expect(elements()[0].payload.points).toHaveLength(21);
  });

  it('stores a large action as small values', async () => {
    const { storage, store, page } = await withPage();
    const points = Array.from({ length: 5000 }, (_, at) => [at + 0.5, at + 0.5, 0.5]);
    await store.commit(Array.from({ length: 40 }, () => adding('element', ink(page.id, points))));
    const lengths = [...(await storage.read('queue')).values()].map(({ length }) => length);
    expect(Math.max(...lengths)).toBeLessThan(1_000_000);
    expect(await (await open(storage)).readElements(page.id)).toHaveLength(40);
  });

  it('does not undo away what another device has changed since', async () => {
    const { store, page, elements } = await withPage();
    const action = [adding('element', ink(page.id))];
    await store.commit(action);
    await confirmAll(store, (element) => ({
      ...element,
      payload: { ...element.payload, colour: '#ff0000' },
    }));
    expect(await store.undo(action)).toEqual([]);
    expect(elements()).toHaveLength(1);
  });

  it('has nothing to undo in a move that has been moved again', async () => {
    const { store, page, elements } = await withPage();
    await store.commit([adding('element', ink(page.id))]);
    const move = [changing('element', elements()[0], { x: 1 })];
    await store.commit(move);
    await store.commit([changing('element', elements()[0], { x: 2 })]);
    expect(await store.undo(move)).toEqual([]);
  });

  it('puts an undone restore back in the bin, but not an undone addition', async () => {
    const { store, journal, page } = await withPage();
    const pageNow = ({ id }) => store.snapshot.tables.page.get(id);
    await store.commit([removing('page', page)]);
    const added = freshPage({ id: randomUUID(), journalId: journal.id });
    for (const action of [[adding('page', pageNow(page))], [addingPage(added, 'end')]]) {
      await store.commit(action);
      await store.undo(action);
    }
    expect(daysLeftInBin(pageNow(page).deletedAt)).toBe(30);
    expect(daysLeftInBin(pageNow(added).deletedAt)).toBeLessThan(0);
  });

  it('leaves a deleted page deleted when the app only ensures it', async () => {
    const { store, page } = await withPage();
    await store.commit([removing('page', page)]);
    await store.commit([ensuring('page', page, 'end')]);
    expect(store.snapshot.tables.page.get(page.id).deletedAt).not.toBeNull();
  });

  it('places dated pages in date order and moves pages back on undo', async () => {
    const { store, journal, page } = await withPage();
    const dated = ['2027-01-09', '2027-01-02', '2027-01-05'].map((date) =>
      freshPage({ id: randomUUID(), journalId: journal.id, date }),
    );
    await store.commit(dated.map((each) => ensuring('page', each, 'date')));
    const order = () => store.snapshot.tables.journal.get(journal.id).pageOrder;
    const expected = [dated[1].id, dated[2].id, dated[0].id, page.id];
    expect(order()).toEqual(expected);

    const place = (anchor) => ({ journalId: journal.id, anchor });
    const move = [moving(page.id, place({ after: dated[0].id }), place('start'))];
    await store.commit(move);
    expect(order()[0]).toBe(page.id);
    await store.undo(move);
    expect(order()).toEqual(expected);
  });

  it('shows one tab the work of another', async () => {
    const { storage, store, page, elements } = await withPage();
    const otherTab = await open(storage);
    await Promise.all([store, otherTab].map((tab) => tab.commit([adding('element', ink(page.id))])));
    await store.catchUp();
    expect(elements()).toHaveLength(2);
  });

  it('undoes and redoes any run of element edits exactly, with changes that the server can parse', async () => {
    const edits = [
      (element) => changing('element', element, { x: element.x + 7, rotation: 45 }),
      (element) =>
        changing('element', element, { payload: { ...element.payload, seed: element.payload.seed + 1 } }),
      (element) =>
        changing('element', element, { ticks: element.ticks.length ? [] : ['3'], z: element.z + 1 }),
      (element) => removing('element', element),
    ];
    const steps = fc.array(fc.tuple(fc.nat(edits.length), fc.nat()), { maxLength: 15 });
    const property = fc.asyncProperty(steps, async (picks) => {
      const { store, page, elements } = await withPage();
      const looks = () => elements().map((element) => ({ ...element, writeId: null }));
      const history = [];
      for (const [kind, which] of picks) {
        const element = elements()[which % elements().length];
        const action = [element && edits[kind] ? edits[kind](element) : adding('element', ink(page.id))];
        history.push({ action, before: looks() });
        await store.commit(action);
      }
      const end = looks();
      const undone = [];
      for (const { action, before } of history.reverse()) {
        undone.unshift(await store.undo(action));
        expect(looks()).toEqual(before);
      }
      for (const action of undone) await store.undo(action);
      expect(looks()).toEqual(end);
      for (const { change } of store.snapshot.queue) pendingChangeSchema.parse(change);
    });
    await fc.assert(property, { seed: 11, numRuns: 100 });
  });
});

it('dates a delete by the last pull, unless an earlier edit may hide what that pull brought', async () => {
  const store = await open(memoryStorage());
  const ownerId = randomUUID();
  const journal = () =>
    freshJournal({ id: randomUUID(), ownerId, title: 'Trips', ...colourCover('#aabbcc') });
  async function seenByDeleteAfterPull(cursor) {
    await store.absorb({ rows: [], gone: [], cursor, more: false });
    await store.commit([removing('journal', journal())]);
    return store.snapshot.queue.at(-1).change.seen;
  }
  await store.commit(ensuringDailyRecords(ownerId));
  await store.commit([changing('preferences', freshPreferences(ownerId), { devices: [store.deviceId] })]);
  expect(await seenByDeleteAfterPull(5)).toBe(5);
  expect(await seenByDeleteAfterPull(9)).toBe(5);
});
