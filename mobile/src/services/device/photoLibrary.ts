import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photoLibrary';

const IS_WRITE_ONLY = true;

export const devicePhotoLibrary: PhotoLibrary = {
  // The empty list requests none of Android's photo, video and audio read permissions.
  requestWritePermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,

  async saveImage(uri) {
    await Asset.create(uri);
  },
};
