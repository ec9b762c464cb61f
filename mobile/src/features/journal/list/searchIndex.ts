import { splitFoldedWords } from '@/lib/splitFoldedWords';
import type { RecordStore } from '@/storage';

import { draftCollection, journalCollection, type JournalEntry } from '../entry';

// Each read returns to the event loop, so typing stays responsive while years are indexed.
const BATCH_SIZE = 50;

/** The folded words of each entry or draft. An id can occur twice. */
export type SearchIndex = { id: string; foldedText: string }[];

export function indexEntries(
  entries: Pick<JournalEntry, 'id' | 'promptText' | 'body' | 'verseKey'>[],
): SearchIndex {
  return entries.map(({ id, promptText, body, verseKey }) => ({
    id,
    foldedText: [...new Set(splitFoldedWords(`${promptText} ${body} ${verseKey ?? ''}`))].join(' '),
  }));
}

export async function indexSavedEntries(store: RecordStore): Promise<SearchIndex> {
  const ids = await store.listIds(journalCollection);
  const index: SearchIndex = [];
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const entries = await store.getRecords(journalCollection, ids.slice(start, start + BATCH_SIZE));
    index.push(...indexEntries(entries));
  }
  return index;
}

export async function indexDrafts(store: RecordStore): Promise<SearchIndex> {
  return indexEntries(await store.listRecords(draftCollection));
}

/** Matches inside words too, because Arabic and Turkish attach prefixes and suffixes. */
export function findMatchingIds(index: SearchIndex, query: string): string[] {
  const words = splitFoldedWords(query);
  if (words.length === 0) return [];
  return index
    .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
    .map(({ id }) => id);
}
