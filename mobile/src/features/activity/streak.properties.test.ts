import fc from 'fast-check';

import { toLocalDate } from '@/lib/localDate';

import { computeStreak } from './streak';
import {
  BOUNDARY_DATES,
  runInTimeZone,
  shiftUtcDate,
  TIME_ZONES,
} from '../../../../dev/testing/timeZones';

fc.configureGlobal({ seed: 20270115, numRuns: 200 });

const HOUR_MS = 3_600_000;
const timeZones = fc.constantFrom(...TIME_ZONES);
const startDates = fc.constantFrom(...BOUNDARY_DATES);
const activities = fc.array(fc.constantFrom(true, true, true, false), {
  maxLength: 60,
  size: 'max',
});

function listActiveDates(startDate: string, activity: boolean[]): string[] {
  return activity.flatMap((isActive, index) => (isActive ? [shiftUtcDate(startDate, index)] : []));
}

function getDateIn(timeZone: string, instant: string | number): string {
  return runInTimeZone(timeZone, () => toLocalDate(new Date(instant)));
}

test('the streak equals the runs of active days in every time zone', () => {
  fc.assert(
    fc.property(timeZones, startDates, activities, (timeZone, startDate, activity) => {
      const runs = activity.map(Number).join('').match(/1+/g) ?? [];

      const streak = runInTimeZone(timeZone, () =>
        computeStreak(listActiveDates(startDate, activity)),
      );

      expect(streak.current).toBe(runs.at(-1)?.length ?? 0);
      expect(streak.longest).toBe(Math.max(0, ...runs.map((run) => run.length)));
    }),
  );
});

test('order and repetition of activity do not change the streak', () => {
  fc.assert(
    fc.property(startDates, activities, (startDate, activity) => {
      const dates = listActiveDates(startDate, activity);

      expect(computeStreak([...dates].reverse().concat(dates))).toEqual(computeStreak(dates));
    }),
  );
});

test('merging the days of a second device never shortens the longest streak', () => {
  fc.assert(
    fc.property(startDates, activities, activities, (startDate, first, second) => {
      const dates = listActiveDates(startDate, first);

      const merged = computeStreak([...dates, ...listActiveDates(startDate, second)]);

      expect(merged.longest).toBeGreaterThanOrEqual(computeStreak(dates).longest);
    }),
  );
});

test('activity at most 23 hours apart never breaks the streak', () => {
  const intervals = fc.array(fc.integer({ min: 1, max: 23 }), { minLength: 30, maxLength: 60 });
  fc.assert(
    fc.property(timeZones, startDates, intervals, (timeZone, startDate, intervalHours) => {
      let instant = Date.parse(startDate);

      const [dates, streak] = runInTimeZone(timeZone, () => {
        const days = intervalHours.map((hours) =>
          toLocalDate(new Date((instant += hours * HOUR_MS))),
        );
        return [days, computeStreak(days)] as const;
      });

      expect(streak.current).toBe(new Set(dates).size);
    }),
  );
});

test('the 23-hour day in Amsterdam extends a streak of 4 to 5', () => {
  const dates = [
    ...listActiveDates('2026-03-26', [true, true, true]),
    getDateIn('Europe/Amsterdam', '2026-03-29T00:30+01:00'),
    getDateIn('Europe/Amsterdam', '2026-03-30T00:10+02:00'),
  ];

  expect(runInTimeZone('Europe/Amsterdam', () => computeStreak(dates).current)).toBe(5);
});

test('flying from Jakarta to an earlier date in Los Angeles keeps a streak of 4', () => {
  const lastDates = [
    getDateIn('Asia/Jakarta', '2027-01-11T18:00Z'),
    getDateIn('America/Los_Angeles', '2027-01-12T07:00Z'),
  ];

  const streak = computeStreak([
    ...listActiveDates('2027-01-09', [true, true, true]),
    ...lastDates,
  ]);

  expect(lastDates).toEqual(['2027-01-12', '2027-01-11']);
  expect(streak.current).toBe(4);
});
