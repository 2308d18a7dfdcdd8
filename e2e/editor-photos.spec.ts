import { readFile, writeFile } from 'node:fs/promises';
import { DEFAULT_PAPER } from '@junk-journal/rules';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { choosePhotos, openPanels, radio, tapAll } from './support/panels';
import { SERVER_URL } from './support/server';
import { centreOf, fingersOn } from './support/touch';

const TAG = { tag: '@editor' };
const QUARTERS = {
  topLeft: [220, 30, 30],
  topRight: [30, 180, 60],
  bottomLeft: [30, 60, 220],
  bottomRight: [240, 220, 40],
};
const PINK = [248, 207, 214];

/** Four colours, so that any turn or mirroring shows. */
function quartered(width, height) {
  const raw = { width: 2, height: 2, channels: 3 };
  return sharp(Buffer.from(Object.values(QUARTERS).flat()), { raw })
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .png()
    .toBuffer();
}

/** Stored as a camera held that way would store it: turned, with a tag that says how to set it upright. */
async function cameraPhoto(orientation, width = 600, height = 400) {
  const tagged = await sharp(await quartered(width, height))
    .withMetadata({ orientation: { 6: 8, 8: 6 }[orientation] ?? orientation })
    .png()
    .toBuffer();
  const stored = await sharp(tagged).autoOrient().png().toBuffer();
  const buffer = await sharp(stored)
    .withExif({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `turned-${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

const png = (name, buffer) => ({ name, mimeType: 'image/png', buffer });

async function pixelsOf(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return (x, y) => [...data.subarray((Math.round(y) * info.width + Math.round(x)) * 3).subarray(0, 3)];
}

const expectColour = (got, wanted) =>
  expect(
    Math.max(...got.map((value, at) => Math.abs(value - wanted[at]))),
    `${got} is ${wanted}`,
  ).toBeLessThan(16);

async function exported(page) {
  await tapAll(page, 'Page menu', 'Export');
  await radio(page, '1x').tap();
  const download = page.waitForEvent('download');
  await tapAll(page, 'Share PNG');
  return pixelsOf(await readFile(await (await download).path()));
}

/** What the device itself holds, before the server has cleaned anything. */
async function onShelf(page, account, key) {
  const base64 = await page.evaluate(
    async ([name, key]) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(globalThis.indexedDB.open(name));
      const blob = await result(database.transaction('files').objectStore('files').get(key));
      return btoa(
        Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(''),
      );
    },
    [`files-${account.user.id}`, key],
  );
  return Buffer.from(base64, 'base64');
}

test(
  'photos in all eight orientations land upright, apart, and without their location',
  TAG,
  async ({ account, device }) => {
    const { page, saved } = await openPanels({ account, device }, { profile: { deviceScaleFactor: 2 } });
    const files = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7, 8].map((turn) => (turn === 6 ? cameraPhoto(6, 3000, 2000) : cameraPhoto(turn))),
    );
    expect(files[5].buffer.includes('SecretCam')).toBe(true);
    await choosePhotos(page, files);
    await expect.poll(saved.elements).toHaveLength(8);
    const photos = await saved.elements();

    for (const { payload } of photos) expect(payload.width / payload.height).toBeCloseTo(1.5);
    const expectUpright = (pixelAt) => {
      for (const { x, y } of photos) {
        const corners = [-1, 1].flatMap((down) =>
          [-1, 1].map((across) => pixelAt(x + across * 50, y + down * 40)),
        );
        Object.values(QUARTERS).forEach((colour, at) => expectColour(corners[at], colour));
      }
    };
    const expectShownUpright = (locator) =>
      expect(async () =>
        expectUpright(
          await pixelsOf(
            await sharp(await locator.screenshot())
              .resize(1080)
              .toBuffer(),
          ),
        ),
      ).toPass();
    await expectShownUpright(page.getByTestId('page-canvas'));
    await tapAll(page, 'Page menu', 'Export');
    // The sheet shows the page's thumbnail.
    await expectShownUpright(page.getByRole('dialog').locator('img').last());
    await tapAll(page, 'Close');
    expectUpright(await exported(page));
    const kept = await onShelf(page, account, photos[5].payload.imageKey);
    expect(await sharp(kept).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1365 });
    expect((await sharp(kept).metadata()).exif).toBeUndefined();
    expect(kept.includes('SecretCam')).toBe(false);

    await tapAll(page, 'Undo');
    await expect.poll(saved.elements).toHaveLength(0);
    await choosePhotos(page, [files[5]], ['Image', 'Take a photo']);
    await expect.poll(saved.payloads).toMatchObject([{ imageKey: photos[5].payload.imageKey }]);
  },
);

test(
  'pink paper shows through a large clear PNG, on another device too',
  TAG,
  async ({ account, device }) => {
    const { page, pageIds, saved } = await openPanels(
      { account, device },
      { background: { ...DEFAULT_PAPER, type: 'solid', colour: '#f8cfd6' } },
    );
    const ring =
      '<svg width="3000" height="3000"><circle cx="1500" cy="1500" r="1100" fill="none" stroke="#1e3cdc" stroke-width="500"/></svg>';
    await choosePhotos(page, [png('ring.png', await sharp(Buffer.from(ring)).png().toBuffer())]);
    await expect.poll(saved.elements).toHaveLength(1);
    const [{ x, y, payload }] = await saved.elements();
    const headers = {
      authorization: `Bearer ${(await account.storageState()).origins[0].localStorage[0].value}`,
    };
    await expect
      .poll(async () => (await fetch(`${SERVER_URL}/api/media/${payload.imageKey}`, { headers })).status)
      .toBe(200);

    const other = await device();
    await other.goto(`/page/${pageIds[0]}`);
    await expect(other.getByRole('heading', { name: 'Page 1' })).toBeVisible();
    const pixelAt = await exported(other);
    expectColour(pixelAt(x, y), PINK);
    expectColour(pixelAt(x - payload.width * 0.46, y - payload.height * 0.46), PINK);
    expectColour(pixelAt(x + payload.width * 0.37, y), QUARTERS.bottomLeft);
  },
);

test('each unusable file is named with its reason, and stops no other', TAG, async ({ account, device }) => {
  const { page, saved } = await openPanels({ account, device });
  const good = png('good.png', await quartered(40, 40));
  const whole = await sharp({
    create: {
      width: 400,
      height: 400,
      channels: 3,
      background: '#888',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .png()
    .toBuffer();
  const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
  const huge = Buffer.from(good.buffer);
  for (const offset of [16, 20]) huge.writeUInt32BE(40_000, offset);
  const toast = page.getByTestId('toast');

  await choosePhotos(page, [
    {
      name: 'IMG_0042.HEIC',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    },
    good,
    png('nothing.png', Buffer.alloc(0)),
    { name: 'half.jpg', mimeType: 'image/jpeg', buffer: firstHalf(await sharp(whole).jpeg().toBuffer()) },
  ]);
  await expect(toast).toContainText('“IMG_0042.HEIC” is a HEIC photo');
  await expect(toast).toContainText('“nothing.png” is empty');
  await expect(toast).toContainText('“half.jpg” is damaged or incomplete');

  await choosePhotos(page, [
    png('huge.png', huge),
    png('<b>notes</b>.png', Buffer.from('Dear diary')),
    png('half.png', firstHalf(whole)),
  ]);
  await expect(toast).toContainText('“huge.png” has more than 120 megapixels');
  await expect(toast).toContainText('.png” is not a JPEG, PNG, WebP or GIF picture');
  await expect(toast).toContainText('“half.png” is damaged or incomplete');
  await expect.poll(saved.elements).toHaveLength(1);
});

test('a picture can be pasted or dropped', TAG, async ({ account, device }) => {
  const { page, saved } = await openPanels(
    { account, device },
    { profile: { permissions: ['clipboard-read', 'clipboard-write'] } },
  );
  await page.evaluate(
    (bytes) =>
      navigator.clipboard.write([
        new globalThis.ClipboardItem({
          'image/png': new Blob([new Uint8Array(bytes)], { type: 'image/png' }),
        }),
      ]),
    [...(await quartered(60, 30))],
  );
  await page.keyboard.press('ControlOrMeta+V');
  await expect.poll(saved.payloads).toMatchObject([{ width: 640, height: 320 }]);

  const file = test.info().outputPath('dropped.png');
  await writeFile(file, await quartered(30, 60));
  const session = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', {
      type,
      x: 200,
      y: 200,
      data: { items: [], files: [file], dragOperationsMask: 1 },
    });
  }
  await expect.poll(saved.payloads).toMatchObject([{ width: 640 }, { width: 320, height: 640 }]);
});

test(
  'a photo takes each edge, is cropped by finger, and is replaced in its frame',
  TAG,
  async ({ account, device }) => {
    const { page, saved } = await openPanels({ account, device });
    await choosePhotos(page, [png('quarters.png', await quartered(800, 400))]);
    await tapAll(page, 'Edge');
    for (const edge of ['Instant', 'Torn', 'Stamp', 'Circle', 'Plain']) {
      await radio(page, edge).tap();
      await expect(radio(page, edge)).toBeChecked();
    }
    await expect
      .poll(saved.payloads)
      .toMatchObject([{ edge: 'plain', width: expect.closeTo(640, 1), height: expect.closeTo(320, 1) }]);

    await radio(page, 'Instant').tap();
    await tapAll(page, 'Crop');
    const corner = page.getByTestId('crop top left');
    await corner.tap({ trial: true });
    await (
      await fingersOn(page)
    ).place(await centreOf(corner), await centreOf(page.getByTestId('crop-frame')));
    await tapAll(page, 'Apply crop');
    const half = expect.closeTo(0.5, 1);
    await expect
      .poll(saved.payloads)
      .toMatchObject([{ edge: 'instant', crop: { x: half, y: half, width: half, height: half } }]);
    const [cropped] = await saved.elements();
    expectColour((await exported(page))(cropped.x - 200, cropped.y - 100), QUARTERS.bottomRight);

    await choosePhotos(page, [await cameraPhoto(1)], ['Replace', 'Choose from gallery']);
    await expect.poll(async () => (await saved.payloads())[0].imageKey).not.toBe(cropped.payload.imageKey);
    const { crop, imageKey, ...frame } = cropped.payload;
    expect(await saved.payloads()).toEqual([{ ...frame, imageKey: expect.any(String) }]);
  },
);
