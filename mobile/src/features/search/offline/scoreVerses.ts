import { VERSE_COUNT } from '@/quran/verseKey';

import { selectSubjectWords } from '../queryWords';
import type { SearchSource } from './sources';
import { findWordVariants } from './wordVariants';

const MAX_WORD_COUNT = 10;
const PHRASE_BONUS = 10;
const WORD_ORDER_WEIGHT = 0.5;
// Among equal matches, the shorter verse is more about the query.
const BREVITY_WEIGHT = 0.05;

export interface ScoredVerse {
  verseIndex: number;
  score: number;
  matchedWords: string[];
}

function weighVerses(variants: Map<string, number>, source: SearchSource): Map<number, number> {
  const weights = new Map<number, number>();
  for (const [variant, weight] of variants) {
    for (const verseIndex of source.index.verseIndexesByWord.get(variant) ?? []) {
      if (weight > (weights.get(verseIndex) ?? 0)) weights.set(verseIndex, weight);
    }
  }
  return weights;
}

/** Scores the verses that contain the whole phrase, or more than half of its subject words. */
export function scoreVerses(words: string[], source: SearchSource): ScoredVerse[] {
  const subjectWords = selectSubjectWords(words, source.language).slice(0, MAX_WORD_COUNT);
  const coverages = new Float32Array(VERSE_COUNT);
  const matchCounts = new Uint8Array(VERSE_COUNT);
  const matchedWords: string[] = [];
  let idfSum = 0;
  for (const word of subjectWords) {
    const variants = findWordVariants(word, source);
    const weights = weighVerses(variants, source);
    const idf = Math.log(1 + VERSE_COUNT / (weights.size + 1));
    weights.forEach((weight, verseIndex) => {
      coverages[verseIndex] = (coverages[verseIndex] ?? 0) + idf * weight;
      matchCounts[verseIndex] = (matchCounts[verseIndex] ?? 0) + 1;
    });
    matchedWords.push(...variants.keys());
    idfSum += idf;
  }

  const containsPhrase = source.createPhraseTest(words);
  const pairs = words.slice(1, MAX_WORD_COUNT).map((word, index) => ` ${words[index]} ${word} `);
  const scoredVerses: ScoredVerse[] = [];
  source.index.foldedVerses.forEach((verse, verseIndex) => {
    const isQuoted = words.length > 1 && containsPhrase(verseIndex);
    if (!isQuoted && (matchCounts[verseIndex] ?? 0) <= subjectWords.length / 2) return;
    const orderedShare = pairs.filter((pair) => verse.includes(pair)).length / words.length;
    const score =
      (coverages[verseIndex] ?? 0) / idfSum +
      (isQuoted ? PHRASE_BONUS : 0) +
      WORD_ORDER_WEIGHT * orderedShare +
      BREVITY_WEIGHT / Math.log(verse.length);
    scoredVerses.push({ verseIndex, score: source.weight * score, matchedWords });
  });
  return scoredVerses;
}
