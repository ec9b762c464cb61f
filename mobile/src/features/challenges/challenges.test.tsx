import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

const LIST_URL = '/library?segment=challenges';
const DAY = { completedAt: null };
const RECORDS = {
  activeDates: { '2027-01-11': DAY, '2027-01-13': DAY, '2027-01-14': DAY },
  challenges: {
    c: { id: 'c', lengthDays: 7, startDate: '2027-01-13', completedDates: [], status: 'active' },
  },
};

test('challenges of 7, 21, 30 and 90 days are offered', async () => {
  await renderApp({ url: LIST_URL });

  const options = await screen.findAllByTestId(/^challenge-length-/);

  expect(options.map(({ props }) => props.testID.split('-').at(-1))).toEqual([
    '7',
    '21',
    '30',
    '90',
  ]);
});

test('the calendar marks the completed days of the challenge', async () => {
  await renderApp({ url: LIST_URL, records: RECORDS });

  const days = within(await screen.findByTestId('active-challenge')).getAllByTestId('active-day');

  expect(days).toHaveLength(2);
  expect(days[0]).toHaveAccessibleName(/13 January/);
  expect(days[1]).toHaveAccessibleName(/14 January/);
});

test('a second challenge is not offered while one is active', async () => {
  await renderApp({ url: LIST_URL, records: RECORDS });

  await screen.findByTestId('active-challenge');

  expect(screen.queryByTestId('challenge-picker')).toBeNull();
});
