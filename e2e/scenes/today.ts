import type { AppDriver, LaunchOptions } from '../support/AppDriver';
import { buildActiveDates } from '../support/entries';
import type { Scenes } from '../support/scenes';

async function openToday(
  app: AppDriver,
  expectedTestId: string,
  options: LaunchOptions = {},
): Promise<void> {
  await app.launch({
    records: { activeDates: buildActiveDates([-4, -3, -2, -1]) },
    ...options,
    profile: { name: 'Amina', dailyMinutes: 20, verseLength: 'short', ...options.profile },
  });
  await app.waitFor(expectedTestId);
}

async function openPastDays(app: AppDriver): Promise<void> {
  await openToday(app, 'reflection', { switches: { clockOffsetDays: -1 } });
  await app.setSwitches({ clockOffsetDays: 0 });
  await app.tap('open-past-days');
  await app.waitFor('past-day');
}

export const scenes: Scenes = {
  ready: (app) => openToday(app, 'reflection'),
  dua: async (app) => {
    await openToday(app, 'dua');
    await app.find('dua').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  },
  week: async (app) => {
    await openToday(app, 'reflection');
    await app.find('open-past-days').scrollIntoViewIfNeeded();
  },
  'long-verse': (app) =>
    openToday(app, 'reflection', {
      profile: {
        name: 'Abdurrahman Muhammad',
        verseLength: 'long',
        arabicReading: 'none',
        arabicTextSize: 'extraLarge',
      },
    }),
  loading: (app) => openToday(app, 'daily-skeleton', { switches: { apiFault: 'timeout' } }),
  failed: (app) => openToday(app, 'daily-failed', { switches: { apiFault: 'generationFailure' } }),
  offline: (app) => openToday(app, 'daily-offline', { switches: { isOffline: true } }),
  crisis: async (app) => {
    await openToday(app, 'reflection', {
      records: { worries: { current: { worries: 'I want to end my life', sharesWorries: false } } },
    });
    await app.waitFor('crisis-notice');
  },
  reason: async (app) => {
    await openToday(app, 'reflection');
    await app.tap('open-reason');
    await app.waitFor('reason-sheet');
  },
  celebration: async (app) => {
    await openToday(app, 'reflection');
    await app.tap('complete-day');
    await app.waitFor('close-celebration');
  },
  complete: async (app) => {
    await openToday(app, 'reflection', { profile: { name: '', dailyMinutes: 5 } });
    await app.tap('complete-day');
    await app.tap('close-celebration');
    await app.find('open-past-days').scrollIntoViewIfNeeded();
  },
  'save-failed': async (app) => {
    await openToday(app, 'reflection');
    await app.setSwitches({ isStorageFull: true });
    await app.tap('complete-day');
    await app.waitFor('toast');
    await app.setSwitches({ isStorageFull: false });
  },
  'past-days': openPastDays,
  'past-days-empty': (app) => openToday(app, 'no-past-days', { url: '/days' }),
  'past-day': async (app) => {
    await openPastDays(app);
    await app.tap('past-day');
    await app.waitFor('past-day-screen');
  },
};
