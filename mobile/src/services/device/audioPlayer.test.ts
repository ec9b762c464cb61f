import { createVideoPlayer } from 'expo-video';

import { createDeviceAudioPlayer } from './audioPlayer';
import { audioOutput } from '../../../modules/audio-output';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('../../../modules/audio-output', () => ({ audioOutput: { addListener: jest.fn() } }));

const SOURCE = { uri: 'file:///2-255.mp3', title: 'Al-Baqarah 2:255', artist: 'Reciter' };

async function loadPlayer() {
  const nativeListeners = {};
  const nativePlayer = {
    duration: 60,
    addListener: (eventName, listener) => (nativeListeners[eventName] = listener),
    replaceAsync: jest.fn(async () => undefined),
    pause: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(nativePlayer);
  const player = createDeviceAudioPlayer();
  const events = [];
  player.subscribe((event) => events.push(event));
  await player.load(SOURCE);
  return { player, nativePlayer, nativeListeners, events };
}

test('a loaded player is set up for the background and the lock screen', async () => {
  const { nativePlayer } = await loadPlayer();

  expect(nativePlayer).toMatchObject({
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    preservesPitch: true,
    timeUpdateEventInterval: 0.25,
  });
});

test('native events are reported', async () => {
  const { nativeListeners, events } = await loadPlayer();

  nativeListeners.statusChange({ status: 'readyToPlay' });
  nativeListeners.timeUpdate({ currentTime: 10 });
  nativeListeners.playingChange({ isPlaying: false });
  nativeListeners.playToEnd();
  nativeListeners.statusChange({ status: 'error' });

  expect(events).toEqual([
    { type: 'progress', positionSeconds: 10, durationSeconds: 60 },
    { type: 'playingChange', isPlaying: false },
    { type: 'end' },
    { type: 'error' },
  ]);
});

test('unplugged headphones pause the player', async () => {
  const { nativePlayer } = await loadPlayer();
  const [, reportDisconnect] = audioOutput.addListener.mock.lastCall;

  reportDisconnect();

  expect(nativePlayer.pause).toHaveBeenCalled();
});

test('unloading removes the controls from the lock screen', async () => {
  const { player, nativePlayer } = await loadPlayer();

  await player.unload();

  expect(nativePlayer.showNowPlayingNotification).toBe(false);
});
