import type { Services } from '@/services';
import { deviceClock } from '@/services/device/clock';
import { deviceNetwork } from '@/services/device/network';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { PreviewDirectionRoot } from './PreviewDirectionRoot';
import { PreviewTimePicker } from './PreviewTimePicker';
import { previewSecretStore } from './secretStore';
import { installPreviewStyles } from './styles';

/** The services of the browser preview. */
export function createPreviewServices(apiUrl: string): Services {
  installPreviewStyles();
  return {
    clock: deviceClock,
    DirectionRoot: PreviewDirectionRoot,
    http: { baseUrl: apiUrl, fetch: (url, init) => window.fetch(url, init) },
    keyValueStore: AsyncStorage,
    network: deviceNetwork,
    secretStore: previewSecretStore,
    TimePicker: PreviewTimePicker,
  };
}
