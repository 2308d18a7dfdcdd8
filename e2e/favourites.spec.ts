import { randomUUID } from 'node:crypto';
import { LIMITS } from '@junk-journal/records';
import { adding, addingPage, freshDayPage, freshElement, removing } from '@junk-journal/rules';
import { history } from './support/days';
import {
  editorReady,
  expectColour,
  picture,
  savedElements,
  seedPage,
  shape,
  tapPage,
  uploadPicture,
  words,
} from './support/editor';
import { button, expect, openTab, test } from './support/fixtures';
import {
  blankTiles,
  catalogueOf,
  choose,
  componentEdits,
  hearting,
  hold,
  liveOnServer,
  openAt,
  openBrowser,
  painterArrival,
  sheet,
  shelvedNames,
  tile,
  tileNames,
  tiles,
  toast,
  TODAY,
  todaysPageId,
} from './support/library';

const tag = '@library';
const GREEN_SQUARE = '<rect width="100" height="100" fill="#22aa55"/>';
const sticker = ({ id }, fields) => ({
  ...picture({ assetId: id, width: 300, height: 80 }, fields),
  kind: 'sticker',
});
const send = (page, name) => button(page, `Add ${name} to today’s page`).tap();

test(
  'hearts made offline reach another device, where each shows and inserts offline with no cache',
  { tag },
  async ({ account, device }) => {
    const {
      served: [asset],
    } = await catalogueOf(account);
    const imageKey = await uploadPicture(account, GREEN_SQUARE);
    const { pageId } = await seedPage(account, [
      sticker(asset, { y: 150 }),
      picture({ imageKey }, { y: 500 }),
      shape({ fill: '#3355cc' }, { y: 900 }),
    ]);
    const first = await openAt(device, `/page/${pageId}`);
    const browser = await openBrowser(first);
    await browser.getByRole('textbox').fill(asset.name);
    await expect(tile(first, asset.name)).toBeVisible();
    await button(first, 'Close').tap();
    await expectColour(first, 540, 500, '#22aa55');
    await first.context().setOffline(true);

    const favourite = first.getByRole('switch', { name: 'Favourite', exact: true });
    for (const y of [150, 500, 900]) {
      await tapPage(first, 540, y);
      await expect(favourite).not.toBeChecked();
      await favourite.tap();
      await expect(favourite).toBeChecked();
    }
    await favourite.tap();
    await expect(favourite).not.toBeChecked();
    await button(toast(first), 'Undo').tap();
    await expect(favourite).toBeChecked();
    await first.context().setOffline(false);
    await expect.poll(() => liveOnServer(account, 'scrap')).toHaveLength(2);

    const second = await openAt(device, '/daily');
    await painterArrival(second);
    await expect
      .poll(() => shelvedNames(second, account))
      .toEqual(expect.arrayContaining([imageKey, `asset-${asset.id}`]));
    await (await second.context().newCDPSession(second)).send('Network.clearBrowserCache');
    await second.context().setOffline(true);
    await openTab(second, 'Favourites');
    await expect(tiles(second)).toHaveCount(3);
    await expect.poll(() => blankTiles(second)).toBe(0);
    for (const name of ['Picture', asset.name, 'Rectangle']) await send(second, name);
    await button(toast(second), 'Open').tap();
    await editorReady(second);
    await expectColour(second, 380, 560, '#22aa55');

    await second.context().setOffline(false);
    await expect
      .poll(() => savedElements(account, todaysPageId(account)))
      .toMatchObject([
        { payload: { imageKey } },
        { payload: { assetId: asset.id } },
        { payload: { fill: '#3355cc' } },
      ]);
  },
);

