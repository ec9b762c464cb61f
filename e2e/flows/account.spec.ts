import {
  buildBookmarks,
  launchSignedIn,
  listRecordIds,
  listStoredKeys,
  openDevice,
  waitUntilSynced,
} from '../support/accounts';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';

async function deleteAccount(app: AppDriver) {
  await app.tap('delete-account');
  await app.tap('confirm');
}

const listCacheNames = (app: AppDriver) => app.page.evaluate(() => caches.keys());

test('acceptance 12: after deleting the account, a relaunch shows the language picker and no data', async ({
  app,
}) => {
  const appleUser = await launchSignedIn(app, { records: buildBookmarks('2:255') });
  await app.page.evaluate(async () => (await caches.open('audio')).put('/a.mp3', new Response('')));
  await waitUntilSynced(app);
  await app.tap('tracking-consent');

  await deleteAccount(app);
  await app.waitFor('language-screen');
  await app.relaunch();

  await app.waitFor('language-screen');
  expect(await listStoredKeys(app)).toEqual([]);
  expect(await listCacheNames(app)).toEqual([]);
  await launchSignedIn(app, { appleUser });
  await waitUntilSynced(app);
  expect(await listRecordIds(app, 'bookmarks')).toEqual([]);
});

test('a guest can delete the account', async ({ app }) => {
  await app.launch({ url: '/settings', records: buildBookmarks('2:255') });

  await deleteAccount(app);

  await app.waitFor('language-screen');
  await expect.poll(() => listStoredKeys(app)).toEqual([]);
});

test('deleting the account wipes another connected device', async ({ app, browser }) => {
  const appleUser = await launchSignedIn(app, { records: buildBookmarks('2:255') });
  const other = await openDevice(browser);
  await launchSignedIn(other, { appleUser });
  await waitUntilSynced(other);
  await waitUntilSynced(app);

  await deleteAccount(app);

  await other.waitFor('language-screen');
  await expect.poll(() => listStoredKeys(other)).toEqual([]);
});

test('a guest who signs in keeps both the phone’s and the account’s bookmarks', async ({
  app,
  browser,
}) => {
  const other = await openDevice(browser);
  const appleUser = await launchSignedIn(other, { records: buildBookmarks('94:5') });
  await waitUntilSynced(other);
  await app.launch({ url: '/settings', records: buildBookmarks('2:255'), switches: { appleUser } });

  await app.tap('sign-in-with-apple');

  await expect.poll(() => listRecordIds(app, 'bookmarks')).toEqual(['2:255', '94:5']);
  await expect.poll(() => listRecordIds(other, 'bookmarks')).toEqual(['2:255', '94:5']);
  await waitUntilSynced(app);
});

test('a new phone takes the account’s profile instead of its onboarding answers', async ({
  app,
  browser,
}) => {
  const other = await openDevice(browser);
  const appleUser = await launchSignedIn(other, { profile: { name: 'Amina' } });
  await waitUntilSynced(other);

  await launchSignedIn(app, { appleUser, profile: { name: 'Default' } });

  await expect(app.find('today-screen')).toContainText('Amina');
});

test('a bookmark deleted while another device is offline is deleted on both', async ({
  app,
  browser,
}) => {
  const appleUser = await launchSignedIn(app, { records: buildBookmarks('2:255') });
  const other = await openDevice(browser);
  await launchSignedIn(other, { appleUser });
  await expect.poll(() => listRecordIds(other, 'bookmarks')).toEqual(['2:255']);
  await other.setSwitches({ isOffline: true });
  await app.navigate('/verse/2:255');
  await app.tap('bookmark-2:255');
  await waitUntilSynced(app);

  await other.setSwitches({ isOffline: false });

  await expect.poll(() => listRecordIds(other, 'bookmarks')).toEqual([]);
  expect(await listRecordIds(app, 'bookmarks')).toEqual([]);
});

test('signing out clears the phone, and signing in again restores it', async ({ app }) => {
  await launchSignedIn(app, { profile: { name: 'Amina' }, records: buildBookmarks('2:255') });
  await app.navigate('/settings');

  await app.tap('sign-out');
  await app.tap('confirm');
  await app.waitFor('sign-in-screen');
  await expect.poll(() => listStoredKeys(app)).toHaveLength(2);
  await app.tap('sign-in-with-apple');

  await expect(app.find('today-screen')).toContainText('Amina');
  expect(await listRecordIds(app, 'bookmarks')).toEqual(['2:255']);
});
