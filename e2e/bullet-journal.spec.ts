import { randomUUID } from 'node:crypto';
import { elementsFromTemplate, removing } from '@junk-journal/rules';
import { openEditor, pagePoints, savedElements, tapPage } from './support/editor';
import { button, expect, openTab, test } from './support/fixtures';
import { pagesOnServer } from './support/journal-view';
import { blankPages, journalOf } from './support/journals';
import { tapAll } from './support/panels';
import { designOf, dialog, tile } from './support/templates';

const tag = '@templates';

/** A journal of one page, made from a template for February 2028. */
async function seedTemplate(account, slug) {
  const [template] = designOf(slug).content.pages;
  const dating = { date: '2028-02-01', locale: 'en-GB', weekStart: 1 };
  const elements = elementsFromTemplate(template, randomUUID(), dating);
  const { edits, pageIds } = journalOf(account.user.id, 'Bujo', [
    { background: template.background, elements },
  ]);
  await account.seed(edits);
  return { pageId: pageIds[0], elements };
}

test('a tap on a day of the month calendar writes in that day', { tag }, async ({ account, device }) => {
  const { pageId, elements } = await seedTemplate(account, 'month-calendar');
  const page = await device();
  await openEditor(page, pageId);
  const entry = page.getByTestId('text-entry');
  const month = elements.find(({ payload }) => payload.grid?.calendar === 'month');
  const [across, down] = [month.payload.width / 7, month.payload.height / 5];

  await tapPage(page, month.x, month.y);
  await entry.fill('Dentist');
  await tapPage(page, month.x + 2 * across, month.y - down);
  await expect(entry).toHaveValue('');
  await tapPage(page, month.x, month.y + down / 2 - 12);
  await expect(entry).toHaveValue('Dentist');
  await entry.fill('Dentist at ten');
  await button(page, 'Finish').tap();

  const added = async () => (await savedElements(account, pageId)).slice(elements.length);
  await expect.poll(added).toMatchObject([{ payload: { text: 'Dentist at ten' } }]);
  const [{ x, y, payload }] = await added();
  expect(Math.abs(x - month.x) + payload.width / 2).toBeLessThan(across / 2);
  expect(Math.abs(y - month.y) + payload.height / 2).toBeLessThan(down / 2);
});

test(
  'a page imported into a journal that the server refused follows it once there is room',
  { tag },
  async ({ account, device }) => {
    const page = await device();
    await page.goto('/library');
    await expect(button(page, 'Sync: Saved')).toBeVisible();
    await page.route('**/api/**', (route) => route.abort());
    await button(page, 'New journal').first().tap();
    await page.getByLabel('Title').fill('Garden');
    await button(page.getByRole('dialog'), /^(Save|Create)/).tap();
    const others = ['One', 'Two', 'Three'].map((title) => journalOf(account.user.id, title, blankPages(1)));
    await account.seed(others.flatMap(({ edits }) => edits));
    await page.unroute('**/api/**');

    const { title, content } = designOf('herbarium');
    await openTab(page, 'Collection');
    await page.getByLabel('Search the Collection').fill(title);
    await tile(page, title).tap();
    await tapAll(page, 'Import', /^Garden/, 'Import here');
    await expect(page).toHaveURL(/journal/);
    const journalId = page.url().split('/').at(-1);
    const journals = async () => (await account.onServer()).snapshot.tables.journal;
    expect((await journals()).has(journalId)).toBe(false);

    await account.seed([removing('journal', (await journals()).get(others[0].id))]);
    await page.reload();
    await expect.poll(async () => (await journals()).has(journalId)).toBe(true);
    await expect
      .poll(async () =>
        (await pagesOnServer(account, journalId)).flatMap(({ elementCount }) => elementCount || []),
      )
      .toEqual([content.pages[0].elements.length]);
  },
);

test(
  'somebody with no journal makes one on the way to importing a page',
  { tag },
  async ({ account, device }) => {
    const page = await device();
    await page.goto(`/template/${designOf('habit-tracker').id}`);
    await tapAll(page, 'Import', 'New journal');
    await page.getByLabel('Title').fill('Habits');
    await button(dialog(page, 'New journal'), 'Save').tap();
    await tapAll(page, /^Habits/, 'Import here');
    await expect(page).toHaveURL(/journal/);
    expect(await pagesOnServer(account, page.url().split('/').at(-1))).toHaveLength(1);
  },
);

test('a fingertip ticks a day of the habit tracker without zooming', { tag }, async ({ account, device }) => {
  const { pageId, elements } = await seedTemplate(account, 'habit-tracker');
  const page = await device();
  await openEditor(page, pageId);
  const days = elements.find(({ payload }) => payload.grid?.mark);
  const { x, y } = (await pagePoints(page))(days.x, days.y);
  const ticked = async () =>
    (await savedElements(account, pageId)).flatMap(({ ticks }) =>
      ticks.map((cell) => days.payload.grid.labels[cell]),
    );

  await page.touchscreen.tap(x - 11, y - 11);
  await expect.poll(ticked).toEqual(['17']);
  await page.touchscreen.tap(x + 11, y + 11);
  await expect.poll(ticked).toEqual([]);
});

test(
  'a template’s tile is painted once, and shown from storage at the next launch',
  { tag },
  async ({ device }) => {
    const page = await device();
    await page.clock.setSystemTime('2026-03-10T12:00:00Z');
    await page.goto('/collection');
    const picture = page.getByTestId('template-page').first().locator('img');
    await expect(picture).toBeVisible();

    // The painter never arrives.
    await page.route('**/*.wasm', () => undefined);
    await page.reload();
    await expect(picture).toBeVisible();
  },
);