test(
  'a photo, tape and caption kept as one item outlive their page, and insert offline in their layout',
  { tag },
  async ({ account, device }) => {
    const {
      served: [tape],
    } = await catalogueOf(account);
    const imageKey = await uploadPicture(account, GREEN_SQUARE);
    const source = await seedPage(account, [
      picture({ imageKey }, { x: 400, y: 400 }),
      sticker(tape, { x: 420, y: 200, rotation: 350 }),
      words('Lisbon', {}, { x: 400, y: 680 }),
    ]);
    const target = await seedPage(account);
    const page = await openAt(device, `/page/${source.pageId}`);
    await editorReady(page);
    await page.keyboard.press('Control+a');
    await button(page, 'Keep as component').tap();
    await page.getByLabel('Name', { exact: true }).fill('Holiday corner');
    await button(page, 'Save').tap();
    await expect.poll(() => liveOnServer(account, 'scrap')).toMatchObject([{ elementCount: 3 }]);
    await account.seed([
      removing('page', (await account.onServer()).snapshot.tables.page.get(source.pageId)),
    ]);

    const other = await openAt(device, `/page/${target.pageId}`);
    await painterArrival(other);
    await expect
      .poll(() => shelvedNames(other, account))
      .toEqual(expect.arrayContaining([imageKey, `asset-${tape.id}`]));
    await other.context().setOffline(true);
    await openTab(await openBrowser(other), 'Favourites');
    await tile(other, 'Holiday corner').tap();
    await expectColour(other, 540, 680, '#22aa55');

    await openBrowser(other);
    await hold(other, tile(other, 'Holiday corner'), sheet(other, 'Holiday corner'));
    await button(other, 'Remove from Favourites').tap();
    await other.context().setOffline(false);
    await expect.poll(() => liveOnServer(account, 'scrap')).toEqual([]);
    const layoutOf = (elements) =>
      elements.map(({ x, y, rotation, payload }) => ({
        x: Math.round(x - elements[0].x),
        y: Math.round(y - elements[0].y),
        rotation,
        payload,
      }));
    expect(layoutOf(await savedElements(account, target.pageId))).toEqual(layoutOf(source.elements));
  },
);

test('folders, names, tags, search, sorting and selecting several', { tag }, async ({ account, device }) => {
  const on = (day) => `2027-01-0${day}T09:00:00.000Z`;
  await account.seed([
    ...componentEdits(account, { name: 'Birch', createdAt: on(3) }),
    ...componentEdits(account, { name: 'Alder', createdAt: on(1) }),
    ...componentEdits(account, { name: 'Cedar', createdAt: on(2), useCount: 5 }),
  ]);
  const page = await openAt(device, '/favourites');
  const shows = (...names) => expect.poll(() => tileNames(page)).toEqual(names);
  const nameFolder = async (name, confirm) => {
    await page.getByLabel('Folder name').fill(name);
    await button(page.getByRole('alertdialog'), confirm).tap();
  };
  await shows('Birch', 'Cedar', 'Alder');
  await button(page, /^Sort/).tap();
  await button(page, 'Most used').tap();
  await shows('Cedar', 'Birch', 'Alder');
  await button(page, /^Sort/).tap();
  await button(page, 'Name').tap();
  await shows('Alder', 'Birch', 'Cedar');

  await tile(page, 'Alder').tap();
  await button(page, 'Name and tags').tap();
  await page.getByLabel('Name', { exact: true }).fill('Elm <b>');
  await page.getByLabel('Tags', { exact: true }).fill('x'.repeat(LIMITS.tagLength + 1));
  await button(page, 'Save').tap();
  await expect(page.getByText(`Keep each tag to ${LIMITS.tagLength} characters`)).toBeVisible();
  await page.getByLabel('Tags', { exact: true }).fill('Café, #tickets');
  await button(page, 'Save').tap();
  await button(page, 'New folder').tap();
  await nameFolder('Spring', 'Create');
  await button(page, 'Close').tap();
  await page.getByLabel('Search favourites').fill('CAFES ticket');
  await shows('Elm <b>');
  await button(page, 'Clear search').tap();

  await hold(page, tile(page, 'Birch'), page.getByText('1 selected'));
  await tile(page, 'Elm <b>').tap();
  await button(page, 'File in folders').tap();
  await button(page, 'New folder').tap();
  await nameFolder(' spring ', 'Create');
  await expect(page.getByText('You already have a folder with that name')).toBeVisible();
  await nameFolder('Trips', 'Create');
  await button(page, 'Done').tap();
  await choose(page, 'Trips');
  await shows('Birch', 'Elm <b>');
  await choose(page, 'Spring');
  await shows('Elm <b>');

  await button(page, 'Folders').tap();
  await button(page, 'Rename Trips').tap();
  await nameFolder('Journeys', 'Rename');
  await button(page, 'Move Journeys up').tap();
  await button(page, 'Delete Spring').tap();
  await button(toast(page), 'Undo').tap();
  await expect(page.getByTestId('folder-row')).toHaveText([/^Journeys/, /^Spring/]);
  await button(page, 'Delete Spring').tap();
  await button(page, 'Close').tap();
  await shows('Birch', 'Cedar', 'Elm <b>');

  await page.getByRole('switch', { name: 'Select' }).tap();
  await button(page, 'Select all').tap();
  await button(page, 'Remove').tap();
  await expect(page.getByText('Start your stash')).toBeVisible();
  await button(toast(page), 'Undo').tap();
  await shows('Birch', 'Cedar', 'Elm <b>');

  await expect.poll(() => liveOnServer(account, 'folder')).toMatchObject([{ name: 'Journeys' }]);
  const other = await openAt(device, '/favourites');
  await choose(other, 'Journeys');
  await expect.poll(() => tileNames(other)).toEqual(['Birch', 'Elm <b>']);
});

