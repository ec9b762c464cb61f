import type { Browser } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { AppDriver, type LaunchOptions } from './AppDriver';

/** Opens another phone, with storage of its own. */
export async function openDevice(browser: Browser): Promise<AppDriver> {
  return new AppDriver(await (await browser.newContext()).newPage());
}

/** Installs the app and signs in with Apple. Returns the user, which is new unless given. */
export async function launchSignedIn(
  app: AppDriver,
  { appleUser = randomUUID(), ...options }: LaunchOptions & { appleUser?: string } = {},
): Promise<string> {
  await app.launch({ ...options, isSignedIn: false, switches: { ...options.switches, appleUser } });
  await app.tap('sign-in-with-apple');
  await app.waitFor('today-screen');
  return appleUser;
}

export async function waitUntilSynced(app: AppDriver): Promise<void> {
  await app.navigate('/settings');
  await app.waitFor('sync-synced');
}

/** Returns the app's storage keys, and the preview's stand-in for the secure store. */
export function listStoredKeys(app: AppDriver): Promise<string[]> {
  return app.page.evaluate(() => Object.keys(localStorage).filter((key) => key !== 'dev/switches'));
}

export async function listRecordIds(app: AppDriver, collectionName: string): Promise<string[]> {
  const keys = await listStoredKeys(app);
  return keys.flatMap((key) => key.split(`/record/${collectionName}/`)[1] ?? []).sort();
}

export function buildBookmarks(...verseKeys: string[]): LaunchOptions['records'] {
  const createdAt = '2027-01-01T08:00:00.000Z';
  return {
    bookmarks: Object.fromEntries(verseKeys.map((verseKey) => [verseKey, { verseKey, createdAt }])),
  };
}
