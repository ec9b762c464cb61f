import type { Download } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { expect, test } from '../support/test';

// In the preview, a download stands for the share sheet and for the photo library.
async function readPngSize(download: Download): Promise<{ width: number; height: number }> {
  const bytes = readFileSync(await download.path());
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

test('acceptance 11: a story with translation reaches the share sheet at 1080 by 1920', async ({
  app,
  page,
}) => {
  await app.launch({ url: '/verse/2:153' });
  await app.tap('share-2:153');
  await app.tap('segment-9:16');
  await expect(app.find('share-preview')).toContainText('seek help through patience');

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('share-image')]);

  expect(await readPngSize(download)).toEqual({ width: 1080, height: 1920 });
});

test('a square is saved at 1080 by 1080', async ({ app, page }) => {
  await app.launch({ url: '/share/94:5' });

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('save-image')]);

  expect(await readPngSize(download)).toEqual({ width: 1080, height: 1080 });
});

test('the translator is credited only while the translation shows', async ({ app }) => {
  await app.launch({ url: '/share/94:5' });
  await expect(app.find('share-preview')).toContainText('Saheeh International');

  await app.tap('toggle-translation');

  await expect(app.find('share-preview')).not.toContainText('Saheeh International');
});

test('2:282 in Malay is offered and saved as several images', async ({ app }) => {
  await app.launch({ url: '/share/2:282', profile: { translationLanguage: 'ms' } });
  const pagerText = await app.find('image-pager').innerText();
  const imageCount = Number(pagerText.match(/Image 1 of (\d+)/)?.[1]);

  await app.tap('save-image');

  await expect(app.find('saved-images').getByRole('img')).toHaveCount(imageCount, {
    timeout: 60_000,
  });
});
