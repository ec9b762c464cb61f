import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function openSettings(app: AppDriver): Promise<void> {
  await app.launch({ url: '/settings' });
  await app.waitFor('settings-screen');
}

export const scenes: Scenes = {
  main: openSettings,
  bottom: async (app) => {
    await openSettings(app);
    await app.find('open-about').scrollIntoViewIfNeeded();
  },
  font: async (app) => {
    await openSettings(app);
    await app.tap('answer-quranFont');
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
  about: async (app) => {
    await app.launch({ url: '/settings/about' });
    await app.waitFor('about-screen');
  },
};
