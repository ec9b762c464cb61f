import { splitFoldedWords } from '@/lib/splitFoldedWords';

import { hasArabicLetters, reduceArabic } from './queryWords';

const ELLIPSIS = '…';
// The share of an excerpt that precedes its first match.
const LEADING_SHARE = 0.2;

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

export interface Snippet {
  /** Their texts, joined, are the verse or its excerpt. */
  parts: SnippetPart[];
  hasMatch: boolean;
  isExcerpt: boolean;
}

/** The Uthmani spelling drops or replaces alifs that the matched, common spelling has. */
function getComparisonKey(word: string): string {
  return hasArabicLetters(word) ? reduceArabic(word.replace(/وه$/, 'اه')) : word;
}

/** Returns the start of the window of `length` tokens that holds the most distinct matches. */
function findWindowStart(matchedKeys: (string | undefined)[], length: number): number {
  const lastStart = Math.max(matchedKeys.length - length, 0);
  let best = { start: 0, matchCount: 0 };
  matchedKeys.forEach((key, index) => {
    if (key === undefined) return;
    const start = Math.min(Math.max(index - Math.round(length * LEADING_SHARE), 0), lastStart);
    const matchCount = new Set(matchedKeys.slice(start, start + length).filter(Boolean)).size;
    if (matchCount > best.matchCount) best = { start, matchCount };
  });
  return best.start;
}

/** Marks whole words only, since a style change inside an Arabic word breaks its joins. */
export function buildSnippet(text: string, matchedWords: string[], maxWordCount: number): Snippet {
  const keys = new Set(matchedWords.map(getComparisonKey));
  const tokens = text.split(' ');
  const matchedKeys = tokens.map((token) =>
    splitFoldedWords(token)
      .map(getComparisonKey)
      .find((key) => keys.has(key)),
  );
  const start = findWindowStart(matchedKeys, maxWordCount);
  const end = Math.min(start + maxWordCount, tokens.length);

  const parts: SnippetPart[] = [];
  function appendText(addedText: string, isMatch: boolean): void {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += addedText;
    else parts.push({ text: addedText, isMatch });
  }
  if (start > 0) appendText(`${ELLIPSIS} `, false);
  tokens.slice(start, end).forEach((token, offset) => {
    const isMatch = matchedKeys[start + offset] !== undefined;
    if (offset > 0) appendText(' ', isMatch && Boolean(parts.at(-1)?.isMatch));
    appendText(token, isMatch);
  });
  if (end < tokens.length) appendText(` ${ELLIPSIS}`, false);

  return {
    parts,
    hasMatch: parts.some(({ isMatch }) => isMatch),
    isExcerpt: end - start < tokens.length,
  };
}
