import {
  buildBookmarks,
  launchSignedIn,
  listRecordIds,
  listStoredKeys,
  waitUntilSynced,
} from '../support/accounts';
import { causeRenderError, corruptRow } from '../support/faults';
import { buildJournalRecords } from '../support/habits';
import { expect, test } from '../support/test';

const records = buildBookmarks('2:255', '94:5');

test('a corrupted journal entry is quarantined and the others are listed', async ({ app }) => {
  const journal = buildJournalRecords([
    { dayOffset: -1, body: 'Damaged' },
    { dayOffset: -2, body: 'Intact' },
  ]);
  const [damagedId] = Object.keys(journal);
  await app.launch({ records: { journal } });

  await corruptRow(app, `/record/journal/${damagedId}`, '/library?segment=journal');

  await expect(app.find('journal-entry')).toContainText('Intact');
  await expect
    .poll(() => listStoredKeys(app))
    .toContain(`manhal/guest/unreadable/journal/${damagedId}`);
});

test('a guest with a corrupted profile repeats onboarding and keeps the records', async ({
  app,
}) => {
  await app.launch({ records });

  await corruptRow(app, '/record/profile/current');

  await app.waitFor('language-screen');
  expect(await listRecordIds(app, 'bookmarks')).toEqual(['2:255', '94:5']);
});

test('an account with a corrupted profile restores it from the language picker', async ({
  app,
}) => {
  await launchSignedIn(app, { profile: { name: 'Amina' } });
  await waitUntilSynced(app);

  await corruptRow(app, '/record/profile/current');
  await app.tap('restore-account');
  await app.tap('sign-in-with-apple');

  await expect(app.find('today-screen')).toContainText('Amina');
});

test('a guest with a corrupted session continues with the same records', async ({ app }) => {
  await app.launch({ records });

  await corruptRow(app, '/record/session/current');
  await app.tap('continue-as-guest');

  await app.tap('tab-library');
  await app.waitFor('verse-card-2:255');
});

test('an account with a corrupted session keeps its unsent changes', async ({ app }) => {
  await launchSignedIn(app);
  await app.setSwitches({ isOffline: true });
  await app.navigate('/verse/2:255');
  await app.tap('bookmark-2:255');
  await expect.poll(() => listRecordIds(app, 'bookmarks')).toEqual(['2:255']);

  await corruptRow(app, '/record/session/current');
  await app.setSwitches({ isOffline: false });
  await app.tap('restore-account');
  await app.tap('sign-in-with-apple');

  await app.tap('tab-library');
  await app.waitFor('verse-card-2:255');
});

test('a 401 leads to sign-in, and the records are there afterwards', async ({ app }) => {
  await app.launch({ records, switches: { apiFault: 'unauthorized' } });
  await app.waitFor('sign-in-screen');

  await app.setSwitches({ apiFault: 'none' });
  await app.tap('continue-as-guest');

  await app.tap('tab-library');
  await app.waitFor('verse-card-2:255');
});

test('an audio file that ends early is not stored', async ({ app, page }) => {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Content-Type': 'audio/mpeg',
    'Content-Length': '24000',
  };
  const body = Buffer.alloc(100);
  await page.route('**/audio/112/3.mp3', (route) => route.fulfill({ headers, body }), { times: 1 });
  await app.launch({ url: '/surah/112' });
  await app.tap('download-surah');
  await expect(app.find('toast')).toHaveText(app.t('errors.unreachable'));

  const repeatedRequest = page.waitForRequest('**/audio/112/3.mp3');
  await app.tap('download-surah');

  await repeatedRequest;
  await expect(app.find('download-surah')).toHaveAccessibleName('Downloaded');
});

test('a save failure inside a sheet is shown above the sheet', async ({ app, page }) => {
  await app.launch({ url: '/surah/112' });
  await app.tap('open-text-settings');
  await app.setSwitches({ isStorageFull: true });

  await app.tap('segment-extraLarge');

  await expect(page.getByRole('dialog').getByTestId('toast')).toHaveText(
    app.t('errors.saveFailed'),
  );
});

test('the crash screen returns to the app', async ({ app }) => {
  await causeRenderError(app);

  await app.find('crash-screen').getByRole('button').click();

  await expect(app.find('today-screen').or(app.find('streak-screen'))).toBeVisible();
});
