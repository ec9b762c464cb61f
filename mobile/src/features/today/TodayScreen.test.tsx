import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setSwitches } from '../../../../dev/switches';
import { renderApp } from '../../../../dev/testing/renderApp';

const REFLECTION = 'A canned reflection from the API stand-in.';
const PART_TEST_IDS = ['reflection', 'journal-prompt', 'dua', 'related-verse'];

test.each([
  [5, ['reflection']],
  [10, ['reflection', 'journal-prompt']],
  [20, PART_TEST_IDS],
])('%i minutes show %j', async (dailyMinutes, expectedParts) => {
  await renderApp({ profile: { dailyMinutes } });

  await screen.findByText(REFLECTION);

  expect(PART_TEST_IDS.filter((testId) => screen.queryByTestId(testId))).toEqual(expectedParts);
});

test('a retry after a failed generation shows the reflection', async () => {
  await renderApp({ switches: { apiFault: 'generationFailure' } });
  await screen.findByTestId('daily-failed');

  await act(() => setSwitches({ apiFault: 'none' }));
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
});

test('a request that takes 20 seconds ends in a verse and a retry', async () => {
  await renderApp({ switches: { apiFault: 'timeout' } });
  await screen.findByTestId('daily-skeleton');

  await screen.findByText(
    'This is taking longer than usual. Please try again.',
    {},
    { timeout: 25_000, interval: 1000 },
  );

  expect(screen.getByTestId('daily-verse')).toBeOnTheScreen();
});

test('the entry is shown when the storage is full', async () => {
  await renderApp({ switches: { isStorageFull: true } });

  expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
});

test('the day rolls over at midnight while the app is open', async () => {
  await renderApp();
  await screen.findByText(REFLECTION);

  jest.setSystemTime(new Date(2027, 0, 15, 23, 59, 30));
  await act(() => jest.advanceTimersByTimeAsync(61_000));

  await waitFor(() =>
    expect(screen.getByTestId('today-date')).toHaveTextContent(/^Saturday, 16 January/),
  );
});

test('the Hijri date follows the chosen offset', async () => {
  await renderApp({ profile: { hijriOffsetDays: -2 } });

  expect(await screen.findByTestId('today-date')).toHaveTextContent(/5 Sha’ban 1448$/);
});

test('asking for less of a topic stores that signal', async () => {
  const { keyValueStore } = await renderApp();
  fireEvent.press(await screen.findByTestId('open-reason'));

  fireEvent.press(await screen.findByText('Show this topic less'));
  await screen.findByText('You will see this topic less often.');

  const [[, text]] = await keyValueStore.multiGet([
    'manhal/guest/record/signals/2027-01-15_2:153_more',
  ]);
  expect(JSON.parse(text).data).toMatchObject({ signalType: 'less', topic: 'patience' });
});
