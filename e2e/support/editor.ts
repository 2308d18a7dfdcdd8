import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@junk-journal/records';
import {
  adding,
  addingPage,
  colourCover,
  freshElement,
  freshJournal,
  freshPage,
  Z_STEP,
} from '@junk-journal/rules';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { centreOf, fingersOn } from './touch';

export const PLAIN_PAPER = { type: 'solid', colour: '#ffffff', spacing: 45, lineColour: '#cfc6b4' };

// Things for `seedPage`: a kind and payload, with any of an element's other fields.

export const shape = (payload = {}, fields = {}) => ({
  kind: 'shape',
  payload: {
    shapeType: 'rectangle',
    width: 240,
    height: 180,
    fill: '#dd3333',
    borderColour: '#000000',
    borderWidth: 0,
    ...payload,
  },
  ...fields,
});

export const words = (text, payload = {}, fields = {}) => ({
  kind: 'text',
  payload: {
    text,
    font: 'patrick-hand',
    size: 64,
    colour: '#000000',
    align: 'left',
    hugsText: false,
    backing: null,
    width: 500,
    height: 84,
    ...payload,
  },
  ...fields,
});

export const picture = (payload, fields = {}) => ({
  kind: 'image',
  payload: { width: 400, height: 400, ...payload },
  ...fields,
});

/** Puts a picture on the server, drawn from SVG markup in a square of 100 units, and gives its key. */
export async function uploadPicture(account, markup) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">${markup}</svg>`;
  return account.backend.uploadMedia(await sharp(Buffer.from(svg)).png().toBuffer());
}

/** A page in a journal, on the server, holding these things bottom first. */
export async function seedPage(account, things = [], { journalId, ...pageFields } = {}) {
  const journal = freshJournal({
    id: randomUUID(),
    ownerId: account.user.id,
    title: 'Scraps',
    ...colourCover('#88aa99'),
  });
  const page = freshPage({
    id: randomUUID(),
    journalId: journalId ?? journal.id,
    background: PLAIN_PAPER,
    ...pageFields,
  });
  const elements = things.map(({ kind, payload, ...fields }, at) =>
    freshElement({ kind, payload }, { id: randomUUID(), pageId: page.id, z: (at + 1) * Z_STEP, ...fields }),
  );
  await account.seed([
    ...(journalId ? [] : [adding('journal', journal)]),
    addingPage(page, 'end'),
    ...elements.map((element) => adding('element', element)),
  ]);
  return { pageId: page.id, journalId: page.journalId, elements };
}

/** A page's elements as the server has them, bottom first. Use it in `expect.poll`. */
export const savedElements = async (account, pageId) => (await account.onServer()).readElements(pageId);

/** Waits until the editor shows its layers and has stopped sliding in. */
export async function editorReady(page) {
  await expect(page.getByTestId('page-layers')).toBeVisible();
  await page.getByTestId('page-canvas').hover({ trial: true, position: { x: 2, y: 2 } });
}

export async function openEditor(page, pageId) {
  await page.goto(`/page/${pageId}`);
  await editorReady(page);
}

/** Gives a function from page units to the screen, for the view as it now is. */
export async function pagePoints(page) {
  const box = await page.getByTestId('page-canvas').boundingBox();
  const scale = box.width / PAGE_SIZE.width;
  return (x, y) => ({ x: box.x + x * scale, y: box.y + y * scale });
}

export async function tapPage(page, x, y) {
  const point = (await pagePoints(page))(x, y);
  await page.touchscreen.tap(point.x, point.y);
}

/** The red, green and blue on the screen at a page point. */
async function colourAt(page, x, y) {
  const point = (await pagePoints(page))(x, y);
  const clip = { x: Math.round(point.x), y: Math.round(point.y), width: 1, height: 1 };
  return [
    ...(await sharp(await page.screenshot({ clip }))
      .removeAlpha()
      .raw()
      .toBuffer()),
  ].slice(0, 3);
}

/** Waits until the screen shows a colour, like '#dd3333', at a page point. */
export async function expectColour(page, x, y, colour) {
  const wanted = [...Buffer.from(colour.slice(1), 'hex')];
  const gap = async () =>
    Math.max(...(await colourAt(page, x, y)).map((value, at) => Math.abs(value - wanted[at])));
  await expect.poll(gap, { message: `${colour} at ${x}, ${y}` }).toBeLessThan(12);
}

/** The page as it shows on the screen, as raw RGB at one pixel a point. */
export async function pagePixels(page) {
  const clip = await page.getByTestId('page-canvas').boundingBox();
  return sharp(await page.screenshot({ clip }))
    .resize(Math.round(clip.width))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** The share of two pictures' values that differ by more than antialiasing does. */
export const shareDiffering = (a, b, tolerance = 48) =>
  a.reduce((count, value, at) => count + Number(Math.abs(value - b[at]) > tolerance), 0) / a.length;

export const leaveForeground = (page) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

/** Chooses a brush or the eraser, opening the Draw tool first if need be. */
export async function takeBrush(page, name) {
  const draw = page.getByRole('button', { name: 'Draw', exact: true });
  if ((await draw.getAttribute('aria-expanded')) !== 'true') await draw.tap();
  const brush = page.getByRole('radio', { name, exact: true });
  if (!(await brush.isChecked())) await brush.tap();
}

/** Turns the selection by its handle, about the middle of its frame. */
export async function turnByHandle(page, fingers, degrees) {
  const [middle, from] = [
    await centreOf(page.getByTestId('selection-frame')),
    await centreOf(page.getByTestId('handle-turn')),
  ];
  const [radius, start] = [
    Math.hypot(from.x - middle.x, from.y - middle.y),
    Math.atan2(from.y - middle.y, from.x - middle.x),
  ];
  const angle = start + (degrees * Math.PI) / 180;
  await fingers.drag(from, {
    x: middle.x + radius * Math.cos(angle),
    y: middle.y + radius * Math.sin(angle),
  });
  await nextFrames(page);
}

export async function scaleByHandle(page, fingers, factor) {
  const [middle, from] = [
    await centreOf(page.getByTestId('selection-frame')),
    await centreOf(page.getByTestId('handle-bottom-right')),
  ];
  await fingers.drag(from, {
    x: middle.x + (from.x - middle.x) * factor,
    y: middle.y + (from.y - middle.y) * factor,
  });
  await nextFrames(page);
}

/** The frame and handles follow the store a frame later. */
export const nextFrames = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

/** Opens a page of these things. `saved()` polls the server for them. */
export async function openWith({ account, device }, things, { profile, ...pageFields } = {}) {
  const { pageId, journalId, elements } = await seedPage(account, things, pageFields);
  const page = await device(profile);
  await openEditor(page, pageId);
  const saved = () => expect.poll(() => savedElements(account, pageId));
  return {
    page,
    pageId,
    journalId,
    elements,
    saved,
    at: await pagePoints(page),
    fingers: await fingersOn(page),
  };
}

/**
 * The most that two pictures of the page differ anywhere, from 0 to 255. They are softened first, since letters are
 * fitted to the pixel grid differently at each size.
 */
export async function softDifference(a, b, { width, height }) {
  const soften = (data) =>
    sharp(data, { raw: { width, height, channels: 3 } })
      .blur(1.5)
      .raw()
      .toBuffer();
  const [first, second] = await Promise.all([soften(a), soften(b)]);
  return first.reduce((most, value, at) => Math.max(most, Math.abs(value - second[at])), 0);
}

/** A picture of the page moved down by two points: the least jump that a comparison must notice. */
export const jumped = ({ data, info }) =>
  Buffer.concat([data.subarray(0, info.width * 6), data], data.length);
