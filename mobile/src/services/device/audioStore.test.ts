import { File } from 'expo-file-system';

import { deviceAudioStore } from './audioStore';

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceAudioStore.clearFiles();
});

test('a written file is listed with its size', async () => {
  await deviceAudioStore.writeFile('2-255.mp3', new Uint8Array(10));

  expect(await deviceAudioStore.listFiles()).toMatchObject([{ name: '2-255.mp3', byteCount: 10 }]);
});

test('a write that fails halfway leaves no playable file', async () => {
  const writeBytes = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    writeBytes.call(this, bytes.slice(0, 5));
    throw new Error('ENOSPC');
  });

  await expect(deviceAudioStore.writeFile('2-255.mp3', new Uint8Array(10))).rejects.toThrow();

  expect(await deviceAudioStore.findFileUri('2-255.mp3')).toBeNull();
});
