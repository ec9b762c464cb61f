import { splitFoldedWords } from '@/lib/splitFoldedWords';

import { scoreCrisis } from './classifier';
import { hasCrisisPhrase } from './phrases';

// A letter typed three times or more for emphasis, as in "dieee".
const ELONGATION = /([^0-9])\1{2,}/g;
// A shorter text has too few features, so its phrases alone decide.
const MIN_WORD_COUNT = 3;

/** Whether `text` speaks of self-harm or of danger to anyone, in any of the nine languages. */
export function isCrisisText(text: string): boolean {
  if (text === '') return false;
  const words = splitFoldedWords(text).map((word) => word.replace(ELONGATION, '$1'));
  const hasPhrase = hasCrisisPhrase(words);
  return words.length < MIN_WORD_COUNT ? hasPhrase : scoreCrisis(words, hasPhrase) > 0;
}
