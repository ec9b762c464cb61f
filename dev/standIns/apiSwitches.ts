import type { DailyEntry } from '@/api/generated';
import type { Http } from '@/services/http';

import { fetchFromStandIn } from '../api';
import { respondWithError, respondWithJson } from '../api/responses';
import { getSwitches } from '../switches';

const AI_PATHS = ['/daily', '/commentary', '/chat'];
const ONE_HOUR_MS = 3_600_000;

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

async function failGeneration(
  path: string,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  if (path !== '/daily') return respondWithError(503, 'generation_failed');
  const entry: DailyEntry = await (await sendRequest()).json();
  const missingParts = {
    journalPrompt: null,
    practice: null,
    dua: null,
    quranicDuaId: null,
    relatedVerseKey: null,
  };
  return respondWithJson({ ...entry, ...missingParts, status: 'failed', reflection: '' });
}

export function applyApiSwitches(http: Http): Http {
  async function fetchWithSwitches(url: string, init?: RequestInit): Promise<Response> {
    const { isOffline, usesApiStandIn, apiFault } = getSwitches();
    const path = url.slice(http.baseUrl.length);
    const sendRequest = (): Promise<Response> =>
      usesApiStandIn ? fetchFromStandIn(path, init) : http.fetch(url, init);

    if (isOffline) throw new TypeError('Network request failed');
    if (apiFault === 'unauthorized' && path !== '/auth/guest')
      return respondWithError(401, 'unauthorized');
    if (apiFault === 'timeout' && [...AI_PATHS, '/search'].includes(path))
      return waitForAbort(init?.signal);
    if (apiFault === 'generationFailure' && AI_PATHS.includes(path))
      return failGeneration(path, sendRequest);
    if (apiFault === 'quota' && AI_PATHS.includes(path)) {
      const resetsAt = new Date(Date.now() + ONE_HOUR_MS).toISOString();
      return respondWithError(429, 'quota_exceeded', { quota: true, dailyLimit: 10, resetsAt });
    }
    return sendRequest();
  }

  return { ...http, fetch: fetchWithSwitches };
}
