import { dailyJournalId, livePagesOf } from '@junk-journal/rules';
import { button, expect } from './fixtures';

/** Launches the app with the device's clock at `time`, from where it runs on. */
export async function openAt(page, time, path = '/') {
  await page.clock.setSystemTime(time);
  await page.goto(path);
  return page;
}

export async function expectStreak(page, current, best = current) {
  await expect(page.getByTestId('streak-current')).toHaveText(String(current));
  await expect(page.getByTestId('streak-best')).toHaveText(String(best));
}

export const expectSynced = (page) => expect(button(page, 'Sync: Saved')).toBeVisible();

/** The dates of the Daily journal's pages, in its order. */
export async function dailyDatesOnServer(account) {
  const { tables } = (await account.onServer()).snapshot;
  const journal = tables.journal.get(dailyJournalId(account.user.id));
  return journal ? livePagesOf(journal, tables.page).map(({ date }) => date) : [];
}
