import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setSwitches } from '../../../../dev/switches';
import { renderApp } from '../../../../dev/testing/renderApp';

async function press(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

async function signInFromSettings() {
  const services = await renderApp({ url: '/settings' });
  await press('sign-in-with-apple');
  await screen.findByTestId('sync-synced');
  return services;
}

test('without Apple, only the guest entry is offered', async () => {
  await renderApp({ isSignedIn: false, switches: { appleOutcome: 'unavailable' } });

  expect(await screen.findByText('Welcome to Manhal')).toBeOnTheScreen();
  expect(screen.queryByTestId('sign-in-with-apple')).toBeNull();
});

test('a guest can continue offline', async () => {
  await renderApp({ isSignedIn: false, switches: { isOffline: true } });

  await press('continue-as-guest');

  expect(await screen.findByTestId('today-screen')).toBeOnTheScreen();
});

test('the guest button is disabled while a sign-in is pending', async () => {
  await renderApp({ isSignedIn: false, switches: { appleOutcome: 'pending' } });

  await press('sign-in-with-apple');

  await waitFor(() => expect(screen.getByTestId('continue-as-guest')).toBeDisabled());
});

test('a failure of Apple’s sheet is shown', async () => {
  await renderApp({ isSignedIn: false, switches: { appleOutcome: 'failure' } });

  await press('sign-in-with-apple');

  expect(await screen.findByTestId('sign-in-error')).toHaveTextContent(/Signing in did not work/);
});

test('Settings shows the time of the last sync', async () => {
  await signInFromSettings();

  expect(await screen.findByText(/Last synced .*15 January/)).toBeOnTheScreen();
});

test('offline, the sync row is not a button', async () => {
  await signInFromSettings();

  await act(() => setSwitches({ isOffline: true }));

  expect(await screen.findByTestId('sync-offline')).not.toHaveProp('role', 'button');
});

test('a 401 returns to sign-in and explains why', async () => {
  await signInFromSettings();
  await setSwitches({ apiFault: 'unauthorized' });

  await press('sync-synced');

  expect(await screen.findByText(/Everything you wrote is safe/)).toBeOnTheScreen();
});

test('a guest after a sign-out answers the onboarding questions', async () => {
  await signInFromSettings();
  await press('sign-out');
  await press('confirm');

  await press('continue-as-guest');

  expect(await screen.findByTestId('step-1')).toBeOnTheScreen();
});

test('the deletion dialog says that a subscription is cancelled separately', async () => {
  await renderApp({ url: '/settings' });

  await press('delete-account');

  expect(await screen.findByText(/does not cancel a subscription/)).toBeOnTheScreen();
});

test('an offline deletion says so and wipes nothing', async () => {
  const { keyValueStore } = await renderApp({ url: '/settings', switches: { isOffline: true } });
  await press('delete-account');
  const keys = await keyValueStore.getAllKeys();

  await press('confirm');

  expect(await screen.findByText(/Nothing was erased.*could not be reached/)).toBeOnTheScreen();
  expect(await keyValueStore.getAllKeys()).toEqual(expect.arrayContaining([...keys]));
});

test('deletion clears records, audio, images and reminders', async () => {
  const services = await signInFromSettings();
  await services.audioStore.writeFile('001001.mp3', new Uint8Array(1));
  const clearTemporaryFiles = jest.spyOn(services.fileSharing, 'clearTemporaryFiles');
  const cancelReminders = jest.spyOn(services.notifications, 'cancelAll');

  await press('delete-account');
  await press('confirm');

  await screen.findByTestId('language-screen');
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  expect(await services.audioStore.listFiles()).toEqual([]);
  expect(clearTemporaryFiles).toHaveBeenCalled();
  expect(cancelReminders).toHaveBeenCalled();
});

test('tracking is off until it is allowed', async () => {
  await renderApp({ url: '/settings' });
  expect(await screen.findByTestId('tracking-consent')).not.toBeChecked();

  await press('tracking-consent');

  await waitFor(() => expect(screen.getByTestId('tracking-consent')).toBeChecked());
});

test('tracking stays off when the system refuses', async () => {
  await renderApp({ url: '/settings', switches: { deniesPermissions: true } });

  await press('tracking-consent');

  expect(await screen.findByTestId('tracking-refused')).toBeOnTheScreen();
  expect(screen.getByTestId('tracking-consent')).not.toBeChecked();
});

test('the privacy page opens before sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await press('open-privacy');

  expect(await screen.findByText('Your worries')).toBeOnTheScreen();
});
