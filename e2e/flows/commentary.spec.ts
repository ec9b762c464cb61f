import { randomInt } from 'node:crypto';

import { openVerseOverQuota } from '../support/guide';
import { expect, test } from '../support/test';

test('acceptance 9: commentary for an uncached verse at 10 AI calls opens the paywall', async ({
  app,
}) => {
  // No other test opens this verse, and a refused request caches nothing.
  await openVerseOverQuota(app, '/verse/35:13');

  await app.tap('explain');

  await app.waitFor('paywall-offer');
});

test('a commentary that another user generated opens over quota', async ({ app }) => {
  const url = `/verse/26:${randomInt(1, 228)}`;
  await app.launch({ url });
  await app.tap('explain');
  await app.waitFor('commentary-meaning');
  await openVerseOverQuota(app, url);

  await app.tap('explain');

  await app.waitFor('commentary-meaning');
});

test('the advanced level adds translations, tafsir and related verses', async ({ app }) => {
  await app.launch({ url: '/commentary/2:153' });
  await app.waitFor('commentary-meaning');
  await expect(app.find('related-verses')).toBeHidden();

  await app.tap('segment-advanced');

  await expect(app.find('quotations-translation')).toContainText('Pickthall');
  await expect(app.find('quotations-tafsir')).toContainText('al-Jalalayn');
  await app.waitFor('related-verses');
});

test('a saved commentary is readable offline after a restart', async ({ app }) => {
  await app.launch({ url: '/commentary/94:5' });
  await app.waitFor('commentary-meaning');
  await app.setSwitches({ isOffline: true });

  await app.relaunch('/verse/94:5');
  await app.tap('explain');

  await app.waitFor('commentary-meaning');
});
