import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../mobile/package.json';
import { launchSignedIn, listRecordIds, waitUntilSynced } from '../support/accounts';
import type { AppDriver } from '../support/AppDriver';
import { ROOT_DIRECTORY } from '../support/environment';
import { sendMessage } from '../support/guide';
import { expect, test } from '../support/test';

const FIXTURES_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/src/storage/fixtures');

async function waitForRecord(app: AppDriver, collectionName: string) {
  await expect.poll(() => listRecordIds(app, collectionName)).not.toEqual([]);
}

async function useReadingFeatures(app: AppDriver) {
  await app.relaunch('/surah/112?ayah=2');
  await app.tap('bookmark-112:2');
  await app.tap('bookmark-112:3');
  await waitForRecord(app, 'readingPosition');
  await app.relaunch('/surah/112');
  await app.tap('download-surah');
  await app.tap('play-112:2');
  await waitForRecord(app, 'listeningTime');
  await app.tap('open-player');
  await app.tap('segment-1.25');
  await waitForRecord(app, 'playbackSettings');
  await app.relaunch('/search');
  await app.find('search-field').fill('patience');
  await app.find('search-field').press('Enter');
  await waitForRecord(app, 'recentSearches');
}

async function useGuideFeatures(app: AppDriver) {
  await app.relaunch('/commentary/94:5');
  await waitForRecord(app, 'commentaries');
  await app.relaunch('/chat');
  await app.tap('new-conversation');
  await sendMessage(app, 'How do I stay patient?');
  await app.waitFor('answer-done');
}

async function writeJournalEntry(app: AppDriver, body: string) {
  await app.relaunch();
  await app.tap('open-journal');
  await app.find('entry-body').fill(body);
  await app.tap('save-entry');
  await expect(app.find('open-journal')).toContainText(body);
}

async function changeSettings(app: AppDriver) {
  await app.relaunch('/settings/personalization');
  await app.tap('answer-worries');
  await app.find('worries-input').fill('My exam next week');
  await waitForRecord(app, 'worries');
  await app.relaunch('/settings');
  await app.tap('tracking-consent');
  await waitForRecord(app, 'trackingConsent');
}

/** Leaves an edit, a creation and a deletion in the outbox, and a draft. */
async function editOffline(app: AppDriver) {
  await app.setSwitches({ isOffline: true });
  await writeJournalEntry(app, 'Edited offline. الحمد لله');
  await app.relaunch('/surah/112?ayah=3');
  await app.tap('bookmark-112:3');
  await app.tap('bookmark-112:4');
  await expect.poll(() => listRecordIds(app, 'bookmarks')).toEqual(['112:2', '112:4']);
  await app.relaunch('/library?segment=journal');
  await app.tap('new-entry');
  await app.find('entry-body').fill('An unfinished thought');
  await waitForRecord(app, 'journalDrafts');
}

// The API stand-in answers, so the fixture holds no text of a translation or a tafsir.
test('record the phone storage of this release', async ({ app, page }) => {
  test.slow();
  await launchSignedIn(app, {
    profile: { name: 'Amina', challengeLength: 21 },
    switches: { usesApiStandIn: true },
  });
  await app.tap('complete-day');
  await app.waitFor('close-celebration');
  await useReadingFeatures(app);
  await useGuideFeatures(app);
  await writeJournalEntry(app, 'A first entry.');
  await changeSettings(app);
  await waitUntilSynced(app);
  await editOffline(app);

  const rows = await page.evaluate(() => Object.entries(localStorage));
  const fixture = Object.fromEntries(rows.filter(([key]) => key.startsWith('manhal/')).sort());
  mkdirSync(FIXTURES_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(FIXTURES_DIRECTORY, `${version}.json`),
    `${JSON.stringify(fixture, null, 2)}\n`,
  );
});
