import { buildActiveDates } from '../support/entries';
import { expect, test } from '../support/test';

test('acceptance 3: completing today extends a streak of 4 to 5', async ({ app }) => {
  await app.launch({ records: { activeDates: buildActiveDates([-4, -3, -2, -1]) } });
  await expect(app.find('streak-count')).toHaveText('4');

  await app.tap('complete-day');
  await app.tap('close-celebration');

  await expect(app.find('streak-count')).toHaveText('5');
});

test('a stored entry is shown without a request', async ({ app, page }) => {
  await app.launch();
  const reflection = await app.find('reflection').innerText();
  const dailyRequests: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/daily') && dailyRequests.push(request.url()),
  );

  await app.relaunch();

  await expect(app.find('reflection')).toHaveText(reflection, { useInnerText: true });
  expect(dailyRequests).toEqual([]);
});

test('the planned verse of an offline day stays when the connection returns', async ({ app }) => {
  await app.launch();
  await app.waitFor('reflection');
  const firstReference = await app.find('daily-reference').innerText();
  await app.setSwitches({ isOffline: true, clockOffsetDays: 1 });
  await app.waitFor('daily-offline');
  const plannedReference = await app.find('daily-reference').innerText();

  await app.setSwitches({ isOffline: false });
  await app.waitFor('reflection');

  expect(plannedReference).not.toBe(firstReference);
  await expect(app.find('daily-reference')).toHaveText(plannedReference);
});

test('changing the language keeps the verse and translates the reflection', async ({ app }) => {
  await app.launch();
  await app.waitFor('reflection');
  const arabicText = app.find('daily-verse').getByTestId('arabic-text');
  const verse = await arabicText.innerText();

  await app.updateProfile({ uiLanguage: 'bn' });

  await expect(app.find('reflection')).toHaveText(/(\p{Script=Bengali}+\P{L}+){15}/u);
  await expect(arabicText).toHaveText(verse);
});

test('raising the daily minutes shows the dua without the server', async ({ app }) => {
  await app.launch({ profile: { dailyMinutes: 5 } });
  await app.waitFor('reflection');
  await app.setSwitches({ isOffline: true });

  await app.updateProfile({ dailyMinutes: 20 });

  await expect(app.find('dua')).toContainText('not from the Quran or Sunnah');
});

test.describe('in Amsterdam', () => {
  test.use({ timezoneId: 'Europe/Amsterdam' });

  test('the 23-hour day of daylight saving does not break a streak', async ({ app, page }) => {
    const dates = ['2026-03-26', '2026-03-27', '2026-03-28', '2026-03-29'];
    await page.clock.setSystemTime('2026-03-30T00:30:00+02:00');
    await app.launch({
      records: {
        activeDates: Object.fromEntries(dates.map((date) => [date, { completedAt: null }])),
      },
      switches: { usesApiStandIn: true },
    });

    await app.tap('complete-day');
    await app.tap('close-celebration');

    await expect(app.find('streak-count')).toHaveText('5');
  });
});
