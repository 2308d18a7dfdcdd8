import type { TimeOfDay } from '@junk-journal/rules';
import { create } from 'zustand';
import type { ReminderAccess } from '@/lib/reminder-types';
import { askReminderAccess, readReminderAccess } from '@/lib/reminders';
import { readNote, useNote, writeNote } from './account';

interface Reminder {
  on: boolean;
  time: TimeOfDay;
}

// It belongs to the device: a phone and a tablet should not both ring.
const NOTE = 'reminder';
const UNCHOSEN: Reminder = { on: false, time: { hour: 20, minute: 0 } };

const useAccess = create<{ access: ReminderAccess | 'unknown' }>(() => ({ access: 'unknown' }));

export const useReminderAccess = () => useAccess((state) => state.access);

export async function refreshReminderAccess(): Promise<void> {
  useAccess.setState({ access: await readReminderAccess() });
}

export function useReminder(): Reminder & { isChosen: boolean } {
  const chosen = useNote<Reminder>(NOTE);
  return { ...(chosen ?? UNCHOSEN), isChosen: chosen !== undefined };
}

export const setReminder = (fields: Partial<Reminder>): void =>
  writeNote(NOTE, { ...(readNote<Reminder>(NOTE) ?? UNCHOSEN), ...fields });

/** Gives whether notifications are allowed. If not, the wish is kept, and met once they are. */
export async function turnReminderOn(): Promise<boolean> {
  setReminder({ on: true });
  const access = await askReminderAccess();
  useAccess.setState({ access });
  return access === 'granted';
}
