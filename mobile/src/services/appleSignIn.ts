import type { ComponentType } from 'react';

export interface AppleCredential {
  appleUserId: string;
  identityToken: string;
  authorizationCode: string;
  /** The random value whose SHA-256 digest is in `identityToken`. */
  nonce: string;
}

export interface AppleButtonProps {
  onPress(): void;
  testID: string;
}

export interface AppleSignIn {
  /** Apple's own button, which its guidelines require. */
  Button: ComponentType<AppleButtonProps>;
  isAvailable(): Promise<boolean>;
  /** Shows Apple's sheet. Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
  /** True once the user has stopped using Sign in with Apple for this app. */
  isCredentialRevoked(appleUserId: string): Promise<boolean>;
  /** Reports a revocation while the app runs. Returns the unsubscribe function. */
  subscribeToRevocations(listener: () => void): () => void;
}
