import type { Language } from '@/i18n';

import { getArabicText, getTranslation } from './text';
import type { VerseKey } from './verseKey';

interface DuaRow {
  id: string;
  verseKey: VerseKey;
  wordRanges: Record<Language | 'arabic', [number, number]>;
}

export interface Dua {
  verseKey: VerseKey;
  arabic: string;
  translation: string;
}

// A range inside a quotation starts or ends with half of that quotation's punctuation.
const EDGE_PUNCTUATION = /^[\s"“«'‘]+|[\s"”»,;:،؛]+$|["”»](?=[.!۔।]$)/g;

function sliceWords(text: string, [start, end]: [number, number]): string {
  return text.split(' ').slice(start, end).join(' ').replace(EDGE_PUNCTUATION, '');
}

/** Returns the supplication's own words, or null for an id that this release does not know. */
export function getDua(duaId: string, language: Language): Dua | null {
  const rows: DuaRow[] = require('@manhal/corpus/content/duas.json');
  const row = rows.find(({ id }) => id === duaId);
  if (!row) return null;
  return {
    verseKey: row.verseKey,
    arabic: sliceWords(getArabicText(row.verseKey), row.wordRanges.arabic),
    translation: sliceWords(getTranslation(row.verseKey, language), row.wordRanges[language]),
  };
}
