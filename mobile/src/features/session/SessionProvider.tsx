import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { connectApi } from '@/api/client';
import { createRequiredContext } from '@/lib/createRequiredContext';
import { useServices, type Services } from '@/services';
import { RecordStoreProvider, useRecord } from '@/storage';

import { INITIAL_SESSION, SESSION_ID, sessionCollection, type Session } from './session';
import { SessionManager } from './SessionManager';
import { useAppleRevocation } from './useAppleRevocation';

const [ManagerProvider, useSessionManager] =
  createRequiredContext<SessionManager>('session manager');
const [CurrentSessionProvider, useSession] = createRequiredContext<Session>('session');
export { useSession, useSessionManager };

function createConnectedManager(services: Services, onUserChange: () => void): SessionManager {
  const manager = new SessionManager(services, onUserChange);
  connectApi({
    http: services.http,
    clock: services.clock,
    getAccessToken: () => manager.getAccessToken(),
    // If this fails, the next request gets the same 401 and repeats it.
    handleUnauthorized: (error) => void Promise.allSettled([manager.handleUnauthorized(error)]),
  });
  return manager;
}

function OwnerScope({ children }: { children: ReactNode }): ReactElement | null {
  const manager = useSessionManager();
  const { data, isPending } = useRecord(sessionCollection, SESSION_ID);
  const session = data ?? INITIAL_SESSION;
  useAppleRevocation(manager, session);
  if (isPending) return null;

  return (
    <CurrentSessionProvider value={session}>
      <RecordStoreProvider store={manager.getStore(session.owner)}>{children}</RecordStoreProvider>
    </CurrentSessionProvider>
  );
}

/** Connects the API to the session, and provides the record store of the session's owner. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  // As a key, it discards the screens and state of the previous user.
  const [userChangeCount, setUserChangeCount] = useState(0);
  const [manager] = useState(() =>
    createConnectedManager(services, () => {
      queryClient.clear();
      setUserChangeCount((count) => count + 1);
    }),
  );

  return (
    <ManagerProvider value={manager}>
      <RecordStoreProvider store={manager.deviceStore}>
        <OwnerScope key={userChangeCount}>{children}</OwnerScope>
      </RecordStoreProvider>
    </ManagerProvider>
  );
}
