import type { CalendarLayout, DateField, PageElement } from '@junk-journal/records';
import { addDays, addMonths } from './dates';

/** Shortest first. */
const PERIODS = ['day', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

const FORMAT_PERIODS: Partial<Record<DateField['format'], Period>> = {
  week: 'week',
  'week-range': 'week',
  month: 'month',
  'month-year': 'month',
  year: 'year',
};

// A row of weekday names reads the same on any date.
const CALENDAR_PERIODS: Partial<Record<CalendarLayout, Period>> = {
  month: 'month',
  'month-days': 'month',
  'month-weekdays': 'month',
  'days-across': 'month',
  'days-down': 'month',
  'year-days': 'year',
};

function periodOfElement({ kind, payload }: PageElement): Period | undefined {
  if (kind === 'shape') return payload.grid?.calendar && CALENDAR_PERIODS[payload.grid.calendar];
  if (kind !== 'text' || !payload.dateField) return undefined;
  return (
    FORMAT_PERIODS[payload.dateField.format] ?? (payload.dateField.from === 'week-start' ? 'week' : 'day')
  );
}

/** The time that one page of a template covers. Undefined where no date changes it. */
export function periodOf(elements: readonly PageElement[]): Period | undefined {
  const periods = new Set(elements.map(periodOfElement));
  return PERIODS.find((period) => periods.has(period));
}

const STEPS: Record<Period, (date: string, count: number) => string> = {
  day: addDays,
  week: (date, count) => addDays(date, 7 * count),
  month: addMonths,
  year: (date, count) => addMonths(date, 12 * count),
};

export const addPeriods = (date: string, period: Period, count: number): string => STEPS[period](date, count);
