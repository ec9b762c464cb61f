import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type { RecordStore } from './RecordStore';

/** Refetches the queries that the writes of `store` affect. Returns the unsubscribe function. */
export function refreshQueriesOnChange(store: RecordStore, queryClient: QueryClient): () => void {
  let idsByCollection = new Map<unknown, Set<unknown>>();

  function refreshQueries(): void {
    const changedIds = idsByCollection;
    idsByCollection = new Map();
    const filters: QueryFilters = {
      queryKey: ['records', store.owner],
      predicate: ({ queryKey: [, , collectionName, kind, id] }) =>
        kind === 'item'
          ? changedIds.get(collectionName)?.has(id) === true
          : changedIds.has(collectionName),
    };
    // Invalidation alone would keep a first read that started before the write.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }

  return store.subscribe(({ collectionName, id }) => {
    // A sync page reports a thousand changes at once, and they share one refresh.
    if (idsByCollection.size === 0) void Promise.resolve().then(refreshQueries);
    idsByCollection.set(collectionName, (idsByCollection.get(collectionName) ?? new Set()).add(id));
  });
}
