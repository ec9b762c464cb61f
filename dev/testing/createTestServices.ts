import type { Services } from '@/services';
import { DeviceDirectionRoot } from '@/services/device/DeviceDirectionRoot';

import { fetchFromStandIn } from '../api';
import { applyStandIns } from '../standIns';
import { createMediaServices } from './mediaServices';
import { createMemoryKeyValueStore, createMemorySecretStore } from './memoryStores';
import { createMemoryNotifications } from './notifications';
import { buildStorageEntries, type Seed } from './seed';
import { appleSignInStandIn } from '../standIns/appleSignIn';
import { silentSockets } from '../standIns/sockets';
import { trackingStandIn } from '../standIns/tracking';

const API_URL = 'https://api.test';

/** In-memory services on the API stand-in. The clock is Jest's. */
export function createTestServices(seed: Seed = {}): Services {
  return applyStandIns({
    ...createMediaServices(),
    appleSignIn: appleSignInStandIn,
    billing: null,
    clock: { getNow: () => new Date(), getTimeZone: () => 'UTC' },
    DirectionRoot: DeviceDirectionRoot,
    http: {
      baseUrl: API_URL,
      fetch: (url, init) => fetchFromStandIn(url.slice(API_URL.length), init),
    },
    keyValueStore: createMemoryKeyValueStore(buildStorageEntries(seed)),
    network: { subscribe: () => () => undefined },
    notifications: createMemoryNotifications(),
    secretStore: createMemorySecretStore(),
    sockets: silentSockets,
    TimePicker: () => null,
    tracking: trackingStandIn,
  });
}
