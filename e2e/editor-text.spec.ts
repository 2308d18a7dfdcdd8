import { addingPage, changing, removing } from '@junk-journal/rules';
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
  PLAIN_PAPER,
  seedPage,
  shape,
  softDifference,
  savedElements,
  tapPage,
  words,
} from './support/editor';
import { button, expect, test } from './support/fixtures';

const tag = '@editor';
const entry = (page) => page.getByTestId('text-entry');
const saying = (text) => ({ payload: { text } });
/** A device syncs when its connection comes back. */
async function pull(page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
}

const redPhoto = async () => ({
  name: 'red.png',
  mimeType: 'image/png',
  buffer: await sharp({ create: { width: 900, height: 300, channels: 3, background: '#cc2222' } })
    .png()
    .toBuffer(),
});

test(
  'check 8: text added offline syncs, and a second device shows it',
  { tag: ['@acceptance', tag] },
  async ({ account, device }) => {
    const { page, pageId, saved } = await openWith({ account, device }, []);
    await page.context().setOffline(true);
    await button(page, 'Text').tap();
    await entry(page).fill('Written in the tunnel');
    await tapPage(page, 100, 100);
    await expect(button(page, 'Sync: Offline')).toBeVisible();
    await saved().toEqual([]);

    await page.context().setOffline(false);
    await saved().toMatchObject([saying('Written in the tunnel')]);
    const second = await device();
    await openEditor(second, pageId);
    await button(second, 'Layers').tap();
    await expect(second.getByTestId('layer-row')).toContainText('Written in the tunnel');
  },
);

test(
  'typing is saved as it goes, stays in place when it ends, and is one step of undo',
  { tag },
  async ({ account, device }) => {
    const { page, saved } = await openWith({ account, device }, [], { profile: { deviceScaleFactor: 2 } });
    await button(page, 'Text').tap();
    await expect(entry(page)).toBeFocused();
    await tapPage(page, 100, 100);
    await expect(entry(page)).toBeHidden();
    await expect(button(page, 'Undo')).toBeDisabled();

    await button(page, 'Text').tap();
    await page.keyboard.insertText('A long walk by the river, ');
    await saved().toMatchObject([saying('A long walk by the river, ')]);
    const whole = 'A long walk by the river, then soup and a second-hand bookshop\nin the rain';
    await page.keyboard.insertText(whole.slice(26));
    await saved().toMatchObject([{ x: 540, ...saying(whole) }]);
    await page.addStyleTag({ content: '[data-testid=selection-frame] { opacity: 0 }' });
    const typed = await pagePixels(page);
    await page.keyboard.press('Escape');
    await expect(page.locator('textarea')).toHaveCount(0);
    const settled = await pagePixels(page);
    // The browser sets the field's letters and Skia the page's; they agree to about half a point.
    expect(await softDifference(typed.data, settled.data, typed.info)).toBeLessThan(70);
    expect(await softDifference(typed.data, jumped(settled), typed.info)).toBeGreaterThan(70);

    await tapPage(page, 540, 720);
    await expect(entry(page)).toBeFocused();
    await page.keyboard.press('Control+End');
    await page.keyboard.insertText('!');
    await button(page, 'Undo').tap();
    await saved().toMatchObject([saying(whole)]);
    await button(page, 'Undo').tap();
    await saved().toEqual([]);
    await button(page, 'Redo').tap();
    await button(page, 'Redo').tap();
    await saved().toMatchObject([saying(`${whole}!`)]);

    await tapPage(page, 540, 720);
    await tapPage(page, 540, 720);
    await entry(page).fill('Backgrounded');
    await leaveForeground(page);
    await saved().toMatchObject([saying('Backgrounded')]);
    await entry(page).fill('Kept by Done');
    await button(page, 'Done').tap();
    await expect(page.getByTestId('page-canvas')).toBeHidden();
    await saved().toMatchObject([saying('Kept by Done')]);
  },
);

