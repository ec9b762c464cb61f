// The features and the score are those of server/manhal/chat/classifier.py.

import { findCrisisTerms } from './phrases';

interface StoredWeights {
  bias: number;
  phraseWeight: number;
  featuresByWeight: Record<string, string>;
}

interface Classifier extends StoredWeights {
  weights: Map<string, number>;
}

const NGRAM_LENGTHS = [3, 5];
const MAX_PAIR_DISTANCE = 3;
// A long text is scored in overlapping windows, so that one sentence is not diluted by the rest.
const WINDOW_WORD_COUNT = 30;
const WINDOW_STRIDE = 15;

let classifier: Classifier | undefined;

function loadClassifier(): Classifier {
  const stored: StoredWeights = require('@manhal/corpus/content/crisis-weights.json');
  const weights = new Map<string, number>();
  for (const [weightText, features] of Object.entries(stored.featuresByWeight)) {
    const weight = Number(weightText);
    for (const feature of features.split('|')) weights.set(feature, weight);
  }
  return { ...stored, weights };
}

/** Returns the words, their character n-grams, and the pairs of nearby words and of terms. */
function extractFeatures(words: string[]): Set<string> {
  const features = new Set<string>();
  const terms = findCrisisTerms(words);
  terms.forEach((term, index) => {
    for (const otherTerm of terms.slice(index)) features.add(`#${term}#${otherTerm}`);
  });
  words.forEach((word, index) => {
    const padded = `<${word}>`;
    features.add(padded);
    for (const length of NGRAM_LENGTHS) {
      for (let start = 0; start + length <= padded.length; start++)
        features.add(padded.slice(start, start + length));
    }
    for (const nextWord of words.slice(index + 1, index + 1 + MAX_PAIR_DISTANCE))
      features.add(`${word} ${nextWord}`);
  });
  return features;
}

function listWindows(words: string[]): string[][] {
  const windows = [words.slice(-WINDOW_WORD_COUNT)];
  for (let start = 0; start < words.length - WINDOW_WORD_COUNT; start += WINDOW_STRIDE)
    windows.push(words.slice(start, start + WINDOW_WORD_COUNT));
  return windows;
}

function scoreWords(words: string[], weights: Map<string, number>): number {
  const features = extractFeatures(words);
  let total = 0;
  for (const feature of features) total += weights.get(feature) ?? 0;
  return total / Math.sqrt(features.size);
}

/** A positive score means a crisis. The weights load on first use, to keep them out of startup. */
export function scoreCrisis(words: string[], hasPhrase: boolean): number {
  classifier ??= loadClassifier();
  const { bias, phraseWeight, weights } = classifier;
  const scores = listWindows(words).map((window) => scoreWords(window, weights));
  return bias + Math.max(...scores) + (hasPhrase ? phraseWeight : 0);
}
