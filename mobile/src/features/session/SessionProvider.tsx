import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { connectApi } from '@/api/client';
import { createRequiredContext } from '@/lib/createRequiredContext';
import { useServices, type Services } from '@/services';
import { RecordStore, RecordStoreProvider, useRecord } from '@/storage';

import { INITIAL_SESSION, SESSION_ID, sessionCollection, type Session } from './session';
import { SessionManager } from './SessionManager';

const [ManagerProvider, useSessionManager] =
  createRequiredContext<SessionManager>('session manager');
const [CurrentSessionProvider, useSession] = createRequiredContext<Session>('session');
export { useSession, useSessionManager };

function createConnectedManager(services: Services): SessionManager {
  const manager = new SessionManager(services);
  connectApi({
    http: services.http,
    clock: services.clock,
    getAccessToken: () => manager.getAccessToken(),
    handleUnauthorized: () => void manager.expireSession(),
  });
  return manager;
}

function OwnerScope({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStore } = useServices();
  const { data, isPending } = useRecord(sessionCollection, SESSION_ID);
  const session = data ?? INITIAL_SESSION;
  const store = useMemo(
    () => new RecordStore(keyValueStore, session.owner),
    [keyValueStore, session.owner],
  );
  if (isPending) return null;

  return (
    <CurrentSessionProvider value={session}>
      <RecordStoreProvider store={store}>{children}</RecordStoreProvider>
    </CurrentSessionProvider>
  );
}

/** Connects the API to the session, and provides the record store of the session's owner. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => createConnectedManager(services));

  return (
    <ManagerProvider value={manager}>
      <RecordStoreProvider store={manager.deviceStore}>
        <OwnerScope>{children}</OwnerScope>
      </RecordStoreProvider>
    </ManagerProvider>
  );
}
