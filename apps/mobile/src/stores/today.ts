import type { Page } from '@junk-journal/records';
import {
  addingPage,
  dayPageId,
  ensuring,
  ensuringDailyRecords,
  ensuringVisit,
  freshDayPage,
  localDate,
  visitId,
  type Edit,
} from '@junk-journal/rules';
import { create } from 'zustand';
import { accountId, deviceStore } from './account';

const useCalendarDay = create(() => ({ today: localDate() }));

/** The device's date, as of the last time that the app was in use. */
export const useToday = (): string => useCalendarDay((state) => state.today);

/** A new day's page and what it starts with. Only a page that the user `asked` for overrides a deletion. */
function newDayEdits(date: string, { asked }: { asked: boolean }): Edit[] {
  const page: Page = freshDayPage(accountId(), date, deviceStore().snapshot.tables.page.values());
  return [asked ? addingPage(page, 'date') : ensuring('page', page, 'date')];
}

/** Counts today as visited and gives it its page, once. */
export function visitToday(): void {
  const [userId, store, today] = [accountId(), deviceStore(), localDate()];
  // A day that has its visit has had its page, so one that is missing now was deleted for good.
  const isNewDay = !store.snapshot.tables.visit.has(visitId(userId, today));
  void store.commit([
    ...ensuringDailyRecords(userId),
    ...(isNewDay ? [ensuringVisit(userId, today), ...newDayEdits(today, { asked: false })] : []),
  ]);
  useCalendarDay.setState({ today });
}

/** The id of a day's page, which is made, or taken out of the bin, if need be. The streak is not touched. */
export function ensureDayPage(date: string = localDate()): string {
  const [userId, store] = [accountId(), deviceStore()];
  const id = dayPageId(userId, date);
  const page = store.snapshot.tables.page.get(id);
  if (!page) void store.commit([...ensuringDailyRecords(userId), ...newDayEdits(date, { asked: true })]);
  else if (page.deletedAt) void store.commit([addingPage(page, 'date')]);
  return id;
}
