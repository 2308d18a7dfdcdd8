import { addingPages } from '@junk-journal/rules';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { filledDay, history } from './support/days';
import { button, expect, test } from './support/fixtures';
import {
  cell,
  choose,
  dragPage,
  expectOnServer,
  expectOrder,
  expectPaywallAndReturn,
  gridOrder,
  marker,
  openJournal,
  pagesOnServer,
  selectPages,
  showMode,
  undo,
} from './support/journal-view';
import { blankPages, journalOf, markedPage, numberedPages, paperColourOf } from './support/journals';
import { fingersOn } from './support/touch';

const inSheet = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const type = (page, name, value) => page.getByRole('textbox', { name, exact: true }).fill(String(value));

async function addPhotoPages(page, colours) {
  const files = colours.map(async (background) => ({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await sharp({ create: { width: 400, height: 300, channels: 3, background } })
      .png()
      .toBuffer(),
  }));
  await button(page, 'Add page').tap();
  await showMode(page, 'Photos');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Choose photos/).tap(),
  ]);
  await chooser.setFiles(await Promise.all(files));
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** A thumbnail's pixels, coarsely: enough to tell one letter or photo from another. */
async function pictureOf(page, pageId) {
  const image = cell(page, pageId).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  return image.evaluate((source) => {
    const context = new OffscreenCanvas(9, 12).getContext('2d');
    context.drawImage(source, 0, 0, 9, 12);
    return [...context.getImageData(0, 0, 9, 12).data].join();
  });
}

test(
  'pages are added offline at any place, from any source, and marked',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, id, pageIds } = await openJournal({ account, device }, numberedPages(3));
    await expect(button(page, 'Page 1').locator('img')).toBeVisible();
    await page.context().setOffline(true);
    const landing = page.getByTestId('landing');

    await button(page, 'Options for Page 2').tap();
    await button(page, 'Add page after').tap();
    await type(page, 'How many', 2);
    await expect(landing).toContainText('New pages 3–4Between pages 2 and 3');
    await inSheet(page, 'Add 2 pages').tap();
    await expect(marker(page)).toHaveText('3–4 of 5');
    await expect(button(page, 'Page 3, new')).toBeInViewport();

    await button(page, 'Turn forward').tap();
    await button(page, 'Add a page here').tap();
    await showMode(page, 'Spread');
    await expect(landing).toContainText('New pages 6–8');
    await inSheet(page, 'Add 3 pages').tap();
    await expect(page.getByText('8 of 30 pages')).toBeVisible();
    await undo(page);
    await expect(page.getByText('5 of 30 pages')).toBeVisible();

    await showMode(page, 'Grid');
    await button(page, 'Add page').tap();
    await choose(page, 'Start');
    await showMode(page, 'Duplicate');
    await type(page, 'Page to copy', 5);
    await inSheet(page, 'Add page').tap();
    await expect(button(page, 'Page 1, new')).toBeVisible();
    await addPhotoPages(page, ['#d00', '#00d']);
    await expect(button(page, 'Page 8, new')).toBeInViewport();

    const order = await gridOrder(page);
    expect([order[1], order[2], order[5]]).toEqual(pageIds);
    await page.context().setOffline(false);
    await expectOnServer(account, id, order);
    const saved = await pagesOnServer(account, id);
    expect(saved.map(({ background }) => background.colour)).toEqual(
      [2, 0, 1, 1, 1, 2, 2, 2].map(paperColourOf),
    );
    expect(saved.map(({ elementCount }) => elementCount)).toEqual([1, 1, 1, 0, 0, 1, 1, 1]);
  },
);

test(
  'at the free limit every way of adding opens the Paywall and adds nothing',
  { tag: '@pages' },
  async ({ account, device }) => {
    await account.seed([
      ...history(account.user.id, ['2026-03-01']),
      ...filledDay(account.user.id, '2026-03-01'),
    ]);
    const { page, id, pageIds } = await openJournal({ account, device }, blankPages(29), { mode: 'Grid' });

    await button(page, 'Add page').tap();
    await type(page, 'How many', 2);
    await inSheet(page, 'Add 2 pages').tap();
    await expectPaywallAndReturn(page);
    await type(page, 'How many', 1);
    await inSheet(page, 'Add page').tap();
    await expect(page.getByText('30 of 30 pages')).toBeVisible();
    await expect(button(page, 'Page 30, new')).toBeInViewport();
    const full = [...pageIds, (await gridOrder(page)).at(-1)];

    await button(page, 'Add page').tap();
    await expectPaywallAndReturn(page);
    await selectPages(page, [pageIds[28]]);
    await button(page, 'Duplicate').tap();
    await expectPaywallAndReturn(page);

    await page.goto('/library');
    await button(page, /^Daily \d/).tap();
    await button(page, 'Options for 1 March 2026').tap();
    await expect(button(page, 'Move to journal')).toBeHidden();
    await button(page, 'Copy to journal').tap();
    await button(page, 'Lisbon, 30 of 30 pages').tap();
    await expect(page).toHaveURL(/paywall/);
    await expectOnServer(account, id, full);
  },
);

