import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { activeDateCollection } from '@/features/activity';
import { RecordStore } from '@/storage';

import { renderApp } from '../../../../dev/testing/renderApp';

async function playVerse(options = {}) {
  const services = await renderApp({ url: '/verse/94:5', ...options });
  fireEvent.press(await screen.findByTestId('play-94:5'));
  await screen.findByTestId('player-bar');
  return services;
}

const listActiveDates = ({ keyValueStore }) =>
  new RecordStore(keyValueStore, 'guest').listIds(activeDateCollection);

test('after an interruption the button offers Listen again', async () => {
  const { audioPlayer } = await playVerse();
  await screen.findByText('Test audio');

  act(() => audioPlayer.pause());

  expect(screen.getByTestId('play-94:5')).toHaveAccessibleName('Listen');
});

test('30 seconds across two verses make the day count', async () => {
  const services = await playVerse();
  await screen.findByText('Test audio');
  await act(async () => services.audioPlayer.advanceTime(20));
  const datesAfterOneVerse = await listActiveDates(services);

  fireEvent.press(screen.getByTestId('next-verse'));
  fireEvent.press(await screen.findByTestId('play-94:6'));
  await screen.findByText('Test audio');
  await act(async () => services.audioPlayer.advanceTime(10));

  expect(datesAfterOneVerse).toEqual([]);
  await waitFor(async () => expect(await listActiveDates(services)).toEqual(['2027-01-15']));
});

test('offline, a verse that is not cached says why it does not play', async () => {
  await playVerse({ switches: { isOffline: true } });

  expect(await screen.findByText('Not downloaded yet. Connect to listen.')).toBeOnTheScreen();
});

test('the chosen speed reaches the player', async () => {
  const { audioPlayer } = await playVerse();

  fireEvent.press(screen.getByTestId('open-player'));
  fireEvent.press(await screen.findByRole('radio', { name: '1.5×' }));

  await waitFor(() => expect(audioPlayer.speed).toBe(1.5));
});

test('the daily verses are prefetched for a user who prefers listening', async () => {
  const { audioStore } = await renderApp({ profile: { readingMode: 'listen' } });

  await waitFor(async () => expect((await audioStore.listFiles()).length).toBeGreaterThan(1));
});

test('nothing is prefetched for a user who prefers reading', async () => {
  const { audioStore } = await renderApp({ profile: { readingMode: 'read' } });

  await screen.findByTestId('reflection');

  expect(await audioStore.listFiles()).toEqual([]);
});
