import type { Services } from '@/services';

import { applyApiSwitches } from './apiSwitches';
import { appleSignInStandIn } from './appleSignIn';
import { createFakeBilling } from './billing';
import { applyClockOffset, applyOfflineSwitch, applyStorageSwitch } from './deviceSwitches';
import { applyAudioStorageSwitch, applyPhotoPermissionSwitch } from './mediaSwitches';
import { applyNotificationPermissionSwitch } from './notificationSwitches';
import { applySocketSwitch } from './sockets';

/** Adds the stand-ins and the dev menu's switches, on a phone, in the preview and in tests. */
export function applyStandIns(services: Services): Services {
  return {
    ...services,
    appleSignIn: appleSignInStandIn,
    audioStore: applyAudioStorageSwitch(services.audioStore),
    billing: createFakeBilling(),
    clock: applyClockOffset(services.clock),
    http: applyApiSwitches(services.http),
    keyValueStore: applyStorageSwitch(services.keyValueStore),
    network: applyOfflineSwitch(services.network),
    notifications: applyNotificationPermissionSwitch(services.notifications),
    photoLibrary: applyPhotoPermissionSwitch(services.photoLibrary),
    sockets: applySocketSwitch(services.sockets),
  };
}
