import {
  addRevokeListener,
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationCredentialState,
  getCredentialStateAsync,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import type { AppleButtonProps, AppleCredential, AppleSignIn } from '../appleSignIn';

const BUTTON_HEIGHT = 54;

function DeviceAppleButton(props: AppleButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useTheme().scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT, alignSelf: 'stretch' }}
      {...props}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    // The account needs neither a name nor an email address, so no scope is requested.
    const { user, identityToken, authorizationCode } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (identityToken && authorizationCode) {
      return { appleUserId: user, identityToken, authorizationCode, nonce };
    }
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
  throw new Error("Apple's credential lacks identityToken or authorizationCode.");
}

async function isCredentialRevoked(appleUserId: string): Promise<boolean> {
  // NOT_FOUND is not a revocation: the library also reports it when the lookup fails.
  const state = await getCredentialStateAsync(appleUserId);
  return state === AppleAuthenticationCredentialState.REVOKED;
}

function subscribeToRevocations(listener: () => void): () => void {
  const subscription = addRevokeListener(listener);
  return () => subscription.remove();
}

export const deviceAppleSignIn: AppleSignIn = {
  Button: DeviceAppleButton,
  isAvailable: isAvailableAsync,
  requestCredential,
  isCredentialRevoked,
  subscribeToRevocations,
};
