import { PAGE_SIZE } from '@junk-journal/records';
import sharp from 'sharp';
import { button, expect, test } from './support/fixtures';
import { choose, marker, openJournal, showMode } from './support/journal-view';
import { blankPages, numberedPages } from './support/journals';
import { centreOf, fingersOn } from './support/touch';

test(
  'check 10: a 2x export of a page reaches the share sheet',
  { tag: ['@acceptance', '@pages'] },
  async ({ account, device }) => {
    const { page } = await openJournal({ account, device }, numberedPages(2));
    const shared = [];
    await page.exposeFunction('takeShared', (type, base64) =>
      shared.push({ type, bytes: Buffer.from(base64, 'base64') }),
    );
    // Headless Chromium has no share sheet to hand the file to.
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files: [file] }) => {
        const reader = new FileReader();
        reader.onload = () => globalThis.takeShared(file.type, reader.result.split(',')[1]);
        reader.readAsDataURL(file);
      };
    });

    await button(page, 'Export').tap();
    await choose(page, 'Right page');
    await choose(page, '2x');
    await button(page, 'Share PNG').tap();

    await expect.poll(() => shared.map(({ type }) => type)).toEqual(['image/png']);
    const picture = sharp(shared[0].bytes);
    expect(await picture.metadata()).toMatchObject({
      format: 'png',
      width: 2 * PAGE_SIZE.width,
      height: 2 * PAGE_SIZE.height,
    });
    const corner = await picture
      .extract({ left: 10, top: 10, width: 1, height: 1 })
      .removeAlpha()
      .raw()
      .toBuffer();
    expect(corner.toString('hex')).toBe('f8cfd6');
  },
);

test(
  'spreads turn by swipe, jump to any page and reopen where they were left',
  { tag: '@pages' },
  async ({ account, device }) => {
    await account.makePremium();
    const { page, pageIds } = await openJournal({ account, device }, blankPages(120));
    const fingers = await fingersOn(page);
    await expect(marker(page)).toHaveText('1–2 of 120');
    const { y } = await centreOf(button(page, 'Page 1'));

    await fingers.drag({ x: 330, y }, { x: 60, y });
    await expect(marker(page)).toHaveText('3–4 of 120');
    await page.mouse.move(330, y);
    await page.mouse.down();
    await page.mouse.move(60, y, { steps: 8 });
    await page.mouse.up();
    await expect(marker(page)).toHaveText('5–6 of 120');
    await button(page, 'Turn back').tap();
    await expect(button(page, 'Page 4')).toBeInViewport({ ratio: 1 });

    await marker(page).tap();
    await page.getByRole('textbox', { name: 'Page number' }).fill('88');
    await button(page, 'Go').tap();
    await expect(button(page, 'Turn to 87–88')).toBeInViewport();
    expect(await page.getByTestId('book-page').count()).toBeLessThanOrEqual(6);
    await page.reload();
    await expect(marker(page)).toHaveText('87–88 of 120');

    await page.getByRole('switch', { name: 'Close-up' }).tap();
    await expect(marker(page)).toHaveText('88 of 120');
    await button(page, 'Page 88').tap();
    await expect(page).toHaveURL(new RegExp(pageIds[87]));
    await button(page, 'Next page').tap();
    await expect(page).toHaveURL(new RegExp(pageIds[88]));
    await button(page, 'Done').tap();
    await expect(marker(page)).toHaveText('89 of 120');
  },
);

test(
  'the 3D view starts at the cover, and a leaf follows the finger with the right page on each face',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page } = await openJournal({ account, device }, blankPages(5), { mode: '3D' });
    await expect(marker(page)).toHaveText('Cover');
    await button(page, 'Open Lisbon').tap();
    await expect(marker(page)).toHaveText('1–2 of 5');
    const [front, back] = [page.getByTestId('leaf-0-right'), page.getByTestId('leaf-0-left')];
    await expect(front.getByTestId('book-page')).toHaveAttribute('aria-label', 'Page 2');
    await expect(back.getByTestId('book-page')).toHaveAttribute('aria-label', 'Page 3');
    await expect(page.getByTestId('leaf--1-left')).toHaveAttribute('style', /rotateY\(0deg\)/);
    const angleOf = async (face) => Number(/rotateY\((.+?)deg/.exec(await face.getAttribute('style'))[1]);

    const fingers = await fingersOn(page);
    const { y } = await centreOf(front);
    await fingers.down({ x: 360, y });
    await fingers.moveTo([{ x: 260, y }]);
    await expect.poll(() => angleOf(front)).toBeLessThan(-30);
    await expect(front).toHaveCSS('opacity', '1');
    await expect(back).toHaveCSS('opacity', '0');
    await fingers.moveTo([{ x: 100, y }]);
    await expect.poll(() => angleOf(back)).toBeLessThan(60);
    await expect(front).toHaveCSS('opacity', '0');
    await fingers.up();

    await expect(marker(page)).toHaveText('3–4 of 5');
    await expect.poll(() => angleOf(back)).toBe(0);
    await showMode(page, 'Spreads');
    await expect(marker(page)).toHaveText('3–4 of 5');
  },
);
