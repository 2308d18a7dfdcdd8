import { dayPageId } from '@junk-journal/rules';
import { history, runOfDays } from './support/days';
import { button, expect, test } from './support/fixtures';
import { dailyDatesOnServer, expectStreak, expectSynced, openAt } from './support/visits';

test.describe('the streak', { tag: '@daily' }, () => {
  const setVisibility = (page, value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  test('typing over midnight stays on its page, and the new day is offered', async ({ account, device }) => {
    const { id } = account.user;
    const page = await openAt(await device(), '2026-12-31T23:00:00Z');
    await page.getByTestId('today-page').tap();
    await button(page, 'Text').tap();
    const entry = page.getByTestId('text-entry');
    await entry.pressSequentially('Old year');
    await page.clock.setSystemTime('2027-01-01T00:01:00Z');
    await expect(page.getByText('It is Friday now')).toBeVisible();
    await expect(entry).toBeFocused();
    await page.keyboard.type(', new year');

    await button(page, 'Open today').tap();
    await expect(page).toHaveURL(`/page/${dayPageId(id, '2027-01-01')}`);
    await button(page, 'Done').tap();
    await expectStreak(page, 2);
    const textsOn = async (date) =>
      (await (await account.onServer()).readElements(dayPageId(id, date))).map(({ payload }) => payload.text);
    await expect.poll(() => textsOn('2026-12-31')).toEqual(['Old year, new year']);
    expect(await textsOn('2027-01-01')).toEqual([]);
  });

  test('a resume on Tuesday counts once, and a day spent in the background does not', async ({
    account,
    device,
  }) => {
    const page = await device();
    await page.clock.install();
    await openAt(page, '2026-05-11T20:00:00Z');
    await expectStreak(page, 1);
    await setVisibility(page, 'hidden');
    await page.clock.setSystemTime('2026-05-12T08:00:00Z');
    for (const state of ['visible', 'hidden', 'visible']) await setVisibility(page, state);
    await expectStreak(page, 2);

    await setVisibility(page, 'hidden');
    await page.clock.fastForward('24:00:00');
    await page.clock.setSystemTime('2026-05-14T08:00:00Z');
    await setVisibility(page, 'visible');
    await expectStreak(page, 1, 2);
    await expect.poll(() => dailyDatesOnServer(account)).toEqual(['2026-05-11', '2026-05-12', '2026-05-14']);
  });

  test('runs through the change to summer time in Berlin', async ({ account, device }) => {
    await account.seed(history(account.user.id, []));
    const page = await device({ timezoneId: 'Europe/Berlin' });
    const openings = ['2027-03-27T23:30:00+01:00', '2027-03-28T00:30:00+01:00', '2027-03-29T00:10:00+02:00'];
    for (const [at, time] of openings.entries()) {
      await openAt(page, time);
      await expectStreak(page, at + 1);
      await expectSynced(page);
    }
  });

  test('survives a flight from Tokyo to Los Angeles and back, with no page twice', async ({
    account,
    device,
  }) => {
    await account.seed(history(account.user.id, runOfDays('2027-05-09', 39)));
    const tokyo = await openAt(await device({ timezoneId: 'Asia/Tokyo' }), '2027-05-10T12:00:00+09:00');
    await expectStreak(tokyo, 40);
    await expect.poll(() => dailyDatesOnServer(account)).toEqual(['2027-05-10']);
    await openAt(tokyo, '2027-05-11T00:30:00+09:00');
    await expectStreak(tokyo, 41);
    await expectSynced(tokyo);

    const losAngeles = await openAt(
      await device({ timezoneId: 'America/Los_Angeles' }),
      '2027-05-10T18:00:00-07:00',
    );
    await expectStreak(losAngeles, 41);
    await expect(losAngeles.getByText('Monday 10 May', { exact: true })).toBeVisible();
    await expectSynced(losAngeles);
    await openAt(tokyo, '2027-05-12T21:00:00+09:00');
    await expectStreak(tokyo, 42);
    await expect.poll(() => dailyDatesOnServer(account)).toEqual(['2027-05-10', '2027-05-11', '2027-05-12']);
  });

  test('joins the days on which two devices were offline', async ({ account, device }) => {
    await account.seed(history(account.user.id, ['2026-05-10']));
    const devices = [await device(), await device()];
    for (const [at, page] of devices.entries()) {
      await openAt(page, '2026-05-10T09:00:00Z');
      await expectSynced(page);
      await page.context().setOffline(true);
      await page.clock.setSystemTime(`2026-05-1${at + 1}T09:00:00Z`);
      await expectStreak(page, 2 - at);
    }
    for (const page of devices.toReversed()) await page.context().setOffline(false);
    for (const page of devices) await expectStreak(page, 3);
    await expect.poll(() => dailyDatesOnServer(account)).toEqual(['2026-05-10', '2026-05-11', '2026-05-12']);
  });

  test('is right on a device that has pulled nothing, and after a clock that was years out', async ({
    account,
    device,
  }) => {
    await account.seed(history(account.user.id, runOfDays('2026-05-13', 12)));
    const page = await device();
    await account.failWith('500', '/api/sync');
    await openAt(page, '2026-05-14T09:00:00Z');
    await expect
      .poll(() => page.getByTestId('day-2026-05-14').getAttribute('aria-label'))
      .toContain('opened');
    await expectStreak(page, 13);
    await account.failWith(null);

    await openAt(page, '2031-08-02T09:00:00Z');
    await expectStreak(page, 1, 13);
    await expectSynced(page);
    await openAt(page, '2026-05-15T09:00:00Z');
    await expectStreak(page, 14);
    await expect.poll(async () => (await account.backend.pull(0)).user.streakCurrent).toBe(14);
  });
});
