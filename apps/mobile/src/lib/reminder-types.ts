import type { TimeOfDay } from '@junk-journal/rules';

export type ReminderAccess = 'granted' | 'unasked' | 'refused' | 'unsupported';

export interface ReminderWish {
  time: TimeOfDay;
  /** Today, and any later date that has been opened already. */
  openedDates: readonly string[];
}
