import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createDeviceBilling } from './billing';

const MODULE_DIRECTORY = path.join(__dirname, '../../../modules/store-billing');

function readNativeSource(extension) {
  return readdirSync(MODULE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(MODULE_DIRECTORY, name), 'utf8'))
    .join('\n');
}

function createProduct(period) {
  return {
    id: `plan.${period}`,
    title: 'Plus',
    localizedPrice: '4,99 €',
    price: 4.99,
    currencyCode: 'EUR',
    period,
  };
}

test('a binary without the module has no billing', () => {
  expect(createDeviceBilling(null)).toBeNull();
});

test('a plan keeps the price as the store formats it', async () => {
  const billing = createDeviceBilling({ getProducts: async () => [createProduct('P1M')] });

  expect(await billing.getPlans()).toEqual([
    { id: 'plan.P1M', period: 'month', localizedPrice: '4,99 €', price: 4.99 },
  ]);
});

test('a product with another period is not offered', async () => {
  const billing = createDeviceBilling({ getProducts: async () => [createProduct('P1W')] });

  expect(await billing.getPlans()).toEqual([]);
});

test('a purchase carries the user id as its account token', async () => {
  const purchase = jest.fn();

  await createDeviceBilling({ purchase }).purchase('manhal.plus.yearly', 'user-id');

  expect(purchase).toHaveBeenCalledWith('manhal.plus.yearly', 'user-id');
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();

  createDeviceBilling({ addListener: () => ({ remove }) }).subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test.each(['.swift', '.kt'])(
  'the %s module declares every member that the app uses',
  (extension) => {
    const adapterSource = readFileSync(path.join(__dirname, 'billing.ts'), 'utf8');
    const usedNames = [...adapterSource.matchAll(/nativeModule\.(?:addListener\(')?(\w+)/g)].map(
      (match) => match[1],
    );
    const nativeSource = readNativeSource(extension);

    expect(usedNames).toHaveLength(9);
    expect(usedNames.filter((name) => !nativeSource.includes(`"${name}"`))).toEqual([]);
  },
);
