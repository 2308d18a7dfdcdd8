import type { CalendarLayout, DateField, ElementContent, Grid } from '@junk-journal/records';
import { nameDate } from './date-names';
import {
  addDays,
  addMonths,
  datesOfMonth,
  datesOfWeek,
  dayOfMonth,
  daysBetween,
  monthGrid,
  startOfWeek,
  type Weekday,
} from './dates';

/** The day that a template is filled in for, and how its user writes dates. */
export interface Dating {
  date: string;
  locale: string;
  weekStart: Weekday;
}

const MONDAY = 1;
const startOfYear = (date: string) => `${date.slice(0, 4)}-01-01`;

/** ISO weeks where they start on Monday; elsewhere week 1 is the one that holds 1 January. */
function weekNumber(date: string, weekStart: Weekday): number {
  const decidingDay = addDays(startOfWeek(date, weekStart), weekStart === MONDAY ? 3 : 6);
  return Math.floor(daysBetween(startOfYear(decidingDay), decidingDay) / 7) + 1;
}

const FIELD_DATES: Record<DateField['from'], (dating: Dating, offset: number) => string> = {
  date: ({ date }, offset) => addDays(date, offset),
  'week-start': ({ date, weekStart }, offset) => addDays(startOfWeek(date, weekStart), offset),
  month: ({ date }, offset) => addMonths(date, offset),
};

export function fieldText({ format, from, offset }: DateField, dating: Dating): string {
  const { locale, weekStart } = dating;
  const date = FIELD_DATES[from](dating, offset);
  if (format === 'week') return `Week ${weekNumber(date, weekStart)}`;
  if (format !== 'week-range') return nameDate(date, format, locale);
  const first = startOfWeek(date, weekStart);
  return [first, addDays(first, 6)].map((day) => nameDate(day, 'day-month', locale)).join(' – ');
}

type Label = string | null;

const eachCell = ({ rows, columns }: Grid, label: (row: number, column: number) => Label | undefined) => ({
  labels: Array.from(
    { length: rows * columns },
    (_, cell) => label(Math.floor(cell / columns), cell % columns) ?? null,
  ),
});

const inOrder = (grid: Grid, labels: Label[]) =>
  eachCell(grid, (row, column) => labels[row * grid.columns + column]);

const blankDays = (date: string) => datesOfMonth(date).map(() => '');
const numberOf = (date: string) => String(dayOfMonth(date));
const monthsOfYear = (date: string) =>
  Array.from({ length: 12 }, (_, month) => addMonths(startOfYear(date), month));

const weekdayNames =
  (style: 'short-weekday' | 'narrow-weekday') =>
  (grid: Grid, { date, locale, weekStart }: Dating) =>
    inOrder(
      grid,
      datesOfWeek(date, weekStart).map((day) => nameDate(day, style, locale)),
    );

const LAYOUTS: Record<CalendarLayout, (grid: Grid, dating: Dating) => Partial<Grid>> = {
  month(_grid, { date, weekStart }) {
    const weeks = monthGrid(date, weekStart);
    return { rows: weeks.length, columns: 7, labels: weeks.flat().map((day) => day && numberOf(day)) };
  },
  'month-days': (grid, { date }) => inOrder(grid, datesOfMonth(date).map(numberOf)),
  'month-weekdays': (grid, { date, locale }) =>
    inOrder(
      grid,
      datesOfMonth(date).map((day) => nameDate(day, 'narrow-weekday', locale)),
    ),
  'days-across'(grid, { date }) {
    const days = blankDays(date);
    return eachCell(grid, (_row, column) => days[column]);
  },
  'days-down'(grid, { date }) {
    const days = blankDays(date);
    return eachCell(grid, (row) => days[row]);
  },
  weekdays: weekdayNames('short-weekday'),
  'weekday-initials': weekdayNames('narrow-weekday'),
  'year-days'(grid, { date }) {
    const months = monthsOfYear(date).map(blankDays);
    return eachCell(grid, (row, column) => months[column]?.[row]);
  },
  'month-initials': (grid, { date, locale }) =>
    inOrder(
      grid,
      monthsOfYear(date).map((month) => nameDate(month, 'narrow-month', locale)),
    ),
};

/** An element with its date field or calendar cells laid out for the day. Any other comes back as it is. */
export function dated<Content extends ElementContent>(content: Content, dating: Dating): Content {
  const { kind, payload } = content as ElementContent;
  if (kind === 'text' && payload.dateField) {
    return { ...content, payload: { ...payload, text: fieldText(payload.dateField, dating) } };
  }
  if (kind !== 'shape' || !payload.grid?.calendar) return content;
  const date = addMonths(dating.date, payload.grid.monthsAhead ?? 0);
  const cells = LAYOUTS[payload.grid.calendar](payload.grid, { ...dating, date });
  return { ...content, payload: { ...payload, grid: { ...payload.grid, ...cells } } };
}
