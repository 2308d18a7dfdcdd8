import { liveRecords } from '@junk-journal/device-store';
import sharp from 'sharp';
import { button, expect, test } from './support/fixtures';
import { choose, expectPaywallAndReturn, pagesOnServer, undo } from './support/journal-view';
import { journalOf, numberedPages } from './support/journals';
import { centreOf, fingersOn } from './support/touch';

const tile = (page, title) => button(page, new RegExp(`^${title} \\d`));
const ownJournals = async (account) =>
  liveRecords((await account.onServer()).snapshot.tables.journal).filter(({ isDaily }) => !isDaily);

test(
  'check 2: a gradient cover shows the chosen stops and angle',
  { tag: ['@acceptance', '@pages'] },
  async ({ account, device }) => {
    const page = await device();
    await page.goto('/library');
    await expect(page.getByText('Create your first journal')).toBeVisible();
    await button(page, 'New journal').tap();

    await button(page, 'Save').tap();
    await expect(page.getByText('Give it a title')).toBeVisible();
    await page.getByLabel('Title').fill('x'.repeat(61));
    await expect(page.getByText('Keep the title to 60 characters')).toBeVisible();
    await page.getByLabel('Title').fill('  Tickets ');
    await choose(page, 'Gradient');
    await choose(page, 'Mustard');
    await page.getByRole('tab', { name: 'Second colour' }).tap();
    await choose(page, 'Denim');
    await page.getByRole('slider', { name: 'Angle' }).fill('60');
    await button(page, 'Save').tap();

    const gradient = tile(page, 'Tickets').getByTestId('cover-gradient');
    const expected = 'linear-gradient(60deg, rgb(212, 164, 55), rgb(98, 129, 159))';
    await expect(gradient).toHaveCSS('background-image', expected);
    await expect(page.getByText('Create your first journal')).toBeHidden();
    await tile(page, 'Tickets').tap();
    await button(page, 'Back').tap();
    await expect(gradient).toHaveCSS('background-image', expected);
    await expect
      .poll(() => ownJournals(account))
      .toMatchObject([{ title: 'Tickets', coverGradient: { stops: ['#d4a437', '#62819f'], angle: 60 } }]);
  },
);

test(
  'check 3: a fourth free journal opens the Paywall',
  { tag: ['@acceptance', '@pages'] },
  async ({ account, device }) => {
    await account.seed(
      ['One', 'Two', 'Three'].flatMap((title) => journalOf(account.user.id, title, []).edits),
    );
    const page = await device();
    await page.goto('/library');
    await expect(page.getByText('3 of 3 journals')).toBeVisible();

    await button(page, 'New journal').tap();
    await expectPaywallAndReturn(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, 'Options for One').tap();
    await button(page, 'Duplicate').tap();
    await expectPaywallAndReturn(page);

    await button(page, 'Options for One').tap();
    await button(page, 'Delete').tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
    await button(page, 'Options for Two').tap();
    await button(page, 'Duplicate').tap();
    await expect(tile(page, 'Two copy')).toBeVisible();
    await button(page, 'Recently deleted').tap();
    await button(page, /^Restore One/).tap();
    await expect(page).toHaveURL(/paywall/);
    await expect
      .poll(async () => (await ownJournals(account)).map(({ title }) => title).sort())
      .toEqual(['Three', 'Two', 'Two copy']);
  },
);

test(
  'a journal is renamed, given a picture, duplicated, deleted and restored',
  { tag: '@pages' },
  async ({ account, device }) => {
    const lisbon = journalOf(account.user.id, 'Lisbon', numberedPages(3));
    await account.seed(lisbon.edits);
    const page = await device();
    await page.goto('/library');

    await button(page, 'Options for Daily').tap();
    await expect(button(page, 'Rename')).toBeVisible();
    await expect(button(page, 'Delete')).toBeHidden();
    await button(page, 'Close').tap();

    const fingers = await fingersOn(page);
    await fingers.down(await centreOf(tile(page, 'Lisbon')));
    await expect(button(page, 'Rename')).toBeVisible();
    await fingers.up();
    await button(page, 'Rename').tap();
    await page.getByLabel('Title').fill('Porto');
    await button(page, 'Close').tap();
    await button(page, 'Keep editing').tap();
    await choose(page, 'Image');
    await button(page, 'Save').tap();
    await expect(page.getByText('Choose a picture for the cover')).toBeVisible();
    // Stored on its side, as a phone does. Upright it is 300 wide.
    const buffer = await sharp({ create: { width: 400, height: 300, channels: 3, background: '#c33' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').tap()]);
    await chooser.setFiles({ name: 'tram.jpg', mimeType: 'image/jpeg', buffer });
    await expect(page.getByText('Choose a picture for the cover')).toBeHidden();
    await button(page, 'Save').tap();
    await expect(tile(page, 'Porto').locator('img')).toHaveJSProperty('naturalWidth', 300);

    await button(page, 'Options for Porto').tap();
    await button(page, 'Duplicate').tap();
    await expect(button(page, 'Porto copy 3 of 30 pages')).toBeVisible();
    await undo(page);
    await expect(tile(page, 'Porto copy')).toBeHidden();

    await button(page, 'Options for Porto').tap();
    await button(page, 'Delete').tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
    await expect(tile(page, 'Porto')).toBeHidden();
    await expect.poll(() => ownJournals(account)).toEqual([]);
    await button(page, 'Recently deleted').tap();
    await expect(page.getByTestId('bin-row').first()).toContainText('30 days left');
    await button(page, 'Restore Porto, 3 pages').tap();
    await button(page, 'Back').tap();
    await expect(button(page, 'Porto 3 of 30 pages')).toBeVisible();
    await expect.poll(() => ownJournals(account)).toMatchObject([{ title: 'Porto', coverType: 'image' }]);
    expect((await pagesOnServer(account, lisbon.id)).map(({ elementCount }) => elementCount)).toEqual([
      1, 1, 1,
    ]);
  },
);
