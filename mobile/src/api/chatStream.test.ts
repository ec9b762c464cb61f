import { streamChatAnswer } from './chatStream';
import { connectApi, REQUEST_TIMEOUT_MS } from './client';
import { encodeEvents, respondWithStream } from '../../../dev/api/guide';
import { respondWithError } from '../../../dev/api/responses';

const REQUEST = { message: 'صبر', language: 'ar', knowledgeLevel: 'beginner' } as const;
const TOKEN = { type: 'token', text: 'الصبر ﷺ' };
const ENDING = [
  { type: 'cited', verseKeys: ['2:153'] },
  { type: 'done', category: 'guidance' },
];

function startStream(respond: (signal: AbortSignal) => Response) {
  const handleUnauthorized = jest.fn();
  const tokens: string[] = [];
  connectApi({
    http: { baseUrl: '', fetch: async (_url, init) => respond(init?.signal as AbortSignal) },
    clock: { getNow: () => new Date(), getTimeZone: () => 'UTC' },
    getAccessToken: async () => 'token',
    handleUnauthorized,
  });
  const result = streamChatAnswer(REQUEST, {
    signal: new AbortController().signal,
    onToken: (text) => tokens.push(text),
  });
  return { result, tokens, handleUnauthorized };
}

/** Delivers one byte a chunk. */
function streamEvents(events: object[], { staysOpen = false } = {}) {
  return startStream((signal) =>
    respondWithStream(
      new ReadableStream({
        start(controller) {
          const bytes = new TextEncoder().encode(encodeEvents(events));
          bytes.forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
          if (staysOpen) signal.addEventListener('abort', () => controller.error(new Error()));
          else controller.close();
        },
      }),
    ),
  );
}

afterEach(() => jest.useRealTimers());

test('a chunk that splits a character loses nothing', async () => {
  const { result, tokens } = streamEvents([TOKEN, ...ENDING]);

  await expect(result).resolves.toEqual({ citedVerseKeys: ['2:153'], category: 'guidance' });
  expect(tokens).toEqual([TOKEN.text]);
});

test('an error event rejects with its code', async () => {
  const { result } = streamEvents([TOKEN, { type: 'error', code: 'generation_failed' }]);

  await expect(result).rejects.toMatchObject({ code: 'generation_failed' });
});

test('a stream that ends early is unreachable', async () => {
  await expect(streamEvents([TOKEN]).result).rejects.toMatchObject({ code: 'unreachable' });
});

test('a silent stream times out', async () => {
  jest.useFakeTimers();
  const failure = streamEvents([TOKEN], { staysOpen: true }).result.catch((error) => error);

  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

test('a 401 ends the session', async () => {
  const { result, handleUnauthorized } = startStream(() => respondWithError(401, 'unauthorized'));

  await expect(result).rejects.toMatchObject({ status: 401 });
  expect(handleUnauthorized).toHaveBeenCalledTimes(1);
});
