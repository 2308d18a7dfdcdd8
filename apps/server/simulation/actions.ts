import { liveRecords } from '@junk-journal/device-store';
import type { Journal, PageElement, StrokePoint } from '@junk-journal/records';
import {
  adding,
  addingPage,
  anchorAfter,
  changing,
  dailyJournalId,
  derivedId,
  ensuring,
  favouriteId,
  freshElement,
  freshTracking,
  livePagesOf,
  moving,
  NO_CONTENT,
  removing,
  type Edit,
} from '@junk-journal/rules';
import {
  sampleCanvas,
  sampleDay,
  sampleJournal,
  samplePage,
  samplePhoto,
  sampleText,
} from '../src/testing/samples';
import { shownHolderIds } from './ledger';
import type { Phone } from './phone';
import type { World } from './world';

const PEN = { brush: 'pen', colour: '#000000', size: 4, opacity: 1, seed: 1 } as const;
const UNFILED = { name: '', tags: [], folderIds: [], useCount: 0, usedAt: null };

export const ACTION_WEIGHTS = {
  addText: 16,
  addInk: 8,
  addPhoto: 2,
  rewrite: 24,
  finishDraft: 5,
  transform: 6,
  deleteElement: 6,
  addPage: 4,
  repaper: 1,
  movePage: 5,
  deletePage: 3,
  addJournal: 2,
  deleteJournal: 1,
  restore: 3,
  openDay: 4,
  favourite: 2,
  saveScrap: 1,
  deleteScrap: 1,
};

/** What a user can do, given only what this phone shows. An action with nothing to act on gives nothing. */
export async function actionsOn(phone: Phone, world: World) {
  const { dice } = world;
  const { launch } = phone;
  const { store, account } = launch;
  const { tables } = store.snapshot;
  const journals = liveRecords(tables.journal);
  const pages = journals.flatMap((each) => livePagesOf(each, tables.page));
  // Phones favour the same few pages, so that they collide.
  const favoured = <Item extends { id: string }>(items: Item[]) =>
    dice.pick(items.filter(({ id }) => dice.chance(0.05) || tables.page.get(id)?.elementCount)) ??
    dice.pick(items);
  const page = favoured(pages);
  const journal = dice.pick(journals.filter(({ isDaily }) => !isDaily));
  const holderId = dice.chance(0.9) ? page?.id : dice.pick(shownHolderIds(store));
  const element = dice.pick(holderId ? await store.readElements(holderId) : []);
  const scrap = dice.pick(liveRecords(tables.scrap));
  launch.draft ??= element;

  const words = () => `text ${world.nextNumber()}`;
  const point = (): StrokePoint => [world.nextNumber(), 0, 0.5];
  const anchorIn = (order: string[]) => anchorAfter(dice.pick(order));

  function newPageIn({ id, pageOrder }: Journal): Edit[] {
    const added = samplePage(id, dice.id());
    const content = dice.chance(0.7) ? [adding('element', sampleText(added.id, words(), dice.id()))] : [];
    return [addingPage(added, anchorIn(pageOrder)), ...content];
  }

  function rewritten(target: PageElement | undefined): Edit[] | undefined {
    if (target?.kind === 'text')
      return [changing('element', target, { payload: { ...target.payload, text: words() } })];
    if (target?.kind !== 'stroke') return undefined;
    return [
      changing('element', target, {
        payload: { ...target.payload, points: [...target.payload.points, point()] },
      }),
    ];
  }

  return {
    addText: () => page && [adding('element', sampleText(page.id, words(), dice.id()))],
    addInk() {
      const payload = { ...PEN, points: [point()], breaks: [] };
      return (
        page && [
          adding('element', freshElement({ kind: 'stroke', payload }, { id: dice.id(), pageId: page.id })),
        ]
      );
    },
    async addPhoto() {
      const colour = `#${world.nextNumber().toString(16).padStart(6, '0')}`;
      const key = await store.pictures
        .keep(await sampleCanvas(colour).png().toBuffer())
        .catch(() => undefined);
      return page && key ? [adding('element', samplePhoto(page.id, key, dice.id()))] : undefined;
    },
    rewrite: () => rewritten(element),
    finishDraft() {
      const { draft } = launch;
      launch.draft = undefined;
      return rewritten(draft);
    },
    transform() {
      const fields = dice.pick([
        { x: dice.between(0, 1000) },
        { z: dice.between(0, 9) },
        { ticks: [`${dice.between(0, 3)}`] },
      ]);
      return element && [changing('element', element, fields ?? {})];
    },
    deleteElement: () => element && [removing('element', element)],
    addPage: () => journal && newPageIn(journal),
    repaper: () =>
      page && [
        changing('page', page, { background: { ...page.background, spacing: dice.between(12, 240) } }),
      ],
    movePage() {
      if (!page || page.date || !journal) return undefined;
      const order = tables.journal.get(page.journalId)?.pageOrder ?? [];
      const from = { journalId: page.journalId, anchor: anchorAfter(order[order.indexOf(page.id) - 1]) };
      return [moving(page.id, from, { journalId: journal.id, anchor: anchorIn(journal.pageOrder) })];
    },
    deletePage: () => page && [removing('page', page)],
    addJournal() {
      const added = sampleJournal(account.id, dice.id());
      return [adding('journal', added), ...newPageIn(added)];
    },
    deleteJournal: () => journal && [removing('journal', journal)],
    restore: () =>
      dice.pick([
        ...[...tables.journal.values()].flatMap((each) =>
          each.deletedAt ? [[adding('journal', each)]] : [],
        ),
        ...[...tables.page.values()].flatMap((each) => (each.deletedAt ? [[adding('page', each)]] : [])),
      ]),
    openDay() {
      const { pageId, edits } = sampleDay(account.id, phone.now().toISOString().slice(0, 10));
      const prompt = { ...sampleText(pageId, 'A prompt', derivedId('prompt', pageId)), seeded: true };
      const isNew = !tables.journal.get(dailyJournalId(account.id))?.pageOrder.includes(pageId);
      return isNew ? [...edits, ensuring('element', prompt)] : edits;
    },
    favourite() {
      const targetId = derivedId('asset', `${dice.between(1, 2)}`);
      const id = favouriteId(account.id, targetId);
      const known = tables.favourite.get(id);
      if (known && !known.deletedAt) {
        return [
          dice.chance(0.5) ? removing('favourite', known) : changing('favourite', known, { tags: [words()] }),
        ];
      }
      return [
        adding('favourite', {
          ...freshTracking(id),
          ...UNFILED,
          userId: account.id,
          targetType: 'asset',
          targetId,
        }),
      ];
    },
    saveScrap() {
      const id = dice.id();
      return [
        adding('scrap', {
          ...freshTracking(id),
          ...UNFILED,
          ...NO_CONTENT,
          ownerId: account.id,
          kind: 'component',
          pictures: [],
        }),
        adding('element', sampleText(id, words(), dice.id())),
      ];
    },
    deleteScrap: () => scrap && [removing('scrap', scrap)],
  } satisfies Record<keyof typeof ACTION_WEIGHTS, () => Edit[] | undefined | Promise<Edit[] | undefined>>;
}
