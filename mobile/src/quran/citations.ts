import { localizeDigits, type Language } from '@/i18n';

import { formatVerseKey } from './names';
import { isVerseKey, type VerseKey } from './verseKey';

const CITATION = /\b(\d{1,3}):(\d{1,3})(?:[-–](\d{1,3}))?\b/g;

/** Returns the verses that `text` cites as "2:153" or "112:1-4", each once. */
export function findCitedKeys(text: string): VerseKey[] {
  const keys = [...text.matchAll(CITATION)].flatMap(([, surah, first, last = first]) =>
    Array.from(
      { length: Math.max(Number(last) - Number(first), 0) + 1 },
      (_, offset) => `${surah}:${Number(first) + offset}`,
    ),
  );
  return [...new Set(keys.filter(isVerseKey))];
}

/** Gives generated text the digits of `language`, and keeps its citations in order. */
export function formatCitations(text: string, language: Language): string {
  const isolatedText = text.replace(CITATION, (citation) =>
    // The word joiner keeps a range on one line.
    formatVerseKey(citation.replace(/[-–]/, '$&\u2060'), language),
  );
  return localizeDigits(isolatedText, language);
}
