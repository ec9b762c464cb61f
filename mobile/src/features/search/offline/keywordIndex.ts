import { splitFoldedWords } from '@/lib/splitFoldedWords';

// A batch takes a few milliseconds, so typing stays responsive while an index is built.
const BATCH_VERSE_COUNT = 100;

export interface KeywordIndex {
  /** Each verse's folded words, joined by spaces and with a space at both ends. */
  foldedVerses: string[];
  verseIndexesByWord: Map<string, number[]>;
  words: string[];
}

const yieldToEventLoop = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export async function mapInBatches<Result>(
  verses: string[],
  transform: (verse: string, verseIndex: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [verseIndex, verse] of verses.entries()) {
    if (verseIndex % BATCH_VERSE_COUNT === 0) await yieldToEventLoop();
    results.push(transform(verse, verseIndex));
  }
  return results;
}

export async function buildKeywordIndex(verses: string[]): Promise<KeywordIndex> {
  const verseIndexesByWord = new Map<string, number[]>();
  const foldedVerses = await mapInBatches(verses, (verse, verseIndex) => {
    const words = splitFoldedWords(verse);
    for (const word of new Set(words)) {
      const verseIndexes = verseIndexesByWord.get(word);
      if (verseIndexes) verseIndexes.push(verseIndex);
      else verseIndexesByWord.set(word, [verseIndex]);
    }
    return ` ${words.join(' ')} `;
  });
  return { foldedVerses, verseIndexesByWord, words: [...verseIndexesByWord.keys()] };
}
