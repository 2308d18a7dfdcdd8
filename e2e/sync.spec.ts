import { LIMITS } from '@junk-journal/records';
import { changing } from '@junk-journal/rules';
import { openEditor, savedElements, seedPage, tapPage, words } from './support/editor';
import { button, expect, test } from './support/fixtures';

const sign = (page, state) => button(page, `Sync: ${state}`);

/** Done leaves the editor. */
async function addText(page, text) {
  await button(page, 'Text').tap();
  await page.getByTestId('text-entry').fill(text);
  await button(page, 'Done').last().tap();
  await expect(page.getByTestId('text-entry')).toBeHidden();
}

const wordsOnServer = async (account, pageId) =>
  (await savedElements(account, pageId)).map(({ payload }) => payload.text).sort();

async function expectLayers(page, pageId, ...texts) {
  await openEditor(page, pageId);
  await button(page, 'Layers').tap();
  await expect(page.getByTestId('layer-row')).toHaveCount(texts.length);
  for (const text of texts)
    await expect(page.getByTestId('layer-row').filter({ hasText: text })).toBeVisible();
}

test(
  'check 8: text added offline reaches a second device',
  { tag: ['@acceptance', '@sync'] },
  async ({ account, device }) => {
    const { pageId } = await seedPage(account);
    const page = await device();
    await openEditor(page, pageId);
    await expect(sign(page, 'Saved')).toBeVisible();

    await page.context().setOffline(true);
    await addText(page, 'Written in a tunnel');
    await expect(sign(page, 'Offline')).toBeVisible();
    expect(await wordsOnServer(account, pageId)).toEqual([]);
    await page.context().setOffline(false);
    await expect(sign(page, 'Saved')).toBeVisible();

    const second = await device();
    await expectLayers(second, pageId, 'Written in a tunnel');
  },
);

test(
  'two devices rewrite one text, and both versions stay',
  { tag: '@sync' },
  async ({ account, device }) => {
    const {
      pageId,
      elements: [text],
    } = await seedPage(account, [words('First draft')]);
    const page = await device();
    await openEditor(page, pageId);
    await page.context().setOffline(true);
    await expect(async () => {
      await tapPage(page, text.x, text.y);
      await expect(page.getByTestId('text-entry')).toBeVisible({ timeout: 2000 });
    }).toPass();
    await page.getByTestId('text-entry').fill('From the train');
    await button(page, 'Done').last().tap();
    await account.seed([changing('element', text, { payload: { ...text.payload, text: 'From the sofa' } })]);

    await page.context().setOffline(false);
    await expect(page.getByText('both versions were kept')).toBeVisible();
    expect(await wordsOnServer(account, pageId)).toEqual(['From the sofa', 'From the train']);
  },
);

test('two tabs that cannot reach the server lose nothing', { tag: '@sync' }, async ({ account, device }) => {
  const { pageId } = await seedPage(account);
  const first = await device();
  await openEditor(first, pageId);
  const second = await first.context().newPage();
  await openEditor(second, pageId);

  await account.failWith('500', '/api/sync');
  await addText(first, 'In one tab');
  await addText(second, 'In the other');
  await expectLayers(first, pageId, 'In one tab', 'In the other');
  await first.close();
  await account.failWith(null);
  await second.reload();
  await expect.poll(() => wordsOnServer(account, pageId)).toEqual(['In one tab', 'In the other']);
});

test(
  'a journal over the limit waits in Not synced until there is room',
  { tag: '@sync' },
  async ({ account, device }) => {
    const page = await device();
    await page.goto('/library');
    await expect(sign(page, 'Saved')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, 'New journal').first().tap();
    await page.getByLabel('Title').fill('One too many');
    await button(page, /^(Create|Save)/)
      .last()
      .tap();
    for (let made = 0; made < LIMITS.freeJournals; made++) await seedPage(account);

    await page.context().setOffline(false);
    await sign(page, 'Not synced').tap();
    await expect(page.getByTestId('not-synced-item')).toContainText([
      'The journal “One too many”The free plan holds 3 journals',
    ]);
    await expect(button(page, 'Get Premium')).toBeVisible();
    await button(page, 'Discard').tap();
    await button(page, 'Cancel').tap();

    await account.makePremium();
    await expect(page.getByTestId('not-synced-item')).toBeHidden();
    const titles = async () =>
      [...(await account.onServer()).snapshot.tables.journal.values()].map(({ title }) => title);
    await expect.poll(titles).toContain('One too many');
  },
);

test('a failed write is shown, and nothing is saved over', { tag: '@sync' }, async ({ account, device }) => {
  const { pageId } = await seedPage(account, [words('Old words', {}, { y: 200 })]);
  const page = await device();
  await openEditor(page, pageId);
  await expect(sign(page, 'Saved')).toBeVisible();
  await account.failWith('500', '/api/sync');
  await page.evaluate(() => {
    const { prototype } = globalThis.IDBObjectStore;
    const { put } = prototype;
    globalThis.freeSpace = () => Object.assign(prototype, { put });
    prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await addText(page, 'New words');
  const banner = page.getByRole('alert').filter({ hasText: 'could not save' });
  await expect(banner).toBeVisible();

  // In one step, or the next sync pass could save first and take the button away.
  await button(page, 'Save again').evaluate((saveAgain) => {
    globalThis.freeSpace();
    saveAgain.click();
  });
  await expect(banner).toBeHidden();
  await expectLayers(page, pageId, 'Old words', 'New words');
});
