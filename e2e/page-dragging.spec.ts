import { randomUUID } from 'node:crypto';
import { addingPages, dailyJournalId, pagesPlacedBy } from '@junk-journal/rules';
import { stopClock } from './support/clock';
import { filledDay, history } from './support/days';
import { button, expect, test } from './support/fixtures';
import {
  carried,
  cell,
  choose,
  dragPage,
  expectOnServer,
  expectOrder,
  gridOrder,
  liftPage,
  openJournal,
  pagesOnServer,
  restingCentre,
  selectPages,
  showMode,
  undo,
} from './support/journal-view';
import { blankPages, numberedPages } from './support/journals';
import { centreOf, fingersOn } from './support/touch';

const GRID = { mode: 'Grid' };
const scrolled = (page) => page.getByTestId('page-grid-scroller').evaluate(({ scrollTop }) => scrollTop);
const moved = (list, from, to) => list.toSpliced(from, 1).toSpliced(to, 0, list[from]);

test(
  'check 7: page 5 dragged to position 1 stays there after a restart',
  { tag: ['@acceptance', '@pages'] },
  async ({ account, device }) => {
    const { page, id, pageIds } = await openJournal({ account, device }, numberedPages(5), GRID);
    await dragPage(page, await fingersOn(page), pageIds[4], pageIds[0]);
    await expectOrder(page, moved(pageIds, 4, 0));
    await page.reload();
    await expectOrder(page, moved(pageIds, 4, 0));
    await expectOnServer(account, id, moved(pageIds, 4, 0));
  },
);

test(
  'the others slide aside, a cancelled drag flies home, and stacks and spreads move whole',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, pageIds } = await openJournal({ account, device }, blankPages(6), GRID);
    const [a, b, c, d, e, f] = pageIds;
    const fingers = await fingersOn(page);
    const [first, second] = [await restingCentre(cell(page, a)), await restingCentre(cell(page, b))];

    await liftPage(page, fingers, e);
    await fingers.moveTo([first]);
    await expect.poll(() => centreOf(cell(page, a))).toEqual(second);
    await page.keyboard.press('Escape');
    await expect.poll(() => centreOf(cell(page, a))).toEqual(first);
    await fingers.up();
    await expect(carried(page)).toBeHidden();
    await expectOrder(page, pageIds);

    await liftPage(page, fingers, e);
    await fingers.moveTo([first]);
    await fingers.down(second);
    await expect(carried(page)).toBeHidden();
    await fingers.up();
    await expectOrder(page, pageIds);

    await selectPages(page, [f, b]);
    await dragPage(page, fingers, f, a);
    await expectOrder(page, [b, f, a, c, d, e]);
    await undo(page);
    await expectOrder(page, pageIds);
    await button(page, 'Done').tap();

    await page.getByRole('switch', { name: 'Pair as spreads' }).tap();
    await dragPage(page, fingers, f, d);
    await expectOrder(page, [a, b, e, f, c, d]);

    await liftPage(page, fingers, a);
    await fingers.up();
    await expect(page.getByText('2 selected')).toBeVisible();
  },
);

test(
  'a mouse needs no hold, and the keyboard and "Move to" need no drag',
  { tag: '@pages' },
  async ({ account, device }) => {
    const desktop = { ...GRID, hasTouch: false, isMobile: false };
    const { page, pageIds } = await openJournal({ account, device }, blankPages(5), desktop);
    const [a, b, c, d, e] = pageIds;
    const [from, to] = [await restingCentre(cell(page, a)), await restingCentre(cell(page, c))];

    // Time stands still, so that no hold can run out however slow the machine is.
    await page.clock.install();
    await stopClock(page);
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 4 });
    await page.mouse.up();
    await page.clock.resume();
    await expectOrder(page, [b, c, a, d, e]);
    await expect(page).toHaveURL(/journal/);

    await cell(page, e).focus();
    await page.keyboard.press('Shift+ArrowLeft');
    await expectOrder(page, [b, c, a, e, d]);
    await page.keyboard.press('Shift+ArrowUp');
    await expectOrder(page, [e, b, c, a, d]);
    await page.keyboard.press('Shift+End');
    await expectOrder(page, [b, c, a, d, e]);
    await expect(cell(page, e)).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('page-canvas')).toBeVisible();
    await button(page, 'Done').click();
    await expect(cell(page, e)).toBeVisible();
    await expect(carried(page)).toBeHidden();

    await selectPages(page, [d, e]);
    await button(page, 'Move to').click();
    await page.getByRole('textbox', { name: 'Position' }).fill('2');
    await button(page, 'Move').click();
    await expectOrder(page, [b, d, e, c, a]);
  },
);

