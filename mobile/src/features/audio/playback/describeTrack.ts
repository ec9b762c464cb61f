import { getTranslator, type Language } from '@/i18n';
import { formatReference, getSurahNames, splitVerseKey } from '@/quran';

import type { Track } from './track';

export function formatTrackTitle({ verseKey, isBasmala }: Track, language: Language): string {
  if (!isBasmala) return formatReference(verseKey, language);
  const { name } = getSurahNames(splitVerseKey(verseKey).surah, language);
  return getTranslator(language)('audio.basmalaOf', { name });
}

/** Test audio never carries the reciter's name. */
export function formatArtist(isTestAudio: boolean, language: Language): string {
  return getTranslator(language)(isTestAudio ? 'audio.testAudio' : 'audio.reciter');
}
