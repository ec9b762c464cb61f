import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

async function pressButton(testId: string): Promise<void> {
  fireEvent.press(await screen.findByTestId(testId));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function saveJournalEntry(): Promise<void> {
  await pressButton('open-journal');
  fireEvent.changeText(await screen.findByTestId('entry-body'), 'An entry');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('save-entry');
}

async function shareImage(): Promise<void> {
  await pressButton('share-2:153');
  await pressButton('share-image');
  // Jest computes no layout, and the export waits for one.
  const [content] = screen.getAllByTestId('image-content', { includeHiddenElements: true });
  fireEvent(content, 'layout', { nativeEvent: { layout: { height: 300 } } });
}

test.each([
  ['bookmark', () => pressButton('bookmark-2:153')],
  ['listen', () => pressButton('play-2:153')],
  ['commentary', () => pressButton('explain')],
  ['journal', saveJournalEntry],
  ['share', shareImage],
])('a %s signal reaches the next daily request', async (signalType, performAction) => {
  const { http } = createTestServices();
  const fetch = jest.spyOn(http, 'fetch');
  const listDailyRequests = () =>
    fetch.mock.calls
      .filter(([url]) => url.endsWith('/daily'))
      .map(([, request]) => JSON.parse(request.body));
  await renderApp({ services: { http } });
  await screen.findByTestId('reflection');

  await performAction();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.setSystemTime(new Date(2027, 0, 16, 9));
  await act(() => jest.advanceTimersByTimeAsync(61_000));

  await waitFor(() => expect(listDailyRequests()).toHaveLength(2));
  expect(listDailyRequests()[1].engagementSignals).toEqual([
    { verseKey: '2:153', signalType, date: '2027-01-15' },
  ]);
});