test(
  'a page that an offline race put over the limit is marked as only on this device',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, id } = await openJournal({ account, device }, blankPages(29));
    await page.context().setOffline(true);
    await button(page, 'Add page').tap();
    await inSheet(page, 'Add page').tap();
    await account.seed(addingPages(id, 'end', blankPages(1), randomUUID));
    await page.context().setOffline(false);
    await expect(button(page, 'Page 31, new, Only on this device')).toBeVisible();
    expect(await pagesOnServer(account, id)).toHaveLength(30);
  },
);

test(
  'selected pages are duplicated, copied, moved, deleted and restored',
  { tag: '@pages' },
  async ({ account, device }) => {
    const porto = journalOf(account.user.id, 'Porto', blankPages(1));
    await account.seed(porto.edits);
    const { page, id, pageIds } = await openJournal({ account, device }, numberedPages(4), { mode: 'Grid' });
    const [a, b, c, d] = pageIds;
    const send = async (how) => {
      await button(page, 'More').tap();
      await button(page, how).tap();
      await button(page, /^Porto, /).tap();
    };

    await selectPages(page, [c, a]);
    await button(page, 'Duplicate').tap();
    await expect(button(page, 'Select all')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /^Page [45], new$/ })).toHaveCount(2);
    await undo(page);
    await expectOrder(page, pageIds);
    await send('Copy to journal');
    await expect
      .poll(async () => (await pagesOnServer(account, porto.id)).map(({ elementCount }) => elementCount))
      .toEqual([0, 1, 1]);
    await undo(page);
    await send('Move to journal');
    await expectOrder(page, [b, d]);
    await expectOnServer(account, porto.id, [...porto.pageIds, a, c]);
    await undo(page);
    await expectOrder(page, pageIds);

    await selectPages(page, []);
    await button(page, 'Select all').tap();
    await cell(page, a).tap();
    await button(page, 'Delete').tap();
    await expectOnServer(account, id, [a]);
    await page.goto('/bin');
    await button(page, 'Restore Page 4, Lisbon').tap();
    await button(page, 'Restore Page 2, Lisbon').first().tap();
    await expectOnServer(account, id, [a, b, d]);
  },
);

test(
  'an edited page keeps its own picture through an insertion, a reorder and a restart',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, pageIds } = await openJournal({ account, device }, ['A', 'B', 'C'].map(markedPage), {
      mode: 'Grid',
    });
    const [a, b, c] = pageIds;
    const pictures = () => Promise.all(pageIds.map((pageId) => pictureOf(page, pageId)));
    const before = await pictures();
    const fingers = await fingersOn(page);

    await cell(page, b).tap();
    await button(page, 'Draw').tap();
    const canvas = await page.getByTestId('page-canvas').boundingBox();
    await fingers.drag({ x: canvas.x + 60, y: canvas.y + 60 }, { x: canvas.x + 300, y: canvas.y + 90 });
    await button(page, 'Done').click();
    await button(page, 'Add page').tap();
    await choose(page, 'Before');
    await inSheet(page, 'Add page').tap();
    await expect.poll(() => gridOrder(page)).toHaveLength(4);
    const [, added] = await gridOrder(page);
    await dragPage(page, fingers, b, a);
    await expect.poll(() => pictureOf(page, b)).not.toBe(before[1]);
    const edited = await pictureOf(page, b);

    await page.reload();
    await expectOrder(page, [b, a, added, c]);
    expect(await pictures()).toEqual([before[0], edited, before[2]]);
  },
);

test(
  'a photo page is whole after a synced delete, an undo and a restart',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, id } = await openJournal({ account, device }, [], { mode: 'Grid' });
    await addPhotoPages(page, ['#d00']);
    const [pageId] = await gridOrder(page);
    const picture = await pictureOf(page, pageId);
    await expectOnServer(account, id, [pageId]);

    await selectPages(page, [pageId]);
    await button(page, 'Delete').tap();
    await expectOnServer(account, id, []);
    await undo(page);
    await expectOnServer(account, id, [pageId]);

    const restarted = await device();
    await restarted.goto(`/journal/${id}`);
    await showMode(restarted, 'Grid');
    await expect.poll(() => pictureOf(restarted, pageId)).toBe(picture);
  },
);
