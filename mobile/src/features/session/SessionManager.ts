import type { ApiError } from '@/api/errors';
import { createAppleSession, getUsage } from '@/api/generated';
import { SerialQueue } from '@/lib/SerialQueue';
import type { Services } from '@/services';
import type { AppleCredential } from '@/services/appleSignIn';
import {
  copyRecords,
  erasePartitions,
  RecordStore,
  removeSentRecords,
  type ConflictRules,
} from '@/storage';

import { AccessTokens, buildBearerHeader } from './AccessTokens';
import { clearDeviceData } from './deviceData';
import {
  DEVICE_OWNER,
  GUEST_OWNER,
  INITIAL_SESSION,
  SESSION_ID,
  sessionCollection,
  type Session,
} from './session';

/** Owns the session record, the access token and the record store of each owner. */
export class SessionManager {
  readonly deviceStore: RecordStore;
  private readonly stores = new Map<string, RecordStore>();
  private readonly tokens: AccessTokens;
  // A renewal that finished after a change of session would restore the previous user's token.
  private readonly queue = new SerialQueue();
  private pendingToken: Promise<string | null> | null = null;

  /** `onUserChange` is called when everything cached for the previous user must be dropped. */
  constructor(
    private readonly services: Services,
    private readonly onUserChange: () => void,
  ) {
    this.deviceStore = new RecordStore(services.keyValueStore, DEVICE_OWNER);
    this.tokens = new AccessTokens(services);
  }

  getStore(owner: string): RecordStore {
    const store =
      this.stores.get(owner) ??
      new RecordStore(this.services.keyValueStore, owner, owner !== GUEST_OWNER);
    this.stores.set(owner, store);
    return store;
  }

  async loadSession(): Promise<Session> {
    return (await this.deviceStore.getRecord(sessionCollection, SESSION_ID)) ?? INITIAL_SESSION;
  }

  /** Concurrent callers share one sign-in or renewal. */
  getAccessToken(): Promise<string | null> {
    this.pendingToken ??= this.queue.run(async () => {
      try {
        return await this.tokens.resolveToken(await this.loadSession());
      } finally {
        this.pendingToken = null;
      }
    });
    return this.pendingToken;
  }

  /** Returns null once another user has signed in, so that no record reaches their account. */
  async getOwnerToken(owner: string): Promise<string | null> {
    const accessToken = await this.getAccessToken();
    return (await this.loadSession()).owner === owner ? accessToken : null;
  }

  /** Works offline: the first request that needs a token obtains it. */
  continueAsGuest(): Promise<void> {
    return this.queue.run(async () => {
      const { owner } = await this.loadSession();
      // The iOS keychain can hold a token from an earlier installation.
      await this.tokens.deleteToken();
      await this.saveSession({ ...INITIAL_SESSION, isSignedIn: true });
      if (owner !== GUEST_OWNER) this.onUserChange();
    });
  }

  /** Moves the guest's records into the account, and returns the account's store. */
  signInWithApple(
    { appleUserId, ...credential }: AppleCredential,
    rules: ConflictRules,
  ): Promise<RecordStore> {
    return this.queue.run(async () => {
      const guestToken = (await this.loadSession()).isSignedIn && (await this.tokens.loadToken());
      const headers = guestToken ? buildBearerHeader(guestToken) : {};
      const authSession = await createAppleSession(credential, { isAnonymous: true, headers });

      const guest = this.getStore(GUEST_OWNER).partition;
      const store = this.getStore(authSession.userId);
      // The guest's records are removed last, so an interruption at any step loses none.
      await guest.enqueueWrite(async () => {
        const copiedKeys = await copyRecords(guest, store.partition, rules);
        await this.tokens.saveToken(authSession);
        await this.saveSession({
          authProvider: 'apple',
          owner: store.owner,
          isSignedIn: true,
          appleUserId,
        });
        this.onUserChange();
        await guest.storage.removeRows(copiedKeys);
      });
      return store;
    });
  }

  /** Removes the account's records from the phone, except changes that were not sent. */
  signOut(keptCollectionNames: string[]): Promise<void> {
    return this.queue.run(async () => {
      const { owner } = await this.loadSession();
      await this.saveSession(INITIAL_SESSION);
      this.onUserChange();
      await removeSentRecords((await this.closeStore(owner)).partition, keptCollectionNames);
      await this.tokens.deleteToken();
      await clearDeviceData(this.services);
    });
  }

  /** Returns the phone to its state after installation. Call once the server has no account. */
  eraseLocalData(): Promise<void> {
    return this.queue.run(async () => {
      const { owner } = await this.loadSession();
      const stores = [await this.closeStore(owner), await this.closeStore(GUEST_OWNER)];
      await clearDeviceData(this.services);
      await erasePartitions([this.deviceStore.partition, ...stores.map((each) => each.partition)]);
      this.onUserChange();
      await this.tokens.deleteToken();
    });
  }

  /** Returns to sign-in and keeps every local record, unless the account was deleted. */
  handleUnauthorized(error: ApiError): Promise<void> {
    return error.code === 'account_deleted' ? this.eraseLocalData() : this.endSession();
  }

  /** Acts as a 401 does. Rejects and keeps the session while the server is unreachable. */
  async endSessionIfRevoked(appleUserId: string): Promise<void> {
    if (!(await this.services.appleSignIn.isCredentialRevoked(appleUserId))) return;
    // Deleting the account on another device also revokes the credential. Only a request with the
    // token gets `account_deleted`, which erases this phone's records.
    await getUsage();
    await this.endSession();
  }

  private endSession(): Promise<void> {
    return this.queue.run(async () => {
      const session = await this.loadSession();
      if (!session.isSignedIn) return;
      await this.saveSession({ ...session, isSignedIn: false });
      await this.tokens.deleteToken();
    });
  }

  private async closeStore(owner: string): Promise<RecordStore> {
    const store = this.getStore(owner);
    await store.partition.close();
    this.stores.delete(owner);
    return store;
  }

  private saveSession(session: Session): Promise<void> {
    return this.deviceStore.putRecord(sessionCollection, SESSION_ID, session);
  }
}
