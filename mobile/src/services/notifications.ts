/** `denied` can be changed only in the system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type NotificationTrigger =
  /** Repeats at a local time. `weekday` 0 is Sunday. */
  { type: 'weekly'; weekday: number; hour: number; minute: number } | { type: 'date'; date: Date };

export interface LocalNotification {
  title: string;
  body: string;
  trigger: NotificationTrigger;
}

/** Local notifications. `channelName` is their category in Android's settings. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt when the system still allows it. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Cancels everything that is scheduled, then schedules `notifications`. iOS keeps at most 64. */
  replaceSchedule(notifications: LocalNotification[], channelName: string): Promise<void>;
  /** Removes every scheduled and delivered notification. */
  cancelAll(): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}
