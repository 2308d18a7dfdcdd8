import { randomUUID } from 'node:crypto';
import { LIMITS, pendingChangeSchema } from '@junk-journal/records';
import {
  adding,
  addingPages,
  anchorAt,
  colourCover,
  DEFAULT_PAPER,
  duplicatingJournal,
  freshElement,
  freshJournal,
  inverted,
  limitExceededBy,
  livePagesOf,
  pagesPlacedBy,
  removing,
  reorderingPages,
  sendingPages,
} from '@junk-journal/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DeviceStore, liveRecords, memoryShelf, memoryStorage } from './index';

const open = (storage) =>
  DeviceStore.open({ storage, shelf: memoryShelf(), newId: randomUUID, sha256: async () => '' });

/** A page that is told apart by the seed of its one stroke. */
function draft(seed) {
  const payload = {
    brush: 'pen',
    colour: '#000000',
    size: 4,
    opacity: 1,
    points: [[0, 0, 0.5]],
    breaks: [],
    seed,
  };
  return {
    background: DEFAULT_PAPER,
    elements: [freshElement({ kind: 'stroke', payload }, { id: randomUUID(), pageId: randomUUID() })],
  };
}

/** The model: each live journal's marks, in order. */
async function marksIn(store) {
  const { tables } = store.snapshot;
  const markOf = async ({ id }) => (await store.readElements(id)).map(({ payload }) => payload.seed).join();
  const entries = liveRecords(tables.journal).map(async (journal) => [
    journal.id,
    await Promise.all(livePagesOf(journal, tables.page).map(markOf)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const isOverLimit = (before, after) =>
  Object.keys(after).length > LIMITS.freeJournals ||
  Object.keys(after).some(
    (id) => after[id].length > Math.max(LIMITS.freePagesPerJournal, before[id]?.length ?? 0),
  );

const inserted = (list, at, items) => list.toSpliced(at, 0, ...items);

/** Each operation gives its action, and what plain list surgery says the journals should then hold. */
const OPERATIONS = {
  add({ journal, pages, marks, at, seeds }) {
    const action = addingPages(journal.id, anchorAt(pages, at), seeds.map(draft), randomUUID);
    return [action, { [journal.id]: inserted(marks, at, seeds.map(String)) }];
  },
  reorder({ journal, pages, marks, at, chosen, picked, unpicked }) {
    const action = reorderingPages(journal, pages, chosen.map(({ id }) => id).reverse(), at);
    return [action, { [journal.id]: inserted(unpicked(marks), at, picked(marks)) }];
  },
  delete: ({ journal, marks, chosen, unpicked }) => [
    chosen.map((page) => removing('page', page)),
    { [journal.id]: unpicked(marks) },
  ],
  send({ journal, other, model, marks, chosen, drafts, picked, unpicked, at }) {
    if (other === journal) return [[], {}];
    const copies = (nth) => (at + nth) % 3 === 0;
    const sent = chosen.map(({ id }, nth) => ({ id, draft: copies(nth) ? picked(drafts)[nth] : undefined }));
    const moved = new Set(sent.filter((page) => !page.draft).map(({ id }) => id));
    const left = unpicked(marks, moved);
    return [
      sendingPages(journal, sent, other, randomUUID),
      { [journal.id]: left, [other.id]: [...model[other.id], ...picked(marks)] },
    ];
  },
  duplicateJournal({ journal, marks, drafts }) {
    const action = duplicatingJournal(journal, drafts, randomUUID);
    return [action, { [action[0].after.id]: marks }];
  },
  deleteJournal: ({ journal, other }) =>
    other === journal ? [[], {}] : [[removing('journal', journal)], { [journal.id]: undefined }],
};

const step = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'reorder',
    'reorder',
    'delete',
    'send',
    'send',
    'duplicateJournal',
    'deleteJournal',
    'undo',
    'undo',
  ),
  journal: fc.nat(5),
  other: fc.nat(5),
  at: fc.nat(40),
  picks: fc.uniqueArray(fc.nat(40), { minLength: 1, maxLength: 6 }),
  seeds: fc.array(fc.nat(999_999), { minLength: 1, maxLength: 12 }),
});

async function settingOf(store, model, { picks, ...numbers }) {
  const { tables } = store.snapshot;
  const journals = liveRecords(tables.journal);
  const [journal, other] = [numbers.journal, numbers.other].map((at) => journals[at % journals.length]);
  const pages = livePagesOf(journal, tables.page);
  const chosenIds = new Set(picks.map((at) => pages[at % pages.length]?.id));
  const picked = (list) => list.filter((_, at) => chosenIds.has(pages[at].id));
  const unpicked = (list, gone = chosenIds) => list.filter((_, at) => !gone.has(pages[at].id));
  const drafts = await Promise.all(
    pages.map(async ({ id, background }) => ({ background, elements: await store.readElements(id) })),
  );
  const at = numbers.at % (pages.length + 1);
  return {
    ...numbers,
    model,
    journal,
    other,
    pages,
    at,
    drafts,
    picked,
    unpicked,
    marks: model[journal.id],
    chosen: picked(pages),
  };
}

async function withJournals(...sizes) {
  const storage = memoryStorage();
  const store = await open(storage);
  const made = sizes.map((size, nth) => {
    const journal = freshJournal({
      id: randomUUID(),
      ownerId: randomUUID(),
      title: 'T'.repeat(60),
      ...colourCover('#aabbcc'),
    });
    const drafts = Array.from({ length: size }, (_, at) => draft(nth * 1000 + at));
    return [adding('journal', journal), ...addingPages(journal.id, 'start', drafts, randomUUID)];
  });
  await store.commit(made.flat());
  return {
    storage,
    store,
    journalIds: made.map(([{ after }]) => after.id),
    pageIds: made.map(pagesPlacedBy),
  };
}

it('keeps every page, in order and within the free limits, through any operations and undos', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
    const { storage, store } = await withJournals(22, 3);
    const done = [];
    let model = await marksIn(store);
    for (const { kind, ...numbers } of steps) {
      if (kind === 'undo') {
        const last = done.pop();
        if (!last) continue;
        expect(limitExceededBy(store.snapshot.tables, inverted(last.action), false)).toBeNull();
        await store.undo(last.action);
        model = last.model;
      } else {
        const [action, changed] = OPERATIONS[kind](await settingOf(store, model, numbers));
        const expected = Object.fromEntries(
          Object.entries({ ...model, ...changed }).filter(([, marks]) => marks),
        );
        const refused = limitExceededBy(store.snapshot.tables, action, false) !== null;
        expect(refused).toBe(isOverLimit(model, expected));
        if (refused) continue;
        await store.commit(action);
        done.push({ action, model });
        model = expected;
      }
      expect(await marksIn(store)).toEqual(model);
    }
    expect(await marksIn(await open(storage))).toEqual(model);
    expect(
      store.snapshot.queue.filter(({ change }) => !pendingChangeSchema.safeParse(change).success),
    ).toEqual([]);
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
}, 120_000);

