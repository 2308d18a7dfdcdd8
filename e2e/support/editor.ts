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
export async function colourAt(page, x, y) {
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
