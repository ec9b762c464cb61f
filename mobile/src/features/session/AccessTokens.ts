import { jwtDecode } from 'jwt-decode';

import { createGuestSession, refreshSession, type AuthSession } from '@/api/generated';
import type { Services } from '@/services';

import type { Session } from './session';
import { isRenewalDue } from './tokenRenewal';

const TOKEN_KEY = 'manhal.accessToken';

export function buildBearerHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Keeps the access token in the secure store. */
export class AccessTokens {
  constructor(private readonly services: Pick<Services, 'clock' | 'secretStore'>) {}

  loadToken(): Promise<string | null> {
    return this.services.secretStore.getSecret(TOKEN_KEY);
  }

  async saveToken({ accessToken }: AuthSession): Promise<string> {
    await this.services.secretStore.setSecret(TOKEN_KEY, accessToken);
    return accessToken;
  }

  deleteToken(): Promise<void> {
    return this.services.secretStore.deleteSecret(TOKEN_KEY);
  }

  /** Returns the token of `session`, after obtaining a guest's first one or renewing it. */
  async resolveToken(session: Session): Promise<string | null> {
    if (!session.isSignedIn) return null;
    const accessToken = await this.loadToken();
    if (!accessToken) {
      if (session.authProvider !== 'guest') return null;
      return this.saveToken(await createGuestSession({ isAnonymous: true }));
    }
    if (session.authProvider === 'apple' && jwtDecode(accessToken).sub !== session.owner) {
      return null;
    }
    if (!isRenewalDue(accessToken, this.services.clock.getNow())) return accessToken;
    // After a failed renewal the current token is sent, and the server decides whether it is valid.
    return refreshSession({ isAnonymous: true, headers: buildBearerHeader(accessToken) }).then(
      (renewed) => this.saveToken(renewed),
      () => accessToken,
    );
  }
}
