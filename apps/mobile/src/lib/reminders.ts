import { reminderPlan, type TimeOfDay } from '@junk-journal/rules';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { ReminderAccess, ReminderWish } from './reminder-types';

const { CALENDAR, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

const channelId = 'daily-reminder';
const content = { title: 'Today’s page is waiting', body: 'A line, a photo, a doodle: anything will do.' };

// Android says "denied" before it has asked, so the status alone would mislead.
function accessOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): ReminderAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'refused';
}

/** Does nothing on iOS. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const readReminderAccess = async (): Promise<ReminderAccess> =>
  accessOf(await Notifications.getPermissionsAsync());

export async function askReminderAccess(): Promise<ReminderAccess> {
  // Android shows its question only to an app that has a channel.
  await ensureChannel();
  return accessOf(await Notifications.requestPermissionsAsync());
}

/** Both follow the wall clock into another timezone; Android's does so by our patch to the library. */
function onceAt(
  date: string,
  { hour, minute }: TimeOfDay,
): Notifications.SchedulableNotificationTriggerInput {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return Platform.OS === 'ios'
    ? { type: CALENDAR, year, month, day, hour, minute }
    : { type: DATE, channelId, date: new Date(year, month - 1, day, hour, minute) };
}

const inTurn = pLimit(1);

/** Replaces every pending reminder; null leaves none. */
export function scheduleReminders(wish: ReminderWish | null): Promise<void> {
  return inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    if (!wish) return;
    await ensureChannel();
    const { weekdays, dates } = reminderPlan(wish.openedDates);
    const triggers: Notifications.SchedulableNotificationTriggerInput[] = [
      ...weekdays.map(
        (weekday) => ({ type: WEEKLY, channelId, weekday: weekday + 1, ...wish.time }) as const,
      ),
      ...dates.map((date) => onceAt(date, wish.time)),
    ];
    await Promise.all(
      triggers.map((trigger) => Notifications.scheduleNotificationAsync({ content, trigger })),
    );
  });
}

/** Also tells, once, of the tap that launched the app. Gives the function that stops listening. */
export function onReminderTapped(listener: () => void): () => void {
  function take() {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  if (Notifications.getLastNotificationResponse()) take();
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
