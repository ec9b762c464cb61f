import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function openReader(app: AppDriver, url: string): Promise<void> {
  await app.launch({ url });
  await app.waitFor('arabic-text');
}

export const scenes: Scenes = {
  surahs: async (app) => {
    await app.launch({
      url: '/quran',
      records: { readingPosition: { current: { verseKey: '2:153' } } },
    });
    await app.waitFor('surah-2');
  },
  juzs: async (app) => {
    await app.launch({ url: '/quran' });
    await app.tap('segment-juzs');
    await app.waitFor('juz-2');
  },
  'long-name': async (app) => {
    await app.launch({
      url: '/quran',
      records: { readingPosition: { current: { verseKey: '60:1' } } },
    });
    await app.find('surah-60').scrollIntoViewIfNeeded();
  },
  'no-match': async (app) => {
    await app.launch({ url: '/quran' });
    await app.find('surah-filter').fill('zzz');
    await app.waitFor('no-surah-match');
  },
  'surah-start': (app) => openReader(app, '/surah/94'),
  'long-verse': (app) => openReader(app, '/surah/2?ayah=282'),
  'sajda-and-end': async (app) => {
    await app.launch({ url: '/surah/96?ayah=19', profile: { arabicReading: 'learning' } });
    await app.waitFor('next-surah');
  },
  'text-settings': async (app) => {
    await openReader(app, '/surah/2?ayah=255');
    await app.tap('open-text-settings');
    await app.waitFor('text-settings');
  },
  'jump-error': async (app) => {
    await openReader(app, '/surah/2');
    await app.tap('jump-to-verse');
    await app.find('verse-number').fill('300');
    await app.tap('confirm-jump');
  },
  detail: (app) => openReader(app, '/verse/2:153'),
  'detail-long': (app) => openReader(app, '/verse/2:255'),
  'detail-related': async (app) => {
    await openReader(app, '/verse/94:5');
    await app.find('related-verses').scrollIntoViewIfNeeded();
  },
  'detail-offline': async (app) => {
    await app.launch({ url: '/verse/96:19', switches: { isOffline: true } });
    await app.waitFor('commentary-offline');
  },
  'not-found': async (app) => {
    await app.launch({ url: '/verse/2:287' });
    await app.waitFor('verse-not-found-screen');
  },
};
