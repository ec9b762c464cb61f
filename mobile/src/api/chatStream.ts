import { createParser } from 'eventsource-parser';

import { buildSessionHeaders, getConnection, REQUEST_TIMEOUT_MS } from './client';
import { ApiError } from './errors';
import type { ChatRequest, CitedEvent, DoneEvent, ErrorEvent, TokenEvent } from './generated';

type ChatEvent = TokenEvent | CitedEvent | DoneEvent | ErrorEvent;

export interface ChatResult {
  citedVerseKeys: string[];
  category: DoneEvent['category'];
}

interface StreamOptions {
  /** Aborting it closes the connection, which makes the server cancel the generation. */
  signal: AbortSignal;
  onToken(text: string): void;
}

// axios has no readable stream, so this request repeats its headers, timeout and 401 handling.
async function openStream(request: ChatRequest, signal: AbortSignal): Promise<Response> {
  const { http, handleUnauthorized } = getConnection();
  const response = await http.fetch(`${http.baseUrl}/chat`, {
    method: 'POST',
    headers: {
      ...(await buildSessionHeaders()),
      Accept: 'text/event-stream',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(request),
    signal,
  });
  if (response.ok) return response;
  const error = ApiError.fromResponse(response.status, await response.json().catch(() => null));
  if (error.status === 401) handleUnauthorized(error);
  throw error;
}

async function readEvents(response: Response, onEvent: (event: ChatEvent) => void): Promise<void> {
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
  const decoder = new TextDecoder();
  const reader = response.body?.getReader();
  while (reader) {
    const { done, value } = await reader.read();
    if (done) return;
    // A chunk can end inside a character.
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Streams one answer. Rejects with `ApiError`, also when `signal` is aborted. */
export async function streamChatAnswer(
  request: ChatRequest,
  { signal, onToken }: StreamOptions,
): Promise<ChatResult> {
  const connection = new AbortController();
  const closeConnection = (): void => connection.abort();
  signal.addEventListener('abort', closeConnection);
  if (signal.aborted) closeConnection();
  let timer = setTimeout(closeConnection, REQUEST_TIMEOUT_MS);
  let citedVerseKeys: string[] = [];
  let result: ChatResult | undefined;

  function handleEvent(event: ChatEvent): void {
    clearTimeout(timer);
    timer = setTimeout(closeConnection, REQUEST_TIMEOUT_MS);
    if (event.type === 'token') onToken(event.text);
    if (event.type === 'cited') citedVerseKeys = event.verseKeys;
    if (event.type === 'done') result = { citedVerseKeys, category: event.category };
    if (event.type === 'error') throw new ApiError(event.code, 'The stream ended with an error.');
  }

  try {
    await readEvents(await openStream(request, connection.signal), handleEvent);
    if (!result) throw new ApiError('unreachable', 'The stream ended without a done event.');
    return result;
  } catch (error) {
    if (result) return result;
    if (error instanceof ApiError) throw error;
    const isTimeout = connection.signal.aborted && !signal.aborted;
    throw new ApiError(isTimeout ? 'timeout' : 'unreachable', 'The stream was interrupted.');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', closeConnection);
  }
}
