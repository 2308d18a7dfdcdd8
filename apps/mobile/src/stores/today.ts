import {
  addingPage,
  dayPageId,
  ensuring,
  ensuringDailyRecords,
  ensuringVisit,
  freshDayPage,
  introducingDevice,
  localDate,
  preferencesId,
} from '@junk-journal/rules';
import { create } from 'zustand';
import { notify } from '@/components/ui/notify';
import { deviceTimeZone } from '@/lib/locale';
import { accountId, deviceStore, readNote, writeNote } from './account';
import { dailyPaper, seedDay } from './daily-template';
import { useSession } from './session';
import { useSync } from './sync';

/** The last date whose page this device has seen to. If that page is missing now, it was deleted for good. */
const PAGED_NOTE = 'paged-day';

const readClock = () => ({ today: localDate(), timeZone: deviceTimeZone() });
const useClock = create(readClock);

/** The device's date, as of the last time that the app was in use. */
export const useToday = (): string => useClock((clock) => clock.today);
export const useTimeZone = (): string | null => useClock((clock) => clock.timeZone);

/** Makes a day's page, from its template. Only a page that the user `asked` for overrides a deletion. */
function startDay(date: string, { asked }: { asked: boolean }): void {
  const [userId, store] = [accountId(), deviceStore()];
  const blank = freshDayPage(userId, date, store.snapshot.tables.page.values());
  if (store.snapshot.tables.page.has(blank.id)) return;
  const page = { ...blank, background: dailyPaper(date) ?? blank.background };
  void store.commit([
    ...ensuringDailyRecords(userId),
    asked ? addingPage(page, 'date') : ensuring('page', page, 'date'),
  ]);
  seedDay(date).catch(() => notify('Your daily template could not be fetched, so the page starts blank'));
}

/** A returning user's new device pulls first, or it would start the day on the wrong paper. */
function isAwaitingHistory(): boolean {
  const isReturning = Boolean(useSession.getState().user?.lastDailyDate);
  return isReturning && !deviceStore().hasHistory && useSync.getState().status !== 'offline';
}

function introduceDevice(): void {
  const store = deviceStore();
  const preferences = store.snapshot.tables.preferences.get(preferencesId(accountId()));
  // Before its first pull, a device cannot tell how many are listed already.
  if (preferences && store.hasHistory) void store.commit(introducingDevice(preferences, store.deviceId));
}

/** Counts today as visited and gives it its page. Safe to repeat. */
export function visitToday(): void {
  const [userId, clock] = [accountId(), readClock()];
  const needsPage = readNote(PAGED_NOTE) !== clock.today && !isAwaitingHistory();
  void deviceStore().commit([...ensuringDailyRecords(userId), ensuringVisit(userId, clock.today)]);
  introduceDevice();
  if (needsPage) {
    startDay(clock.today, { asked: false });
    writeNote(PAGED_NOTE, clock.today);
  }
  useClock.setState(clock);
}

/** The id of a day's page, which is made, or taken out of the bin, if need be. The streak is not touched. */
export function ensureDayPage(date: string = localDate()): string {
  const [userId, store] = [accountId(), deviceStore()];
  const id = dayPageId(userId, date);
  const page = store.snapshot.tables.page.get(id);
  if (!page) startDay(date, { asked: true });
  else if (page.deletedAt) void store.commit([addingPage(page, 'date')]);
  return id;
}
