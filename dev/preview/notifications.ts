import type { Notifications } from '@/services/notifications';

const SCHEDULE_KEY = 'preview/notifications';
const TAP_EVENT = 'preview-notification-tap';

/** Delivers nothing. The schedule is readable in localStorage, and a window event is a tap. */
export const previewNotifications: Notifications = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  async replaceSchedule(notifications) {
    if (notifications.length === 0) localStorage.removeItem(SCHEDULE_KEY);
    else localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
  },
  cancelAll: async () => localStorage.removeItem(SCHEDULE_KEY),
  subscribeToTaps(listener) {
    window.addEventListener(TAP_EVENT, listener);
    return () => window.removeEventListener(TAP_EVENT, listener);
  },
};
