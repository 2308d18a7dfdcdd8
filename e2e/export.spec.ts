import { randomUUID } from 'node:crypto';
import { adding, addingPage, colourCover, freshElement, freshJournal, freshPage } from '@junk-journal/rules';
import sharp from 'sharp';
import { button, expect, test } from './support/fixtures';

const PINK = [255, 192, 203];
const GREEN = [0, 128, 0];
const background = { type: 'solid', colour: '#ffc0cb', spacing: 40, lineColour: '#000000' };

/** A journal of two pink pages, each with what `contents` gives it. */
async function seedSpread(account, contents) {
  const journal = freshJournal({
    id: randomUUID(),
    ownerId: account.user.id,
    title: 'Rome',
    ...colourCover('#884422'),
  });
  const pages = contents.flatMap((placed) => {
    const page = freshPage({ id: randomUUID(), journalId: journal.id, background });
    const elements = placed.map(([content, fields], z) =>
      freshElement(content, { id: randomUUID(), pageId: page.id, z, ...fields }),
    );
    return [addingPage(page, 'end'), ...elements.map((element) => adding('element', element))];
  });
  await account.seed([adding('journal', journal), ...pages]);
  return `/journal/${journal.id}`;
}

/** Green on the left and clear on the right. */
async function uploadCutOut(account) {
  const png = await sharp({ create: { width: 200, height: 400, channels: 4, background: '#008000' } })
    .extend({ right: 200, background: '#00000000' })
    .png()
    .toBuffer();
  return {
    kind: 'image',
    payload: { width: 400, height: 400, imageKey: await account.backend.uploadMedia(png) },
  };
}

async function share(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share PNG').tap()]);
  const { data, info } = await sharp(await download.path())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => [...data.subarray((y * info.width + x) * 3, (y * info.width + x + 1) * 3)];
  return { size: [info.width, info.height], at };
}

test('a spread and a page export with their photos, emoji and paper @editor', async ({ account, device }) => {
  const words = {
    width: 400,
    height: 390,
    font: 'caveat',
    size: 300,
    colour: '#000000',
    align: 'center',
    hugsText: false,
    backing: null,
  };
  const address = await seedSpread(account, [
    [[await uploadCutOut(account), { rotation: 90 }]],
    [
      [{ kind: 'text', payload: { ...words, text: '🟦' } }],
      [{ kind: 'image', payload: { width: 200, height: 200, edge: 'instant' } }, { y: 200 }],
    ],
  ]);
  const page = await device();
  await page.goto(address);

  await button(page, 'Export').tap();
  await page.getByRole('radio', { name: '1x' }).tap();
  const spread = await share(page);
  expect(spread.size).toEqual([2160, 1440]);
  expect([spread.at(540, 620), spread.at(540, 820)]).toEqual([GREEN, PINK]);
  const [red, , blue] = spread.at(1620, 720);
  expect(blue - red, 'the emoji is in colour').toBeGreaterThan(100);
  expect(spread.at(1620, 280), 'an empty slot is left out').toEqual(PINK);

  await button(page, 'Export').tap();
  await page.getByRole('radio', { name: 'Left page' }).tap();
  await page.getByRole('radio', { name: '2x' }).tap();
  const left = await share(page);
  expect([left.size, left.at(1080, 1240)]).toEqual([[2160, 2880], GREEN]);
});

test('an export says what it lacks, and works once that has come @editor', async ({ account, device }) => {
  const address = await seedSpread(account, [[[await uploadCutOut(account)]], []]);
  const page = await device();
  const unreachable = new Set(['.wasm', '/api/media/']);
  await page.route(/\.wasm|\/api\/media\//, (route) =>
    [...unreachable].some((part) => route.request().url().includes(part)) ? route.abort() : route.continue(),
  );
  await page.goto(address);
  await button(page, 'Export').tap();

  await button(page, 'Share PNG').tap();
  await expect(page.getByText('Export failed. The painting tools have not loaded')).toBeVisible();
  unreachable.delete('.wasm');
  await button(page, 'Share PNG').tap();
  await expect(page.getByText('Export failed. A picture has not reached this device')).toBeVisible();
  unreachable.clear();
  expect((await share(page)).at(880, 1440)).toEqual(GREEN);
});