test(
  'a text at the foot of the page moves clear of the keyboard, and the page comes back after',
  { tag },
  async ({ account, device }) => {
    const { page } = await openWith({ account, device }, [words('Footnote', {}, { y: 1380 })]);
    const sheet = page.getByTestId('page-canvas');
    const rest = await sheet.boundingBox();
    await tapPage(page, 400, 1380);
    await tapPage(page, 400, 1380);
    await expect(entry(page)).toBeFocused();
    // A phone's browser shrinks the window for its keyboard.
    await page.setViewportSize({ width: 390, height: 500 });
    const gap = async () => {
      const [frame, tray] = await Promise.all(
        ['selection-frame', 'tray'].map((id) => page.getByTestId(id).boundingBox()),
      );
      return tray.y - frame.y - frame.height;
    };
    await expect.poll(gap).toBeGreaterThan(0);
    expect((await sheet.boundingBox()).width).toBeCloseTo(rest.width, 0);
    await button(page, 'Finish').tap();
    await page.setViewportSize({ width: 390, height: 844 });
    await expect.poll(() => sheet.boundingBox()).toEqual(rest);
  },
);

test(
  'a sync that arrives during a drag or typing disturbs neither and loses nothing',
  { tag },
  async ({ account, device }) => {
    const { page, elements, saved, at, fingers } = await openWith({ account, device }, [
      shape({}, { x: 300, y: 300 }),
      words('Ours', {}, { y: 1000 }),
    ]);
    const [box, text] = elements;
    async function arrives(edit) {
      await account.seed([edit]);
      const { cursor } = await account.onServer();
      const pulled = page.waitForResponse(
        async (reply) => /sync\?/.test(reply.url()) && (await reply.json()).cursor >= cursor,
      );
      await pull(page);
      await pulled;
      await nextFrames(page);
    }

    await fingers.down(at(300, 300));
    await fingers.moveTo([at(500, 400)]);
    await arrives(changing('element', box, { payload: { ...box.payload, fill: '#2244cc' } }));
    await fingers.moveTo([at(700, 400)]);
    await expectColour(page, 700, 400, '#dd3333');
    await fingers.up();
    await expectColour(page, 700, 400, '#2244cc');
    await saved().toMatchObject([{ x: expect.closeTo(700, 0), payload: { fill: '#2244cc' } }, {}]);

    await tapPage(page, 400, 1000);
    await tapPage(page, 400, 1000);
    await arrives(changing('element', text, { payload: { ...text.payload, text: 'Theirs' } }));
    await expect(entry(page)).toHaveValue('Ours');
    await page.keyboard.press('Control+End');
    await page.keyboard.insertText(' and more');
    await button(page, 'Finish').tap();
    await saved().toEqual(
      expect.arrayContaining(
        ['Ours and more', 'Theirs'].map((words) =>
          expect.objectContaining({ payload: expect.objectContaining({ text: words }) }),
        ),
      ),
    );
  },
);

test(
  "a template's locked slot, prompt and tracker are filled by a tap, with undo",
  { tag },
  async ({ account, device }) => {
    const locked = { locked: true, seeded: true };
    const grid = { rows: 1, columns: 4, cell: 'box', gap: 20, mark: 'fill', markColour: '#22aa55' };
    const { page, saved } = await openWith({ account, device }, [
      picture({}, { y: 300, ...locked }),
      words('', { prompt: 'Today I noticed', height: 260 }, { y: 720, ...locked }),
      shape(
        { shapeType: 'grid', grid, width: 800, height: 180, fill: null, borderWidth: 3 },
        { y: 1100, ...locked },
      ),
    ]);
    await tapPage(page, 440, 1100);
    await tapPage(page, 840, 1100);
    await tapPage(page, 640, 1100);
    await tapPage(page, 840, 1100);
    await saved().toMatchObject([{}, {}, { ticks: ['1', '2'] }]);
    await expectColour(page, 640, 1100, '#22aa55');
    await button(page, 'Undo').tap();
    await saved().toMatchObject([{}, {}, { ticks: ['1', '2', '3'] }]);

    await tapPage(page, 540, 800);
    await page.keyboard.insertText('Frost');
    await tapPage(page, 40, 40);
    await tapPage(page, 540, 800);
    await page.keyboard.insertText(' on the gate');
    const choosing = page.waitForEvent('filechooser');
    await tapPage(page, 540, 300);
    await (await choosing).setFiles(await redPhoto());
    await expectColour(page, 360, 120, '#cc2222');
    await expectColour(page, 320, 300, '#ffffff');
    await saved().toMatchObject([
      { locked: true, payload: { width: 400, height: 400, imageKey: expect.any(String) } },
      { locked: true, seeded: false, y: 720, ...saying('Frost on the gate') },
      {},
    ]);
    for (let step = 0; step < 3; step++) await button(page, 'Undo').tap();
    await saved().toMatchObject([{ seeded: true }, { seeded: true, ...saying('') }, {}]);
  },
);

