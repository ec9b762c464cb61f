import { ApiError } from '@/api/errors';
import { verifyPurchase } from '@/api/generated';

import { computeYearlySaving } from './plans';
import { purchasePlan, recordTransactions, restorePurchases } from './purchases';

jest.mock('@/api/generated', () => ({
  refreshSession: async () => ({ userId: 'user' }),
  verifyPurchase: jest.fn(),
}));

const TRANSACTION = { id: 'transaction', receipt: 'receipt' };

function createBilling(overrides = {}) {
  return {
    store: 'apple',
    entitlement: async () => [],
    purchase: jest.fn(async () => ({ status: 'purchased', transaction: TRANSACTION })),
    finishTransaction: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => verifyPurchase.mockReset().mockResolvedValue({ isSubscriber: true }));

test('a recorded purchase is finished', async () => {
  const billing = createBilling();

  expect(await purchasePlan(billing, 'plan')).toBe('subscribed');
  expect(billing.finishTransaction).toHaveBeenCalledWith('transaction');
});

test('a purchase stays unfinished while the server is unreachable', async () => {
  const billing = createBilling();
  verifyPurchase.mockRejectedValue(new ApiError('unreachable', 'No response.'));

  expect(await purchasePlan(billing, 'plan')).toBe('unconfirmed');
  expect(billing.finishTransaction).not.toHaveBeenCalled();
});

test('a refused receipt is reported', async () => {
  verifyPurchase.mockRejectedValue(new ApiError('invalid_receipt', 'Forged.'));

  await expect(purchasePlan(createBilling(), 'plan')).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

test('a store account that already subscribes is not charged again', async () => {
  const billing = createBilling({ entitlement: async () => [TRANSACTION] });

  expect(await purchasePlan(billing, 'plan')).toBe('subscribed');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('one refused transaction does not block another', async () => {
  const billing = createBilling();
  verifyPurchase.mockRejectedValueOnce(new ApiError('invalid_receipt', 'Forged.'));

  await recordTransactions(billing, [{ id: 'refused', receipt: 'forged' }, TRANSACTION]);

  expect(billing.finishTransaction.mock.calls).toEqual([['transaction']]);
});

test('restoring an ended subscription grants nothing', async () => {
  verifyPurchase.mockResolvedValue({ isSubscriber: false });

  expect(await restorePurchases(createBilling({ restore: async () => [TRANSACTION] }))).toBe(
    'nothingToRestore',
  );
});

test.each([
  [29.99, 49],
  [59.88, null],
])('a yearly price of %d against 4.99 a month saves %p percent', (yearlyPrice, expected) => {
  const plans = [
    { period: 'month', price: 4.99 },
    { period: 'year', price: yearlyPrice },
  ];

  expect(computeYearlySaving(plans)).toBe(expected);
});
