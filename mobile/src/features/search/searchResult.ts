import type { SearchResult } from '@/api/generated';

export const RESULT_LIMIT = 30;
export const MAX_QUERY_LENGTH = 300;

/** The server's snippet is not used: the app shows only the text that it stores. */
export type VerseMatch = Pick<SearchResult, 'verseKey' | 'matchedWords'>;

export interface SearchOutcome {
  query: string;
  matches: VerseMatch[];
  /** Found by keyword on the phone. */
  isLocal: boolean;
}
