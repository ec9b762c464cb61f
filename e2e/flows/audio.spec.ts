import { finishTrack, getPlaybackTime, waitForPlayback } from '../support/audio';
import { expect, test } from '../support/test';

test('playback time advances', async ({ app, page }) => {
  await app.launch({ url: '/verse/94:5' });

  await app.tap('play-94:5');

  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(1);
});

test('the test tone is not attributed to the reciter', async ({ app }) => {
  await app.launch({ url: '/verse/3:7' });

  await app.tap('play-3:7');

  await expect(app.find('player-bar')).toContainText('Test audio');
  await expect(app.find('player-bar')).not.toContainText('Alafasy');
});

test('a pause from outside the app changes the button', async ({ app, page }) => {
  await app.launch({ url: '/verse/94:5' });
  await app.tap('play-94:5');
  await waitForPlayback(page);

  await page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.pause());

  await expect(app.find('toggle-playback')).toHaveAccessibleName('Listen');
});

test('the reader scrolls to the verse that is recited', async ({ app, page }) => {
  await app.launch({ url: '/surah/2?ayah=282' });
  await app.tap('play-2:282');

  await finishTrack(page);

  await expect(app.find('play-2:283')).toBeInViewport();
});

test('continuous play opens the next surah with the basmala', async ({ app, page }) => {
  await app.launch({ url: '/surah/94?ayah=8' });
  await app.tap('play-94:8');

  await finishTrack(page);

  await expect(app.find('track-title')).toHaveText('At-Tin · Basmala');
  await expect(app.find('verse-row-95:1')).toBeVisible();
});

test('a downloaded surah plays after an offline start', async ({ app, page }) => {
  await app.launch({ url: '/surah/112' });
  await app.tap('download-surah');
  await expect(app.find('download-surah')).toHaveAccessibleName('Downloaded');
  await app.setSwitches({ isOffline: true });
  await app.relaunch('/verse/112:4');

  await app.tap('play-112:4');

  await waitForPlayback(page);
});

test('a download that loses its connection is reported and can be repeated', async ({
  app,
  page,
}) => {
  await page.route('**/audio/112/3.mp3', (route) => route.abort(), { times: 1 });
  await app.launch({ url: '/surah/112' });
  await app.tap('download-surah');
  await expect(app.find('toast')).toHaveText(app.t('errors.unreachable'));

  await app.tap('download-surah');

  await expect(app.find('download-surah')).toHaveAccessibleName('Downloaded');
});

test('Settings clears the stored audio', async ({ app, page }) => {
  await app.launch({ url: '/verse/94:5' });
  await app.tap('play-94:5');
  await waitForPlayback(page);
  await app.navigate('/settings');

  await app.tap('clear-audio');
  await app.tap('confirm');

  await expect(app.find('stored-audio')).toContainText('0 MB');
});
