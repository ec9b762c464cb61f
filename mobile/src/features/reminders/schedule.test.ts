import { lightFormat } from 'date-fns';

import { getTranslator } from '@/i18n';

import { buildSchedule } from './schedule';
import { runInTimeZone, shiftUtcDate, TIME_ZONES } from '../../../../dev/testing/timeZones';

const IOS_REQUEST_LIMIT = 64;
const FRIDAY = 5;

function buildFridaySchedule(changes = {}) {
  const now = new Date(2027, 0, 15, 9);
  const input = { time: '20:30', obstacle: null, isTodayComplete: false, now, ...changes };
  return buildSchedule(input, getTranslator('en'));
}

function listWeekdays(schedule: ReturnType<typeof buildSchedule>) {
  return schedule.flatMap(({ trigger }) => (trigger.type === 'weekly' ? [trigger.weekday] : []));
}

test('every weekday has one repeating reminder', () => {
  expect(listWeekdays(buildFridaySchedule())).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('a complete day has no repeating reminder on its weekday', () => {
  expect(listWeekdays(buildFridaySchedule({ isTodayComplete: true }))).not.toContain(FRIDAY);
});

test.each(TIME_ZONES)('a skipped weekday resumes next week, at the local time, in %s', (zone) => {
  const localTimes = runInTimeZone(zone, () =>
    buildFridaySchedule({ isTodayComplete: true }).flatMap(({ trigger }) =>
      trigger.type === 'date' ? [lightFormat(trigger.date, 'yyyy-MM-dd HH:mm')] : [],
    ),
  );

  expect(localTimes).toEqual(
    Array.from({ length: 52 }, (_, week) => `${shiftUtcDate('2027-01-22', week * 7)} 20:30`),
  );
});

test('a day completed after the reminder time leaves the schedule unchanged', () => {
  const schedule = buildFridaySchedule({ time: '07:00', isTodayComplete: true });

  expect(schedule).toEqual(buildFridaySchedule({ time: '07:00' }));
});

test('the largest schedule fits the limit of iOS', () => {
  expect(buildFridaySchedule({ isTodayComplete: true }).length).toBeLessThan(IOS_REQUEST_LIMIT);
});

test('each obstacle has its own wording', () => {
  const obstacles = [null, 'time', 'forgetting', 'motivation', 'understanding'];

  const bodies = obstacles.map((obstacle) => buildFridaySchedule({ obstacle })[0]?.body);

  expect(new Set(bodies).size).toBe(obstacles.length);
});
