import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';

test.each([
  ['bookmark-2:153', 'bookmark'],
  ['play-2:153', 'listen'],
  ['explain', 'commentary'],
])('pressing %s adds a %s signal to the next daily request', async (buttonId, signalType) => {
  const { http } = createTestServices();
  const fetch = jest.spyOn(http, 'fetch');
  const listDailyRequests = () =>
    fetch.mock.calls
      .filter(([url]) => url.endsWith('/daily'))
      .map(([, request]) => JSON.parse(request.body));
  await renderApp({ services: { http } });
  await screen.findByTestId('reflection');

  fireEvent.press(screen.getByTestId(buttonId));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.setSystemTime(new Date(2027, 0, 16, 9));
  await act(() => jest.advanceTimersByTimeAsync(61_000));

  await waitFor(() => expect(listDailyRequests()).toHaveLength(2));
  expect(listDailyRequests()[1].engagementSignals).toEqual([
    { verseKey: '2:153', signalType, date: '2027-01-15' },
  ]);
});
