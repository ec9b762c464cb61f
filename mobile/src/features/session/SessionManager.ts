import { createGuestSession, refreshSession, type AuthSession } from '@/api/generated';
import type { Services } from '@/services';
import { RecordStore } from '@/storage';

import {
  DEVICE_OWNER,
  INITIAL_SESSION,
  SESSION_ID,
  sessionCollection,
  type Session,
} from './session';
import { isRenewalDue } from './tokenRenewal';

const TOKEN_KEY = 'manhal.accessToken';

/** Owns the session record and the access token. */
export class SessionManager {
  readonly deviceStore: RecordStore;
  private pendingToken: Promise<string | null> | null = null;

  constructor(private readonly services: Services) {
    this.deviceStore = new RecordStore(services.keyValueStore, DEVICE_OWNER);
  }

  async loadSession(): Promise<Session> {
    return (await this.deviceStore.getRecord(sessionCollection, SESSION_ID)) ?? INITIAL_SESSION;
  }

  /** Works offline: the first request that needs a token obtains it. */
  async continueAsGuest(): Promise<void> {
    // The iOS keychain can hold a token from an earlier installation.
    await this.services.secretStore.deleteSecret(TOKEN_KEY);
    await this.saveSession({ ...INITIAL_SESSION, isSignedIn: true });
  }

  /** Returns to sign-in and keeps every local record. */
  async expireSession(): Promise<void> {
    await this.saveSession({ ...(await this.loadSession()), isSignedIn: false });
    await this.services.secretStore.deleteSecret(TOKEN_KEY);
  }

  /** Concurrent callers share one sign-in or renewal. */
  getAccessToken(): Promise<string | null> {
    this.pendingToken ??= this.resolveAccessToken().finally(() => (this.pendingToken = null));
    return this.pendingToken;
  }

  private async resolveAccessToken(): Promise<string | null> {
    const session = await this.loadSession();
    if (!session.isSignedIn) return null;
    const accessToken = await this.services.secretStore.getSecret(TOKEN_KEY);
    if (!accessToken) {
      if (session.authProvider !== 'guest') return null;
      return this.saveToken(await createGuestSession({ isAnonymous: true }));
    }
    if (!isRenewalDue(accessToken, this.services.clock.getNow())) return accessToken;
    const headers = { Authorization: `Bearer ${accessToken}` };
    // After a failed renewal the current token is sent, and the server decides whether it is valid.
    return refreshSession({ isAnonymous: true, headers }).then(
      (renewed) => this.saveToken(renewed),
      () => accessToken,
    );
  }

  private async saveToken({ accessToken }: AuthSession): Promise<string> {
    await this.services.secretStore.setSecret(TOKEN_KEY, accessToken);
    return accessToken;
  }

  private saveSession(session: Session): Promise<void> {
    return this.deviceStore.putRecord(sessionCollection, SESSION_ID, session);
  }
}
