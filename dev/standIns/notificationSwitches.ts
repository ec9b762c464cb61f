import type { Notifications } from '@/services/notifications';

import { getSwitches } from '../switches';

export function applyNotificationPermissionSwitch(notifications: Notifications): Notifications {
  return {
    ...notifications,
    getPermission: async () =>
      getSwitches().deniesPermissions ? 'denied' : notifications.getPermission(),
    requestPermission: async (channelName) =>
      getSwitches().deniesPermissions ? 'denied' : notifications.requestPermission(channelName),
  };
}