test(
  'a photo whose upload failed stays, under a badge that sends it again',
  { tag },
  async ({ account, device }) => {
    const { page, pageId } = await openWith({ account, device }, [picture({})]);
    await account.failWith('500', '/api/media');
    const choosing = page.waitForEvent('filechooser');
    await tapPage(page, 540, 720);
    await (await choosing).setFiles(await redPhoto());
    await expect(button(page, 'Retry upload')).toBeVisible();
    await expectColour(page, 540, 720, '#cc2222');

    const sentAgain = page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().includes('/media'),
    );
    await button(page, 'Retry upload').tap();
    await sentAgain;
    await account.failWith(null);
    await pull(page);
    await expect(button(page, 'Retry upload')).toBeHidden();
    const [{ payload }] = await savedElements(account, pageId);
    await expect.poll(() => account.backend.downloadMedia(payload.imageKey)).not.toBeNull();
  },
);

test('a full page says so and keeps what it has', { tag }, async ({ account, device }) => {
  const things = Array.from({ length: 300 }, (_, at) =>
    shape({ width: 40, height: 40 }, { x: 60 + (at % 20) * 50, y: 60 + Math.floor(at / 20) * 50 }),
  );
  const { page, saved, at, fingers } = await openWith({ account, device }, things);
  await button(page, 'Text').tap();
  await expect(page.getByText('A page holds up to 300 elements')).toBeVisible();
  await expect(entry(page)).toBeHidden();
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Control+d');
  await page.keyboard.press('d');
  await fingers.drag(at(100, 1000), at(900, 1000));
  await expect(button(page, 'Undo')).toBeDisabled();

  await page.keyboard.press('v');
  await tapPage(page, 1010, 760);
  await page.keyboard.press('Delete');
  await page.keyboard.press('d');
  await fingers.drag(at(100, 1000), at(900, 1000));
  await fingers.drag(at(100, 1050), at(900, 1050));
  await saved().toMatchObject([
    ...things.slice(0, -1).map(({ x, y }) => ({ x, y })),
    { payload: { breaks: [expect.any(Number)] } },
  ]);
});

test('a page that is missing, or in the bin, says so kindly', { tag }, async ({ account, device }) => {
  const { pageId } = await seedPage(account, [shape()]);
  const record = (await account.onServer()).snapshot.tables.page.get(pageId);
  await account.seed([removing('page', record)]);
  const page = await device();
  await page.goto('/page/no-such-page');
  await expect(page.getByRole('heading', { name: 'This page is not here' })).toBeVisible();
  await page.goto(`/page/${pageId}`);
  await expect(page.getByRole('heading', { name: 'This page was deleted' })).toBeVisible();
  await account.seed([addingPage(record, 'end')]);
  await pull(page);
  await editorReady(page);
  await expectColour(page, 540, 720, '#dd3333');
});

test('a new text can be read on dark paper', { tag }, async ({ account, device }) => {
  const background = { ...PLAIN_PAPER, colour: '#1d2233' };
  const { page, saved } = await openWith({ account, device }, [], { background });
  await button(page, 'Text').tap();
  await entry(page).fill('Night walk');
  await saved().toMatchObject([{ payload: { text: 'Night walk', colour: '#fdfaf3' } }]);
});

test(
  'a reload keeps the last words typed, and the page does not look blank meanwhile',
  { tag },
  async ({ account, device }) => {
    const { page, saved } = await openWith({ account, device }, []);
    // The save that follows typing never comes, as if the reload had beaten it.
    await page.evaluate(() => {
      const schedule = globalThis.setTimeout;
      globalThis.setTimeout = (run, delay, ...rest) =>
        schedule(run, delay === 700 ? 600_000 : delay, ...rest);
    });
    await button(page, 'Text').tap();
    await entry(page).fill('Mid-sentence');
    await page.route(page.url(), async (route) => {
      await saved().toMatchObject([saying('Mid-sentence')]);
      await route.continue();
    });
    const opening = page.getByRole('progressbar', { name: 'Opening the page' });
    let letPainterLoad;
    const seen = new Promise((resolve) => (letPainterLoad = resolve));
    await page.route('**/*.wasm', (route) => seen.then(() => route.continue()));
    await page.reload();
    await expect(opening).toBeVisible();
    letPainterLoad();
    await editorReady(page);
    await expect(opening).toBeHidden();
  },
);
