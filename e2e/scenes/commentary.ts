import type { Switches } from '../../dev/switches';
import type { AppDriver } from '../support/AppDriver';
import { openVerseOverQuota } from '../support/guide';
import type { Scenes } from '../support/scenes';

async function revealPart(
  app: AppDriver,
  path: string,
  testId: string,
  switches?: Partial<Switches>,
): Promise<void> {
  await app.launch({ url: `/commentary/${path}`, switches });
  await app.find(testId).first().scrollIntoViewIfNeeded();
}

export const scenes: Scenes = {
  beginner: (app) => revealPart(app, '94:5', 'commentary-meaning'),
  passage: (app) => revealPart(app, '107:4?level=intermediate', 'commentary-meaning'),
  advanced: (app) => revealPart(app, '2:153?level=advanced', 'quotations-tafsir'),
  sources: (app) => revealPart(app, '2:153?level=advanced', 'commentary-sources'),
  long: (app) => revealPart(app, '2:282', 'commentary-meaning'),
  'long-expanded': async (app) => {
    await revealPart(app, '2:255', 'commentary-meaning');
    await app.tap('toggle-verse');
  },
  loading: (app) => revealPart(app, '94:5', 'commentary-loading', { apiFault: 'timeout' }),
  error: (app) => revealPart(app, '94:5', 'error-state', { apiFault: 'generationFailure' }),
  offline: (app) => revealPart(app, '94:5', 'commentary-offline', { isOffline: true }),
  'over-quota': async (app) => {
    await openVerseOverQuota(app, '/verse/35:13');
    await app.tap('explain');
    await app.waitFor('paywall-offer');
    await app.page.goBack();
    await app.waitFor('commentary-over-quota');
  },
};
