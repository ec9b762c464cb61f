import { computeStreak } from './streak';

const FOUR_DAYS = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'];

test('no activity gives no streak', () => {
  expect(computeStreak([])).toEqual({ current: 0, longest: 0, lastActiveDate: null });
});

test('activity on the next day extends the streak', () => {
  expect(computeStreak([...FOUR_DAYS, '2027-01-13']).current).toBe(5);
});

test('a second activity on the same day changes nothing', () => {
  expect(computeStreak([...FOUR_DAYS, '2027-01-12']).current).toBe(4);
});

test('activity after a gap restarts the streak and keeps the longest', () => {
  expect(computeStreak([...FOUR_DAYS, '2027-01-15'])).toMatchObject({ current: 1, longest: 4 });
});

test('activity on an earlier date after westward travel keeps the streak', () => {
  expect(computeStreak([...FOUR_DAYS, '2027-01-11'])).toMatchObject({
    current: 4,
    lastActiveDate: '2027-01-12',
  });
});
