import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { nameDate } from './date-names';
import { addDays, anniversariesOf, datesOfMonth, localDate, monthGrid, weekdayOf } from './dates';

afterEach(() => vi.unstubAllEnvs());

it('lays out every day of a month once, under its weekday', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(6), (day, weekStart) => {
      const date = addDays('2020-01-01', day);
      const grid = monthGrid(date, weekStart);
      expect(grid.flat().filter(Boolean)).toEqual(datesOfMonth(date));
      for (const week of grid) {
        expect(week.some(Boolean)).toBe(true);
        expect(week).toHaveLength(7);
        week.forEach((cell, column) => cell && expect(weekdayOf(cell)).toBe((weekStart + column) % 7));
      }
    }),
    { seed: 1 },
  );
  expect(monthGrid('2027-02-14', 1)).toHaveLength(4);
  expect(datesOfMonth('2028-02-01').at(-1)).toBe('2028-02-29');
});

it('follows the device into another timezone, which moves no date', () => {
  const moment = new Date('2027-05-10T15:30:00Z');
  vi.stubEnv('TZ', 'Asia/Tokyo');
  expect(localDate(moment)).toBe('2027-05-11');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(localDate(moment)).toBe('2027-05-10');
  expect(nameDate('2027-05-10', 'date', 'en-US')).toBe('May 10, 2027');
  // Samoa had no 30 December 2011.
  vi.stubEnv('TZ', 'Pacific/Apia');
  expect(addDays('2011-12-29', 1)).toBe('2011-12-30');
});

it('names dates in the locale, on the Gregorian calendar', () => {
  expect(nameDate('2027-03-28', 'full', 'de-DE')).toBe('Sonntag, 28. März 2027');
  expect(nameDate('2027-03-28', 'month-year', 'th-TH')).toContain('2027');
});

it('looks back only to days that existed', () => {
  const earlier = (date) =>
    anniversariesOf(date)
      .slice(0, 2)
      .map((each) => each.date);
  expect(earlier('2027-01-15')).toEqual(['2026-12-15', '2026-01-15']);
  expect(earlier('2027-03-31')).toEqual(['2026-03-31', '2025-03-31']);
  expect(earlier('2028-02-29')).toEqual(['2028-01-29', '2024-02-29']);
});
