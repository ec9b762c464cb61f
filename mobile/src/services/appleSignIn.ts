import type { ComponentType } from 'react';

export interface AppleCredential {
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
}
