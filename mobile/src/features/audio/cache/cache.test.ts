import { connectApi } from '@/api/client';
import { RecordStore } from '@/storage';

import { MAX_CACHE_BYTE_COUNT, RecitationCache } from './RecitationCache';
import { SurahDownloader } from './SurahDownloader';
import { createMemoryAudioStore } from '../../../../../dev/testing/mediaServices';
import { createMemoryKeyValueStore } from '../../../../../dev/testing/memoryStores';

const AUDIO_HEADERS = { 'Content-Type': 'audio/mpeg', 'X-Audio-Source': 'recitation' };

function respondWithAudio(headers = {}) {
  return new Response(new Uint8Array(10), { headers: { ...AUDIO_HEADERS, ...headers } });
}

function createCache(respond = async (_url) => respondWithAudio()) {
  const fetch = jest.fn(respond);
  const handleUnauthorized = jest.fn();
  connectApi({
    http: { baseUrl: '', fetch },
    clock: { getTimeZone: () => 'UTC' },
    getAccessToken: async () => 'token',
    handleUnauthorized,
  });
  const audioStore = createMemoryAudioStore();
  const recordStore = new RecordStore(createMemoryKeyValueStore(), 'guest');
  const cache = new RecitationCache(audioStore, recordStore);
  const downloader = new SurahDownloader(cache, recordStore);
  const listNames = async () => (await audioStore.listFiles()).map(({ name }) => name).sort();
  return { cache, downloader, audioStore, fetch, handleUnauthorized, listNames };
}

test('a verse is downloaded once, also for simultaneous requests', async () => {
  const { cache, fetch } = createCache();

  await Promise.all([cache.getFile('2:255'), cache.getFile('2:255')]);
  await cache.getFile('2:255');

  expect(fetch.mock.calls.map(([url]) => url)).toEqual(['/audio/2/255.mp3']);
});

test('cached test audio keeps its label', async () => {
  const { cache } = createCache(async () => respondWithAudio({ 'X-Audio-Source': 'test' }));

  await cache.getFile('2:255');

  expect(await cache.findFile('2:255')).toMatchObject({ isTestAudio: true });
});

test.each([
  ['a sign-in page', () => respondWithAudio({ 'Content-Type': 'text/html' }), 'unreachable'],
  ['a truncated file', () => respondWithAudio({ 'Content-Length': '11' }), 'unreachable'],
  ['a proxy error', () => new Response('<html>', { status: 502 }), 'service_unavailable'],
  ['a lost connection', () => Promise.reject(new TypeError()), 'unreachable'],
])('%s is reported and not cached', async (_description, respond, code) => {
  const { cache, listNames } = createCache(async () => respond());

  await expect(cache.getFile('2:255')).rejects.toMatchObject({ code });

  expect(await listNames()).toEqual([]);
});

test('a 401 ends the session', async () => {
  const { cache, handleUnauthorized } = createCache(async () => new Response('', { status: 401 }));

  await cache.prefetchFiles(['2:255']);

  expect(handleUnauthorized).toHaveBeenCalled();
});

test('a download in flight writes nothing after the downloads were cancelled', async () => {
  const { cache, downloader, listNames } = createCache(async () => {
    downloader.cancelDownloads();
    return respondWithAudio();
  });

  await cache.prefetchFiles(['2:255']);

  expect(await listNames()).toEqual([]);
});

test('a full cache evicts its oldest file, and no downloaded surah', async () => {
  const { downloader, audioStore, listNames } = createCache();
  const largeFile = { length: MAX_CACHE_BYTE_COUNT * 0.6 };
  for (const [index, name] of ['108-1.mp3', '2-1.mp3', '2-2.mp3'].entries()) {
    jest.spyOn(Date, 'now').mockReturnValueOnce(index);
    await audioStore.writeFile(name, largeFile);
  }

  await downloader.downloadSurah(108);

  expect(await listNames()).toEqual(['1-1.mp3', '108-1.mp3', '108-2.mp3', '108-3.mp3', '2-2.mp3']);
});

test('an interrupted surah download continues with the missing verses', async () => {
  const { downloader, fetch } = createCache(async (url) =>
    url === '/audio/112/4.mp3' ? Promise.reject(new TypeError()) : respondWithAudio(),
  );
  await expect(downloader.downloadSurah(112)).rejects.toThrow();
  await new Promise(setImmediate);
  fetch.mockReset().mockImplementation(async () => respondWithAudio());

  await downloader.downloadSurah(112);

  expect(fetch.mock.calls.map(([url]) => url)).toEqual(['/audio/112/4.mp3']);
});

test('a surah with a purged file is no longer downloaded', async () => {
  const { downloader, audioStore } = createCache();
  await downloader.downloadSurah(112);
  const wasDownloaded = await downloader.isDownloaded(112);

  await audioStore.deleteFile('112-2.mp3');

  expect([wasDownloaded, await downloader.isDownloaded(112)]).toEqual([true, false]);
});

test('removing a surah keeps the basmala that another one needs', async () => {
  const { downloader, listNames } = createCache();
  await downloader.downloadSurah(108);
  await downloader.downloadSurah(112);

  await downloader.removeDownload(112);

  expect(await listNames()).toEqual(['1-1.mp3', '108-1.mp3', '108-2.mp3', '108-3.mp3']);
});
