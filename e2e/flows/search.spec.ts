import { searchFor } from '../support/search';
import { expect, test } from '../support/test';

test('acceptance 6: searching "patience" online gives a result that plays', async ({ app }) => {
  await searchFor(app, 'patience');

  await app.page
    .getByTestId(/^play-\d+:\d+$/)
    .first()
    .click();

  await expect(app.find('search-offline')).toHaveCount(0);
  await expect
    .poll(() => app.page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(0);
});

test('acceptance 7: searching "mercy" in airplane mode gives keyword results with the banner', async ({
  app,
}) => {
  await searchFor(app, 'mercy', { switches: { isOffline: true } });

  await expect(app.find('search-match').first()).toContainText(/merc/i);
  await expect(app.find('search-offline')).toContainText('You are offline');
});

test('typing alone searches, and a result opens its verse', async ({ app }) => {
  await app.launch({ url: '/search' });

  await app.find('search-field').pressSequentially('jugular vein');
  await app.find('verse-card-50:16').getByTestId('open-verse').click();

  await expect(app.page).toHaveURL(/verse\/50(:|%3A)16/);
});

test('reconnecting replaces keyword results with results by meaning', async ({ app }) => {
  await searchFor(app, 'exam tomorrow', { switches: { isOffline: true } });
  await app.waitFor('search-no-results');

  await app.setSwitches({ isOffline: false });

  await app.waitFor('open-verse');
  await expect(app.find('search-offline')).toHaveCount(0);
});

test('a reference in Arabic digits shows its verse offline', async ({ app }) => {
  await searchFor(app, '٢:٢٥٥', { profile: { uiLanguage: 'ar' }, switches: { isOffline: true } });

  await app.waitFor('verse-card-2:255');
});

test('a recent search survives a restart', async ({ app }) => {
  await searchFor(app, 'orphans');
  await app.waitFor('open-verse');

  await app.relaunch('/search');

  await expect(app.find('recent-search')).toContainText('orphans');
});
