import { readFile } from 'node:fs/promises';
import { FONTS } from '@junk-journal/records';
import sharp from 'sharp';
import {
  editorReady,
  expectColour,
  jumped,
  leaveForeground,
  nextFrames,
  openEditor,
  openWith,
  pagePixels,
  picture,
  shape,
  shareDiffering,
  softDifference,
  takeBrush,
  uploadPicture,
  words,
} from './support/editor';
import { button, expect, test } from './support/fixtures';

const tag = '@editor';
const BRUSHES = ['Pen', 'Pencil', 'Marker', 'Chalk', 'Highlighter', 'Oil'];

const line = (payload = {}, fields = {}) => ({
  kind: 'stroke',
  payload: {
    brush: 'pen',
    colour: '#000000',
    size: 30,
    opacity: 1,
    points: [
      [-400, 0, 0.5],
      [400, 0, 0.5],
    ],
    breaks: [],
    seed: 1,
    ...payload,
  },
  ...fields,
});

/** The layers' canvases. One more appears once ink has been flattened. */
const canvasCount = (page) => page.getByTestId('page-layers').locator('canvas').count();

test(
  'each brush shows while the finger is down, and looks the same once it has settled',
  { tag },
  async ({ account, device }) => {
    await account.makePremium();
    const { page, saved, at, fingers } = await openWith({ account, device }, [
      shape({ fill: '#88ccaa', height: 1200 }),
    ]);
    for (const [row, brush] of BRUSHES.entries()) {
      await takeBrush(page, brush);
      const blank = await pagePixels(page);
      const canvases = await canvasCount(page);
      const y = 150 + row * 170;
      await fingers.down(at(200, y));
      await fingers.moveTo([at(540, y + 80)], 6);
      await fingers.moveTo([at(880, y)], 6);
      await nextFrames(page);
      const live = await pagePixels(page);
      expect(shareDiffering(blank.data, live.data, 16), `${brush} shows`).toBeGreaterThan(0.001);
      await fingers.up();
      await expect.poll(() => canvasCount(page)).not.toBe(canvases);
      expect(shareDiffering(live.data, (await pagePixels(page)).data), `${brush} stays`).toBeLessThan(0.0003);
    }
    await saved().toMatchObject([
      {},
      ...BRUSHES.map((brush) => ({ payload: { brush: brush.toLowerCase() } })),
    ]);
  },
);

test(
  'pen-downs share an element and undo one by one, and the last survives leaving at once',
  { tag },
  async ({ account, device }) => {
    const { page, pageId, saved, at, fingers } = await openWith({ account, device }, [shape()]);
    const penDowns = (count) => [
      { kind: 'shape' },
      { payload: { breaks: Array(count - 1).fill(expect.any(Number)) } },
    ];
    await takeBrush(page, 'Pen');
    for (const y of [100, 200, 300]) await fingers.drag(at(100, y), at(900, y), 4);
    await saved().toMatchObject(penDowns(3));
    await button(page, 'Undo').tap();
    await saved().toMatchObject(penDowns(2));
    await expectColour(page, 500, 300, '#ffffff');

    await page.route('**/api/sync*', (route) => route.abort());
    await fingers.drag(at(100, 1000), at(900, 1000), 4);
    await button(page, 'Done').tap();
    await expect(page.getByTestId('page-canvas')).toBeHidden();
    await openEditor(page, pageId);
    await takeBrush(page, 'Pen');
    // This line is still being drawn when the app goes to the background.
    await fingers.down(at(100, 1100));
    await fingers.moveTo([at(900, 1100)], 4);
    await nextFrames(page);
    await leaveForeground(page);
    await expect(button(page, 'Undo')).toBeEnabled();
    await fingers.up();
    await page.unroute('**/api/sync*');
    await page.reload();
    await editorReady(page);
    await saved().toMatchObject([...penDowns(3), { kind: 'stroke', y: expect.closeTo(1100, 0) }]);
  },
);

test(
  'a pinch and a resting palm leave no ink, and a stylus leaves its pressure',
  { tag },
  async ({ account, device }) => {
    const { page, saved, at, fingers } = await openWith({ account, device }, []);
    const sheet = page.getByTestId('page-canvas');
    const { width } = await sheet.boundingBox();
    await takeBrush(page, 'Pen');
    await fingers.down(at(500, 700));
    await fingers.moveTo([at(480, 680)], 2);
    await fingers.down(at(600, 800));
    await fingers.moveTo([at(420, 620), at(660, 860)]);
    await fingers.up();
    await expect.poll(async () => (await sheet.boundingBox()).width).toBeCloseTo(width * 2, 0);
    await page.keyboard.press('0');
    await expect.poll(async () => (await sheet.boundingBox()).width).toBeCloseTo(width, 0);

    await fingers.down({ ...at(800, 1000), radiusX: 70, radiusY: 70 });
    await fingers.up();
    await expect(button(page, 'Undo')).toBeDisabled();

    // The side of a hand, no larger than a finger, is down before the pen and stays after it.
    await fingers.down(at(800, 1000));
    const session = await page.context().newCDPSession(page);
    const pen = (type, x, force) =>
      session.send('Input.dispatchMouseEvent', {
        type,
        ...at(x, 400),
        force,
        pointerType: 'pen',
        button: 'left',
        buttons: type === 'mouseReleased' ? 0 : 1,
        clickCount: 1,
      });
    await pen('mousePressed', 200, 0.1);
    await pen('mouseMoved', 400, 0.4);
    await fingers.moveTo([at(700, 1100)], 2);
    await pen('mouseMoved', 600, 0.9);
    await pen('mouseReleased', 600, 0);
    await fingers.up();
    await fingers.drag(at(800, 1000), at(700, 1100));
    await saved().toMatchObject([
      { payload: { breaks: [], points: [0.1, 0.4, 0.9].map((force) => [expect.any(Number), 0, force]) } },
    ]);
    await button(page, 'Undo').tap();
    await expect(button(page, 'Undo')).toBeDisabled();
  },
);

