import { RecordStore } from '@/storage';

import { createListeningCounter } from './listeningTime';
import { createMemoryKeyValueStore } from '../../../../../dev/testing/memoryStores';

const DATE = '2027-01-15';

function createCounter(store = new RecordStore(createMemoryKeyValueStore(), 'guest')) {
  const recordActivity = jest.fn(async () => undefined);
  return { store, recordActivity, countListening: createListeningCounter(store, recordActivity) };
}

test.each([
  [29.75, 0],
  [30, 1],
  [90, 1],
])('%d seconds in a day record %d activities', async (totalSeconds, expectedCount) => {
  const { countListening, recordActivity } = createCounter();

  for (let step = 0; step < totalSeconds * 4; step++) await countListening(0.25, DATE);

  expect(recordActivity).toHaveBeenCalledTimes(expectedCount);
});

test('the total survives a restart', async () => {
  const firstRun = createCounter();
  await firstRun.countListening(20, DATE);
  const secondRun = createCounter(firstRun.store);

  await secondRun.countListening(10, DATE);

  expect(secondRun.recordActivity).toHaveBeenCalled();
});

test('the total starts again on a new day', async () => {
  const { countListening, recordActivity } = createCounter();

  await countListening(20, DATE);
  await countListening(20, '2027-01-16');

  expect(recordActivity).not.toHaveBeenCalled();
});
