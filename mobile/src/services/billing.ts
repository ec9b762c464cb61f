import type { Store } from '@/api/generated';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** The recurring price as the store formats it. */
  localizedPrice: string;
  /** In major currency units. Only for comparing plans. */
  price: number;
}

export interface Transaction {
  id: string;
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; transaction: Transaction } | { status: 'cancelled' | 'pending' };

/** The app store's billing. Every promise rejects when the store fails. */
export interface Billing {
  readonly store: Store;
  getPlans(): Promise<Plan[]>;
  /** `userId` lets the store's notifications find the account. */
  purchase(planId: string, userId: string): Promise<PurchaseResult>;
  /** May prompt for credentials. Resolves to null when the user dismisses the prompt. */
  restore(): Promise<Transaction[] | null>;
  /** Returns the subscriptions that the store account holds now. Only the server grants access. */
  entitlement(): Promise<Transaction[]>;
  /** Returns the paid transactions that the server may not have recorded. */
  listUnfinishedTransactions(): Promise<Transaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports a transaction that did not come from `purchase`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  getManagementUrl(planId: string): string;
}
