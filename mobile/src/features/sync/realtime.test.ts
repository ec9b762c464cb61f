import type { SocketOptions } from '@/services/sockets';

import { connectRealtime } from './realtime';

async function connect() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attempts: SocketOptions[] = [];
  const onEvent = jest.fn();
  const stop = connectRealtime({
    sockets: {
      openSocket(options) {
        attempts.push(options);
        return () => undefined;
      },
    },
    baseUrl: 'https://api.test',
    getAccessToken: async () => 'token',
    onEvent,
  });
  await jest.advanceTimersByTimeAsync(0);

  async function measureRetrySeconds() {
    const startMs = Date.now();
    attempts.at(-1)?.onClose(1006);
    await jest.runAllTimersAsync();
    return (Date.now() - startMs) / 1000;
  }

  return { attempts, onEvent, stop, measureRetrySeconds };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token travels in the first message, not in the address', async () => {
  const { attempts } = await connect();

  expect(attempts).toMatchObject([
    { url: 'wss://api.test/realtime', firstMessage: '{"accessToken":"token"}' },
  ]);
});

test('the delay between attempts doubles up to a minute', async () => {
  const { measureRetrySeconds } = await connect();

  const delays = [];
  for (let count = 0; count < 8; count++) delays.push(await measureRetrySeconds());

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a successful connection resets the delay', async () => {
  const { attempts, measureRetrySeconds } = await connect();
  await measureRetrySeconds();

  attempts.at(-1)?.onMessage('{"type":"ready"}');

  expect(await measureRetrySeconds()).toBe(1);
});

test('a refused token starts a sync, which reports the reason', async () => {
  const { attempts, onEvent } = await connect();

  attempts[0]?.onClose(4401);

  expect(onEvent).toHaveBeenCalledWith({ type: 'sync' });
});

test('stopping cancels a scheduled attempt', async () => {
  const { attempts, stop } = await connect();
  attempts[0]?.onClose(1006);

  stop();
  await jest.runAllTimersAsync();

  expect(attempts).toHaveLength(1);
});
