import type { Billing, Plan, Transaction } from '@/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSwitches, subscribeToSwitches, waitForSwitchChange } from '../switches';

// Outside the app's own keys, as a real store's records outlive the app's data.
const STORAGE_KEY = 'dev/store';

const PLANS: Plan[] = [
  { id: 'manhal.plus.monthly', period: 'month', localizedPrice: '$4.99', price: 4.99 },
  { id: 'manhal.plus.yearly', period: 'year', localizedPrice: '$29.99', price: 29.99 },
];

interface FakePurchase extends Transaction {
  state: 'pending' | 'paid' | 'finished';
}

/** A pending purchase is approved when the billing switch returns to `success`. */
async function listPaidPurchases(): Promise<FakePurchase[]> {
  const purchase: FakePurchase | null = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
  );
  const isAwaitingApproval =
    purchase?.state === 'pending' && getSwitches().billingOutcome !== 'success';
  return purchase && !isAwaitingApproval ? [purchase] : [];
}

function savePurchase(purchase: FakePurchase): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase));
}

function throwOnFailure(): void {
  if (getSwitches().billingOutcome === 'failure')
    throw new Error('The fake store refused the request.');
}

const fakeBilling: Billing = {
  store: 'apple',
  async getPlans() {
    if (getSwitches().isOffline) throw new Error('The fake store is unreachable.');
    if (getSwitches().billingOutcome === 'plansLoading') await waitForSwitchChange();
    return getSwitches().billingOutcome === 'noPlans' ? [] : PLANS;
  },
  async purchase(planId, userId) {
    throwOnFailure();
    const { billingOutcome } = getSwitches();
    if (billingOutcome === 'cancelled') return { status: 'cancelled' };
    const id = `${userId}-${Date.now()}`;
    const transaction = { id, receipt: `dev:${planId}:${id}` };
    await savePurchase({
      ...transaction,
      state: billingOutcome === 'pending' ? 'pending' : 'paid',
    });
    return billingOutcome === 'pending'
      ? { status: 'pending' }
      : { status: 'purchased', transaction };
  },
  async restore() {
    throwOnFailure();
    return getSwitches().billingOutcome === 'cancelled' ? null : listPaidPurchases();
  },
  entitlement: listPaidPurchases,
  listUnfinishedTransactions: async () =>
    (await listPaidPurchases()).filter(({ state }) => state !== 'finished'),
  async finishTransaction() {
    for (const purchase of await listPaidPurchases())
      await savePurchase({ ...purchase, state: 'finished' });
  },
  subscribe: subscribeToSwitches,
  getManagementUrl: () => 'https://apps.apple.com/account/subscriptions',
};

/** The `unavailable` switch takes effect at the next launch. */
export function createFakeBilling(): Billing | null {
  return getSwitches().billingOutcome === 'unavailable' ? null : fakeBilling;
}
