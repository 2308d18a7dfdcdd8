import type * as phone from './reminders';

// A closed page cannot schedule a notification.

export const readReminderAccess: typeof phone.readReminderAccess = async () => 'unsupported';
export const askReminderAccess: typeof phone.askReminderAccess = async () => 'unsupported';
export const scheduleReminders: typeof phone.scheduleReminders = async () => {};
export const onReminderTapped: typeof phone.onReminderTapped = () => () => {};
