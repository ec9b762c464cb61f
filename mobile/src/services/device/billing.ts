import type { StoreBillingModule } from '../../../modules/store-billing';
import type { Billing, Plan } from '../billing';

const PRODUCT_IDS = ['manhal.plus.yearly', 'manhal.plus.monthly'];
const PERIODS: Partial<Record<string, Plan['period']>> = {
  P1M: 'month',
  P1Y: 'year',
  P12M: 'year',
};

/** Returns null in a binary without the native module. */
export function createDeviceBilling(nativeModule: StoreBillingModule | null): Billing | null {
  if (!nativeModule) return null;
  return {
    store: nativeModule.store,
    async getPlans() {
      const products = await nativeModule.getProducts(PRODUCT_IDS);
      // A period that the paywall cannot name is not offered: its terms would be wrong.
      return products.flatMap(({ id, localizedPrice, price, period: duration }) => {
        const period = PERIODS[duration];
        return period ? [{ id, period, localizedPrice, price }] : [];
      });
    },
    purchase: (planId, userId) => nativeModule.purchase(planId, userId),
    restore: () => nativeModule.restorePurchases(),
    entitlement: () => nativeModule.getCurrentTransactions(),
    listUnfinishedTransactions: () => nativeModule.getUnfinishedTransactions(),
    finishTransaction: (transactionId) => nativeModule.finishTransaction(transactionId),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
    getManagementUrl: (planId) => nativeModule.getManageSubscriptionUrl(planId),
  };
}