it('restores a page to its place, unless the journal has filled up since', async () => {
  const { store, journalIds, pageIds } = await withJournals(LIMITS.freePagesPerJournal);
  const limitOf = (action, premium = false) => limitExceededBy(store.snapshot.tables, action, premium);
  const before = await marksIn(store);
  const deletion = [removing('page', store.snapshot.tables.page.get(pageIds[0][4]))];
  await store.commit(deletion);
  const filling = addingPages(journalIds[0], 'start', [draft(77)], randomUUID);
  await store.commit(filling);

  const restoring = [adding('page', store.snapshot.tables.page.get(pageIds[0][4]))];
  expect([limitOf(restoring), limitOf(inverted(deletion)), limitOf(restoring, true)]).toEqual([
    'pages',
    'pages',
    null,
  ]);

  await store.undo(filling);
  expect(limitOf(restoring)).toBeNull();
  await store.commit(restoring);
  expect(await marksIn(store)).toEqual(before);
});

it('lets an account that is over the limits reorder and delete, but not grow', async () => {
  const { store, journalIds, pageIds } = await withJournals(35, 1, 1, 1, 1);
  const limitOf = (action) => limitExceededBy(store.snapshot.tables, action, false);
  const [full, small] = journalIds.map((id) => store.snapshot.tables.journal.get(id));
  const pages = livePagesOf(full, store.snapshot.tables.page);

  expect(limitOf(reorderingPages(full, pages, pageIds[0].slice(-2), 0))).toBeNull();
  expect(limitOf(sendingPages(full, [pages[0]], small, randomUUID))).toBeNull();
  expect(limitOf(sendingPages(small, [{ id: pageIds[1][0] }], full, randomUUID))).toBe('pages');
  await store.commit([removing('journal', small)]);
  expect(limitOf([adding('journal', small)])).toBe('journals');
});
