import { hasErrorCode } from '@/api/errors';
import { refreshSession, verifyPurchase } from '@/api/generated';
import type { Billing, Transaction } from '@/services/billing';

export type PurchaseOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  /** Paid, but not yet recorded by the server. It stays unfinished and is sent again. */
  | 'unconfirmed';

/**
 * Sends each transaction to the server and finishes it only once it is recorded, so that a crash or
 * an outage in between loses no payment. Resolves to whether the user is now a subscriber.
 */
export async function recordTransactions(
  billing: Billing,
  transactions: Transaction[],
): Promise<boolean> {
  const results = await Promise.allSettled(
    transactions.map(async ({ id, receipt }) => {
      const { isSubscriber } = await verifyPurchase({ store: billing.store, receipt });
      await billing.finishTransaction(id);
      return isSubscriber;
    }),
  );
  if (results.some((result) => result.status === 'fulfilled' && result.value)) return true;
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return false;
}

export async function purchasePlan(billing: Billing, planId: string): Promise<PurchaseOutcome> {
  // Also proves that the server is reachable before the user pays.
  const { userId } = await refreshSession();
  // A store account that already subscribes must not be charged for a second plan.
  if (await recordTransactions(billing, await billing.entitlement())) return 'subscribed';

  const result = await billing.purchase(planId, userId);
  if (result.status !== 'purchased') return result.status;
  try {
    return (await recordTransactions(billing, [result.transaction])) ? 'subscribed' : 'unconfirmed';
  } catch (error) {
    if (hasErrorCode(error, 'invalid_receipt')) throw error;
    return 'unconfirmed';
  }
}

export async function restorePurchases(billing: Billing): Promise<PurchaseOutcome> {
  const transactions = await billing.restore();
  if (transactions === null) return 'cancelled';
  return (await recordTransactions(billing, transactions)) ? 'subscribed' : 'nothingToRestore';
}
