import type { Services } from '@/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { applyStandIns } from './standIns';
import { getSwitches } from './switches';

const API_PORT = 8000;

function resolveApiUrl(): string {
  // The API runs beside Metro, so a phone reaches it at the host that served the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  return `http://${host}:${API_PORT}`;
}

export function createDevServices(): Services {
  const apiUrl = getSwitches().apiUrl ?? resolveApiUrl();
  // Required on demand: several device modules throw when a browser imports them.
  const services: Services =
    Platform.OS === 'web'
      ? (require('./preview') as typeof import('./preview')).createPreviewServices(apiUrl)
      : (require('@/services/device') as typeof import('@/services/device')).createDeviceServices(
          apiUrl,
        );
  return applyStandIns(services);
}
