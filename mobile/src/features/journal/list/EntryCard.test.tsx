import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryKeyValueStore } from '../../../../../dev/testing/memoryStores';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { buildStorageEntries } from '../../../../../dev/testing/seed';

const ENTRY = {
  id: '2027-01-14_daily',
  date: '2027-01-14',
  promptText: '',
  body: 'A quiet morning',
  updatedAt: '2027-01-14T09:00:00.000Z',
};

test('an entry whose read failed is shown after a retry', async () => {
  const records = { journal: { [ENTRY.id]: ENTRY } };
  const store = createMemoryKeyValueStore(buildStorageEntries({ records }));
  let shouldFailRead = true;
  const multiGet: typeof store.multiGet = (keys) =>
    shouldFailRead && keys.some((key) => key.endsWith(ENTRY.id))
      ? Promise.reject(new Error('Injected failure of multiGet.'))
      : store.multiGet(keys);
  await renderApp({
    url: '/library?segment=journal',
    services: { keyValueStore: { ...store, multiGet } },
  });
  await screen.findByTestId('entry-read-error');

  shouldFailRead = false;
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText(ENTRY.body)).toBeOnTheScreen();
});
