import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getTranslation } from '@/quran';
import { RecordStore } from '@/storage';

import { commentaryCollection, MAX_SAVED_COUNT, saveCommentary } from './savedCommentary';
import { buildCannedCommentary } from '../../../../dev/api/guide';
import { setSwitches } from '../../../../dev/switches';
import { createMemoryKeyValueStore } from '../../../../dev/testing/memoryStores';
import { renderApp } from '../../../../dev/testing/renderApp';

const COMMENTARY = buildCannedCommentary({ level: 'advanced' });

async function openSavedCommentary(commentary = COMMENTARY): Promise<void> {
  const id = '94:5_advanced_en';
  const saved = { id, commentary, createdAt: '2027-01-14T09:00:00.000Z' };
  const records = { commentaries: { [id]: saved } };
  await renderApp({ url: '/verse/94:5', records, switches: { isOffline: true } });
  await waitFor(() => expect(screen.getByTestId('explain')).toBeEnabled());
  fireEvent.press(screen.getByTestId('explain'));
}

test('commentary opens at the level of the profile', async () => {
  await renderApp({ url: '/commentary/94:5', profile: { knowledgeLevel: 'intermediate' } });

  expect(await screen.findByText('A canned intermediate meaning.')).toBeOnTheScreen();
});

test('reading commentary counts as the activity of the day', async () => {
  const { keyValueStore } = await renderApp({ url: '/commentary/94:5' });

  await screen.findByTestId('commentary-meaning');

  await waitFor(async () =>
    expect(await keyValueStore.getAllKeys()).toContain(
      'manhal/guest/record/activeDates/2027-01-15',
    ),
  );
});

test('a long verse starts collapsed', async () => {
  await renderApp({ url: '/commentary/2:282' });

  await screen.findByTestId('commentary-meaning');

  expect(screen.queryByText(getTranslation('2:282', 'en'))).toBeNull();
});

test('a collapsed verse expands on request', async () => {
  await renderApp({ url: '/commentary/2:282' });

  fireEvent.press(await screen.findByRole('button', { name: 'Show the verse' }));

  expect(screen.getByText(getTranslation('2:282', 'en'))).toBeOnTheScreen();
});

test('offline, Explain is disabled with a banner', async () => {
  await renderApp({ url: '/verse/94:5', switches: { isOffline: true } });

  expect(await screen.findByTestId('commentary-offline')).toBeOnTheScreen();
  expect(screen.getByTestId('explain')).toBeDisabled();
});

test('offline, Explain opens the level that is saved', async () => {
  await openSavedCommentary();

  expect(await screen.findByText('A canned advanced meaning.')).toBeOnTheScreen();
});

test('a commentary on the passage offers the English note', async () => {
  await openSavedCommentary({ ...COMMENTARY, scope: 'passage', englishNote: 'The note.' });

  fireEvent.press(await screen.findByTestId('show-english-note'));

  expect(screen.getByText('The note.')).toBeOnTheScreen();
});

test('a failed report keeps its comment', async () => {
  await renderApp({ url: '/commentary/94:5' });
  fireEvent.press(await screen.findByTestId('report'));
  fireEvent.press(await screen.findByTestId('report-reason-inaccurate'));
  fireEvent.changeText(screen.getByTestId('report-comment'), 'Wrong surah');
  await act(() => setSwitches({ isOffline: true }));

  fireEvent.press(screen.getByTestId('send-report'));

  expect(await screen.findByTestId('report-error')).toBeOnTheScreen();
  expect(screen.getByTestId('report-comment')).toHaveDisplayValue('Wrong surah');
});

test('the oldest saved commentary makes room for a new one', async () => {
  const store = new RecordStore(createMemoryKeyValueStore(), 'guest');

  for (let index = 0; index <= MAX_SAVED_COUNT; index++) {
    await saveCommentary(store, `id${index}`, COMMENTARY, new Date(index * 1000));
  }

  const ids = await store.listIds(commentaryCollection);
  expect(ids).toHaveLength(MAX_SAVED_COUNT);
  expect(ids).not.toContain('id0');
});
