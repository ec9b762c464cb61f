import type { Switches } from '../../dev/switches';
import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';
import {
  mockInactiveSubscription,
  openPaywallFromToday,
  setUsage,
  subscribeFromSettings,
} from '../support/usage';

async function openOffer(
  app: AppDriver,
  switches: Partial<Switches>,
  expectedTestId: string,
): Promise<void> {
  await app.launch({ url: '/paywall', switches });
  await app.waitFor(expectedTestId);
}

async function openSuspended(
  app: AppDriver,
  state: 'onHold' | 'paused',
  switches: Partial<Switches> = {},
): Promise<void> {
  await mockInactiveSubscription(app, state);
  await openOffer(app, switches, 'paywall-suspended');
}

async function attemptPurchase(
  app: AppDriver,
  billingOutcome: Switches['billingOutcome'],
): Promise<void> {
  await openOffer(app, { billingOutcome }, 'subscribe');
  await app.tap('subscribe');
  await app.waitFor('purchase-result');
}

async function reopenAsSubscriber(
  app: AppDriver,
  aiCalls: number,
  expectedTestId: string,
): Promise<void> {
  await subscribeFromSettings(app);
  await setUsage(app, aiCalls);
  await app.relaunch('/paywall');
  await app.waitFor(expectedTestId);
}

export const scenes: Scenes = {
  offer: (app) => openOffer(app, {}, 'subscribe'),
  'over-quota': async (app) => {
    await openPaywallFromToday(app);
    // The offset would also move the renewal time that the paywall shows.
    await app.setSwitches({ clockOffsetDays: 0 });
    await app.relaunch('/paywall');
    await app.waitFor('subscribe');
  },
  'today-over-quota': async (app) => {
    await openPaywallFromToday(app);
    await app.tap('close-paywall');
    await app.find('daily-over-quota').scrollIntoViewIfNeeded();
  },
  offline: (app) => openOffer(app, { isOffline: true }, 'paywall-offline'),
  loading: (app) => openOffer(app, { billingOutcome: 'plansLoading' }, 'plans-loading'),
  'payment-problem': (app) => openSuspended(app, 'onHold'),
  'subscription-paused': (app) => openSuspended(app, 'paused'),
  'managed-elsewhere': (app) => openSuspended(app, 'paused', { billingOutcome: 'unavailable' }),
  'no-plans': (app) => openOffer(app, { billingOutcome: 'noPlans' }, 'no-plans'),
  unavailable: (app) => openOffer(app, { billingOutcome: 'unavailable' }, 'purchases-unavailable'),
  pending: (app) => attemptPurchase(app, 'pending'),
  refused: (app) => attemptPurchase(app, 'failure'),
  success: subscribeFromSettings,
  subscribed: (app) => reopenAsSubscriber(app, 42, 'subscription-status'),
  limit: (app) => reopenAsSubscriber(app, 200, 'paywall-limit'),
};
