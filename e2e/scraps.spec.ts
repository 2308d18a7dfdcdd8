import { createAccount } from './support/account';
import { editorReady, expectColour, savedElements } from './support/editor';
import { button, expect, test } from './support/fixtures';
import {
  addPictures,
  blankTiles,
  choose,
  chooseFiles,
  halvedPhoto,
  liveOnServer,
  openAt,
  painterArrival,
  pictureOnServer,
  receiptPhoto,
  stickerSheet,
  tile,
  tiles,
  toast,
  todaysPageId,
} from './support/library';
import { centreOf, fingersOn } from './support/touch';

const tag = '@library';
/** The shutter and "Use photo", in the system's camera. */
const CAMERA_TAPS = 2;

async function openStudio(page) {
  await tile(page, 'Picture').tap();
  await button(page, /^Cut out/).tap();
  await expect(page.getByTestId('cut-result')).toBeVisible();
  await page.getByTestId('cut-stage').hover({ trial: true });
}

async function picturesNamed(account, name, count) {
  const named = async () => (await liveOnServer(account, 'scrap')).filter((scrap) => scrap.name === name);
  await expect.poll(named).toHaveLength(count);
  return Promise.all((await named()).map(({ pictures }) => pictureOnServer(account, pictures[0].imageKey)));
}

test(
  'a photographed receipt gets onto today’s page as a cut-out in six taps or fewer, offline',
  { tag },
  async ({ account, device }) => {
    const page = await openAt(device, '/daily');
    await painterArrival(page);
    await page.context().setOffline(true);
    // Counted here and not in the page, where Playwright's own retries would count too.
    let taps = 0;
    const tap = (target) => target.tap().then(() => taps++);

    await tap(page.getByRole('tab', { name: 'Favourites' }));
    await chooseFiles(page, () => tap(button(page, 'Take a photo')), [receiptPhoto()]);
    await tap(button(page, 'Add to today’s page'));
    await expect(toast(page)).toContainText('Added to today’s page');
    await tap(button(toast(page), 'Open'));
    expect(taps + CAMERA_TAPS).toBeLessThanOrEqual(6);
    await editorReady(page);
    await expectColour(page, 560, 980, '#f6f3ea');

    await page.context().setOffline(false);
    await expect.poll(() => savedElements(account, todaysPageId(account))).toHaveLength(1);
    const [{ payload }] = await savedElements(account, todaysPageId(account));
    const cutOut = await pictureOnServer(account, payload.imageKey);
    expect(cutOut.width).toBeGreaterThan(470);
    expect(cutOut.width).toBeLessThan(510);
    expect([cutOut.at(0.97, 0.1)[3], cutOut.at(0.03, 0.9)[3], cutOut.at(0.5, 0.5)[3]]).toEqual([0, 0, 255]);
  },
);

test(
  'many pictures are added at once: a bad file stops no other, and a repeat is kept once',
  { tag },
  async ({ account, device }) => {
    const [page, other] = [await openAt(device, '/favourites'), await openAt(device, '/favourites')];
    await painterArrival(other);
    await other.context().setOffline(true);
    const broken = { name: 'broken.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') };
    await addPictures(page, halvedPhoto(), broken, stickerSheet(), halvedPhoto());
    await expect(toast(page)).toContainText('broken.png');
    await expect(tiles(page)).toHaveCount(2);
    await expect(page.getByText('You had 1 picture already')).toBeVisible();

    await addPictures(other, halvedPhoto(), receiptPhoto());
    await expect(tiles(other)).toHaveCount(2);
    await other.context().setOffline(false);
    await expect(tiles(other)).toHaveCount(3);
    await expect.poll(() => blankTiles(other)).toBe(0);
    await expect.poll(() => liveOnServer(account, 'scrap')).toMatchObject(Array(3).fill({ elementCount: 1 }));

    const stranger = await createAccount();
    const [{ pictures }] = await liveOnServer(account, 'scrap');
    await pictureOnServer(account, pictures[0].imageKey);
    expect(await stranger.backend.downloadMedia(pictures[0].imageKey)).toBeNull();
    expect(await liveOnServer(stranger, 'scrap')).toEqual([]);
  },
);

test('a sheet splits into stickers, each with a white border', { tag }, async ({ account, device }) => {
  const page = await openAt(device, '/favourites');
  await addPictures(page, stickerSheet());
  await openStudio(page);
  await choose(page, 'White border');
  await button(page, 'Split into stickers').tap();
  await expect(tile(page, 'Sticker')).toHaveCount(6);
  const stickers = await picturesNamed(account, 'Sticker', 6);
  expect(new Set(stickers.map(({ at }) => String(at(0.5, 0.5)))).size).toBe(6);
  for (const { at } of stickers)
    expect([at(0.5, 0.02), at(0.05, 0.05)[3]]).toEqual([[255, 255, 255, 255], 0]);
});

test(
  'a picture is traced, or cropped and torn, and itself stays whole',
  { tag },
  async ({ account, device }) => {
    const page = await openAt(device, '/favourites');
    const fingers = await fingersOn(page);
    await addPictures(page, halvedPhoto());
    await openStudio(page);
    await choose(page, 'Trace');
    const { x, y, width, height } = await page.getByTestId('cut-picture').boundingBox();
    const at = (across, down) => ({ x: x + across * width, y: y + down * height });
    await fingers.down(at(0.75, 0.1));
    for (const corner of [at(0.95, 0.9), at(0.55, 0.9)]) await fingers.moveTo([corner]);
    await fingers.up();
    // Chromium swallows a tap that closely follows a swipe, but not a click.
    await button(page, 'Close').click();
    await button(page, 'Keep cutting').click();
    await button(page, 'Save').tap();
    const [triangle] = await picturesNamed(account, 'Cut-out', 1);
    expect([triangle.at(0.5, 0.6), triangle.at(0.1, 0.1)[3]]).toEqual([[0x20, 0x40, 0xc0, 255], 0]);
    expect(triangle.width / triangle.height).toBeCloseTo(320 / 480, 1);

    await openStudio(page);
    await button(page, 'Crop').tap();
    const corner = page.getByTestId('crop top right');
    await corner.hover({ trial: true });
    const frame = await page.getByTestId('crop-frame').boundingBox();
    await fingers.drag(await centreOf(corner), { x: frame.x + frame.width * 0.4, y: frame.y });
    await button(page, 'Apply crop').click();
    await choose(page, 'Whole');
    await choose(page, 'Torn edge');
    await button(page, 'Save').tap();
    const torn = (await picturesNamed(account, 'Cut-out', 2)).find((made) => made.height > 550);
    expect([torn.at(0.8, 0.5), torn.at(0.5, 0)[3]]).toEqual([[0xc0, 0x20, 0x20, 255], 0]);
    expect((await picturesNamed(account, '', 1))[0]).toMatchObject({ width: 800, height: 600 });
  },
);