test(
  'the eraser cuts a line in two, as it goes, and leaves the photo under it',
  { tag },
  async ({ account, device }) => {
    const imageKey = await uploadPicture(account, '<rect width="100" height="100" fill="#2244cc"/>');
    const { page, elements, saved, at, fingers } = await openWith({ account, device }, [
      picture({ imageKey }),
      line(),
      line({}, { y: 800, locked: true }),
    ]);
    await expectColour(page, 540, 600, '#2244cc');
    await takeBrush(page, 'Eraser');
    await fingers.down(at(540, 400));
    await fingers.moveTo([at(540, 1000)]);
    await expectColour(page, 540, 720, '#2244cc');
    await fingers.up();
    await saved().toMatchObject([elements[0], { payload: { breaks: [2] } }, elements[2]]);
    for (const [x, y, colour] of [
      [540, 720, '#2244cc'],
      [480, 720, '#000000'],
      [600, 720, '#000000'],
      [540, 800, '#000000'],
      [540, 450, '#ffffff'],
    ]) {
      await expectColour(page, x, y, colour);
    }
    await button(page, 'Undo').tap();
    await saved().toMatchObject(elements.map(({ payload }) => ({ payload })));
    await expectColour(page, 540, 720, '#000000');
  },
);

async function exportedAtScreenSize(page) {
  await button(page, 'Page menu').tap();
  await page.getByText('Export', { exact: true }).tap();
  await page.getByRole('radio', { name: '2x', exact: true }).tap();
  const download = page.waitForEvent('download');
  await button(page, 'Share PNG').tap();
  const png = await readFile(await (await download).path());
  await expect(page.getByRole('dialog')).toBeHidden();

  const { info } = await pagePixels(page);
  const exported = await sharp(png).resize(info.width, info.height).removeAlpha().raw().toBuffer();
  return { exported, info };
}

async function expectScreenLike(page, exported, info) {
  await expect
    .poll(async () => softDifference(exported, (await pagePixels(page)).data, info))
    .toBeLessThan(40);
  expect(await softDifference(exported, jumped(await pagePixels(page)), info)).toBeGreaterThan(40);
}

test(
  'the export matches the screen: highlighter over text, dots, and other scripts',
  { tag },
  async ({ account, device }) => {
    await account.makePremium();
    const things = [
      shape(
        { shapeType: 'star', fill: '#88ccaa', width: 500, height: 500 },
        { y: 400, rotation: 20, opacity: 0.7 },
      ),
      words('Remember the ferry at nine', { size: 80, width: 900, height: 104 }, { y: 400 }),
    ];
    const profile = { deviceScaleFactor: 2 };
    const { page, at, fingers } = await openWith({ account, device }, things, { profile });
    await button(page, 'Text').tap();
    await page.keyboard.insertText('Café 👩‍👩‍👧 東京 한글\nمرحبا 2027 Paris!');
    await takeBrush(page, 'Highlighter');
    await fingers.drag(at(100, 400), at(980, 410));
    await takeBrush(page, 'Marker');
    for (let dot = 0; dot < 5; dot++) await page.touchscreen.tap(at(200 + dot * 150, 1100).x, at(0, 1100).y);
    await button(page, 'Draw').tap();

    const { exported, info } = await exportedAtScreenSize(page);
    const rowOf = (y) => Math.round((y / 1440) * info.height) * info.width * 3;
    const white = Buffer.alloc(exported.length, 255);
    expect(shareDiffering(exported.subarray(rowOf(1090), rowOf(1110)), white), 'the dots').toBeGreaterThan(
      0.02,
    );
    await expectScreenLike(page, exported, info);
  },
);

test(
  'several scripts wrap alike on the page and in the export, in all ten fonts',
  { tag },
  async ({ account, device }) => {
    const things = FONTS.map((font, at) =>
      words(
        'Café 👩‍👩‍👧 東京 한글 東京 한글\nمرحبا 2027 Paris!',
        { font, size: 52, width: 480, height: 270 },
        { x: 280 + (at % 2) * 520, y: 160 + Math.floor(at / 2) * 280 },
      ),
    );
    const { page } = await openWith({ account, device }, things, { profile: { deviceScaleFactor: 2 } });
    const { exported, info } = await exportedAtScreenSize(page);
    await expectScreenLike(page, exported, info);
  },
);
