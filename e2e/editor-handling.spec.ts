import { fetchCatalogue } from '@junk-journal/backend-client';
import {
  editorReady,
  expectColour,
  nextFrames,
  openWith,
  pagePoints,
  picture,
  PLAIN_PAPER,
  savedElements,
  scaleByHandle,
  seedPage,
  shape,
  tapPage,
  turnByHandle,
  uploadPicture,
  words,
} from './support/editor';
import { button, expect, test } from './support/fixtures';
import { centreOf } from './support/touch';

const tag = '@editor';
const near = (value, digits = 0) => expect.closeTo(value, digits);

test(
  'check 6: a sticker turned 45° and scaled 2x is the same when the page is reopened',
  { tag: ['@acceptance', tag] },
  async ({ account, device }) => {
    const { items } = await fetchCatalogue(account.backend.request);
    const assetId = items.find(({ type, isPremium }) => type === 'sticker' && !isPremium).id;
    const { page, saved, fingers } = await openWith({ account, device }, [
      picture({ assetId, width: 240, height: 240 }, { kind: 'sticker' }),
    ]);
    const frame = page.getByTestId('selection-frame');
    const selectAll = async () => {
      await page.keyboard.press('Control+a');
      await expect(page.getByTestId('handle-turn')).toBeVisible();
    };
    await selectAll();
    await turnByHandle(page, fingers, 45);
    await scaleByHandle(page, fingers, 2);
    await saved().toMatchObject([{ x: 540, y: 720, rotation: 45, scale: near(2, 2) }]);
    const before = await frame.boundingBox();

    await page.reload();
    await editorReady(page);
    await selectAll();
    expect(await frame.boundingBox()).toEqual(before);
  },
);

test(
  'a drag, a turn and a pinch are exact, and one step of undo each',
  { tag },
  async ({ account, device }) => {
    const { page, saved, at, fingers } = await openWith({ account, device }, [shape({}, { x: 300, y: 300 })]);
    await fingers.drag(at(300, 300), at(420, 610));
    await expect(page.getByTestId('handle-turn')).toBeVisible();
    await turnByHandle(page, fingers, 20);
    await saved().toMatchObject([{ x: near(420), y: near(610), rotation: near(20, 1), scale: 1 }]);

    // The fingers part to twice their distance and turn by 25°, which snaps to 45° in all.
    const arm = (length, degrees) => {
      const [x, y] = [
        Math.cos((degrees * Math.PI) / 180) * length,
        Math.sin((degrees * Math.PI) / 180) * length,
      ];
      return [at(420 - x, 610 - y), at(420 + x, 610 + y)];
    };
    await fingers.down(...arm(60, 0));
    await fingers.moveTo(arm(120, 24));
    await fingers.up();
    const last = [{ x: near(420), y: near(610), rotation: 45, scale: near(2, 2) }];
    await saved().toMatchObject(last);

    for (const state of [
      { scale: 1, rotation: near(20, 1) },
      { rotation: 0, x: near(420) },
      { x: 300, y: 300 },
    ]) {
      await button(page, 'Undo').tap();
      await saved().toMatchObject([state]);
    }
    await expect(button(page, 'Undo')).toBeDisabled();
    await expectColour(page, 300, 300, '#dd3333');
    for (let step = 0; step < 3; step++) await button(page, 'Redo').tap();
    await saved().toMatchObject(last);
    await expect(button(page, 'Redo')).toBeDisabled();
    await expectColour(page, 300, 300, '#ffffff');
  },
);

test(
  'a drag snaps with guides, keeps its place in the stack, and cannot lose an element',
  { tag },
  async ({ account, device }) => {
    const things = [shape({}, { x: 200, y: 200 }), shape({ fill: '#2244cc', width: 60 }, { locked: true })];
    const { page, saved, at, fingers } = await openWith({ account, device }, things, {
      background: { ...PLAIN_PAPER, type: 'grid', spacing: 90, lineColour: '#ffffff' },
    });
    await fingers.down(at(200, 200));
    await fingers.moveTo([at(548, 712)]);
    await expect(page.getByTestId('guide-x')).toBeVisible();
    await expectColour(page, 620, 680, '#dd3333');
    await expectColour(page, 525, 680, '#2244cc');
    await expectColour(page, 200, 200, '#ffffff');
    await fingers.up();
    await expect(page.getByTestId('guide-x')).toBeHidden();
    await saved().toMatchObject([{ x: 540, y: 720 }, {}]);

    await fingers.drag(at(540, 720), at(303, 357));
    await saved().toMatchObject([
      { x: 180 + 120, y: 270 + 90 },
      { x: 540, y: 720 },
    ]);

    await nextFrames(page);
    await fingers.drag(at(300, 360), { x: 389, y: 840 }, 3);
    await expectColour(page, 1074, 1434, '#dd3333');
    await button(page, 'Layers').tap();
    await expect(page.getByTestId('layer-row')).toHaveCount(2);
  },
);

