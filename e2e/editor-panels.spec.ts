import AxeBuilder from '@axe-core/playwright';
import { shape, words } from './support/editor';
import { button, expect, test } from './support/fixtures';
import { openPanels, radio, selectLayer, slider, tapAll } from './support/panels';
import { centreOf, fingersOn } from './support/touch';

const TAG = { tag: '@editor' };
const TOOLS = ['Text', 'Sticker', 'Shape', 'Image', 'Draw', 'Background', 'Layers'];

const heart = shape({ shapeType: 'heart' });

async function alongSlider(page, name, ...shares) {
  const { x, y, width, height } = await slider(page, name).boundingBox();
  return shares.map((share) => ({ x: x + 8 + (width - 16) * share, y: y + height / 2 }));
}

async function expectAccessible(page) {
  // Contrast is judged once a sheet has faded in.
  for (const card of await page.getByTestId('sheet-card').all())
    await expect(card).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules('meta-viewport')
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test(
  'a text is styled while it is typed, and the next one starts in that style',
  TAG,
  async ({ account, device }) => {
    const { page, saved } = await openPanels({ account, device });
    await tapAll(page, 'Text');
    await page.getByTestId('text-entry').pressSequentially('Tram');
    await tapAll(page, 'Font');
    const fonts = page.getByRole('radiogroup', { name: 'Font' }).getByRole('radio');
    await expect(fonts).toHaveCount(10);
    await expect(radio(page, 'Typewriter').getByText('Typewriter')).toHaveCSS('font-family', 'special-elite');
    await radio(page, 'Typewriter').tap();
    await tapAll(page, 'Align');
    await radio(page, 'Centre').tap();
    await tapAll(page, 'Label');
    await radio(page, 'Midnight').tap();
    await expect(page.getByTestId('text-entry')).toBeFocused();
    await page.keyboard.type(' 28');
    await tapAll(page, 'More colours');
    await radio(page.getByRole('dialog'), 'Navy').tap();
    await tapAll(page, 'Close', 'Finish');
    // Dark words would be lost on the dark strip, so they turned light.
    const style = { font: 'special-elite', align: 'center', backing: '#27406b', colour: '#fdfaf3' };
    await expect.poll(saved.payloads).toMatchObject([{ text: 'Tram 28', ...style }]);

    await tapAll(page, 'Size');
    await slider(page, 'Size').press('End');
    await tapAll(page, 'Width');
    await slider(page, 'Width').press('End');
    await expect.poll(saved.payloads).toMatchObject([{ size: 240, width: 1080, hugsText: false }]);
    await tapAll(page, 'Fit', 'Text');
    await page.getByTestId('text-entry').pressSequentially('Up');
    await tapAll(page, 'Finish');
    await expect
      .poll(saved.payloads)
      .toMatchObject([{ hugsText: true }, { text: 'Up', size: 240, ...style }]);
  },
);

test(
  'a slider works by touch, mouse and keyboard, and each drag is one step of undo',
  TAG,
  async ({ account, device }) => {
    const { page, saved } = await openPanels({ account, device }, { contents: [heart] });
    const opacity = async () => (await saved.elements())[0].opacity;
    await selectLayer(page);
    await tapAll(page, 'Opacity');
    const canvas = page.getByTestId('page-canvas');
    const look = async () =>
      (await page.screenshot({ clip: { ...(await canvas.boundingBox()), height: 400 } })).toString('base64');
    const solid = await look();

    const [full, half, faint] = await alongSlider(page, 'Opacity', 1, 0.5, 0);
    const fingers = await fingersOn(page);
    await fingers.down(full);
    await fingers.moveTo([faint]);
    await expect(slider(page, 'Opacity')).toHaveAttribute('aria-valuetext', '5%');
    await expect.poll(async () => (await look()) !== solid).toBe(true);
    await expect(button(page, 'Undo')).toBeDisabled();
    await fingers.up();
    await expect.poll(opacity).toBe(0.05);

    await page.mouse.move(faint.x, faint.y);
    await page.mouse.down();
    await page.mouse.move(half.x, half.y, { steps: 8 });
    await page.mouse.up();
    await expect.poll(opacity).toBeCloseTo(0.525, 1);
    await slider(page, 'Opacity').press('End');
    await slider(page, 'Opacity').press('ArrowLeft');
    await expect.poll(saved.elements).toMatchObject([{ opacity: 0.99, x: 540 }]);

    await tapAll(page, 'Undo', 'Undo', 'Undo', 'Undo');
    await expect(button(page, 'Undo')).toBeDisabled();
    await expect.poll(opacity).toBe(1);
  },
);

test(
  'a shape is restyled from the one colour picker, which remembers recent colours',
  TAG,
  async ({ account, device }) => {
    const { page, saved } = await openPanels({ account, device }, { contents: [heart] });
    await selectLayer(page);
    await tapAll(page, 'Type');
    await radio(page, 'Star').tap();
    await tapAll(page, 'Border');
    await radio(page, 'Navy').tap();
    await expect
      .poll(saved.payloads)
      .toMatchObject([{ shapeType: 'star', borderColour: '#27406b', borderWidth: 6 }]);
    await tapAll(page, 'Thickness');
    await slider(page, 'Thickness').press('End');

    await tapAll(page, 'Fill', 'More colours');
    await expect(radio(page.getByRole('radiogroup', { name: 'Recent' }), 'Navy')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'Any colour' }).tap();
    const code = page.getByLabel('Colour code');
    await code.fill('reddish');
    await code.press('Enter');
    await expect(page.getByText('Type a code like')).toBeVisible();
    await code.fill(' C0FFEE ');
    await expect.poll(saved.payloads).toMatchObject([{ fill: '#c0ffee', borderWidth: 40 }]);

    const shade = await centreOf(page.getByLabel(/^Shade/));
    await (await fingersOn(page)).place(shade, { x: shade.x + 60, y: shade.y + 20 });
    await expect(code).toHaveValue(/^#(?!c0ffee)/);
    await expect.poll(saved.payloads).toMatchObject([{ fill: await code.inputValue() }]);
    await tapAll(page, 'Close', 'Undo');
    await expect.poll(saved.payloads).toMatchObject([{ fill: '#c0ffee' }]);
    await radio(page, 'None').tap();
    await expect.poll(saved.payloads).toMatchObject([{ fill: null }]);
  },
);

test(
  'the selection is duplicated, restacked, flipped, locked, and copied to the next page',
  TAG,
  async ({ account, device }) => {
    const { page, pageIds, saved } = await openPanels(
      { account, device },
      { contents: [heart, words('Alfama')], pageCount: 2 },
    );
    const kinds = async (id) => (await saved.elements(id)).map(({ kind }) => kind);
    await selectLayer(page, 1);
    await tapAll(page, 'Forward', 'Flip', 'Duplicate', 'Back', 'Back', 'Lock');
    await expect
      .poll(saved.elements)
      .toMatchObject([
        { kind: 'shape', flipped: true, locked: true },
        { kind: 'text' },
        { flipped: true, locked: false },
      ]);
    await expect(button(page, 'Delete')).toBeHidden();
    await tapAll(page, 'Unlock', 'Delete');
    await expect.poll(kinds).toEqual(['text', 'shape']);

    await tapAll(page, 'Page menu', 'Select several', 'Layers');
    for (const row of await page.getByTestId('layer-row').all()) await row.tap();
    await tapAll(page, 'Close', 'More', 'Copy', 'Next page');
    await expect(page.getByRole('heading', { name: 'Page 2' })).toBeVisible();
    await expect(button(page, 'Next page')).toBeDisabled();
    await tapAll(page, 'Paste');
    await expect.poll(() => kinds(pageIds[1])).toEqual(['text', 'shape']);
  },
);

test(
  'premium brushes open the Paywall, and each brush keeps its own settings',
  TAG,
  async ({ account, device }) => {
    const { page, saved } = await openPanels({ account, device });
    await tapAll(page, 'Draw');
    await expect(page.getByRole('radiogroup', { name: 'Brush' }).locator('img')).toHaveCount(6);
    await expect(page.getByRole('radio', { name: /Premium$/ })).toHaveText([/Chalk/, /Highlighter/, /Oil/]);
    await radio(page, 'Marker').tap();
    await radio(page, 'Teal').tap();
    await tapAll(page, 'Size');
    await slider(page, 'Size').press('End');
    await radio(page, 'Pen').tap();
    await expect(slider(page, 'Size')).toHaveValue('6');
    await slider(page, 'Size').press('Home');
    await expect(slider(page, 'Size')).toHaveValue('1');
    await radio(page, 'Marker').tap();
    await expectAccessible(page);
    await (await fingersOn(page)).place({ x: 80, y: 200 }, { x: 300, y: 260 });
    await expect.poll(saved.payloads).toMatchObject([{ brush: 'marker', colour: '#1f7a78', size: 60 }]);

    await radio(page, 'Oil, Premium').tap();
    await expect(page).toHaveURL(/paywall/);
    await page.goBack();
    await expect(radio(page, 'Marker')).toBeChecked();
  },
);

test(
  'on a small phone every tool is in reach, and no panel moves the page',
  TAG,
  async ({ account, device }) => {
    const profile = { viewport: { width: 320, height: 568 } };
    const { page, saved } = await openPanels(
      { account, device },
      { contents: [words('Belém')], pageCount: 2, profile },
    );
    for (const name of [...TOOLS, 'Done', 'Undo', 'Redo', 'Page menu']) {
      const { x, width, height } = await button(page, name).boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      expect(x + width).toBeLessThanOrEqual(320);
    }
    for (const name of TOOLS) {
      const caption = button(page, name).getByText(name);
      expect(await caption.evaluate((text) => text.scrollWidth - text.clientWidth), name).toBe(0);
    }
    const canvas = page.getByTestId('page-canvas');
    const atRest = await canvas.boundingBox();
    await selectLayer(page);
    for (const name of ['Font', 'Draw', 'Colour', 'Background']) {
      await tapAll(page, name);
      expect(await canvas.boundingBox()).toEqual(atRest);
    }

    await radio(page, 'Kraft').tap();
    await radio(page, 'Ruled').tap();
    await tapAll(page, 'Line colour');
    await radio(page, 'White').tap();
    await tapAll(page, 'Spacing');
    await slider(page, 'Spacing').press('ArrowRight');
    await expect
      .poll(saved.paper)
      .toEqual({ type: 'ruled', colour: '#c9a574', lineColour: '#ffffff', spacing: 46 });
    await tapAll(page, 'Page menu', 'Next page');
    await expect(page.getByRole('heading', { name: 'Page 2' })).toBeVisible();
  },
);

test(
  'Layers lists a full page, restacks by drag, and arranges by keyboard alone',
  TAG,
  async ({ account, device }) => {
    const contents = Array.from({ length: 300 }, (_, at) => ({ ...words(`Note ${at + 1}`), y: 60 + at * 4 }));
    const { page, saved } = await openPanels({ account, device }, { contents });
    const topThree = async () => (await saved.payloads()).slice(-3).map(({ text }) => text);
    await tapAll(page, 'Layers');
    const rows = page.getByTestId('layer-row');
    await expect(rows.first()).toHaveText('Note 300');
    await expect(rows.first().locator('img')).toBeVisible();
    await expectAccessible(page);

    const fingers = await fingersOn(page);
    const handles = page.getByTestId('layer-handle');
    await handles.first().tap({ trial: true });
    await fingers.place(await centreOf(handles.first()), await centreOf(handles.nth(2)), 20);
    await expect.poll(topThree).toEqual(['Note 300', 'Note 298', 'Note 299']);

    await rows.first().press('Enter');
    for (const name of ['Move left', 'Move up', 'Make larger', 'Rotate right'])
      await button(page, name).press('Enter');
    await expect(page.getByText('48% across, 86% down, size 110%, turned 15°')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Lock', exact: true }).first().press('Enter');
    await expect
      .poll(async () => (await saved.elements()).at(-1))
      .toMatchObject({ x: 520, y: 1232, scale: 1.1, rotation: 15, locked: true });

    const fourth = await centreOf(rows.nth(3));
    await fingers.place(fourth, { x: fourth.x, y: fourth.y - 160 });
    await expect(rows.filter({ hasText: 'Note 299' })).not.toBeInViewport();
    await page.mouse.move(fourth.x, fourth.y);
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(rows.last()).toHaveText('Note 1', { timeout: 1000 });
    }).toPass();
    expect(await rows.count()).toBeLessThan(100);
  },
);

