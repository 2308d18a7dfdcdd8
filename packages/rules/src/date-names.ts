// Only options that Hermes implements on both phones: no `dateStyle`, and no `formatToParts`.
const DATE_STYLES = {
  /** Wednesday, 6 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 6 January 2027 */
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 6 Jan 2027 */
  'short-date': { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday 6 January */
  'weekday-day-month': { weekday: 'long', day: 'numeric', month: 'long' },
  /** 6 Jan */
  'day-month': { day: 'numeric', month: 'short' },
  day: { day: 'numeric' },
  weekday: { weekday: 'long' },
  'short-weekday': { weekday: 'short' },
  'narrow-weekday': { weekday: 'narrow' },
  month: { month: 'long' },
  'short-month': { month: 'short' },
  'narrow-month': { month: 'narrow' },
  'month-year': { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A date in a locale's words. Always Gregorian, so that the names agree with the month grid. */
export function nameDate(date: string, style: DateStyle, locale: string): string {
  const key = `${locale} ${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], calendar: 'gregory', timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter.format(new Date(`${date}T12:00:00Z`));
}
