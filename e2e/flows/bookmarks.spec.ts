import { buildBookmarkRecords } from '../support/bookmarks';
import { expect, test } from '../support/test';

test('acceptance 10: a bookmark is listed after a force-quit and an offline start', async ({
  app,
}) => {
  await app.launch({ url: '/verse/2:255' });
  await app.tap('bookmark-2:255');
  await expect(app.find('bookmark-2:255')).toHaveAccessibleName(/^Remove/);
  await app.setSwitches({ isOffline: true });

  await app.relaunch();
  await app.tap('tab-library');

  await expect(app.find('bookmark-list')).toContainText('Al-Baqarah 2:255');
});

test('a removed bookmark comes back with Undo', async ({ app, page }) => {
  await app.launch({ url: '/library', records: buildBookmarkRecords(['94:5']) });
  await app.tap('remove-bookmark-94:5');
  await app.waitFor('no-bookmarks');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(app.find('verse-card-94:5')).toBeVisible();
});

test('the empty list leads to Search', async ({ app, page }) => {
  await app.launch({ url: '/library' });

  await page.getByRole('button', { name: 'Find a verse' }).click();

  await expect(app.find('tab-search')).toHaveAttribute('aria-selected', 'true');
});

test('a bookmark that cannot be stored is reported', async ({ app }) => {
  await app.launch({ url: '/verse/94:5' });
  await app.waitFor('bookmark-94:5');
  await app.setSwitches({ isStorageFull: true });

  await app.tap('bookmark-94:5');

  await expect(app.find('toast')).toHaveText(app.t('errors.saveFailed'));
});