test(
  'a tap goes through a hole to the photo, and a locked element stays put',
  { tag },
  async ({ account, device }) => {
    const photo = await uploadPicture(account, '<rect width="100" height="100" fill="#2244cc"/>');
    const frame = await uploadPicture(
      account,
      '<rect width="100" height="100" fill="none" stroke="#996633" stroke-width="30"/>',
    );
    const { page, saved, at, fingers } = await openWith({ account, device }, [
      picture({ imageKey: photo }),
      picture({ imageKey: frame, width: 600, height: 600 }),
      shape({ fill: null, borderWidth: 8, width: 800, height: 800 }),
      shape({}, { y: 1300, locked: true }),
    ]);
    await expectColour(page, 540, 720, '#2244cc');
    await expectColour(page, 280, 720, '#996633');
    const selectedWidth = async () => {
      const box = await page.getByTestId('selection-frame').boundingBox();
      return box && Math.round((box.width - 10) / (at(100, 0).x - at(0, 0).x)) * 100;
    };
    for (const [x, y, width] of [
      [540, 720, 400],
      [270, 560, 600],
      [140, 560, 800],
      [30, 30, null],
    ]) {
      await tapPage(page, x, y);
      await expect.poll(selectedWidth).toBe(width);
    }

    await tapPage(page, 540, 1300);
    await expect(page.getByTestId('selection-lock')).toBeVisible();
    await fingers.drag(at(540, 1300), at(700, 1380));
    await fingers.drag(at(540, 720), at(600, 800));
    await saved().toMatchObject([{ x: near(600) }, { x: 540 }, { x: 540 }, { x: 540, y: 1300 }]);
  },
);

test('side handles stretch a shape and rewrap a text', { tag }, async ({ account, device }) => {
  const { page, saved, at, fingers } = await openWith({ account, device }, [
    shape({}, { y: 300 }),
    words('Tickets and tea on the train', { width: 800 }, { y: 900 }),
  ]);
  const pull = async (handle, x, y) => {
    const from = await centreOf(page.getByTestId(handle));
    await fingers.drag(from, { x: from.x + at(x, y).x - at(0, 0).x, y: from.y + at(x, y).y - at(0, 0).y });
    await nextFrames(page);
  };
  await tapPage(page, 540, 300);
  await pull('handle-right', 200, 0);
  await pull('handle-top', 0, -100);
  await saved().toMatchObject([
    { x: near(640), y: near(250), scale: 1, payload: { width: near(440), height: near(280) } },
    {},
  ]);
  await expectColour(page, 820, 140, '#dd3333');

  await tapPage(page, 400, 900);
  await expect(page.getByTestId('handle-top')).toBeHidden();
  await pull('handle-right', -400, 0);
  await saved().toMatchObject([
    {},
    { x: near(340), y: 941, payload: { width: near(400), height: 166, size: 64 } },
  ]);
});

test(
  'a pinch zooms up to six times about the fingers, and the page is then painted sharp',
  { tag },
  async ({ account, device }) => {
    const { page, saved, at, fingers } = await openWith({ account, device }, [
      shape({ width: 60, height: 60 }),
      shape({ fill: '#2244cc', width: 60, height: 60 }, { x: 720 }),
    ]);
    const sheet = page.getByTestId('page-canvas');
    const rest = await sheet.boundingBox();
    await fingers.down(at(540, 660), at(540, 780));
    await fingers.moveTo([at(540, 220), at(540, 1220)]);
    await fingers.up();
    await expect.poll(async () => (await sheet.boundingBox()).width).toBeCloseTo(rest.width * 6, 0);
    expect((await pagePoints(page))(540, 720)).toEqual({ x: near(at(540, 720).x), y: near(at(540, 720).y) });
    // Enlarged from the resting picture, this edge would be a blur six pixels wide.
    await expectColour(page, 569.2, 720, '#dd3333');
    await expectColour(page, 570.8, 720, '#ffffff');

    await fingers.drag({ x: 370, y: 500 }, { x: 20, y: 500 });
    await nextFrames(page);
    await expectColour(page, 720, 720, '#2244cc');
    const zoomed = await pagePoints(page);
    await fingers.drag(zoomed(720, 720), zoomed(730, 760));
    await saved().toMatchObject([{ x: 540 }, { x: near(730), y: near(760) }]);
  },
);

test(
  'with a mouse and keys: select several, nudge, copy to another page, and zoom by the wheel',
  { tag },
  async ({ account, device }) => {
    const profile = { isMobile: false, hasTouch: false, viewport: { width: 1100, height: 800 } };
    const things = [200, 500, 800].map((y) => shape({}, { x: 300, y }));
    const { page, journalId, saved, at } = await openWith({ account, device }, things, { profile });
    const second = await seedPage(account, [], { journalId });
    const drag = async (from, to) => {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 5 });
      await page.mouse.up();
    };

    await drag(at(60, 60), at(500, 560));
    await drag(at(300, 200), at(700, 230));
    await saved().toMatchObject([{ x: near(700), y: near(230) }, { x: near(700), y: near(530) }, { x: 300 }]);
    await page.keyboard.down('Shift');
    await page.mouse.click(at(300, 800).x, at(300, 800).y);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.up('Shift');
    await saved().toMatchObject([{ y: near(260) }, { y: near(560) }, { y: 830 }]);

    await page.keyboard.press('Control+c');
    await page.keyboard.press('Delete');
    await saved().toEqual([]);
    await page.keyboard.press('Control+z');
    await saved().toHaveLength(3);

    await button(page, 'Next page').click();
    await expect(button(page, 'Undo')).toBeDisabled();
    await editorReady(page);
    await page.keyboard.press('Control+v');
    await expect
      .poll(() => savedElements(account, second.pageId))
      .toMatchObject([{ x: near(700), y: near(260) }, { y: near(560) }, { x: 300, y: 830 }]);
    await button(page, 'Previous page').click();
    await expect(button(page, 'Redo')).toBeEnabled();

    await editorReady(page);
    const sheet = page.getByTestId('page-canvas');
    const { width } = await sheet.boundingBox();
    await page.mouse.move(at(540, 720).x, at(540, 720).y);
    await page.mouse.wheel(0, -300);
    await expect.poll(async () => (await sheet.boundingBox()).width).toBeGreaterThan(width * 1.3);
    await page.keyboard.press('0');
    await expect.poll(async () => (await sheet.boundingBox()).width).toBeCloseTo(width, 0);
  },
);
