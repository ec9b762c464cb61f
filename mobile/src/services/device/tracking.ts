import {
  getAdvertisingId,
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import type { Tracking } from '../tracking';

export const deviceTracking: Tracking = {
  requestPermission: async () => (await requestTrackingPermissionsAsync()).granted,
  hasPermission: async () => (await getTrackingPermissionsAsync()).granted,
  getAdvertisingId() {
    try {
      return getAdvertisingId();
    } catch {
      // Android throws on a phone without Google Play services.
      return null;
    }
  },
};
