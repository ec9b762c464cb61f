import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/features/session';

import { buildSyncQuery } from './accountSync';
import { useAccountSync, useRequestSync } from './hooks';
import { useRealtimeUpdates } from './useRealtimeUpdates';

// The writes of one action, such as a journal entry and its active date, share a request.
const WRITE_DELAY_MS = 150;

function SyncRunner(): null {
  const accountSync = useAccountSync();
  const requestSync = useRequestSync();
  useQuery(buildSyncQuery(accountSync));
  useRealtimeUpdates();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = accountSync.store.subscribe(({ isPending }) => {
      if (!isPending) return;
      clearTimeout(timer);
      timer = setTimeout(requestSync, WRITE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [accountSync, requestSync]);

  return null;
}

/** Keeps an Apple account's records in step with the server. A guest's stay on the phone. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { authProvider } = useSession();
  return (
    <>
      {authProvider === 'apple' && <SyncRunner />}
      {children}
    </>
  );
}
