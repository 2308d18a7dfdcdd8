import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fetchCatalogue } from '@junk-journal/backend-client';
import { liveRecords } from '@junk-journal/device-store';
import { adding, addingScrap, dayPageId, freshElement, freshFavourite } from '@junk-journal/rules';
import sharp from 'sharp';
import { editorReady, shape } from './editor';
import { button, expect } from './fixtures';
import { centreOf, fingersOn } from './touch';

const drawn = (width, height, markup) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`,
    ),
  );

const file = async (name, picture) => ({
  name,
  mimeType: `image/${name.split('.')[1]}`,
  buffer: await picture.toBuffer(),
});

const PRINT = Array.from(
  { length: 11 },
  (_, line) => `<path d="M340 ${300 + line * 58}h${120 + ((line * 53) % 110)}m40 0H660"/>`,
);

/** A tilted receipt and its shadow on a grainy table that is lit from one corner. */
export const receiptPhoto = () =>
  file(
    'receipt.jpeg',
    drawn(
      1000,
      1300,
      `<linearGradient id="light" y2="1"><stop stop-color="#9a6f48"/><stop offset="1" stop-color="#75502f"/></linearGradient>
       <filter id="grain"><feTurbulence baseFrequency="0.01 0.3"/><feColorMatrix type="saturate" values="0"/></filter>
       <filter id="soft"><feGaussianBlur stdDeviation="9"/></filter>
       <rect width="1000" height="1300" fill="url(#light)"/><rect width="1000" height="1300" filter="url(#grain)" opacity="0.2"/>
       <g transform="rotate(-6 500 650)">
         <rect x="310" y="214" width="400" height="880" opacity="0.3" filter="url(#soft)"/>
         <rect x="300" y="200" width="400" height="880" fill="#f6f3ea"/>
         <g stroke="#6b5540" stroke-width="14" stroke-dasharray="18 5">${PRINT.join('')}</g>
       </g>`,
    ).jpeg(),
  );

const SHEET_COLOURS = ['#e2725b', '#f2c14e', '#5b8e7d', '#4d7ea8', '#9b6a9c', '#e58fa5'];

/** Six round stickers on a clear ground. */
export function stickerSheet() {
  const discs = SHEET_COLOURS.map(
    (fill, at) =>
      `<circle cx="${150 + (at % 3) * 300}" cy="${150 + Math.floor(at / 3) * 300}" r="110" fill="${fill}"/>`,
  );
  return file('sheet.png', drawn(900, 600, discs.join('')).png());
}

/** Red on the left and blue on the right. */
export const halvedPhoto = () =>
  file(
    'halves.png',
    drawn(
      800,
      600,
      '<rect width="400" height="600" fill="#c02020"/><rect x="400" width="400" height="600" fill="#2040c0"/>',
    ).png(),
  );

export async function chooseFiles(page, tap, files) {
  const choosing = page.waitForEvent('filechooser');
  await tap();
  await (await choosing).setFiles(await Promise.all(files));
}

export const addPictures = (page, ...files) =>
  chooseFiles(page, () => button(page, 'Add pictures').tap(), files);

/** A stored picture's size, and its colour at a place given in shares of that size. */
export async function pictureOnServer(account, imageKey) {
  await expect.poll(() => account.backend.downloadMedia(imageKey)).not.toBeNull();
  const bytes = await account.backend.downloadMedia(imageKey);
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const start = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 4;
    return [...data.subarray(start, start + 4)];
  };
  return { width: info.width, height: info.height, at };
}

const isStarter = ({ id }) =>
  existsSync(new URL(`../../apps/mobile/assets/starter/${id}.webp`, import.meta.url));

/** The assets whose names no other shares: those inside the app, and those that only the server has. */
export async function catalogueOf(account) {
  const { items } = await fetchCatalogue(account.backend.request);
  const named = items.filter(
    ({ id, name }) => !items.some((other) => other.id !== id && other.name === name),
  );
  const stickers = named.filter(({ type, milestone }) => type === 'sticker' && milestone === null);
  return {
    starters: stickers.filter(isStarter),
    served: stickers.filter((asset) => !isStarter(asset) && !asset.isPremium),
    premium: stickers.filter(({ isPremium }) => isPremium),
    images: named.filter(({ type, isPremium }) => type === 'image' && !isPremium),
    milestones: named.filter(({ milestone }) => milestone !== null),
  };
}

export const hearting = (account, asset, fields = {}) =>
  adding(
    'favourite',
    freshFavourite({ userId: account.user.id, targetType: 'asset', targetId: asset.id, asset, ...fields }),
  );

export function componentEdits(account, fields, contents = [shape()]) {
  const id = randomUUID();
  const elements = contents.map((content, z) => freshElement(content, { id, pageId: id, z }));
  return addingScrap({ id, ownerId: account.user.id, kind: 'component', ...fields }, elements);
}

export const liveOnServer = async (account, entity) =>
  liveRecords((await account.onServer()).snapshot.tables[entity]);

/** The browser's clock starts at this moment, so that no test straddles midnight. */
const NOON = new Date('2027-01-05T12:00:00Z');
export const TODAY = '2027-01-05';
export const todaysPageId = (account) => dayPageId(account.user.id, TODAY);

const fetched = new WeakMap();

export async function openAt(device, path, options) {
  const page = await device(options);
  fetched.set(page, []);
  page.on('requestfinished', (request) => fetched.get(page).push(request.url()));
  await page.clock.install({ time: NOON });
  await page.goto(path);
  return page;
}

export const tiles = (scope) => scope.getByTestId('tile');
export const tile = (scope, name) => tiles(scope).and(scope.getByLabel(name, { exact: true }));
export const heart = (scope, name) => scope.getByRole('switch', { name: `Favourite ${name}`, exact: true });
export const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).tap();
export const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });

export const tileNames = (scope) => tiles(scope).evaluateAll((faces) => faces.map((face) => face.ariaLabel));

/** How many tiles have no picture yet, or a broken one. */
export const blankTiles = (scope) =>
  tiles(scope).evaluateAll(
    (faces) => faces.filter((face) => !face.querySelector('img')?.naturalWidth).length,
  );

export async function hold(page, target, until) {
  // Waits until the target can be touched.
  await target.tap({ trial: true });
  const fingers = await fingersOn(page);
  await fingers.down(await centreOf(target));
  await expect(until).toBeVisible();
  await fingers.up();
}

export async function openBrowser(page, tool = 'Sticker') {
  await editorReady(page);
  await page.getByRole('toolbar', { name: 'Tools' }).getByRole('button', { name: tool }).tap();
  return sheet(page, 'Add to the page');
}

export const toast = (page) => page.getByTestId('toast');
export const paywall = (page) => page.getByRole('heading', { name: 'Premium', exact: true });

/** The names of the files that the device keeps for the account. */
export const shelvedNames = (page, account) =>
  page.evaluate(
    (name) =>
      new Promise((resolve) => {
        const opening = globalThis.indexedDB.open(name);
        opening.onsuccess = () => {
          const reading = opening.result.transaction('files').objectStore('files').getAllKeys();
          reading.onsuccess = () => resolve(reading.result);
          opening.result.close();
        };
      }),
    `files-${account.user.id}`,
  );

/** In a browser, Skia and the fonts come from the server until the service worker has them. */
export async function painterArrival(page) {
  const awaited = () =>
    [/canvaskit.*wasm/, /PatrickHand/].filter((file) => !fetched.get(page).some((url) => file.test(url)));
  await expect.poll(awaited).toEqual([]);
}
