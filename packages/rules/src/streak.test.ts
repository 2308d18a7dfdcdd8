import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, latestDateOnEarth } from './dates';
import { milestonesReached, nextMilestone, streakOf, streakWithCache } from './streak';

const run = (last, length) => Array.from({ length }, (_, day) => addDays(last, -day));

/** The rule as it is stated, with a calendar of its own. */
function openDayByDay(dates) {
  const user = { current: 0, best: 0, lastDate: null };
  for (const date of dates) {
    const yesterday = new Date(Date.parse(date) - 86_400_000).toISOString().slice(0, 10);
    if (user.lastDate === yesterday) user.current += 1;
    else if (user.lastDate !== date) user.current = 1;
    user.best = Math.max(user.best, user.current);
    user.lastDate = date;
  }
  return user;
}

// Reopenings, next days and gaps, from starts that lead over a year's end, a leap day and a change of the clocks.
const openings = fc
  .tuple(
    fc.constantFrom('2026-12-01', '2027-02-10', '2028-02-10', '2027-10-15'),
    fc.array(fc.constantFrom(0, 1, 1, 1, 1, 1, 2, 3, 29, 32, 366), {
      minLength: 1,
      maxLength: 80,
      size: 'max',
    }),
  )
  .map(([start, steps]) => steps.reduce((dates, step) => [...dates, addDays(dates.at(-1), step)], [start]));

describe('the streak', () => {
  it('is the day-by-day rule, in whatever order the visits were synced', () => {
    const synced = openings.chain((dates) =>
      fc.tuple(fc.constant(dates), fc.shuffledSubarray(dates, { minLength: dates.length })),
    );
    fc.assert(
      fc.property(synced, ([dates, arrivals]) => {
        expect(streakOf(arrivals, dates.at(-1))).toMatchObject(openDayByDay(dates));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('is not altered by a visit that a wrong clock put in the future', () => {
    fc.assert(
      fc.property(openings, fc.integer({ min: 2, max: 30_000 }), (dates, ahead) => {
        const today = dates.at(-1);
        expect(streakOf([...dates, addDays(today, ahead)], today)).toEqual(streakOf(dates, today));
      }),
      { seed: 2 },
    );
  });

  it('leaves such a visit out where no timezone is known, as on the server', () => {
    const today = latestDateOnEarth();
    expect(streakOf([...run(today, 5), addDays(today, 900)])).toMatchObject({ current: 5, lastDate: today });
  });

  it('keeps the best while the clock is years behind', () => {
    expect(streakOf([...run('2027-05-10', 9), '2001-01-01'], '2001-01-01')).toMatchObject({
      current: 1,
      best: 9,
    });
  });

  it('holds after a flight west, and mends when that day fills a gap', () => {
    expect(streakOf(run('2027-05-11', 41), '2027-05-10').current).toBe(41);
    expect(streakOf([...run('2027-05-09', 40), '2027-05-11', '2027-05-10'], '2027-05-10').current).toBe(42);
  });

  it('goes by the calendar when a flight east skips a date', () => {
    const streak = streakOf([...run('2027-05-10', 40), '2027-05-12'], '2027-05-12');
    expect(streak).toEqual({ current: 1, best: 40, previous: 40, lastDate: '2027-05-12' });
  });

  it('counts ten years, and none', () => {
    expect(streakOf(run('2036-12-31', 3650), '2036-12-31').current).toBe(3650);
    expect(streakOf([])).toEqual({ current: 0, best: 0, previous: 0, lastDate: null });
  });

  it('shows on a device that has pulled nothing what it will show afterwards', () => {
    fc.assert(
      fc.property(openings, fc.nat(3), (dates, daysAway) => {
        const today = addDays(dates.at(-1), daysAway);
        const { current, best, lastDate } = streakOf(dates, today);
        const cache = { streakCurrent: current, streakBest: best, lastDailyDate: lastDate };
        expect(streakWithCache([today], cache, today)).toMatchObject(openDayByDay([...dates, today]));
      }),
      { seed: 3 },
    );
  });
});

it('reaches a milestone on its day', () => {
  expect([2, 3, 29, 365].map(milestonesReached)).toEqual([[], [3], [3, 7, 14], [3, 7, 14, 30, 100, 365]]);
  expect([2, 3, 365].map(nextMilestone)).toEqual([3, 7, undefined]);
});
