import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { syncRecords } from '@/api/generated';
import { buildBearerHeader, type SessionManager } from '@/features/session';
import type { Clock } from '@/services/clock';
import type { RecordStore } from '@/storage';

import { CONFLICT_RULES } from './conflictRules';
import { synchronize, type SyncOutcome } from './synchronize';

// Without realtime events, this bounds how long another device's change takes to arrive.
const POLL_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 20_000;

export interface AccountSync {
  store: RecordStore;
  sessionManager: SessionManager;
  clock: Clock;
}

export function syncAccount(
  { store, sessionManager, clock }: AccountSync,
  signal?: AbortSignal,
): Promise<SyncOutcome> {
  return synchronize({
    store,
    rules: CONFLICT_RULES,
    clock,
    signal,
    async sendRequest(request) {
      const accessToken = await sessionManager.getOwnerToken(store.owner);
      if (!accessToken) throw new ApiError('unauthorized', 'The store owner has no token.');
      return syncRecords(request, { headers: buildBearerHeader(accessToken) });
    },
  });
}

/** As a query, sync runs again when the app resumes and when the connection returns. */
export function buildSyncQuery(accountSync: AccountSync): UseQueryOptions<SyncOutcome> {
  return queryOptions<SyncOutcome>({
    queryKey: ['sync', accountSync.store.owner],
    queryFn: ({ signal }) => syncAccount(accountSync, signal),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });
}
