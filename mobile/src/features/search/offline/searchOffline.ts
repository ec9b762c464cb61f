import pool from '@manhal/corpus/content/daily-verses.json';

import type { Language } from '@/i18n';
import { splitFoldedWords } from '@/lib/splitFoldedWords';
import { findVerseKey, getVerseIndex } from '@/quran/verseKey';

import { hasArabicLetters, hasFeelingWord } from '../queryWords';
import { RESULT_LIMIT, type VerseMatch } from '../searchResult';
import { scoreVerses } from './scoreVerses';
import { loadSource } from './sources';

const MIN_QUOTATION_WORD_COUNT = 4;
// Among similar matches, a verse of the daily pool reads best on its own.
const POOL_BONUS = 0.05;

let cachedPoolIndexes: Set<number> | undefined;
const loadPoolIndexes = (): Set<number> =>
  (cachedPoolIndexes ??= new Set(Object.keys(pool).map(getVerseIndex)));

/** Finds verses by keyword in the editions of `languages`, and in the Arabic. */
export async function searchOffline(query: string, languages: Language[]): Promise<VerseMatch[]> {
  const words = splitFoldedWords(query);
  if (words.length === 0) return [];
  const sources = await Promise.all([
    ...(hasArabicLetters(words.join('')) ? [loadSource('quran')] : []),
    ...[...new Set(languages)].map(loadSource),
  ]);
  // A keyword match for "struggling" could be a battle verse, so feelings search the daily pool.
  const isPoolOnly =
    words.length < MIN_QUOTATION_WORD_COUNT &&
    languages.some((language) => hasFeelingWord(words, language));

  const poolIndexes = loadPoolIndexes();
  const scoredVerses = sources.flatMap((source) => scoreVerses(words, source));
  for (const verse of scoredVerses) {
    if (poolIndexes.has(verse.verseIndex)) verse.score += POOL_BONUS;
  }
  scoredVerses.sort((first, second) => second.score - first.score);
  const matches = new Map<string, VerseMatch>();
  for (const { verseIndex, matchedWords } of scoredVerses) {
    if (isPoolOnly && !poolIndexes.has(verseIndex)) continue;
    const verseKey = findVerseKey(verseIndex);
    if (!verseKey || matches.has(verseKey)) continue;
    matches.set(verseKey, { verseKey, matchedWords });
    if (matches.size === RESULT_LIMIT) break;
  }
  return [...matches.values()];
}
