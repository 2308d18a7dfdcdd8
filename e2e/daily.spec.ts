import AxeBuilder from '@axe-core/playwright';
import { addDays, dayPageId, removing } from '@junk-journal/rules';
import { filledDay, history, runOfDays } from './support/days';
import { button, expect, openTab, test } from './support/fixtures';
import { centreOf, fingersOn } from './support/touch';
import { dailyDatesOnServer, expectStreak, expectSynced, openAt } from './support/visits';

const TODAY = '2026-05-14';
const MORNING = `${TODAY}T09:00:00Z`;
const daily = { tag: '@daily' };
const acceptance = { tag: ['@daily', '@acceptance'] };

const day = (page, date) => page.getByTestId(`day-${date}`);
const expectEditorOf = (page, account, date) =>
  expect(page).toHaveURL(`/page/${dayPageId(account.user.id, date)}`);

test(
  'check 1: a fresh install has an empty Library, and a Daily journal with today’s page',
  acceptance,
  async ({ account, device }) => {
    const page = await openAt(await device(), MORNING, '/library');
    await expect(page.getByText('Create your first journal')).toBeVisible();
    await expect(button(page, /^Daily.*1 page/)).toBeVisible();
    await expect.poll(() => dailyDatesOnServer(account)).toEqual([TODAY]);
    const { tables } = (await account.onServer()).snapshot;
    expect([...tables.journal.values()].map(({ isDaily }) => isDaily)).toEqual([true]);

    await openTab(page, 'Daily');
    await expectStreak(page, 1);
    await page.getByTestId('today-page').tap();
    await expectEditorOf(page, account, TODAY);
    await expect(page.getByRole('heading', { name: '14 May' })).toBeVisible();
  },
);

test(
  'check 4: a streak of 4 yesterday is 5 today, with a page on yesterday’s paper',
  acceptance,
  async ({ account, device }) => {
    const { id } = account.user;
    const yesterday = addDays(TODAY, -1);
    await account.seed([
      ...history(id, runOfDays(yesterday, 4)),
      ...filledDay(id, yesterday, { paper: '#f7dfe0' }),
    ]);
    const page = await openAt(await device(), MORNING);
    await expectStreak(page, 5);
    await expect.poll(() => dailyDatesOnServer(account)).toEqual([yesterday, TODAY]);

    const store = await account.onServer();
    expect(store.snapshot.tables.page.get(dayPageId(id, TODAY)).background.colour).toBe('#f7dfe0');
    const { user } = await account.backend.pull(store.cursor);
    expect(user).toMatchObject({ streakCurrent: 5, streakBest: 5, lastDailyDate: TODAY });
  },
);

test(
  'check 5: reopening twice changes neither the pages nor the streak',
  acceptance,
  async ({ account, device }) => {
    await account.seed(history(account.user.id, [addDays(TODAY, -1)]));
    const page = await openAt(await device(), MORNING);
    await expect.poll(() => dailyDatesOnServer(account)).toEqual([TODAY]);
    for (const time of ['13:00', '22:30']) {
      await openAt(page, `${TODAY}T${time}:00Z`);
      await expectStreak(page, 2);
      await expectSynced(page);
      expect(await dailyDatesOnServer(account)).toEqual([TODAY]);
    }
  },
);

test(
  'the calendar shows each day, swipes, and gives any day a page without touching the streak',
  daily,
  async ({ account, device }) => {
    const { id } = account.user;
    // More than a free journal may hold.
    const filled = [...runOfDays('2026-03-31', 31), '2026-05-12'];
    await account.seed([
      ...history(id, ['2026-05-12', '2026-05-13']),
      ...filled.flatMap((date) => filledDay(id, date)),
    ]);
    const page = await openAt(await device(), MORNING);
    await expect(page.getByTestId('streak-journaled')).toHaveText('32');
    await expect(page.getByTestId('weekday-names')).toHaveText('MTWTFSS');
    await expect(day(page, '2026-05-12').locator('img')).toBeVisible();
    await expect(day(page, '2026-05-13').getByTestId('day-opened')).toBeVisible();
    await expect(day(page, '2026-05-11')).toHaveAccessibleName(/Monday,? 11 May 2026, no page/);

    await day(page, '2026-05-12').tap();
    await expectEditorOf(page, account, '2026-05-12');
    await button(page, 'Done').tap();
    await day(page, '2026-05-10').tap();
    await button(page, 'Not now').tap();
    for (const date of ['2026-05-15', '2026-05-11']) {
      await day(page, date).tap();
      await button(page, 'Create page').tap();
      await expectEditorOf(page, account, date);
      await button(page, 'Done').tap();
    }
    await expect
      .poll(async () => (await dailyDatesOnServer(account)).slice(31))
      .toEqual(['2026-05-11', '2026-05-12', TODAY, '2026-05-15']);
    await expectStreak(page, 3);

    await button(page, 'Next month').tap();
    await expect(page.getByRole('heading', { name: 'June 2026' })).toBeVisible();
    await button(page, 'Today').tap();
    await day(page, '2026-05-13').scrollIntoViewIfNeeded();
    const from = await centreOf(day(page, '2026-05-13'));
    await (await fingersOn(page)).drag(from, { ...from, x: from.x + 150 });
    await expect(page.getByRole('heading', { name: 'April 2026' })).toBeVisible();
    await day(page, '2026-04-15').tap();
    await expect(page.getByRole('alertdialog', { name: /15 April 2026/ })).toBeVisible();
  },
);

