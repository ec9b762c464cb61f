import type { Http } from '@/services/http';

import { connectApi, REQUEST_TIMEOUT_MS, sendRequest } from './client';

function sendWithFetch(fetch: Http['fetch']) {
  connectApi({
    http: { baseUrl: 'https://api.test', fetch },
    clock: { getNow: () => new Date(), getTimeZone: () => 'UTC' },
    getAccessToken: async () => 'token',
    handleUnauthorized: jest.fn(),
  });
  return sendRequest({ url: '/usage' });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a timeout is recognized when abort signals have no reason, as in React Native', async () => {
  jest.useFakeTimers();
  jest.spyOn(AbortSignal.prototype, 'reason', 'get').mockReturnValue(undefined);
  const outcome = sendWithFetch(
    (_url, init) =>
      new Promise((_resolve, reject) => {
        init?.signal?.addEventListener('abort', () => reject(new Error('fetch failed: canceled')));
      }),
  ).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test.each(['{"dailyLimit": 1', '', '<html>Wi-Fi sign-in</html>'])(
  'status 200 with the body %p rejects as unreachable',
  async (body) => {
    const result = sendWithFetch(async () => new Response(body));

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  },
);

test.each([202, 204])('status %d needs no body', async (status) => {
  await expect(sendWithFetch(async () => new Response(null, { status }))).resolves.toBe('');
});
