import type { Entitlement } from '@/api/generated';

import type { AppDriver, LaunchOptions } from './AppDriver';
import { API_URL } from './environment';

/** Sets the number of AI calls that the signed-in user has spent today. */
export async function setUsage(app: AppDriver, aiCalls: number): Promise<void> {
  const tokenHandle = await app.page.waitForFunction(() =>
    localStorage.getItem('dev/secret/manhal.accessToken'),
  );
  const response = await app.page.request.post(`${API_URL}/dev/usage`, {
    headers: { Authorization: `Bearer ${await tokenHandle.jsonValue()}` },
    data: { aiCalls },
  });
  if (!response.ok()) throw new Error(`POST /dev/usage answered ${response.status()}.`);
}

/** Spends the allowance, then moves to a new day, whose entry is over quota. */
export async function openPaywallFromToday(
  app: AppDriver,
  options: LaunchOptions = {},
): Promise<void> {
  await app.launch(options);
  await app.waitFor('reflection');
  await setUsage(app, 10);
  await app.setSwitches({ clockOffsetDays: 1 });
  await app.waitFor('paywall-offer');
}

export async function subscribeFromSettings(app: AppDriver): Promise<void> {
  await app.launch({ url: '/settings' });
  await app.tap('open-paywall');
  await app.tap('subscribe');
  await app.waitFor('paywall-success');
}

/** Intercepts the entitlement, because the development store has only active subscriptions. */
export async function mockInactiveSubscription(
  app: AppDriver,
  state: 'onHold' | 'paused',
): Promise<void> {
  const entitlement: Entitlement = {
    state,
    isSubscriber: false,
    productId: 'manhal.plus.yearly',
    store: 'apple',
    expiresAt: new Date().toISOString(),
    willRenew: true,
  };
  await app.page.route('**/entitlement', (route) => route.fulfill({ json: entitlement }));
}