test('looking back: the year and this day, in the user’s locale', daily, async ({ account, device }) => {
  const { id } = account.user;
  const filled = ['2025-05-14', '2026-04-14', '2026-04-20'];
  await account.seed([
    ...history(id, runOfDays('2026-04-20', 9)),
    ...filled.flatMap((date) => filledDay(id, date)),
  ]);
  const page = await openAt(await device({ locale: 'en-US' }), MORNING);
  await expect(page.getByText('Thursday, May 14', { exact: true })).toBeVisible();
  await expect(page.getByTestId('weekday-names')).toHaveText('SMTWTFS');
  await expect(page.getByText('Welcome back. Your best of 9 days is yours to keep.')).toBeVisible();
  await expectStreak(page, 1, 9);
  await expect(page.getByText('8 days only opened')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await button(page, 'April 2026, 2 days journaled').tap();
  await expect(page.getByRole('heading', { name: 'April 2026' })).toBeInViewport();
  await button(page, 'Previous year').tap();
  await expect(button(page, 'May 2025, 1 day journaled')).toBeVisible();
  await expect(button(page, /A month ago.*Apr 14, 2026/)).toBeVisible();
  await button(page, /A year ago/).tap();
  await expectEditorOf(page, account, '2025-05-14');
  await expect(page.getByRole('heading', { name: 'May 14' })).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText('A browser cannot send reminders')).toBeVisible();
});

test(
  'a milestone is celebrated once on any device, kept as a badge, and gives its sticker',
  daily,
  async ({ account, device }) => {
    await account.seed(history(account.user.id, runOfDays(addDays(TODAY, -1), 6), [3]));
    const page = await openAt(await device(), MORNING);
    await expect(page.getByRole('dialog', { name: '7 days in a row' })).toBeVisible();
    await button(page, 'Stick it on today’s page').tap();
    await expect(page.getByTestId('today-page').locator('img')).toBeVisible();
    await expect(page.getByTestId('streak-journaled')).toHaveText('1');
    await expectSynced(page);

    const later = await openAt(await device(), '2026-05-20T09:00:00Z');
    await expectStreak(later, 1, 7);
    await expectSynced(later);
    await expect(button(later, '7-day milestone, earned')).toBeVisible();
    await button(later, '14-day milestone, not yet earned').tap();
    await expect(later.getByRole('dialog')).toHaveAccessibleName('14 days in a row');
    await expect(button(later, 'Stick it on today’s page')).toHaveCount(0);
  },
);

test.describe('a milestone that is reached offline', daily, () => {
  const celebration = (page) => page.getByRole('dialog', { name: '3 days in a row' });

  async function reachOffline(account, pages) {
    await account.seed(history(account.user.id, [], []));
    for (const page of pages) await expectSynced(await openAt(page, MORNING));
    await expect
      .poll(async () => [...(await account.onServer()).snapshot.tables.preferences.values()][0].devices)
      .toHaveLength(pages.length);
    // The pull that brings yesterday also tells each device of the other.
    await account.seed(history(account.user.id, [addDays(TODAY, -1)]));
    for (const page of pages) {
      await page.reload();
      await expectStreak(page, 2);
      await page.context().setOffline(true);
      await page.clock.setSystemTime(`${addDays(TODAY, 1)}T09:00:00Z`);
      await expectStreak(page, 3);
    }
  }

  test('is celebrated at once on an only device', async ({ account, device }) => {
    const page = await device();
    await reachOffline(account, [page]);
    await expect(celebration(page)).toBeVisible();
  });

  test('is earned on both of two devices, and celebrated on one', async ({ account, device }) => {
    const pages = [await device(), await device()];
    await reachOffline(account, pages);
    for (const page of pages) await expect(button(page, '3-day milestone, earned')).toBeVisible();
    await Promise.all(pages.map((page) => page.context().setOffline(false)));
    await expect
      .poll(async () => [...(await account.onServer()).snapshot.tables.preferences.values()][0].celebrated)
      .toEqual(['3']);
    const shown = await Promise.all(pages.map((page) => celebration(page).count()));
    expect(shown.sort()).toEqual([0, 1]);
  });
});

test('a deleted day stays deleted until the user asks for it', daily, async ({ account, device }) => {
  const { id } = account.user;
  await account.seed([...history(id, [TODAY]), ...filledDay(id, '2026-05-13'), ...filledDay(id, TODAY)]);
  const { tables } = (await account.onServer()).snapshot;
  await account.seed([...tables.page.values()].map((each) => removing('page', each)));

  const page = await openAt(await device(), MORNING);
  await expect(button(page, 'Bring back today’s page')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Bring back today’s page')).toBeVisible();
  await expectSynced(page);
  expect(await dailyDatesOnServer(account)).toEqual([]);

  await page.getByTestId('today-page').tap();
  await button(page, 'Done').tap();
  await day(page, '2026-05-13').tap();
  await button(page, 'Bring it back').tap();
  await button(page, 'Done').tap();
  await expect(page.getByTestId('streak-journaled')).toHaveText('2');
  await expect.poll(() => dailyDatesOnServer(account)).toEqual(['2026-05-13', TODAY]);
});
