import type { Journal, Page, Preferences } from '@junk-journal/records';
import { ensuring, type Edit } from './edit';
import { colourCover, DEFAULT_PAPER, freshJournal, freshPage, freshTracking } from './fresh';
import { dailyJournalId, dailyPageId, preferencesId, visitId } from './ids';

const DAILY_COVER = colourCover('#2f6b57');

export const dayPageId = (userId: string, date: string): string => dailyPageId(dailyJournalId(userId), date);

export const freshDailyJournal = (userId: string): Journal =>
  freshJournal({
    id: dailyJournalId(userId),
    ownerId: userId,
    title: 'Daily',
    isDaily: true,
    ...DAILY_COVER,
  });

export const freshPreferences = (userId: string): Preferences => ({
  ...freshTracking(preferencesId(userId)),
  celebrated: [],
  dailyTemplateIds: Array.from({ length: 7 }, () => null),
});

/** What every account has. Safe to repeat. */
export const ensuringDailyRecords = (userId: string): Edit[] => [
  ensuring('journal', freshDailyJournal(userId)),
  ensuring('preferences', freshPreferences(userId)),
];

export const ensuringVisit = (userId: string, date: string): Edit =>
  ensuring('visit', { ...freshTracking(visitId(userId, date)), date });

/** The Daily journal's page for each date that has one outside the bin. */
export function dayPagesOf(userId: string, pages: Iterable<Page>): Map<string, Page> {
  const journalId = dailyJournalId(userId);
  const byDate = new Map<string, Page>();
  for (const page of pages) {
    if (page.journalId !== journalId || !page.date || page.deletedAt) continue;
    // Should a copy share the date, the day's own page wins.
    if (!byDate.has(page.date) || page.id === dailyPageId(journalId, page.date)) byDate.set(page.date, page);
  }
  return byDate;
}

/** A blank page for the date, on the paper of the latest earlier day. */
export function freshDayPage(userId: string, date: string, pages: Iterable<Page>): Page {
  let earlier: { date: string; page?: Page } = { date: '' };
  for (const [day, page] of dayPagesOf(userId, pages)) {
    if (day < date && day > earlier.date) earlier = { date: day, page };
  }
  const background = earlier.page?.background ?? DEFAULT_PAPER;
  return freshPage({ id: dayPageId(userId, date), journalId: dailyJournalId(userId), date, background });
}
