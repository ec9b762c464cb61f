import type { PhotoLibrary } from '@/services/photoLibrary';

import { downloadFile } from './downloadFile';

/** A browser download stands for the photo library. */
export const previewPhotoLibrary: PhotoLibrary = {
  requestWritePermission: async () => true,
  saveImage: async (uri) => downloadFile(uri, 'photo'),
};
