import type { AudioStore } from '@/services/audioStore';
import type { PhotoLibrary } from '@/services/photoLibrary';

import { getSwitches } from '../switches';

export function applyPhotoPermissionSwitch(library: PhotoLibrary): PhotoLibrary {
  return {
    ...library,
    requestWritePermission: async () =>
      !getSwitches().deniesPermissions && library.requestWritePermission(),
  };
}

export function applyAudioStorageSwitch(store: AudioStore): AudioStore {
  return {
    ...store,
    writeFile: (name, bytes) =>
      getSwitches().isStorageFull
        ? Promise.reject(new Error('write failed: ENOSPC (No space left on device)'))
        : store.writeFile(name, bytes),
  };
}
