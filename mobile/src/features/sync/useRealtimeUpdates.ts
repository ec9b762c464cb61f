import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { getGetEntitlementQueryKey, getGetUsageQueryKey } from '@/api/generated';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';
import { SYNC_STATE_ID, syncStateCollection } from '@/storage';

import { useAccountSync, useRequestSync } from './hooks';
import { connectRealtime, type RealtimeEvent } from './realtime';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);
const getIsFocused = (): boolean => focusManager.isFocused();

/** Fetches what another device changed, while the app is in the foreground and online. */
export function useRealtimeUpdates(): void {
  const { sockets, http } = useServices();
  const { store, sessionManager } = useAccountSync();
  const queryClient = useQueryClient();
  const requestSync = useRequestSync();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(subscribeToFocus, getIsFocused);

  useEffect(() => {
    if (!isOnline || !isFocused) return;

    async function syncUpTo(revision = Infinity): Promise<void> {
      const state = await store.getRecord(syncStateCollection, SYNC_STATE_ID);
      if ((state?.cursor ?? 0) < revision) requestSync();
    }

    // `ready` refreshes everything, since events were missed while the socket was closed.
    function handleEvent({ type, revision }: RealtimeEvent): void {
      if (type === 'ready' || type === 'sync') syncUpTo(revision).catch(requestSync);
      if (type === 'ready' || type === 'entitlement') {
        void queryClient.invalidateQueries({ queryKey: getGetEntitlementQueryKey() });
      }
      if (type !== 'sync') void queryClient.invalidateQueries({ queryKey: getGetUsageQueryKey() });
    }

    return connectRealtime({
      sockets,
      baseUrl: http.baseUrl,
      getAccessToken: () => sessionManager.getOwnerToken(store.owner),
      onEvent: handleEvent,
    });
  }, [isOnline, isFocused, sockets, http, store, sessionManager, queryClient, requestSync]);
}
