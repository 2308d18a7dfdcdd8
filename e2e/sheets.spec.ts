import { stopClock } from './support/clock';
import { editorReady } from './support/editor';
import { button, expect, test } from './support/fixtures';
import { choose, openJournal, showMode } from './support/journal-view';
import { blankPages, journalOf } from './support/journals';
import { dialog, openPicker } from './support/templates';

const tag = '@pages';

/** The browser's own button. Playwright's `goBack` would wait for a new address. */
async function pressBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test(
  'the controls of a sheet lie still from its first frame, whichever tab is chosen',
  { tag },
  async ({ account, device }) => {
    const clocked = async () => {
      const page = await device();
      await page.clock.install();
      return page;
    };
    const { page } = await openJournal({ account, device: clocked }, blankPages(3));
    const card = page.getByTestId('sheet-card');
    const tab = page.getByRole('tab', { name: 'Blank' });
    await stopClock(page);
    await button(page, 'Add page').tap();
    await expect(card).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 160)');
    const atFirst = await tab.boundingBox();
    await page.clock.resume();
    await expect(card).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    expect(await tab.boundingBox()).toEqual(atFirst);

    for (const source of ['Spread', 'Duplicate', 'Photos']) {
      await showMode(page, source);
      expect(await tab.boundingBox()).toEqual(atFirst);
    }

    await showMode(page, 'Blank');
    await choose(page, 'Start');
    await button(dialog(page, 'Add pages'), 'Add page').tap();
    const strip = await button(page, 'Turn to 1–2').boundingBox();
    const toast = page.getByTestId('toast');
    await button(toast, 'Undo').tap({ trial: true });
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThan(strip.y);

    await button(page, 'Page 1, new').tap();
    await editorReady(page);
    await expect(toast).toBeHidden();
  },
);

test(
  'the browser’s Back closes one sheet at a time, and then leaves the screen',
  { tag },
  async ({ account, device }) => {
    await account.seed(journalOf(account.user.id, 'Porto', blankPages(1)).edits);
    const page = await device();
    await page.goto('/library');
    await button(page, /^Porto/).tap();
    await openPicker(page);
    for (const title of ['Choose a template', 'Add pages']) {
      await dialog(page, title).getByRole('heading', { name: title }).tap();
      await pressBack(page);
      await expect(dialog(page, title)).toBeHidden();
      await expect(page).toHaveURL(/journal/);
    }
    await pressBack(page);
    await expect(page).toHaveURL(/library/);
  },
);
