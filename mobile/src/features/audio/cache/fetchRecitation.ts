import { buildSessionHeaders, getConnection } from '@/api/client';
import { ApiError } from '@/api/errors';
import { splitVerseKey, type VerseKey } from '@/quran';

// The longest verse is a few megabytes, which outlasts the usual timeout on a slow connection.
const DOWNLOAD_TIMEOUT_MS = 90_000;

export interface Recitation {
  bytes: Uint8Array<ArrayBuffer>;
  isTestAudio: boolean;
}

async function requestRecitation(verseKey: VerseKey, signal: AbortSignal): Promise<Recitation> {
  const { http, handleUnauthorized } = getConnection();
  const { surah, ayah } = splitVerseKey(verseKey);
  const response = await http.fetch(`${http.baseUrl}/audio/${surah}/${ayah}.mp3`, {
    headers: await buildSessionHeaders(),
    signal,
  });
  if (!response.ok) {
    const error = ApiError.fromResponse(response.status, await response.json().catch(() => null));
    if (error.status === 401) handleUnauthorized(error);
    throw error;
  }

  const { headers } = response;
  const bytes = new Uint8Array(await response.arrayBuffer());
  // A Wi-Fi sign-in page also answers with status 200.
  const isAudio = headers.get('Content-Type')?.startsWith('audio/');
  if (!isAudio || bytes.length < Number(headers.get('Content-Length') ?? 1)) {
    throw new ApiError(
      'unreachable',
      `The answer for verse ${verseKey} is not a whole audio file.`,
    );
  }
  return { bytes, isTestAudio: headers.get('X-Audio-Source') !== 'recitation' };
}

/** Bypasses the generated client, which hides response headers. Rejects with `ApiError`. */
export async function fetchRecitation(verseKey: VerseKey): Promise<Recitation> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    return await requestRecitation(verseKey, controller.signal);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable', String(error));
  } finally {
    clearTimeout(timer);
  }
}
