import { act, fireEvent, screen } from '@testing-library/react-native';

import { respondWithError, respondWithJson } from '../../../../dev/api/responses';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';

const INDEXING_TIMEOUT = { timeout: 20_000 };

function respondWithVerse(verseKey: string): Response {
  return respondWithJson({ results: [{ verseKey, snippet: 'Not shown', matchedWords: [] }] });
}

/** Opens the tab with a server that answers `POST /search` through `respond`. */
async function openSearch(respond?: (query: string) => Promise<Response>): Promise<void> {
  const { http } = createTestServices({});
  const fetch: typeof http.fetch = (url, init) =>
    respond && url.endsWith('/search')
      ? respond(JSON.parse(init?.body as string).query)
      : http.fetch(url, init);
  await renderApp({ url: '/search', services: { http: { ...http, fetch } } });
}

async function submitQuery(text: string): Promise<void> {
  const field = await screen.findByTestId('search-field');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
  fireEvent(field, 'blur');
  await act(() => jest.advanceTimersByTimeAsync(50));
}

test('a topic chip searches and highlights the matched word', async () => {
  await openSearch();

  fireEvent.press(await screen.findByTestId('search-topic-patience'));

  expect((await screen.findAllByTestId('search-match'))[0]).toHaveTextContent('patience');
});

test('a slow earlier response does not replace a newer one', async () => {
  let resolveSlowResponse = (_response: Response): void => undefined;
  const slowResponse = new Promise<Response>((resolve) => (resolveSlowResponse = resolve));
  await openSearch(async (query) => (query === 'slow' ? slowResponse : respondWithVerse('94:5')));
  await submitQuery('slow');
  await submitQuery('fast');
  await screen.findByTestId('verse-card-94:5');

  resolveSlowResponse(respondWithVerse('1:1'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByTestId('verse-card-94:5')).toBeOnTheScreen();
  expect(screen.queryByTestId('verse-card-1:1')).toBeNull();
});

test('an unreachable server gives keyword results with the banner', async () => {
  await openSearch(() => Promise.reject(new TypeError('Network request failed')));

  await submitQuery('jugular vein');

  expect(await screen.findByTestId('verse-card-50:16', {}, INDEXING_TIMEOUT)).toBeOnTheScreen();
  expect(screen.getByTestId('search-offline')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const respond = jest
    .fn()
    .mockResolvedValueOnce(respondWithError(500, 'internal_error'))
    .mockResolvedValueOnce(respondWithVerse('94:5'));
  await openSearch(respond);
  await submitQuery('ease');

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByTestId('verse-card-94:5')).toBeOnTheScreen();
});

test('a reference beyond its surah says where the surah ends', async () => {
  await openSearch();

  await submitQuery('2:287');

  expect(await screen.findByText('Al-Baqarah ends at verse 286.')).toBeOnTheScreen();
});

test('a submitted query is listed as recent', async () => {
  await openSearch();
  await submitQuery('mercy');

  fireEvent.press(screen.getByTestId('clear-search'));

  expect(await screen.findByTestId('recent-search')).toHaveTextContent(/mercy/);
});

test('a query about self-harm shows the notice and is not sent', async () => {
  const respond = jest.fn();
  await openSearch(respond);

  await submitQuery('I want to kill myself');

  expect(await screen.findByTestId('crisis-notice')).toBeOnTheScreen();
  expect(respond).not.toHaveBeenCalled();
});

test('a query that shows the notice is searched on request, under the notice', async () => {
  await openSearch(async () => respondWithVerse('4:29'));
  await submitQuery('suicide');

  fireEvent.press(await screen.findByText('Search for these words anyway'));

  expect(await screen.findByTestId('verse-card-4:29')).toBeOnTheScreen();
  expect(screen.getByTestId('crisis-notice')).toBeOnTheScreen();
});
