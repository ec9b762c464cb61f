import {
  addRevokeListener,
  AppleAuthenticationCredentialState,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';

import { deviceAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  addRevokeListener: jest.fn(),
  getCredentialStateAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'random',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const signIn = signInAsync as jest.Mock;

test('Apple gets the digest of the nonce, and the server gets the nonce', async () => {
  signIn.mockResolvedValue({ user: 'user', identityToken: 'token', authorizationCode: 'code' });

  const credential = await deviceAppleSignIn.requestCredential();

  expect(signIn).toHaveBeenCalledWith({ nonce: 'SHA-256(random)' });
  expect(credential).toEqual({
    appleUserId: 'user',
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'random',
  });
});

test('cancelling the sheet is not a failure', async () => {
  signIn.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await deviceAppleSignIn.requestCredential()).toBeNull();
});

test('any other rejection is a failure', async () => {
  signIn.mockRejectedValue(new Error('ERR_REQUEST_UNKNOWN'));

  await expect(deviceAppleSignIn.requestCredential()).rejects.toThrow('ERR_REQUEST_UNKNOWN');
});

test.each([
  ['REVOKED', true],
  ['AUTHORIZED', false],
  ['NOT_FOUND', false],
  ['TRANSFERRED', false],
] as const)('the credential state %s is a revocation: %s', async (state, expected) => {
  jest.mocked(getCredentialStateAsync).mockResolvedValue(AppleAuthenticationCredentialState[state]);

  expect(await deviceAppleSignIn.isCredentialRevoked('user')).toBe(expected);
});

test('unsubscribing removes the native revocation listener', () => {
  const remove = jest.fn();
  jest.mocked(addRevokeListener).mockReturnValue({ remove });
  const unsubscribe = deviceAppleSignIn.subscribeToRevocations(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
