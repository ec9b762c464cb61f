import referenceWords from '@manhal/corpus/content/reference-words.json';

import { splitFoldedWords } from '@/lib/splitFoldedWords';

import { findNamedVerseKey, findSurahNumber, findSurahNumberByConsonants } from './referenceNames';
import { getSurah, isVerseKey, SURAHS, type VerseKey } from './verseKey';

export type Reference =
  | { kind: 'verses'; verseKeys: VerseKey[] }
  /** Without `isExplicit`, the text is only a name ("Maryam") and may mean a subject. */
  | { kind: 'surah'; surahNumber: number; isExplicit: boolean }
  | { kind: 'unknownSurah' }
  | { kind: 'unknownVerse'; surahNumber: number };

const SURAH_WORDS = new Set(splitFoldedWords(referenceWords.surahWords));
const VERSE_WORDS = new Set(splitFoldedWords(referenceWords.verseWords));
const MAX_NUMBER_COUNT = 3;

const isNumber = (word: string): boolean => /^[0-9]/.test(word);

function resolveNumbers([surahNumber = 0, firstAyah, lastAyah = 0]: number[]): Reference {
  if (!SURAHS[surahNumber - 1]) return { kind: 'unknownSurah' };
  if (firstAyah === undefined) return { kind: 'surah', surahNumber, isExplicit: true };
  if (!isVerseKey(`${surahNumber}:${firstAyah}`)) return { kind: 'unknownVerse', surahNumber };
  const endAyah = Math.min(Math.max(firstAyah, lastAyah), getSurah(surahNumber).verseCount);
  const verseKeys = Array.from(
    { length: endAyah - firstAyah + 1 },
    (_, offset) => `${surahNumber}:${firstAyah + offset}`,
  );
  return { kind: 'verses', verseKeys };
}

/** Reads "2:255", "٢ ٢٥٥", "baqara 255-257", "surah Yasin" or "Ayat al-Kursi". */
export function parseReference(text: string): Reference | null {
  // Folding alone would turn the Turkish surah name Şûrâ into the word "sura".
  const words = splitFoldedWords(text.replace(/ş/gi, 'sh')).flatMap(
    (word) => word.match(/[0-9]+|[^0-9]+/g) ?? [],
  );
  if (words.length === 0) return null;
  const namedVerseKey = findNamedVerseKey(words);
  if (namedVerseKey) return { kind: 'verses', verseKeys: [namedVerseKey] };

  const numbers = words.filter(isNumber).map(Number);
  const fullName = words.filter((word) => !isNumber(word) && !SURAH_WORDS.has(word));
  const name = fullName.filter((word) => !VERSE_WORDS.has(word));
  if (name.length > 0) {
    const isExplicit = numbers.length > 0 || words.some((word) => SURAH_WORDS.has(word));
    // The name Ta-Ha contains a Hausa verse word.
    const surahNumber =
      findSurahNumber(fullName) ??
      findSurahNumber(name) ??
      (isExplicit ? findSurahNumberByConsonants(name) : undefined);
    if (!surahNumber) return null;
    if (!isExplicit) return { kind: 'surah', surahNumber, isExplicit };
    // "Al-Baqarah 2:255" names the surah twice.
    if (numbers.length < 2 || numbers[0] !== surahNumber) numbers.unshift(surahNumber);
  }
  return numbers.length > 0 && numbers.length <= MAX_NUMBER_COUNT ? resolveNumbers(numbers) : null;
}
