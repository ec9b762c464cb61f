import type { SyncRequest, SyncResponse } from '@/api/generated';

import { launchSignedIn, waitUntilSynced } from '../support/accounts';
import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function scrollTo(app: AppDriver, testId: string) {
  await app.find(testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openSignedInSettings(app: AppDriver) {
  await launchSignedIn(app);
  await waitUntilSynced(app);
  await scrollTo(app, 'account-section');
}

async function rejectSyncChanges(app: AppDriver) {
  await app.page.route('**/sync', (route) => {
    const { cursor, changes }: SyncRequest = route.request().postDataJSON();
    const results: SyncResponse['results'] = changes.map(() => ({
      status: 'rejected',
      revision: null,
      current: null,
      message: 'Injected rejection.',
    }));
    return route.fulfill({ json: { cursor, results, changes: [], hasMore: false } });
  });
}

export const scenes: Scenes = {
  'sign-in': async (app) => {
    await app.launch({ isSignedIn: false });
    await app.waitFor('sign-in-with-apple');
  },
  'sign-in-without-apple': async (app) => {
    await app.launch({ isSignedIn: false, switches: { appleOutcome: 'unavailable' } });
    await app.waitFor('sign-in-screen');
  },
  'signing-in': async (app) => {
    await app.launch({ isSignedIn: false, switches: { appleOutcome: 'pending' } });
    await app.tap('sign-in-with-apple');
    await app.waitFor('signing-in');
  },
  'sign-in-offline': async (app) => {
    await app.launch({ isSignedIn: false, switches: { isOffline: true } });
    await app.tap('sign-in-with-apple');
    await app.waitFor('sign-in-error');
  },
  'session-ended': async (app) => {
    await openSignedInSettings(app);
    await app.setSwitches({ apiFault: 'unauthorized' });
    await app.relaunch();
    await app.waitFor('sign-in-with-apple');
  },
  guest: async (app) => {
    await app.launch({ url: '/settings' });
    await app.waitFor('sign-in-with-apple');
    await scrollTo(app, 'account-section');
  },
  synced: openSignedInSettings,
  offline: async (app) => {
    await openSignedInSettings(app);
    await app.setSwitches({ isOffline: true });
    await app.waitFor('sync-offline');
  },
  'sync-failed': async (app) => {
    await openSignedInSettings(app);
    await app.page.route('**/sync**', (route) => route.abort());
    await app.tap('sync-synced');
    await app.waitFor('sync-failed');
  },
  'sync-incomplete': async (app) => {
    await openSignedInSettings(app);
    await rejectSyncChanges(app);
    await app.updateProfile({ name: 'Amina' });
    await app.waitFor('sync-incomplete');
  },
  'sign-out': async (app) => {
    await openSignedInSettings(app);
    await app.tap('sign-out');
    await app.waitFor('confirm');
  },
  'delete-offline': async (app) => {
    await app.launch({ url: '/settings', switches: { isOffline: true } });
    await app.tap('delete-account');
    await app.tap('confirm');
    await app.page.getByRole('dialog').getByRole('alert').waitFor();
  },
  'tracking-refused': async (app) => {
    await app.launch({ url: '/settings', switches: { deniesPermissions: true } });
    await app.tap('tracking-consent');
    await scrollTo(app, 'tracking-refused');
  },
  privacy: async (app) => {
    await app.launch({ url: '/privacy' });
    await app.waitFor('privacy-screen');
  },
  terms: async (app) => {
    await app.launch({ url: '/terms' });
    await app.waitFor('terms-screen');
  },
};
