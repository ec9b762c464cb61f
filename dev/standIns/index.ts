import type { Services } from '@/services';

import { applyApiSwitches } from './apiSwitches';
import { applyClockOffset, applyOfflineSwitch, applyStorageSwitch } from './deviceSwitches';
import { applyAudioStorageSwitch, applyPhotoPermissionSwitch } from './mediaSwitches';

/** Adds the stand-ins and the dev menu's switches, on a phone, in the preview and in tests. */
export function applyStandIns(services: Services): Services {
  return {
    ...services,
    audioStore: applyAudioStorageSwitch(services.audioStore),
    clock: applyClockOffset(services.clock),
    http: applyApiSwitches(services.http),
    keyValueStore: applyStorageSwitch(services.keyValueStore),
    network: applyOfflineSwitch(services.network),
    photoLibrary: applyPhotoPermissionSwitch(services.photoLibrary),
  };
}
