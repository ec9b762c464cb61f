import { PlaybackController } from './PlaybackController';
import { createMemoryAudioPlayer } from '../../../../../dev/testing/mediaServices';

const flushPromises = () => new Promise(setImmediate);
const buildFile = (verseKey, isTestAudio = false) => ({ uri: verseKey, isTestAudio });

function createController(getFile = async (verseKey) => buildFile(verseKey)) {
  const player = createMemoryAudioPlayer();
  const cache = { getFile, prefetchFiles: jest.fn(), deleteFiles: jest.fn() };
  const controller = new PlaybackController(player, cache);
  const listening = { seconds: 0 };
  const setSpeed = (speed) =>
    controller.setOptions({
      speed,
      language: 'en',
      onListen: (seconds) => (listening.seconds += seconds),
    });
  controller.connect();
  setSpeed(1);
  return { controller, player, cache, listening, setSpeed };
}

async function startPlayback(verseKey, mode = 'single', getFile = undefined) {
  const setup = createController(getFile);
  setup.controller.play(verseKey, mode);
  await flushPromises();
  return setup;
}

test('the lock screen names the verse and the reciter', async () => {
  const { player } = await startPlayback('2:255');

  expect(player.source).toMatchObject({
    title: 'Al-Baqarah 2:255',
    artist: 'Mishary Rashid Alafasy',
  });
});

test('test audio does not carry the name of the reciter', async () => {
  const { player } = await startPlayback('2:255', 'single', async (key) => buildFile(key, true));

  expect(player.source.artist).toBe('Test audio');
});

test('an interruption pauses at its position', async () => {
  const { controller, player } = await startPlayback('2:255');
  player.advanceTime(10);

  player.pause();

  expect(controller.getState()).toMatchObject({ status: 'paused', positionSeconds: 10 });
});

test('playback resumes where it was interrupted', async () => {
  const { controller, player } = await startPlayback('2:255');
  player.advanceTime(10);
  player.pause();

  controller.togglePlayback();
  player.advanceTime(1);

  expect(controller.getState()).toMatchObject({ status: 'playing', positionSeconds: 11 });
});

test('paused time is not listening time', async () => {
  const { player, listening } = await startPlayback('2:255');
  player.advanceTime(10);

  player.pause();
  player.advanceTime(60);

  expect(listening.seconds).toBe(10);
});

test('a seek is not listening time', async () => {
  const { player, listening } = await startPlayback('2:255');

  player.emitEvent({ type: 'progress', positionSeconds: 45, durationSeconds: 60 });

  expect(listening.seconds).toBe(0);
});

test('listening time is real time at any speed', async () => {
  const { player, listening, setSpeed } = await startPlayback('2:255');

  setSpeed(2);
  player.advanceTime(10);

  expect([player.speed, listening.seconds]).toEqual([2, 10]);
});

test('changing the speed does not resume a paused verse', async () => {
  const { controller, player, setSpeed } = await startPlayback('2:255');
  controller.togglePlayback();

  setSpeed(2);

  expect(player.isPlaying).toBe(false);
});

test('continuous play loads the next verse at the end', async () => {
  const { player } = await startPlayback('2:255', 'continuous');

  player.emitEvent({ type: 'end' });
  await flushPromises();

  expect(player).toMatchObject({ source: { uri: '2:256' }, isPlaying: true });
});

test('continuous play prefetches the tracks that follow', async () => {
  const { cache } = await startPlayback('2:286', 'continuous');

  expect(cache.prefetchFiles).toHaveBeenCalledWith(['1:1', '3:1']);
});

test('a slow download does not replace a verse that was chosen later', async () => {
  let finishDownload;
  const { controller, player } = await startPlayback('2:282', 'single', async (key) =>
    key === '2:282' ? new Promise((resolve) => (finishDownload = resolve)) : buildFile(key),
  );
  controller.play('94:5', 'single');
  await flushPromises();

  finishDownload(buildFile('2:282'));
  await flushPromises();

  expect(player.source.uri).toBe('94:5');
});

test('pausing during the download keeps the verse from starting', async () => {
  const { controller, player } = createController();

  controller.play('2:255', 'single');
  controller.togglePlayback();
  await flushPromises();

  expect([controller.getState().status, player.isPlaying]).toEqual(['paused', false]);
});

test('a failed verse plays on retry', async () => {
  const getFile = jest.fn(async (key) => buildFile(key)).mockRejectedValueOnce(new Error());
  const { controller } = await startPlayback('2:255', 'single', getFile);
  const firstStatus = controller.getState().status;

  controller.togglePlayback();
  await flushPromises();

  expect([firstStatus, controller.getState().status]).toEqual(['failed', 'playing']);
});

test('a verse that fails to load leaves no earlier file on the lock screen', async () => {
  const { player } = await startPlayback('2:255', 'continuous', async (key) =>
    key === '2:255' ? buildFile(key) : Promise.reject(new Error()),
  );

  player.emitEvent({ type: 'end' });
  await flushPromises();

  expect(player.source).toBeNull();
});

test('a file that the player cannot decode is deleted', async () => {
  const { player, cache } = await startPlayback('2:255');

  player.emitEvent({ type: 'error' });

  expect(cache.deleteFiles).toHaveBeenCalledWith(['2:255']);
});
