import type { Language } from '@/i18n';
import { splitFoldedWords } from '@/lib/splitFoldedWords';
import {
  getJuzNumber,
  getSurah,
  getSurahNames,
  JUZ_START_KEYS,
  parseReference,
  splitVerseKey,
  SURAHS,
  type VerseKey,
} from '@/quran';

import { parseNumber } from '../parseNumber';

export interface FilterMatch {
  /** Of the surah or the juz. */
  number: number;
  /** Set when the filter names one verse. */
  ayah?: number;
}

const foldName = (name: string): string => splitFoldedWords(name).join('');

function listFoldedNames(surahNumber: number, language: Language): string[] {
  const { name, meaning, aliases } = getSurahNames(surahNumber, language);
  return [name, meaning, getSurah(surahNumber).arabicName, ...aliases].map(foldName);
}

function findReferencedSurah(text: string): FilterMatch | undefined {
  const reference = parseReference(text);
  if (reference?.kind === 'surah') return { number: reference.surahNumber };
  if (reference?.kind !== 'verses') return undefined;
  const { surah, ayah } = splitVerseKey(reference.verseKeys[0] as VerseKey);
  return { number: surah, ayah };
}

/**
 * Returns the surah that `text` refers to, in any spelling, and then those with `text` in a name
 * or its meaning. Empty text matches all.
 */
export function filterSurahs(text: string, language: Language): FilterMatch[] {
  const surahs = SURAHS.map(({ number }) => ({ number }));
  const foldedText = foldName(text);
  if (foldedText === '') return surahs;

  const referencedSurah = findReferencedSurah(text);
  const partialMatches = surahs.filter(
    ({ number }) =>
      number !== referencedSurah?.number &&
      listFoldedNames(number, language).some((name) => name.includes(foldedText)),
  );
  return referencedSurah ? [referencedSurah, ...partialMatches] : partialMatches;
}

/** Matches a juz by its number, or by a surah that lies in it. */
export function filterJuzs(text: string, language: Language): FilterMatch[] {
  const typedNumber = parseNumber(text, JUZ_START_KEYS.length);
  if (typedNumber) return [{ number: typedNumber }];

  const ranges = filterSurahs(text, language).map(({ number, ayah }) => ({
    first: getJuzNumber(`${number}:${ayah ?? 1}`),
    last: getJuzNumber(`${number}:${ayah ?? getSurah(number).verseCount}`),
  }));
  return JUZ_START_KEYS.map((_, index) => ({ number: index + 1 })).filter(({ number }) =>
    ranges.some(({ first, last }) => first <= number && number <= last),
  );
}
