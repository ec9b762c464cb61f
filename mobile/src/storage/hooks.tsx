import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { createRequiredContext } from '@/lib/createRequiredContext';

import type { Collection } from './collection';
import { refreshQueriesOnChange } from './queryRefresh';
import type { RecordStore } from './RecordStore';

const [StoreProvider, useRecordStore] = createRequiredContext<RecordStore>('record store');
export { useRecordStore };

/** Provides `store` and refreshes the queries that each of its writes affects. */
export function RecordStoreProvider(props: {
  store: RecordStore;
  children: ReactNode;
}): ReactElement {
  const { store, children } = props;
  const queryClient = useQueryClient();

  useEffect(() => refreshQueriesOnChange(store, queryClient), [store, queryClient]);

  return <StoreProvider value={store}>{children}</StoreProvider>;
}

/** Caches `read`. A `keySuffix` that starts with `list` is refreshed by any write to `collection`. */
export function useStoreQuery<Result>(
  collection: Collection<unknown>,
  keySuffix: string[],
  read: (store: RecordStore) => Promise<Result>,
  isEnabled = true,
): UseQueryResult<Result> {
  const store = useRecordStore();
  return useQuery({
    queryKey: ['records', store.owner, collection.name, ...keySuffix],
    queryFn: () => read(store),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}

export function useRecord<Data>(
  collection: Collection<Data>,
  id: string,
): UseQueryResult<Data | null> {
  return useStoreQuery(collection, ['item', id], (store) => store.getRecord(collection, id));
}

/** Reads every record. For a collection without a size bound, use `useRecordIds` and `useRecord`. */
export function useRecords<Data>(collection: Collection<Data>): UseQueryResult<Data[]> {
  return useStoreQuery(collection, ['list', 'records'], (store) => store.listRecords(collection));
}

export function useRecordIds(collection: Collection<unknown>): UseQueryResult<string[]> {
  return useStoreQuery(collection, ['list', 'ids'], (store) => store.listIds(collection));
}

/** Reads the records whose ids start with `idPrefix`, in the order of their ids. */
export function useRecordsByPrefix<Data>(
  collection: Collection<Data>,
  idPrefix: string,
): UseQueryResult<Data[]> {
  return useStoreQuery(collection, ['list', 'records', idPrefix], async (store) => {
    const ids = await store.listIds(collection);
    return store.getRecords(
      collection,
      ids.filter((id) => id.startsWith(idPrefix)),
    );
  });
}
