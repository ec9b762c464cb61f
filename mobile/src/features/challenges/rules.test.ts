import { abandonChallenge, createChallenge, settleChallenges } from './rules';

const CHALLENGE = createChallenge('1', 7, '2027-01-10');

test('activity before the start date does not count', () => {
  const [settled] = settleChallenges([CHALLENGE], ['2027-01-09', '2027-01-10'], '2027-01-10');

  expect(settled?.completedDates).toEqual(['2027-01-10']);
});

test('activity after two missed days does not rescue the challenge', () => {
  const [settled] = settleChallenges([CHALLENGE], ['2027-01-10', '2027-01-13'], '2027-01-13');

  expect(settled).toMatchObject({ status: 'lapsed', endDate: '2027-01-12' });
});

test('an active date far in the future does not make the challenge lapse', () => {
  const [settled] = settleChallenges([CHALLENGE], ['2027-01-10', '2030-01-01'], '2027-01-11');

  expect(settled).toMatchObject({ status: 'active', completedDates: ['2027-01-10'] });
});

test('of two active challenges the earlier continues', () => {
  const later = createChallenge('0', 30, '2027-01-11');

  const settled = settleChallenges([later, CHALLENGE], ['2027-01-10'], '2027-01-11');

  expect(settled).toMatchObject([
    { id: later.id, status: 'abandoned' },
    { id: CHALLENGE.id, status: 'active' },
  ]);
});

test('an abandoned challenge counts no later activity', () => {
  const abandoned = abandonChallenge(CHALLENGE, '2027-01-10');

  expect(settleChallenges([abandoned], ['2027-01-10'], '2027-01-10')).toEqual([abandoned]);
});

test('a challenge abandoned after westward travel does not end before its start', () => {
  expect(abandonChallenge(CHALLENGE, '2027-01-09').endDate).toBe('2027-01-10');
});
