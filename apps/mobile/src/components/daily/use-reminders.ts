import { addDays } from '@junk-journal/rules';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reportError } from '@/lib/crash-reports';
import { openPage } from '@/lib/navigation';
import { onReminderTapped, scheduleReminders } from '@/lib/reminders';
import { refreshReminderAccess, useReminder, useReminderAccess } from '@/stores/reminder';
import { useSession } from '@/stores/session';
import { useVisitedDates } from '@/stores/streak';
import { ensureDayPage, useTimeZone, useToday, visitToday } from '@/stores/today';

function openToday(): void {
  visitToday();
  openPage(ensureDayPage());
}

/** Keeps the phone's pending reminders in step with the setting, the date and the timezone. */
export function useReminders(): void {
  const { on, time } = useReminder();
  const access = useReminderAccess();
  const today = useToday();
  const timeZone = useTimeZone();
  // After a flight west, tomorrow has been opened already.
  const skipsTomorrow = useVisitedDates().has(addDays(today, 1));

  useEffect(() => {
    if (access === 'unknown') return;
    const openedDates = skipsTomorrow ? [today, addDays(today, 1)] : [today];
    scheduleReminders(on && access === 'granted' ? { time, openedDates } : null).catch(reportError);
  }, [access, on, time, today, timeZone, skipsTomorrow]);

  useEffect(() => {
    const refresh = () => void refreshReminderAccess().catch(reportError);
    refresh();
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      subscription.remove();
      // Android also unmounts the app when it closes, and then the reminders must stay.
      const { phase, expired } = useSession.getState();
      if (phase === 'signed-out' && !expired) scheduleReminders(null).catch(reportError);
    };
  }, []);

  // The landing route would replace a page that was opened before it had redirected.
  const hasLanded = usePathname() !== '/';
  useEffect(() => (hasLanded ? onReminderTapped(openToday) : undefined), [hasLanded]);
}
