import { waitForPlayback } from '../support/audio';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  'bar-in-reader': async (app) => {
    await app.launch({ url: '/surah/2?ayah=255' });
    await app.tap('play-2:255');
    await waitForPlayback(app.page);
    await app.tap('toggle-playback');
  },
  'bar-on-tab': async (app) => {
    await app.launch({ url: '/verse/94:5' });
    await app.tap('play-94:5');
    await app.tap('back');
    await app.tap('tab-quran');
    await app.waitFor('player-bar');
  },
  sheet: async (app) => {
    await app.launch({ url: '/verse/94:5' });
    await app.tap('play-94:5');
    await app.tap('open-player');
    await app.tap('mode-repeatVerse');
  },
  loading: async (app) => {
    await app.page.route('**/audio/94/5.mp3', () => undefined);
    await app.launch({ url: '/verse/94:5' });
    await app.tap('play-94:5');
    await app.waitFor('player-bar');
  },
  offline: async (app) => {
    await app.launch({ url: '/verse/94:5', switches: { isOffline: true } });
    await app.tap('play-94:5');
    await app.waitFor('audio-error');
  },
  downloading: async (app) => {
    await app.page.route('**/audio/94/6.mp3', () => undefined);
    await app.launch({ url: '/surah/94' });
    await app.tap('download-surah');
    await app.waitFor('download-progress');
  },
  'download-failed': async (app) => {
    await app.page.route('**/audio/94/6.mp3', (route) => route.abort());
    await app.launch({ url: '/surah/94' });
    await app.tap('download-surah');
    await app.waitFor('toast');
  },
  'remove-download': async (app) => {
    await app.launch({ url: '/surah/112' });
    await app.tap('download-surah');
    await app.find('download-surah').getByTestId('icon-check').click();
    await app.waitFor('confirm');
  },
};
