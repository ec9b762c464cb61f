import type { Tracking } from '@/services/tracking';

import { getSwitches } from '../switches';

const STAND_IN_ADVERTISING_ID = '6d92078a-8246-4ba4-ae5b-76104861e7dc';

/** It returns an identifier even without permission, as Android does. */
export const trackingStandIn: Tracking = {
  requestPermission: async () => !getSwitches().deniesPermissions,
  hasPermission: async () => !getSwitches().deniesPermissions,
  getAdvertisingId: () => STAND_IN_ADVERTISING_ID,
};
