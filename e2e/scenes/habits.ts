import type { AppDriver } from '../support/AppDriver';
import { buildActiveDates } from '../support/entries';
import type { Scenes } from '../support/scenes';

async function openExport(app: AppDriver): Promise<void> {
  await app.launch({ url: '/settings' });
  await app.tap('open-export');
  await app.waitFor('export-sheet');
}

export const scenes: Scenes = {
  calendar: async (app) => {
    const activeDates = buildActiveDates([-33, -32, -31, -30, -29, -28, -9, -8, -6, -3, -2, -1, 0]);
    await app.launch({ url: '/streak', records: { activeDates } });
    await app.waitFor('month-calendar');
  },
  'calendar-empty': async (app) => {
    await app.launch({ url: '/streak' });
    await app.waitFor('month-calendar');
  },
  'long-streak': async (app) => {
    const activeDates = buildActiveDates(Array.from({ length: 1200 }, (_, index) => -index));
    await app.launch({ url: '/library', records: { activeDates } });
    await app.waitFor('current-streak');
  },
  'reminder-denied': async (app) => {
    await app.launch({
      profile: { onboardingDone: false, onboardingStep: 21, bestTime: 'evening' },
      switches: { deniesPermissions: true },
    });
    await app.tap('reminder-toggle');
    await app.waitFor('reminder-denied');
  },
  export: openExport,
  'export-failed': async (app) => {
    await openExport(app);
    await app.page.evaluate(() => {
      URL.createObjectURL = () => {
        throw new Error('Injected failure of URL.createObjectURL.');
      };
    });
    await app.tap('export-txt');
    await app.waitFor('export-failed');
  },
};
