import { PAGE_SIZE } from '@junk-journal/records';
import { history, runOfDays } from './support/days';
import { picture, savedElements, seedPage, shape } from './support/editor';
import { button, expect, openTab, test } from './support/fixtures';
import {
  blankTiles,
  catalogueOf,
  choose,
  componentEdits,
  heart,
  hold,
  liveOnServer,
  openAt,
  openBrowser,
  paywall,
  sheet,
  tile,
  tileNames,
  tiles,
  toast,
  TODAY,
} from './support/library';

const tag = '@library';
const search = (browser, text) => browser.getByRole('textbox', { name: /^Search/ }).fill(text);

test(
  'finds a sticker, previews it, inserts it at the centre and remembers its place',
  { tag },
  async ({ account, device }) => {
    const { pageId } = await seedPage(account);
    const { served } = await catalogueOf(account);
    const page = await openAt(device, `/page/${pageId}`);
    const browser = await openBrowser(page);
    await expect(browser.getByRole('tab')).toHaveText(['Stickers', 'Images', 'Shapes', 'Favourites']);

    for (const typed of ['BUTTERFLIES', 'bütterfly', 'buterfly']) {
      await search(browser, 'qqqqzz');
      await expect(browser.getByText('Nothing matches')).toBeVisible();
      await search(browser, typed);
      await expect.poll(async () => (await tileNames(browser))[0]).toMatch(/butterfl/i);
    }

    const ticket = served.find(({ category }) => category === 'tickets');
    await search(browser, ticket.name);
    await hold(page, tile(browser, ticket.name), sheet(page, ticket.name));
    await expect
      .poll(() =>
        sheet(page, ticket.name)
          .locator('img')
          .evaluate((image) => image.naturalWidth),
      )
      .toBe(ticket.width);
    await button(sheet(page, ticket.name), 'Close').tap();
    await tile(browser, ticket.name).tap();
    await expect(browser).toBeHidden();
    await expect
      .poll(() => savedElements(account, pageId))
      .toMatchObject([
        { kind: 'sticker', x: PAGE_SIZE.width / 2, y: PAGE_SIZE.height / 2, payload: { assetId: ticket.id } },
      ]);

    await openBrowser(page);
    await expect(browser.getByRole('textbox')).toHaveValue(ticket.name);
    await button(browser, 'Clear search').tap();
    await choose(browser, 'Recent');
    await expect.poll(() => tileNames(browser)).toEqual([ticket.name]);

    await button(browser, 'All categories').tap();
    await choose(sheet(page, 'All categories'), 'Doodles');
    await expect(browser.getByRole('radio', { name: 'Doodles', checked: true })).toBeInViewport();
    await expect.poll(async () => (await tileNames(browser))[0]).toMatch(/doodle/);

    await choose(browser, 'Washi tape');
    const tapes = served.filter(({ category }) => category === 'tape');
    await expect.poll(async () => (await tileNames(browser)).length).toBeGreaterThan(9);
    await browser.getByTestId('tile-grid').hover();
    await page.mouse.wheel(0, 100_000);
    await expect(tile(browser, tapes.at(-1).name)).toBeInViewport();
    await button(browser, 'Close').tap();
    await openBrowser(page);
    await expect(browser.getByRole('radio', { name: 'Washi tape' })).toBeChecked();
    await expect(tile(browser, tapes.at(-1).name)).toBeInViewport();
  },
);

test(
  'a heart unlocks nothing, Premium unlocks its stickers, and only a streak its rewards',
  { tag },
  async ({ account, device }) => {
    await account.seed(history(account.user.id, runOfDays(TODAY, 3)));
    const { pageId } = await seedPage(account);
    const {
      premium: [sticker],
      milestones,
    } = await catalogueOf(account);
    const [earned, unearned] = [milestones.find(({ milestone }) => milestone <= 3), milestones.at(-1)];
    const page = await openAt(device, `/page/${pageId}`);
    const browser = await openBrowser(page);

    await search(browser, sticker.name);
    await heart(browser, sticker.name).tap();
    for (const tab of ['Stickers', 'Favourites']) {
      await openTab(browser, tab);
      await tile(browser, `${sticker.name}, Premium`).tap();
      await expect(paywall(page)).toBeVisible();
      await button(page, 'Back').tap();
    }
    await expect.poll(() => liveOnServer(account, 'favourite')).toMatchObject([{ targetId: sticker.id }]);
    expect(await savedElements(account, pageId)).toEqual([]);

    await account.makePremium();
    await page.reload();
    await openBrowser(page);
    await search(browser, unearned.name);
    await tile(browser, `${unearned.name}, streak reward, locked`).tap();
    await expect(toast(page)).toContainText(`A streak of ${unearned.milestone} days`);
    await search(browser, earned.name);
    await tile(browser, earned.name).tap();
    await openTab(await openBrowser(page), 'Favourites');
    await tile(browser, sticker.name).tap();
    await expect
      .poll(() => savedElements(account, pageId))
      .toMatchObject([{ payload: { assetId: earned.id } }, { payload: { assetId: sticker.id } }]);
  },
);

