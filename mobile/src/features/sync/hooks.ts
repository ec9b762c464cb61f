import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useSessionManager } from '@/features/session';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';
import { SYNC_STATE_ID, syncStateCollection, useRecord, useRecordStore } from '@/storage';

import { buildSyncQuery, type AccountSync } from './accountSync';

export interface SyncStatus {
  state: 'syncing' | 'synced' | 'offline' | 'failed' | 'incomplete';
  syncedAt: Date | null;
}

export function useAccountSync(): AccountSync {
  const store = useRecordStore();
  const sessionManager = useSessionManager();
  const { clock } = useServices();
  return useMemo(() => ({ store, sessionManager, clock }), [store, sessionManager, clock]);
}

/** Returns the function that starts a sync, after the request of a running one. */
export function useRequestSync(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    const filters = { queryKey: ['sync'] };
    // Invalidation alone would share a first run that has already read the outbox.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [queryClient]);
}

/** Use only while signed in with Apple. */
export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const { data, isError, isFetching } = useQuery(buildSyncQuery(useAccountSync()));
  const syncedAt = useRecord(syncStateCollection, SYNC_STATE_ID).data?.syncedAt;

  function getState(): SyncStatus['state'] {
    if (!isOnline) return 'offline';
    if (isFetching) return 'syncing';
    if (isError) return 'failed';
    return data?.skippedCount ? 'incomplete' : 'synced';
  }

  return { state: getState(), syncedAt: syncedAt ? new Date(syncedAt) : null };
}
