import { dailyJournalId } from '@junk-journal/rules';
import { stopClock } from './support/clock';
import { history, filledDay } from './support/days';
import { button, expect, test } from './support/fixtures';
import {
  carried,
  cell,
  expectOnServer,
  expectOrder,
  liftPage,
  marker,
  openJournal,
  restingCentre,
  selectPages,
  showMode,
  undo,
} from './support/journal-view';
import { numberedPages } from './support/journals';
import { fingersOn } from './support/touch';
import { openAt } from './support/visits';

const pages = { tag: '@pages' };

/** The clock stands still between the taps, so that they are a double tap however slow the machine is. */
async function doubleTap(page, target) {
  const { x, y } = await restingCentre(target);
  await stopClock(page);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test(
  'a double tap does one thing, and an undone addition skips the bin',
  pages,
  async ({ account, device }) => {
    const { page, id, pageIds } = await openJournal({ account, device }, numberedPages(4), { mode: 'Grid' });
    const [one, two, three, four] = pageIds;
    await page.clock.install();

    await doubleTap(page, button(page, 'Add page'));
    await doubleTap(page, page.getByRole('dialog').getByRole('button', { name: 'Add page' }));
    await expect(page.getByText('5 of 30 pages')).toBeVisible();
    await undo(page);
    await expectOrder(page, pageIds);

    await selectPages(page, [one, two]);
    await doubleTap(page, button(page, 'Delete'));
    await expect(page.getByTestId('toast')).toContainText('2 pages deleted');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectOnServer(account, id, [three, four]);

    const other = await device();
    await other.clock.install();
    await other.goto('/bin');
    await expect(other.getByTestId('bin-row')).toHaveText([/Page 1/, /Page 2/]);
    await doubleTap(other, button(other, /^Restore Page 1/));
    await expectOnServer(account, id, [one, three, four]);
    await expect(other.getByTestId('bin-row')).toHaveCount(1);
  },
);

test(
  'a held page is selected and let go, and a tap after a flick counts',
  pages,
  async ({ account, device }) => {
    const { page, pageIds } = await openJournal({ account, device }, numberedPages(4), { mode: 'Grid' });
    const fingers = await fingersOn(page);
    await liftPage(page, fingers, pageIds[0]);
    await fingers.up();
    await expect(carried(page)).toBeHidden();
    await expect(cell(page, pageIds[0])).toBeChecked();
    await expect(cell(page, pageIds[0])).toHaveCSS('opacity', '1');
    await button(page, 'Done').tap();

    await showMode(page, 'Spreads');
    await fingers.drag({ x: 320, y: 330 }, { x: 60, y: 330 }, 5);
    await expect(marker(page)).toHaveText('3–4 of 4');
    await button(page, 'Page 3').tap();
    await expect(page).toHaveURL(`/page/${pageIds[2]}`);
  },
);

test(
  'daily pages show their dates in spreads, strip and grid',
  { tag: ['@daily', '@pages'] },
  async ({ account, device }) => {
    const { id } = account.user;
    const dates = ['2025-12-30', '2025-12-31', '2026-01-01'];
    await account.seed([...history(id, dates), ...dates.flatMap((date) => filledDay(id, date))]);
    const page = await device({ locale: 'en-US' });
    await openAt(page, '2026-01-02T09:00:00Z', `/journal/${dailyJournalId(id)}`);

    await expect(button(page, /^Options for/)).toContainText(['Jan 1, 2026', 'Jan 2, 2026']);
    await expect(button(page, /^Turn to/)).toHaveText(['Dec 30, 2025', 'Jan 1']);
    await showMode(page, 'Grid');
    await expect(page.getByTestId('grid-page')).toHaveText([
      'Dec 30, 2025',
      'Dec 31, 2025',
      '3 · Jan 1',
      '4 · Jan 2',
    ]);
  },
);
