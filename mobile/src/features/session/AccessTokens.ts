import { createGuestSession, refreshSession, type AuthSession } from '@/api/generated';
import type { Services } from '@/services';

import type { Session } from './session';
import { isRenewalDue } from './tokenRenewal';

const TOKEN_KEY = 'manhal.accessToken';
const USER_ID_KEY = 'manhal.userId';

export function buildBearerHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Keeps the access token, and the id of its user, in the secure store. */
export class AccessTokens {
  constructor(private readonly services: Pick<Services, 'clock' | 'secretStore'>) {}

  loadToken(): Promise<string | null> {
    return this.services.secretStore.getSecret(TOKEN_KEY);
  }

  async saveToken({ accessToken, userId }: AuthSession): Promise<string> {
    // The id is written first, so an interruption cannot pair a new token with the previous user.
    await this.services.secretStore.setSecret(USER_ID_KEY, userId);
    await this.services.secretStore.setSecret(TOKEN_KEY, accessToken);
    return accessToken;
  }

  async deleteToken(): Promise<void> {
    await this.services.secretStore.deleteSecret(TOKEN_KEY);
    await this.services.secretStore.deleteSecret(USER_ID_KEY);
  }

  /** Returns the token of `session`, after obtaining a guest's first one or renewing it. */
  async resolveToken(session: Session): Promise<string | null> {
    if (!session.isSignedIn) return null;
    const accessToken = await this.loadToken();
    if (!accessToken) {
      if (session.authProvider !== 'guest') return null;
      return this.saveToken(await createGuestSession({ isAnonymous: true }));
    }
    if (session.authProvider === 'apple') {
      const userId = await this.services.secretStore.getSecret(USER_ID_KEY);
      if (userId !== session.owner) return null;
    }
    if (!isRenewalDue(accessToken, this.services.clock.getNow())) return accessToken;
    // After a failed renewal the current token is sent, and the server decides whether it is valid.
    return refreshSession({ isAnonymous: true, headers: buildBearerHeader(accessToken) }).then(
      (renewed) => this.saveToken(renewed),
      () => accessToken,
    );
  }
}