test(
  'scrolling starts no drag, and page 58 of 60 reaches place 2 in one drag',
  { tag: '@pages' },
  async ({ account, device }) => {
    await account.makePremium();
    const { page, id, pageIds } = await openJournal({ account, device }, blankPages(60), GRID);
    const fingers = await fingersOn(page);
    const secondPlace = await restingCentre(cell(page, pageIds[1]));
    expect((await gridOrder(page)).length).toBeLessThan(30);

    await page.clock.install();
    await stopClock(page);
    await fingers.down({ x: 195, y: 600 });
    await fingers.moveTo([{ x: 195, y: 300 }]);
    await page.clock.runFor(1000);
    await page.clock.resume();
    await expect.poll(() => scrolled(page)).toBeGreaterThan(200);
    await expect(carried(page)).toBeHidden();
    await fingers.up();

    await page
      .getByTestId('page-grid-scroller')
      .evaluate((scroller) => (scroller.scrollTop = scroller.scrollHeight));
    await liftPage(page, fingers, pageIds[57]);
    const { y: top } = await page.getByTestId('page-grid').boundingBox();
    await fingers.moveTo([{ x: secondPlace.x, y: top - 10 }]);
    await expect.poll(() => scrolled(page)).toBe(0);
    await fingers.moveTo([secondPlace]);
    await fingers.up();
    await expectOnServer(account, id, moved(pageIds, 57, 1));

    await choose(page, 'Large');
    await page.getByTestId('page-grid-scroller').evaluate((scroller) => (scroller.scrollTop = 3000));
    const expected = moved(pageIds, 57, 1);
    await dragPage(page, fingers, expected[24], expected[27]);
    await expectOnServer(account, id, moved(expected, 24, 27));
  },
);

test(
  'a sync in the middle of a drag disturbs nothing, and offline work on two devices merges',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, id, pageIds } = await openJournal({ account, device }, blankPages(4), GRID);
    const [a, b, c, d] = pageIds;
    const fingers = await fingersOn(page);
    const secondPlace = await restingCentre(cell(page, b));

    await page.context().setOffline(true);
    await liftPage(page, fingers, d);
    await fingers.moveTo([secondPlace]);
    const elsewhere = addingPages(id, 'start', blankPages(1), randomUUID);
    const [x] = pagesPlacedBy(elsewhere);
    await account.seed(elsewhere);
    await page.context().setOffline(false);
    await expect(page.getByText('5 of 30 pages')).toBeVisible();
    expect(await gridOrder(page)).toEqual(pageIds);
    await fingers.up();
    await expectOnServer(account, id, [x, a, d, b, c]);

    const other = await device();
    await other.goto(`/journal/${id}`);
    await showMode(other, 'Grid');
    await expectOrder(other, [x, a, d, b, c]);
    for (const each of [page, other]) await each.context().setOffline(true);
    await dragPage(page, fingers, c, x);
    await dragPage(other, await fingersOn(other), a, b);
    await button(other, 'Add page').tap();
    await other.getByRole('dialog').getByRole('button', { name: 'Add page' }).tap();
    await expect.poll(() => gridOrder(other)).toHaveLength(6);
    const y = (await gridOrder(other)).at(-1);
    await page.context().setOffline(false);
    await expectOnServer(account, id, [c, x, a, d, b]);
    await other.context().setOffline(false);
    await expectOnServer(account, id, [c, x, d, b, a, y]);
    await page.reload();
    for (const each of [page, other]) await expectOrder(each, [c, x, d, b, a, y]);
  },
);

test('reordering Daily changes no date', { tag: '@pages' }, async ({ account, device }) => {
  const dates = ['2026-03-01', '2026-03-02'];
  const journalId = dailyJournalId(account.user.id);
  await account.seed([
    ...history(account.user.id, dates),
    ...dates.flatMap((date) => filledDay(account.user.id, date)),
  ]);
  const [first, second] = await pagesOnServer(account, journalId);
  const page = await device();
  await page.goto(`/journal/${journalId}`);
  await showMode(page, 'Grid');
  await dragPage(page, await fingersOn(page), second.id, first.id);
  await expect(button(page, 'Page 1, 2 March 2026')).toBeVisible();
  await expect
    .poll(async () => (await pagesOnServer(account, journalId)).slice(0, 2).map(({ date }) => date))
    .toEqual(dates.toReversed());
});

test(
  'pages never seen before are painted while a drag rests over them',
  { tag: '@pages' },
  async ({ account, device }) => {
    const { page, pageIds } = await openJournal({ account, device }, numberedPages(30), GRID);
    const fingers = await fingersOn(page);
    await liftPage(page, fingers, pageIds[0]);
    await fingers.moveTo([{ x: 195, y: 800 }]);
    await expect(cell(page, pageIds[29]).locator('img')).toBeInViewport();
    await expect(carried(page)).toBeVisible();
  },
);
