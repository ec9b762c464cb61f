import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';
import { mockInactiveSubscription } from '../support/usage';

async function openSettings(app: AppDriver): Promise<void> {
  await app.launch({ url: '/settings' });
  await app.waitFor('settings-screen');
}

async function openAbout(app: AppDriver): Promise<void> {
  await app.launch({ url: '/settings/about' });
  await app.waitFor('about-screen');
}

async function openSubscription(app: AppDriver, state: 'onHold' | 'paused'): Promise<void> {
  await mockInactiveSubscription(app, state);
  await openSettings(app);
  await app.waitFor('subscription-status');
  await app.find('usage-meter').evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scenes = {
  main: openSettings,
  offline: async (app) => {
    await app.launch({ url: '/settings', switches: { isOffline: true } });
    await app.waitFor('retry-usage');
  },
  'payment-problem': (app) => openSubscription(app, 'onHold'),
  'subscription-paused': (app) => openSubscription(app, 'paused'),
  reading: async (app) => {
    await openSettings(app);
    await app.find('answer-arabicReading').scrollIntoViewIfNeeded();
  },
  bottom: async (app) => {
    await openSettings(app);
    await app.find('open-about').scrollIntoViewIfNeeded();
  },
  font: async (app) => {
    await openSettings(app);
    await app.tap('answer-quranFont');
    await app.waitFor('question-sheet');
  },
  topics: async (app) => {
    await openSettings(app);
    await app.tap('answer-topics');
    await app.waitFor('question-sheet');
  },
  hijri: async (app) => {
    await openSettings(app);
    await app.tap('answer-hijriOffsetDays');
    await app.waitFor('question-sheet');
  },
  answers: async (app) => {
    await app.launch({ url: '/settings/personalization' });
    await app.waitFor('personalization-screen');
  },
  about: openAbout,
  'about-translations': async (app) => {
    await openAbout(app);
    await app.page.getByText('Türkçe').evaluate((element) => element.scrollIntoView());
  },
};
