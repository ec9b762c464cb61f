import { expect, test } from '../support/test';
import { openPaywallFromToday, setUsage, subscribeFromSettings } from '../support/usage';

for (const uiLanguage of ['en', 'ar'] as const) {
  test.describe(uiLanguage, () => {
    test.beforeEach(({ app }) => openPaywallFromToday(app, { profile: { uiLanguage } }));

    test('buying continues the interrupted daily entry', async ({ app }) => {
      await app.tap('subscribe');

      await app.waitFor('paywall-success');
      await app.waitFor('reflection');
      await expect(app.find('quota-hint')).toContainText(/189|١٨٩/);
    });

    test('closing the paywall still shows a verse', async ({ app }) => {
      await app.tap('close-paywall');

      await expect(app.find('daily-over-quota')).toBeVisible();
      await expect(app.find('daily-verse')).toBeVisible();
    });

    test('cancelling leaves the user on the paywall', async ({ app }) => {
      await app.setSwitches({ billingOutcome: 'cancelled' });

      await app.tap('subscribe');

      await expect(app.find('purchase-result')).toContainText(app.t('billing.outcomes.cancelled'));
      await expect(app.find('subscribe')).toBeEnabled();
    });

    test('a refusal leaves the user on the paywall with a message', async ({ app }) => {
      await app.setSwitches({ billingOutcome: 'failure' });

      await app.tap('subscribe');

      await expect(app.find('purchase-result')).toContainText(app.t('billing.storeRefused'));
    });

    test('a new phone restores the subscription', async ({ app, page }) => {
      await app.tap('subscribe');
      await app.waitFor('paywall-success');
      const storeRecord = await page.evaluate(() => localStorage.getItem('dev/store') ?? '');
      await openPaywallFromToday(app);
      await page.evaluate((record) => localStorage.setItem('dev/store', record), storeRecord);

      await app.tap('restore');

      await app.waitFor('paywall-success');
      await expect(app.find('reflection')).toBeVisible();
    });
  });
}

test('a pending purchase unlocks when it is approved', async ({ app }) => {
  await openPaywallFromToday(app, { switches: { billingOutcome: 'pending' } });
  await app.tap('subscribe');
  await expect(app.find('purchase-result')).toContainText(app.t('billing.outcomes.pending'));

  await app.setSwitches({ billingOutcome: 'success' });

  await expect(app.find('reflection')).toBeVisible();
});

test('a payment that the server missed is recorded at the next launch', async ({ app, page }) => {
  await app.launch({ url: '/paywall' });
  await page.route('**/purchase/verify', (route) => route.abort());
  await app.tap('subscribe');
  await expect(app.find('purchase-result')).toContainText(app.t('billing.outcomes.unconfirmed'));
  await page.goto('about:blank');
  await page.unroute('**/purchase/verify');
  // The launch's first entitlement request is still in flight when the payment is recorded.
  await page.route('**/entitlement', () => {}, { times: 1 });

  await app.relaunch('/settings');

  await expect(app.find('subscription-status')).toContainText('Renews on');
});

test('a subscriber at the limit sees a notice and no plans', async ({ app }) => {
  await subscribeFromSettings(app);
  await app.relaunch();
  await app.waitFor('reflection');
  await setUsage(app, 200);

  await app.setSwitches({ clockOffsetDays: 1 });

  await expect(app.find('paywall-limit')).toContainText('200');
  await expect(app.find('subscribe')).toBeHidden();
});

test('rate limiting does not open the paywall', async ({ app, page }) => {
  await page.route('**/daily', (route) =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited', message: 'Too many requests.' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );

  await app.launch();

  await expect(app.find('daily-failed')).toContainText(app.t('errors.rate_limited'));
});

test('the Arabic paywall links fit in one row', async ({ app }) => {
  await app.launch({ url: '/paywall', profile: { uiLanguage: 'ar' } });
  await app.waitFor('subscribe');

  const restoreBox = await app.find('restore').boundingBox();
  const privacyBox = await app.find('open-privacy').boundingBox();

  expect(privacyBox?.y).toBe(restoreBox?.y);
});
