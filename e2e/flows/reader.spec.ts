import { expect, test } from '../support/test';

test('the reader opens offline at 2:282 without rendering the start of the surah', async ({
  app,
}) => {
  await app.launch({ url: '/surah/2?ayah=282', switches: { isOffline: true } });

  await expect(app.find('play-2:282')).toBeInViewport();
  await expect(app.find('verse-row-2:1')).toHaveCount(0);
});

test('Continue reading returns to the verse of a jump after a restart', async ({ app }) => {
  await app.launch({ url: '/quran' });
  await app.find('surah-filter').fill('baqara');
  await app.tap('surah-2');
  await app.tap('jump-to-verse');
  await app.find('verse-number').fill('٢٥٥');
  await app.tap('confirm-jump');
  await expect(app.find('jump-to-verse')).toContainText('Verse 255 of 286');

  await app.relaunch('/quran');
  await expect(app.find('continue-reading')).toContainText('Verse 255 of 286');
  await app.tap('continue-reading');

  await expect(app.find('play-2:255')).toBeInViewport();
});

test('a juz opens at its first verse', async ({ app }) => {
  await app.launch({ url: '/quran' });
  await app.tap('segment-juzs');

  await app.tap('juz-2');

  await expect(app.find('play-2:142')).toBeInViewport();
});

test('a verse in the reader opens Verse detail', async ({ app }) => {
  await app.launch({ url: '/surah/94' });

  await app.tap('open-verse-94:1');

  await expect(app.find('verse-detail-screen')).toContainText('Verse 1 of 8');
});

test('the end of a surah leads to the start of the next', async ({ app }) => {
  await app.launch({ url: '/surah/94?ayah=8' });

  await app.tap('next-surah');

  await expect(app.find('play-95:1').first()).toBeInViewport();
});

test('a link to no verse leads to the Quran tab', async ({ app, page }) => {
  await app.launch({ url: '/verse/2:287' });

  await page.getByRole('button', { name: 'Browse the Quran' }).click();

  await expect(app.find('surah-1')).toBeVisible();
});

test('a larger Arabic size keeps the verse in view', async ({ app }) => {
  await app.launch({ url: '/surah/2?ayah=255' });
  await app.tap('open-text-settings');

  await app.tap('segment-extraLarge');
  await app.tap('close-sheet');

  await expect(app.find('verse-row-2:255').getByTestId('arabic-text')).toHaveCSS(
    'font-size',
    '38px',
  );
  await expect(app.find('verse-row-2:255')).toBeInViewport({ ratio: 0.3 });
});
