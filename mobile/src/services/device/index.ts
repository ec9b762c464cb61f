import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../types';
import { deviceClock } from './clock';
import { DeviceDirectionRoot } from './DeviceDirectionRoot';
import { DeviceTimePicker } from './DeviceTimePicker';
import { createDeviceHttp } from './http';
import { deviceNetwork } from './network';
import { deviceSecretStore } from './secretStore';

export function createDeviceServices(apiUrl: string): Services {
  return {
    clock: deviceClock,
    DirectionRoot: DeviceDirectionRoot,
    http: createDeviceHttp(apiUrl),
    keyValueStore: AsyncStorage,
    network: deviceNetwork,
    secretStore: deviceSecretStore,
    TimePicker: DeviceTimePicker,
  };
}
