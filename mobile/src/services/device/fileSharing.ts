import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../fileSharing';
import { openCacheDirectory } from './cacheDirectory';

export const deviceFileSharing: FileSharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  // The file stays: on Android the receiving app reads it after shareAsync has resolved.
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(openCacheDirectory('temporary'), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  clearTemporaryFiles: async () => openCacheDirectory('temporary').delete(),
};
