import type { LocalNotification } from '@/services/notifications';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';

function readSchedule(app: AppDriver): Promise<LocalNotification[]> {
  return app.page.evaluate(() => JSON.parse(localStorage.getItem('preview/notifications') ?? '[]'));
}

test('changing 07:00 to 08:00 leaves exactly one reminder a day, at 08:00', async ({ app }) => {
  await app.launch({ url: '/settings', profile: { reminderTime: '07:00' } });

  await app.tap('reminder-time');
  await app.find('time-input').fill('08:00');
  await app.tap('confirm-time');

  await expect
    .poll(async () => (await readSchedule(app)).map(({ trigger }) => trigger))
    .toEqual(
      [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ type: 'weekly', weekday, hour: 8, minute: 0 })),
    );
});

test('after a switch to Arabic every reminder is Arabic', async ({ app }) => {
  await app.launch({ profile: { reminderTime: '07:00' } });
  await expect.poll(() => readSchedule(app)).toHaveLength(7);

  await app.updateProfile({ uiLanguage: 'ar' });

  await expect
    .poll(async () => (await readSchedule(app)).map(({ title }) => title))
    .toEqual(Array(7).fill('آيتك اليوم'));
});

for (const url of ['/library', '/settings/about']) {
  test(`a tap on a reminder leads from ${url} to Today`, async ({ app, page }) => {
    await app.launch({ url, profile: { reminderTime: '07:00' } });
    await expect.poll(() => readSchedule(app)).toHaveLength(7);

    await page.evaluate(() => window.dispatchEvent(new Event('preview-notification-tap')));

    await app.waitFor('today-screen');
  });
}