test(
  'items sent one after another stay put in the list, and lie apart on the page',
  { tag },
  async ({ account, device }) => {
    const names = ['Alder', 'Birch', 'Cedar'];
    await account.seed(
      names.flatMap((name, at) =>
        componentEdits(account, { name, createdAt: `2027-01-0${3 - at}T09:00:00.000Z` }),
      ),
    );
    const page = await openAt(device, '/favourites');
    for (const name of ['Birch', 'Cedar']) await send(page, name);
    await expect.poll(() => savedElements(account, todaysPageId(account))).toHaveLength(2);
    const [first, second] = await savedElements(account, todaysPageId(account));
    expect(Math.abs(first.x - second.x) >= 240 || Math.abs(first.y - second.y) >= 180).toBe(true);
    expect(await tileNames(page)).toEqual(names);

    // Escape is the browser's Back key.
    await hold(page, tile(page, 'Alder'), page.getByText('1 selected'));
    await page.keyboard.press('Escape');
    await expect(button(page, 'Add pictures')).toBeVisible();

    await openTab(page, 'Daily');
    await openTab(page, 'Favourites');
    await expect.poll(() => tileNames(page)).toEqual(['Cedar', 'Birch', 'Alder']);
  },
);

test('today’s page takes an item only if all of it fits', { tag }, async ({ account, device }) => {
  const today = freshDayPage(account.user.id, TODAY, []);
  const filler = Array.from({ length: LIMITS.elementsPerPage - 1 }, (_, z) =>
    freshElement(shape(), { id: randomUUID(), pageId: today.id, z }),
  );
  await account.seed([
    ...history(account.user.id, [TODAY]),
    addingPage(today, 'date'),
    ...filler.map((element) => adding('element', element)),
    ...componentEdits(account, { name: 'Pair' }, [shape(), shape()]),
    ...componentEdits(account, { name: 'Single' }),
  ]);
  const page = await openAt(device, '/favourites');
  await send(page, 'Pair');
  await expect(toast(page)).toContainText('room for only 1 more element');
  await send(page, 'Single');
  await expect(toast(page)).toContainText('Added to today’s page');
  await send(page, 'Single');
  await expect(toast(page)).toContainText('is full');
  await expect
    .poll(async () => (await liveOnServer(account, 'scrap')).map(({ useCount }) => useCount).sort())
    .toEqual([0, 1]);
  expect(await savedElements(account, today.id)).toHaveLength(LIMITS.elementsPerPage);
});

test(
  'a library of 1,000 items draws only those in view, and in the editor today’s scraps lead',
  { tag },
  async ({ account, device }) => {
    const {
      starters: [asset],
    } = await catalogueOf(account);
    const { pageId } = await seedPage(account);
    const earlier = { createdAt: '2026-12-01T09:00:00.000Z' };
    await account.seed([
      ...Array.from({ length: 998 }, (_, at) =>
        componentEdits(account, { name: `Piece ${at}`, ...earlier }),
      ).flat(),
      ...componentEdits(account, { name: 'This morning', createdAt: `${TODAY}T08:00:00.000Z` }),
      hearting(account, asset, { ...earlier, usedAt: `${TODAY}T11:00:00.000Z` }),
    ]);
    const page = await openAt(device, `/page/${pageId}`);
    await openTab(await openBrowser(page), 'Favourites');
    await expect.poll(async () => (await tileNames(page)).slice(0, 2)).toEqual(['This morning', asset.name]);
    expect(await tiles(page).count()).toBeLessThan(50);
    await page.getByLabel('Search favourites').fill('piece 997');
    await expect.poll(() => tileNames(page)).toEqual(['Piece 997']);
  },
);

test(
  'a long library keeps its place, and its few tiles, under another screen',
  { tag },
  async ({ account, device }) => {
    await account.seed(
      Array.from({ length: 120 }, (_, at) => componentEdits(account, { name: `Piece ${at}` })).flat(),
    );
    const page = await openAt(device, '/favourites');
    await expect(tiles(page).first()).toBeVisible();
    const [first] = await tileNames(page);
    await page.getByTestId('tile-grid').hover();
    await page.mouse.wheel(0, 2000);
    await expect(tile(page, first)).toBeHidden();
    const middle = (await tileNames(page))[15];
    await expect(tile(page, middle)).toBeInViewport();

    await button(page, 'Settings').click();
    await expect(tile(page, middle)).toBeHidden();
    expect(await tiles(page).count()).toBeLessThan(50);
    await button(page, 'Back').tap();
    await expect(tile(page, middle)).toBeInViewport();
  },
);
