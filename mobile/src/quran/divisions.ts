import divisions from '@manhal/corpus/build/divisions.json';

import { getVerseIndex, type VerseKey } from './verseKey';

/** The basmala is the first verse of the Quran, and the heading of the other surahs. */
export const BASMALA_VERSE_KEY = '1:1';
export const JUZ_START_KEYS: VerseKey[] = divisions.juzs;

/** Returns a number from 1 to 30. */
export function getJuzNumber(verseKey: VerseKey): number {
  const verseIndex = getVerseIndex(verseKey);
  return JUZ_START_KEYS.filter((startKey) => getVerseIndex(startKey) <= verseIndex).length;
}

export function isSajdaVerse(verseKey: VerseKey): boolean {
  return divisions.sajdas.includes(verseKey);
}

/** In surah 1 the basmala is a verse, and surah 9 has none. */
export function hasBasmalaHeading(surahNumber: number): boolean {
  return surahNumber !== 1 && surahNumber !== 9;
}