test(
  'an image is inserted or fills the page, and a hearted shape keeps its colours',
  { tag },
  async ({ account, device }) => {
    const { pageId } = await seedPage(account, [shape()]);
    const {
      images: [first, second],
    } = await catalogueOf(account);
    const page = await openAt(device, `/page/${pageId}`);
    const browser = await openBrowser(page);
    await openTab(browser, 'Images');
    await search(browser, first.name);
    await tile(browser, first.name).tap();
    await openBrowser(page);
    await browser.getByRole('switch', { name: 'Fill page' }).tap();
    await tile(browser, first.name).tap();
    await search(await openBrowser(page), second.name);
    await tile(browser, second.name).tap();

    await openBrowser(page, 'Shape');
    await choose(browser, 'Sage');
    await heart(browser, 'Star').tap();
    await choose(browser, 'Sky');
    await expect(heart(browser, 'Star')).not.toBeChecked();
    await openTab(browser, 'Favourites');
    await tile(browser, 'Star').tap();

    await expect
      .poll(() => savedElements(account, pageId))
      .toMatchObject([
        { kind: 'image', locked: true, payload: { assetId: second.id, ...PAGE_SIZE } },
        { kind: 'shape' },
        { kind: 'image', locked: false, payload: { assetId: first.id } },
        { kind: 'shape', payload: { shapeType: 'star', fill: '#b5cdaa' } },
      ]);
  },
);

test(
  'without the server it shows what is on the device, and never a broken tile',
  { tag },
  async ({ account, device }) => {
    const { pageId } = await seedPage(account);
    const {
      starters: [starter],
      served: [kept, absent],
    } = await catalogueOf(account);
    const page = await openAt(device, `/page/${pageId}`);
    const browser = await openBrowser(page);
    await search(browser, kept.name);
    const download = page.waitForResponse((reply) => reply.url().endsWith(`/assets/${kept.id}/file`));
    await heart(browser, kept.name).tap();
    await (await download).finished();

    // The pictures fail first, as when a connection dies while the device still believes in it.
    await page.route('**/api/**', (route) => route.abort());
    await search(browser, 'flower');
    await expect(browser.getByText('Showing what is on this device')).toBeVisible();
    await expect(tiles(browser).first()).toBeVisible();
    await expect.poll(() => blankTiles(browser)).toBe(0);

    await page.reload();
    await openBrowser(page);
    await expect(browser.getByText('Showing what is on this device')).toBeVisible();
    for (const { name } of [kept, starter]) {
      await search(browser, name);
      await expect(tile(browser, name)).toBeVisible();
      await expect.poll(() => blankTiles(browser)).toBe(0);
    }
    await search(browser, absent.name);
    await expect(tile(browser, absent.name)).toBeHidden();

    await page.unroute('**/api/**');
    await button(browser, 'Try again').tap();
    await expect(tile(browser, absent.name)).toBeVisible();
  },
);

test(
  'late tiles look like loading, those that have gone stop loading, and Tab keeps to reading order',
  { tag },
  async ({ account, device }) => {
    const { pageId } = await seedPage(account);
    const page = await openAt(device, `/page/${pageId}`);
    const browser = await openBrowser(page);
    let letThrough;
    const gate = new Promise((resolve) => (letThrough = resolve));
    await page.route('**/api/assets/*/file*', (route) => gate.then(() => route.continue()));
    await choose(browser, 'Washi tape');
    await expect(browser.getByTestId('loading').first()).toBeVisible();
    const cancelling = page.waitForEvent('requestfailed', (request) => request.url().includes('size=thumb'));
    await choose(browser, 'Paper scraps');
    await cancelling;
    letThrough();
    await expect(browser.getByTestId('loading')).toHaveCount(0);

    await choose(browser, 'All');
    await browser.getByTestId('tile-grid').hover();
    for (const distance of [1500, -400]) {
      const before = await tileNames(browser);
      await page.mouse.wheel(0, distance);
      await expect.poll(() => tileNames(browser)).not.toEqual(before);
    }
    await tiles(browser).nth(10).focus();
    const places = [];
    for (let step = 0; step < 30; step++) {
      places.push(
        await page.locator(':focus').evaluate((face) => {
          const cell = face.parentElement.parentElement;
          return cell.offsetTop * 1000 + cell.offsetLeft;
        }),
      );
      await expect.poll(() => page.locator('div:has(> div > :focus) ~ div').count()).toBeGreaterThan(0);
      // The heart lies between one tile and the next.
      await page.keyboard.press('Tab');
      await page.keyboard.press('Tab');
    }
    expect(places).toEqual([...new Set(places)].sort((a, b) => a - b));
  },
);

test('a component is locked by a premium sticker in it', { tag }, async ({ account, device }) => {
  const {
    premium: [sticker],
  } = await catalogueOf(account);
  const contents = [shape(), { ...picture({ assetId: sticker.id }), kind: 'sticker' }];
  await account.seed(componentEdits(account, { name: 'Gilded corner' }, contents));
  const { pageId } = await seedPage(account);
  const page = await openAt(device, `/page/${pageId}`);
  await openTab(await openBrowser(page), 'Favourites');
  await tile(page, 'Gilded corner, Premium').tap();
  await expect(paywall(page)).toBeVisible();
  expect(await savedElements(account, pageId)).toEqual([]);

  await account.makePremium();
  await page.goto(`/page/${pageId}`);
  await openTab(await openBrowser(page), 'Favourites');
  await tile(page, 'Gilded corner').tap();
  await expect.poll(() => savedElements(account, pageId)).toHaveLength(2);
});