test(
  'a toast keeps off the header, and a tap goes through it to the page',
  TAG,
  async ({ account, device }) => {
    const profile = { viewport: { width: 320, height: 568 } };
    const { page } = await openPanels(
      { account, device },
      { contents: [shape({}, { y: 100 }), heart], profile },
    );
    await selectLayer(page);
    await tapAll(page, 'More', 'Copy');
    const toast = page.getByTestId('toast');
    const undo = await button(page, 'Undo').boundingBox();
    await expect.poll(async () => (await toast.boundingBox()).y).toBeGreaterThanOrEqual(undo.y + undo.height);
    await expect(page.getByRole('dialog')).toBeHidden();
    const { x, y } = await centreOf(toast);
    await page.touchscreen.tap(x, y);
    await expect
      .poll(async () => (await page.getByTestId('selection-frame').boundingBox()).y)
      .toBeLessThan(y);
  },
);

test('Sticker opens stickers, also after Image has shown the papers', TAG, async ({ account, device }) => {
  const { page } = await openPanels({ account, device });
  await tapAll(page, 'Image', 'Browse papers and pictures');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Images');
  await tapAll(page, 'Close', 'Sticker');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Stickers');
});

test('previews do not wait for the browser to be idle', TAG, async ({ account, device }) => {
  const { page } = await openPanels({ account, device }, { contents: [heart, words('Alfama')] });
  await page.evaluate(() => {
    globalThis.OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
  });
  await tapAll(page, 'Layers');
  await expect(page.getByTestId('layer-row').locator('img')).toHaveCount(2);
});
