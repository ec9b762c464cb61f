import queryWords from '@manhal/corpus/content/query-words.json';

import type { Language } from '@/i18n';
import { splitFoldedWords } from '@/lib/splitFoldedWords';

const ARABIC_LETTER = /[\u0621-\u064a]/;

export const hasArabicLetters = (text: string): boolean => ARABIC_LETTER.test(text);

/** The Uthmani and the common spelling, and people's typing, differ mostly in these and spaces. */
export const reduceArabic = (foldedText: string): string => foldedText.replace(/[اء ]/g, '');

function removeWords(words: string[], wordList: string): string[] {
  const removedWords = new Set(splitFoldedWords(wordList));
  const remainingWords = words.filter((word) => !removedWords.has(word));
  return remainingWords.length > 0 ? remainingWords : words;
}

/** Drops function words and the request's frame ("what does the Quran say about"), if any remain. */
export function selectSubjectWords(words: string[], language: Language): string[] {
  const lists = queryWords[language];
  return [...new Set(removeWords(removeWords(words, lists.function), lists.framing))];
}

export function hasFeelingWord(words: string[], language: Language): boolean {
  return splitFoldedWords(queryWords[language].feeling).some((word) => words.includes(word));
}
