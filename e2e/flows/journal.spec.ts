import type { AppDriver, LaunchOptions } from '../support/AppDriver';
import { buildActiveDates } from '../support/entries';
import { buildJournalRecords } from '../support/habits';
import { expect, test } from '../support/test';

const LIST_URL = '/library?segment=journal';
const records = {
  journal: buildJournalRecords([
    { dayOffset: -1, body: 'Une journée de patience' },
    { dayOffset: -2, body: 'الصَّبْرُ جميل' },
  ]),
};

async function openNewEntry(app: AppDriver, options: LaunchOptions = {}): Promise<void> {
  await app.launch({ url: LIST_URL, records, ...options });
  await app.tap('new-entry');
}

test('acceptance 4: a journal entry after a gap restarts the streak and keeps the longest', async ({
  app,
}) => {
  await app.launch({ records: { activeDates: buildActiveDates([-6, -5, -4, -3]) } });
  await expect(app.find('streak-count')).toHaveText('4');

  await app.tap('open-journal');
  await app.find('entry-body').fill('Back again.');
  await app.tap('save-entry');

  await expect(app.find('streak-count')).toHaveText('1');
  await app.navigate('/library');
  await expect(app.find('current-streak')).toHaveText('1');
  await expect(app.find('longest-streak')).toHaveText('4');
});

test('a draft survives a force-quit, with its prompt', async ({ app }) => {
  await app.launch();
  await app.tap('open-journal');
  const prompt = await app.find('entry-prompt').innerText();
  await app.find('entry-body').pressSequentially('Half a thought');

  await app.relaunch(LIST_URL);
  await app.tap('journal-entry');

  await expect(app.find('entry-body')).toHaveValue('Half a thought');
  await expect(app.find('entry-prompt')).toHaveText(prompt);
});

test('an entry written offline is listed first', async ({ app }) => {
  await openNewEntry(app, { switches: { isOffline: true } });

  await app.find('entry-body').fill('Written on the plane');
  await app.tap('save-entry');

  await expect(app.find('journal-entry')).toHaveCount(3);
  await expect(app.find('journal-entry').filter({ hasText: 'on the plane' })).toBeInViewport();
});

test('text pasted past the limit stays whole, also after a force-quit', async ({ app }) => {
  const text = 'ص'.repeat(5200);
  await openNewEntry(app);

  await app.find('entry-body').fill(text);
  await expect(app.find('save-entry')).toBeDisabled();
  await app.waitFor('too-long');
  await app.relaunch(new URL(app.page.url()).pathname);

  await expect(app.find('entry-body')).toHaveValue(text);
});

test('a failed save keeps the text, and succeeds once there is space', async ({ app }) => {
  await openNewEntry(app);
  await app.setSwitches({ isStorageFull: true });
  await app.find('entry-body').fill('Do not lose this');

  await app.tap('save-entry');
  await app.waitFor('save-failed');
  await app.setSwitches({ isStorageFull: false });
  await app.tap('save-entry');

  await expect(app.find('journal-entry').filter({ hasText: 'Do not lose this' })).toBeVisible();
});

test('leaving with text that could not be stored asks first', async ({ app }) => {
  await openNewEntry(app);
  await app.setSwitches({ isStorageFull: true });
  await app.find('entry-body').fill('Do not lose this');
  await app.waitFor('save-failed');

  await app.tap('back');
  await app.tap('cancel');
  await expect(app.find('entry-body')).toHaveValue('Do not lose this');
  await app.tap('back');
  await app.tap('confirm');

  await app.waitFor('journal-list');
});

test('search ignores case, accents and vowel marks', async ({ app }) => {
  await app.launch({ url: LIST_URL, records });

  await app.find('journal-search').pressSequentially('JOURNEE');
  await expect(app.find('journal-entry')).toHaveText([/Une journée/]);
  await app.find('journal-search').fill('صبر');
  await expect(app.find('journal-entry')).toHaveText([/جميل/]);
});

test('a deleted entry leaves the list', async ({ app }) => {
  await app.launch({ url: LIST_URL, records });

  await app.find('journal-entry').filter({ hasText: 'patience' }).click();
  await app.tap('delete-entry');
  await app.tap('confirm');

  await expect(app.find('journal-entry')).toHaveText([/جميل/]);
});

test('the export holds the journal in both formats', async ({ app, page }) => {
  await app.launch({ url: '/settings', records });
  await app.tap('open-export');

  for (const format of ['txt', 'json']) {
    const download = page.waitForEvent('download');
    await app.tap(`export-${format}`);
    const chunks = await (await (await download).createReadStream()).toArray();
    expect(Buffer.concat(chunks).toString()).toContain('الصَّبْرُ جميل');
  }
});
