import { z } from 'zod';

import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { defineCollection, useRecord, useRecordStore } from '@/storage';

const RECORD_ID = 'current';
const MAX_QUERY_COUNT = 6;

/** Not synced: a query can be as private as a worry. */
const recentSearchesCollection = defineCollection({
  name: 'recentSearches',
  schema: z.object({ queries: z.array(z.string()) }),
  isSynced: false,
});

export interface RecentSearches {
  queries: string[];
  addQuery(query: string): void;
  clearQueries(): void;
}

export function useRecentSearches(): RecentSearches {
  const store = useRecordStore();
  const reportSaveFailure = useReportSaveFailure();
  const { data } = useRecord(recentSearchesCollection, RECORD_ID);

  function addQuery(query: string): void {
    store
      .updateRecord(recentSearchesCollection, RECORD_ID, (current) => {
        const others = current?.queries.filter((old) => old.toLowerCase() !== query.toLowerCase());
        return { queries: [query, ...(others ?? [])].slice(0, MAX_QUERY_COUNT) };
      })
      .catch(reportSaveFailure);
  }

  function clearQueries(): void {
    store.deleteRecord(recentSearchesCollection, RECORD_ID).catch(reportSaveFailure);
  }

  return { queries: data?.queries ?? [], addQuery, clearQueries };
}
