import { File } from 'expo-file-system';

import type { AudioStore } from '../audioStore';
import { openCacheDirectory } from './cacheDirectory';

const getAudioFile = (name: string): File => new File(openCacheDirectory('audio'), name);

export const deviceAudioStore: AudioStore = {
  async findFileUri(name) {
    const file = getAudioFile(name);
    return file.exists ? file.uri : null;
  },

  async writeFile(name, bytes) {
    // Each call is synchronous, so one partial file serves all and a crash leaves at most one.
    const partialFile = new File(openCacheDirectory('temporary'), 'audio.partial');
    const file = getAudioFile(name);
    partialFile.write(bytes);
    partialFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  listFiles: async () =>
    openCacheDirectory('audio')
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({
        name,
        byteCount: size,
        writtenAtMs: lastModified ?? 0,
      })),

  async deleteFile(name) {
    const file = getAudioFile(name);
    if (file.exists) file.delete();
  },

  clearFiles: async () => openCacheDirectory('audio').delete(),
};
