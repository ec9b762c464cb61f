import pool from '@manhal/corpus/content/daily-verses.json';

import type { Language } from '@/i18n';
import { splitFoldedWords } from '@/lib/splitFoldedWords';
import { findVerseKey } from '@/quran';

import { hasArabicLetters, hasFeelingWord } from '../queryWords';
import { RESULT_LIMIT, type VerseMatch } from '../searchResult';
import { scoreVerses } from './scoreVerses';
import { loadSource } from './sources';

const MIN_QUOTATION_WORD_COUNT = 4;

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

  const scoredVerses = sources
    .flatMap((source) => scoreVerses(words, source))
    .sort((first, second) => second.score - first.score);
  const matches = new Map<string, VerseMatch>();
  for (const { verseIndex, matchedWords } of scoredVerses) {
    const verseKey = findVerseKey(verseIndex);
    if (!verseKey || matches.has(verseKey) || (isPoolOnly && !(verseKey in pool))) continue;
    matches.set(verseKey, { verseKey, matchedWords });
    if (matches.size === RESULT_LIMIT) break;
  }
  return [...matches.values()];
}
