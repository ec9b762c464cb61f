import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationTriggerInput,
} from 'expo-notifications';

import { SerialQueue } from '@/lib/SerialQueue';

import type { NotificationPermission, Notifications, NotificationTrigger } from '../notifications';

const CHANNEL_ID = 'reminders';

// Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toTriggerInput(trigger: NotificationTrigger): NotificationTriggerInput {
  if (trigger.type === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, date: trigger.date, channelId: CHANNEL_ID };
  }
  return {
    ...trigger,
    type: SchedulableTriggerInputTypes.WEEKLY,
    // expo-notifications numbers Sunday 1.
    weekday: trigger.weekday + 1,
    channelId: CHANNEL_ID,
  };
}

/** Creates or renames the Android channel. Does nothing on iOS. */
async function saveChannel(name: string): Promise<void> {
  const channel = { name, importance: AndroidImportance.DEFAULT, showBadge: false };
  await setNotificationChannelAsync(CHANNEL_ID, channel);
}

/** Sets no foreground handler, so nothing is shown while the app is in use. */
export function createDeviceNotifications(): Notifications {
  // Two interleaved replacements would leave both schedules in place.
  const queue = new SerialQueue();

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows no prompt before a channel exists.
      await saveChannel(channelName);
      const ios = { allowAlert: true, allowSound: true };
      return toPermission(await requestPermissionsAsync({ ios }));
    },

    replaceSchedule: (notifications, channelName) =>
      queue.run(async () => {
        await cancelAllScheduledNotificationsAsync();
        if (notifications.length > 0) await saveChannel(channelName);
        for (const { title, body, trigger } of notifications) {
          const content = { title, body, sound: true };
          await scheduleNotificationAsync({ content, trigger: toTriggerInput(trigger) });
        }
      }),

    cancelAll: () =>
      queue.run(async () => {
        await cancelAllScheduledNotificationsAsync();
        await dismissAllNotificationsAsync();
      }),

    subscribeToTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
