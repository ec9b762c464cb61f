import { splitFoldedWords } from '@/lib/splitFoldedWords';

import { hasArabicLetters, reduceArabic } from './queryWords';

const ELLIPSIS = '…';
// Punctuation of the nine languages, and the Quran's pause marks.
const SENTENCE_END = /[.!?؟۔।\u06d6-\u06d8\u06da]["'»”\])]*$/;
const CLAUSE_END = /[,;:،؛]["'»”\])]*$/;
const MIN_LENGTH_SHARE = 0.4;
// Shorter words would be confused with each other without their alifs.
const MIN_REDUCED_LENGTH = 3;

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
  if (!hasArabicLetters(word)) return word;
  const reducedWord = reduceArabic(word.replace(/وه$/, 'اه'));
  return reducedWord.length < MIN_REDUCED_LENGTH ? word : reducedWord;
}

/** Returns the indexes of the first and last match in the densest run of `length` tokens. */
function findMatchSpan(matchedKeys: (string | undefined)[], length: number): [number, number] {
  let best = { span: [0, 0] as [number, number], matchCount: 0 };
  matchedKeys.forEach((key, index) => {
    if (key === undefined) return;
    const keys = matchedKeys.slice(index, index + length);
    const matchCount = new Set(keys.filter(Boolean)).size;
    const lastIndex = index + keys.map(Boolean).lastIndexOf(true);
    if (matchCount > best.matchCount) best = { span: [index, lastIndex], matchCount };
  });
  return best.span;
}

/** Cuts between clauses where it can, since a cut inside one can reverse its meaning. */
function findWindow(
  tokens: string[],
  [firstMatch, lastMatch]: [number, number],
  length: number,
): [number, number] {
  if (tokens.length <= length) return [0, tokens.length];
  const listBoundaries = (ending: RegExp): number[] =>
    tokens.flatMap((token, index) => (ending.test(token) ? [index + 1] : []));
  const sentenceBoundaries = [0, ...listBoundaries(SENTENCE_END), tokens.length];
  const clauseBoundaries = listBoundaries(CLAUSE_END);
  const findLastBoundary = (minimum: number, maximum: number): number | undefined =>
    [...clauseBoundaries, ...sentenceBoundaries]
      .filter((index) => minimum <= index && index <= maximum)
      .at(-1);

  const earliestStart = Math.max(lastMatch + 1 - length, 0);
  const start =
    findLastBoundary(earliestStart, firstMatch) ?? Math.round((earliestStart + firstMatch) / 2);
  const latestEnd = Math.min(start + length, tokens.length);
  const earliestEnd = Math.max(lastMatch + 1, start + length * MIN_LENGTH_SHARE);
  return [start, findLastBoundary(earliestEnd, latestEnd) ?? latestEnd];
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
  const matchSpan = findMatchSpan(matchedKeys, Math.ceil(maxWordCount / 2));
  const [start, end] = findWindow(tokens, matchSpan, maxWordCount);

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
