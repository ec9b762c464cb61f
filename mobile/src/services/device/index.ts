import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceBilling } from './billing';
import type { Services } from '../types';
import { deviceAppleSignIn } from './appleSignIn';
import { createDeviceAudioPlayer } from './audioPlayer';
import { deviceAudioStore } from './audioStore';
import { deviceClock } from './clock';
import { DeviceDirectionRoot } from './DeviceDirectionRoot';
import { DeviceTimePicker } from './DeviceTimePicker';
import { deviceFileSharing } from './fileSharing';
import { createDeviceHttp } from './http';
import { deviceNetwork } from './network';
import { createDeviceNotifications } from './notifications';
import { devicePhotoLibrary } from './photoLibrary';
import { deviceSecretStore } from './secretStore';
import { deviceSockets } from './sockets';
import { deviceTracking } from './tracking';
import { deviceViewCapture } from './viewCapture';
import { storeBilling } from '../../../modules/store-billing';

export function createDeviceServices(apiUrl: string): Services {
  return {
    appleSignIn: deviceAppleSignIn,
    audioPlayer: createDeviceAudioPlayer(),
    audioStore: deviceAudioStore,
    billing: createDeviceBilling(storeBilling),
    clock: deviceClock,
    DirectionRoot: DeviceDirectionRoot,
    fileSharing: deviceFileSharing,
    http: createDeviceHttp(apiUrl),
    keyValueStore: AsyncStorage,
    network: deviceNetwork,
    notifications: createDeviceNotifications(),
    photoLibrary: devicePhotoLibrary,
    secretStore: deviceSecretStore,
    sockets: deviceSockets,
    TimePicker: DeviceTimePicker,
    tracking: deviceTracking,
    viewCapture: deviceViewCapture,
  };
}
