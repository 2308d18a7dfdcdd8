import type { DateField } from '@junk-journal/records';
import { fieldText, type Period } from '@junk-journal/rules';
import { formatDate } from '@/lib/locale';
import { datingFor } from '@/stores/template-content';

const WEEK: DateField = { format: 'week-range', from: 'date', offset: 0 };

const NAMES: Record<Period, (date: string) => string> = {
  day: (date) => formatDate(date, 'weekday-day-month'),
  week: (date) => fieldText(WEEK, datingFor(date)),
  month: (date) => formatDate(date, 'month-year'),
  year: (date) => formatDate(date, 'year'),
};

/** The day, week, month or year that holds the date, in words. */
export const periodName = (date: string, period: Period): string => NAMES[period](date);
