import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

function buildActiveDates(dates: string[]) {
  return Object.fromEntries(dates.map((date) => [date, { completedAt: null }]));
}

test('the calendar pages back to the first active month and no further', async () => {
  const activeDates = buildActiveDates(['2026-12-30', '2026-12-31', '2027-01-14']);
  await renderApp({ url: '/library', records: { activeDates } });

  fireEvent.press(await screen.findByTestId('open-calendar'));
  await screen.findByText('January 2027');
  fireEvent.press(screen.getByTestId('previous-month'));

  expect(await screen.findByLabelText('Thursday, 31 December, active')).toBeOnTheScreen();
  expect(screen.getByTestId('previous-month')).toBeDisabled();
});

test('an entry of 5,000 emoji can be saved, and one more cannot', async () => {
  await renderApp({ url: '/journal/2027-01-15_daily' });

  fireEvent.changeText(await screen.findByTestId('entry-body'), '🌙'.repeat(5000));
  await waitFor(() => expect(screen.getByTestId('save-entry')).toBeEnabled());
  fireEvent.changeText(screen.getByTestId('entry-body'), '🌙'.repeat(5001));

  await waitFor(() => expect(screen.getByTestId('save-entry')).toBeDisabled());
});

test('a draft is still there after leaving the editor', async () => {
  await renderApp();
  fireEvent.press(await screen.findByTestId('open-journal'));
  fireEvent.changeText(await screen.findByTestId('entry-body'), 'Half a thought');

  fireEvent.press(screen.getByTestId('back'));
  fireEvent.press(await screen.findByText('Half a thought'));

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a journal link without a date shows that the page does not exist', async () => {
  await renderApp({ url: '/journal/2027-02-30_daily' });

  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});

test('the celebration of a challenge waits until that of the day is closed', async () => {
  const days = ['09', '10', '11', '12', '13', '14'];
  const challenge = { id: '1', lengthDays: 7, status: 'active', completedDates: [] };
  await renderApp({
    records: {
      activeDates: buildActiveDates(days.map((day) => `2027-01-${day}`)),
      challenges: { 1: { ...challenge, startDate: '2027-01-09' } },
    },
  });

  fireEvent.press(await screen.findByTestId('complete-day'));
  await screen.findByTestId('challenge-invitation');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.queryByTestId('outcome-completed')).toBeNull();
  fireEvent.press(screen.getByTestId('close-celebration'));

  expect(await screen.findByTestId('outcome-completed')).toBeOnTheScreen();
});
