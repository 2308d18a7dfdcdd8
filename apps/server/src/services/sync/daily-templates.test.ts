import { builtInTemplate, templateIdOf } from '@junk-journal/catalogue';
import { changing, dayElementsFrom, ensuring } from '@junk-journal/rules';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sampleDay } from '../../testing/samples';
import { startTestServer } from '../../testing/test-server';
import { syncInTurn, twoDevices } from '../../testing/two-devices';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const date = '2027-03-04';
const [LOG, REVIEW] = ['daily-log', 'month-in-review'].map(templateIdOf);
const pageOf = (id) => builtInTemplate(id).content.pages[0];

it.each([
  ['neither has written', '', '', LOG],
  ['the first has written', 'Rain', '', LOG],
  ['the second has written', '', 'Sun', REVIEW],
  ['both have written', 'Rain', 'Sun', LOG],
])(
  'leaves one template, its paper and all words on a day started from two, when %s',
  async (_, onA, onB, kept) => {
    const { account, a, b } = await twoDevices(server);
    const { pageId, edits } = sampleDay(account.user.id, date);
    for (const [{ store }, id, text] of [
      [a, LOG, onA],
      [b, REVIEW, onB],
    ]) {
      const elements = dayElementsFrom(id, pageOf(id), pageId, { date, locale: 'en-GB', weekStart: 1 });
      const page = { ...edits[1].after, background: pageOf(id).background };
      await store.commit([
        edits[0],
        ensuring('page', page, 'date'),
        ...elements.map((each) => ensuring('element', each)),
      ]);
      const prompt = elements.find(({ payload }) => payload.prompt);
      if (text) await store.commit([changing('element', prompt, { payload: { ...prompt.payload, text } })]);
    }
    await syncInTurn(a, b, a);

    for (const { store } of [a, b]) {
      const elements = await store.readElements(pageId);
      const words = elements.filter(({ seeded }) => !seeded).map(({ payload }) => payload.text);
      expect(words.sort()).toEqual([onA, onB].filter(Boolean));
      expect(elements.filter(({ startedFrom }) => startedFrom === kept)).toHaveLength(
        pageOf(kept).elements.length,
      );
      expect(elements.filter(({ startedFrom, seeded }) => seeded && startedFrom !== kept)).toEqual([]);
      expect(store.snapshot.tables.page.get(pageId)).toMatchObject({
        background: pageOf(kept).background,
        contentCount: words.length,
      });
    }
  },
);
