import type { Clock } from '@/services/clock';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { Network } from '@/services/network';
import { addDays } from 'date-fns';

import { getSwitches, subscribeToSwitches } from '../switches';

export function applyClockOffset(clock: Clock): Clock {
  return { ...clock, getNow: () => addDays(clock.getNow(), getSwitches().clockOffsetDays) };
}

export function applyOfflineSwitch(network: Network): Network {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const reportState = (): void => listener(isDeviceOnline && !getSwitches().isOffline);
      const unsubscribeFromSwitches = subscribeToSwitches(reportState);
      const unsubscribeFromDevice = network.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        reportState();
      });
      reportState();
      return () => {
        unsubscribeFromSwitches();
        unsubscribeFromDevice();
      };
    },
  };
}

export function applyStorageSwitch(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    multiSet: (entries) =>
      getSwitches().isStorageFull
        ? Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'))
        : store.multiSet(entries),
  };
}
