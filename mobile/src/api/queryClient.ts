import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '@/services/network';

import { ApiError } from './errors';

const RETRIED_STATUSES = [502, 503, 504];

function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 && error instanceof ApiError && RETRIED_STATUSES.includes(error.status ?? 0)
  );
}

export function createQueryClient(): QueryClient {
  // Local records share this client, so nothing pauses offline: a request fails as `unreachable`.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Feeds connectivity and app state to TanStack Query. Returns the disconnect function. */
export function connectQueryManagers(network: Network): () => void {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}
