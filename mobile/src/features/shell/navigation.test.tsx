import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

const records = {
  bookmarks: { '94:5': { verseKey: '94:5', createdAt: '2027-01-01T00:00:00.000Z' } },
};

test.each([
  ['/', 'open-verse', 'verse-detail-screen'],
  ['/', 'open-journal', 'journal-editor'],
  ['/', 'share-2:153', 'share-screen'],
  ['/verse/94:5', 'share-94:5', 'share-screen'],
  ['/library', 'open-verse', 'verse-detail-screen'],
  ['/chat', 'new-conversation', 'thread-screen'],
])('on %s, %s leads to %s', async (url, buttonId, screenId) => {
  await renderApp({ url, records });

  fireEvent.press(await screen.findByTestId(buttonId));

  expect(await screen.findByTestId(screenId)).toBeOnTheScreen();
});

test.each([
  ['/', '2:153'],
  ['/library', '94:5'],
])('on %s, verse %s can be played', async (url, verseKey) => {
  const { audioPlayer } = await renderApp({ url, records });

  fireEvent.press(await screen.findByTestId(`play-${verseKey}`));
  await screen.findByText('Test audio');

  expect(audioPlayer).toMatchObject({
    isPlaying: true,
    source: { title: expect.stringContaining(verseKey) },
  });
});

test('a verse bookmarked in the search results is listed in the library', async () => {
  await renderApp({ url: '/search' });
  fireEvent.press(await screen.findByTestId('search-topic-patience'));

  fireEvent.press(await screen.findByTestId('bookmark-3:200'));
  fireEvent.press(screen.getByTestId('tab-library'));

  expect(await screen.findByTestId('remove-bookmark-3:200')).toBeOnTheScreen();
});
