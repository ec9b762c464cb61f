import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { respondWithError } from '../../../../dev/api/responses';
import { appleSignInStandIn } from '../../../../dev/standIns/appleSignIn';
import { setSwitches } from '../../../../dev/switches';
import { renderApp } from '../../../../dev/testing/renderApp';

const SESSION_ENDED_TEXT = /Everything you wrote is safe/;
const BOOKMARK = { verseKey: '2:255', createdAt: '2027-01-01T00:00:00.000Z' };
// Apple sends no notification to a suspended app.
const SILENT_APPLE = {
  appleSignIn: { ...appleSignInStandIn, subscribeToRevocations: () => () => undefined },
};

async function signIn(services = {}) {
  const records = { bookmarks: { [BOOKMARK.verseKey]: BOOKMARK } };
  const appServices = await renderApp({ url: '/settings', records, services });
  fireEvent.press(await screen.findByTestId('sign-in-with-apple'));
  await screen.findByTestId('sync-synced');
  return appServices;
}

async function applySwitches(changes: Parameters<typeof setSwitches>[0]) {
  await act(() => setSwitches(changes));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

afterEach(() => {
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
});

test('a revocation leads to sign-in and keeps every record', async () => {
  const { keyValueStore } = await signIn();
  const recordKeys = (await keyValueStore.getAllKeys()).filter((key) => key.includes('/record/'));

  await applySwitches({ isAppleCredentialRevoked: true });

  expect(await screen.findByText(SESSION_ENDED_TEXT)).toBeOnTheScreen();
  expect(await keyValueStore.getAllKeys()).toEqual(expect.arrayContaining(recordKeys));
});

test('signing in again after a revocation resumes the sync', async () => {
  await signIn();
  await applySwitches({ isAppleCredentialRevoked: true });
  await screen.findByText(SESSION_ENDED_TEXT);

  fireEvent.press(await screen.findByTestId('sign-in-with-apple'));

  expect(await screen.findByTestId('sync-synced')).toBeOnTheScreen();
});

test('a revocation in the background is detected on resume', async () => {
  await signIn(SILENT_APPLE);
  act(() => focusManager.setFocused(false));
  await applySwitches({ isAppleCredentialRevoked: true });

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText(SESSION_ENDED_TEXT)).toBeOnTheScreen();
});

test('a revocation while the app was closed is detected on launch', async () => {
  const { keyValueStore, secretStore } = await signIn();
  screen.unmount();

  await renderApp({
    services: { keyValueStore, secretStore },
    switches: { isAppleCredentialRevoked: true },
  });

  expect(await screen.findByText(SESSION_ENDED_TEXT)).toBeOnTheScreen();
});

test('offline, a revocation takes effect on reconnection', async () => {
  await signIn(SILENT_APPLE);
  await applySwitches({ isAppleCredentialRevoked: true, isOffline: true });
  act(() => focusManager.setFocused(true));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByTestId('settings-screen')).toBeOnTheScreen();

  await applySwitches({ isOffline: false });

  expect(await screen.findByText(SESSION_ENDED_TEXT)).toBeOnTheScreen();
});

test('a revocation caused by deleting the account on another device erases the records', async () => {
  const { http, keyValueStore } = await signIn();
  jest
    .spyOn(http, 'fetch')
    .mockImplementation(async () => respondWithError(401, 'account_deleted'));

  await applySwitches({ isAppleCredentialRevoked: true });

  await screen.findByTestId('language-screen');
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});
