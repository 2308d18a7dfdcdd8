import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

// A date is `YYYY-MM-DD` in no timezone. Sums run in UTC, where no day is short, long or skipped.
dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The device's date. A new formatter asks the system for its timezone, where Hermes's `Date` keeps the first it saw. */
export function localDate(moment: Date = new Date()): string {
  const written = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(moment);
  const [month, day, year] = written.match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

/** The date in UTC+14, which no correct clock is past. */
export const latestDateOnEarth = (moment: Date = new Date()): string =>
  dayjs.utc(moment).add(14, 'hour').format(DATE_FORMAT);

export const addDays = (date: string, days: number): string =>
  dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);

/** A day that the month lacks becomes its last. */
export const addMonths = (date: string, months: number): string =>
  dayjs.utc(date).add(months, 'month').format(DATE_FORMAT);

export const daysBetween = (from: string, to: string): number => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const yearOf = (date: string): number => Number(date.slice(0, 4));
export const dayOfMonth = (date: string): number => Number(date.slice(8));
export const weekdayOf = (date: string): Weekday => dayjs.utc(date).day();
export const startOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

const daysIntoWeek = (date: string, weekStart: Weekday) => (weekdayOf(date) - weekStart + 7) % 7;

export const startOfWeek = (date: string, weekStart: Weekday): string =>
  addDays(date, -daysIntoWeek(date, weekStart));

/** The seven dates of the week that holds `date`. */
export function datesOfWeek(date: string, weekStart: Weekday): string[] {
  const first = startOfWeek(date, weekStart);
  return Array.from({ length: 7 }, (_, day) => addDays(first, day));
}

/** Every date of the month that holds `date`. */
export const datesOfMonth = (date: string): string[] =>
  Array.from(
    { length: dayjs.utc(date).daysInMonth() },
    (_, day) => date.slice(0, 8) + String(day + 1).padStart(2, '0'),
  );

/** The month that holds `date`, as four to six weeks of seven, with null before the 1st and after the last. */
export function monthGrid(date: string, weekStart: Weekday): (string | null)[][] {
  const dates = datesOfMonth(date);
  const lead = daysIntoWeek(startOfMonth(date), weekStart);
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => dates[week * 7 + day - lead] ?? null),
  );
}

const YEARS_REMEMBERED = 50;

/** The same day of the month, one month ago and in each earlier year, latest first. */
export function anniversariesOf(date: string): { date: string; monthsAgo: number }[] {
  return [1, ...Array.from({ length: YEARS_REMEMBERED }, (_, years) => 12 * (years + 1))]
    .map((monthsAgo) => ({ date: addMonths(date, -monthsAgo), monthsAgo }))
    .filter((earlier) => dayOfMonth(earlier.date) === dayOfMonth(date));
}
