import { z } from 'zod';

import { connectApi } from '@/api/client';
import { ApiError } from '@/api/errors';
import { defineCollection, defineConflictRule, mergeFields } from '@/storage';

import { SessionManager } from './SessionManager';
import { respondWithJson } from '../../../../dev/api/responses';
import { createTestServices } from '../../../../dev/testing/createTestServices';

const TOKEN_KEY = 'manhal.accessToken';
const notes = defineCollection({ name: 'notes', schema: z.object({}), isSynced: true });
const drafts = { ...notes, name: 'journalDrafts', isSynced: false };

function buildToken(sub: string, remainingDays = 90) {
  const exp = Math.floor(Date.now() / 1000) + remainingDays * 86_400;
  return `header.${btoa(JSON.stringify({ sub, exp }))}.signature`;
}

/** The server answers an Apple credential with the user that its token names. */
function createManager() {
  const services = createTestServices({ profile: null });
  const fetch = jest.fn(async (url: string, init?: RequestInit) => {
    const userId = url.endsWith('/auth/apple')
      ? JSON.parse(init?.body as string).identityToken
      : url.split('/').at(-1);
    return respondWithJson({ userId, accessToken: buildToken(userId) });
  });
  const manager = new SessionManager(services, () => undefined);
  connectApi({
    http: { ...services.http, fetch },
    clock: services.clock,
    getAccessToken: () => manager.getAccessToken(),
    handleUnauthorized: () => undefined,
  });
  const signIn = (identityToken: string) =>
    manager.signInWithApple(
      { appleUserId: 'user', identityToken, authorizationCode: 'code', nonce: 'nonce' },
      defineConflictRule(notes, mergeFields),
    );
  return { services, manager, fetch, signIn };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a token left by an earlier installation is never sent', async () => {
  const { services, manager, fetch, signIn } = createManager();
  await services.secretStore.setSecret(TOKEN_KEY, buildToken('earlier'));

  expect(await manager.getAccessToken()).toBeNull();
  await signIn('amina');

  expect(new Headers(fetch.mock.calls[0]?.[1]?.headers).has('Authorization')).toBe(false);
});

test('a guest does not inherit the token of an earlier installation', async () => {
  const { services, manager } = createManager();
  await services.secretStore.setSecret(TOKEN_KEY, buildToken('earlier'));

  await manager.continueAsGuest();

  expect(await manager.getAccessToken()).toBe(buildToken('guest'));
});

test('concurrent requests share one renewal of a token that expires soon', async () => {
  const { services, manager, fetch } = createManager();
  await manager.continueAsGuest();
  await services.secretStore.setSecret(TOKEN_KEY, buildToken('guest', 3));

  const tokens = await Promise.all([manager.getAccessToken(), manager.getAccessToken()]);

  expect(tokens).toEqual([buildToken('refresh'), buildToken('refresh')]);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('signing in sends the guest’s token', async () => {
  const { manager, fetch, signIn } = createManager();
  await manager.continueAsGuest();
  const guestToken = await manager.getAccessToken();

  await signIn('amina');

  const headers = new Headers(fetch.mock.lastCall?.[1]?.headers);
  expect(headers.get('Authorization')).toBe(`Bearer ${guestToken}`);
});

test('signing in moves the guest’s records, and queues only the synced ones', async () => {
  const { manager, signIn } = createManager();
  await manager.getStore('guest').putRecord(notes, 'note', {});
  await manager.getStore('guest').putRecord(drafts, 'draft', {});

  const { partition } = await signIn('amina');

  expect(await partition.listAddresses('record')).toMatchObject([{ id: 'note' }, { id: 'draft' }]);
  expect(await partition.listAddresses('outbox')).toMatchObject([{ id: 'note' }]);
  expect(await manager.getStore('guest').partition.listAddresses('record')).toEqual([]);
});

test('a full disk during sign-in leaves the guest as it was', async () => {
  const { services, manager, signIn } = createManager();
  await manager.getStore('guest').putRecord(notes, 'note', {});
  jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

  await expect(signIn('amina')).rejects.toThrow('full');

  expect((await manager.loadSession()).owner).toBe('guest');
  expect(await manager.getStore('guest').listIds(notes)).toEqual(['note']);
});

test('signing out keeps unsent changes and drafts for the same account', async () => {
  const { manager, signIn } = createManager();
  const store = await signIn('amina');
  await store.putRecord(notes, 'unsent', {});
  await store.putRecord({ ...notes, isSynced: false }, 'sent', {});
  await store.putRecord(drafts, 'draft', {});

  await manager.signOut([drafts.name]);

  const { partition } = await signIn('amina');
  expect(await partition.listAddresses('record')).toMatchObject([
    { id: 'unsent' },
    { id: 'draft' },
  ]);
});

test('one account’s records and sync never reach the next account', async () => {
  const { manager, signIn } = createManager();
  await (await signIn('amina')).putRecord(notes, 'unsent', {});
  await manager.handleUnauthorized(new ApiError('unauthorized', '', 401));

  const store = await signIn('bilal');

  expect(await store.listIds(notes)).toEqual([]);
  expect(await manager.getOwnerToken('amina')).toBeNull();
});

test('an interrupted sign-in does not give the previous account the new token', async () => {
  const { services, manager, signIn } = createManager();
  await signIn('amina');
  jest.spyOn(manager.deviceStore, 'putRecord').mockRejectedValueOnce(new Error('disk is full'));

  await expect(signIn('bilal')).rejects.toThrow('full');

  expect(await services.secretStore.getSecret(TOKEN_KEY)).toBe(buildToken('bilal'));
  expect(await manager.getOwnerToken('amina')).toBeNull();
});

test.each([
  ['unauthorized', ['note']],
  ['account_deleted', []],
] as const)('a 401 with code %s signs out and leaves the records %j', async (code, expectedIds) => {
  const { services, manager, signIn } = createManager();
  await (await signIn('amina')).putRecord(notes, 'note', {});

  await manager.handleUnauthorized(new ApiError(code, '', 401));

  expect((await manager.loadSession()).isSignedIn).toBe(false);
  expect(await services.secretStore.getSecret(TOKEN_KEY)).toBeNull();
  expect(await manager.getStore('amina').listIds(notes)).toEqual(expectedIds);
});
