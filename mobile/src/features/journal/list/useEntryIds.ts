import { useMemo } from 'react';

import { useRecordIds, useStoreQuery } from '@/storage';

import { draftCollection, journalCollection } from '../entry';
import { findMatchingIds, indexDrafts, indexSavedEntries } from './searchIndex';

const INDEX_KEY = ['list', 'searchIndex'];

interface EntryIds {
  /** Newest first, or undefined while loading. */
  ids: string[] | undefined;
  error: Error | null;
  retryLoading(): void;
}

/** Returns the entries and drafts that match `query`. A blank query reads no record. */
export function useEntryIds(query: string): EntryIds {
  const isSearching = query.trim() !== '';
  const savedIds = useRecordIds(journalCollection);
  const draftIds = useRecordIds(draftCollection);
  const savedIndex = useStoreQuery(journalCollection, INDEX_KEY, indexSavedEntries, isSearching);
  const draftIndex = useStoreQuery(draftCollection, INDEX_KEY, indexDrafts, isSearching);
  const activeQueries = isSearching ? [savedIndex, draftIndex] : [savedIds, draftIds];

  const ids = useMemo(() => {
    const unsortedIds = isSearching
      ? savedIndex.data &&
        draftIndex.data &&
        findMatchingIds([...savedIndex.data, ...draftIndex.data], query)
      : savedIds.data && draftIds.data && [...savedIds.data, ...draftIds.data];
    return unsortedIds && [...new Set(unsortedIds)].sort().reverse();
  }, [isSearching, query, savedIds.data, draftIds.data, savedIndex.data, draftIndex.data]);

  return {
    ids,
    error: activeQueries.find(({ error }) => error)?.error ?? null,
    retryLoading: () => activeQueries.forEach(({ refetch }) => void refetch()),
  };
}
