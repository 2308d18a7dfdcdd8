import { nameDate, yearOf, type DateStyle, type TimeOfDay, type Weekday } from '@junk-journal/rules';
import { getCalendars, getLocales } from 'expo-localization';
import { getWeekStartByLocale } from 'weekstart';

export const locale = getLocales()[0].languageTag;

const { firstWeekday, uses24hourClock } = getCalendars()[0];

// Phones count the user's own choice from 1, for Sunday. Browsers give none.
export const weekStart = (firstWeekday ? firstWeekday - 1 : getWeekStartByLocale(locale)) as Weekday;

export const uses24HourClock = uses24hourClock ?? undefined;

export const deviceTimeZone = (): string | null => getCalendars()[0].timeZone;

/** A `YYYY-MM-DD` date as this user writes it. */
export const formatDate = (date: string, style: DateStyle = 'date'): string => nameDate(date, style, locale);

/** For a tight spot: the year is named only when it is not that of `today`. */
export const formatBriefly = (date: string, today: string): string =>
  formatDate(date, yearOf(date) === yearOf(today) ? 'day-month' : 'short-date');

/** A moment whose time in UTC is the given one. */
export const momentOfTime = ({ hour, minute }: TimeOfDay): Date =>
  new Date(Date.UTC(2000, 0, 1, hour, minute));

export function formatTime(time: TimeOfDay): string {
  const hour12 = uses24HourClock === undefined ? undefined : !uses24HourClock;
  const options = { hour: 'numeric', minute: '2-digit', hour12, timeZone: 'UTC' } as const;
  return new Intl.DateTimeFormat(locale, options).format(momentOfTime(time));
}
