import type { LocalNotification, Notifications } from '@/services/notifications';

export interface MemoryNotifications extends Notifications {
  getSchedule(): LocalNotification[];
  emitTap(): void;
}

export function createMemoryNotifications(): MemoryNotifications {
  const listeners = new Set<() => void>();
  let schedule: LocalNotification[] = [];

  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    replaceSchedule: async (notifications) => void (schedule = notifications),
    cancelAll: async () => void (schedule = []),
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSchedule: () => schedule,
    emitTap: () => listeners.forEach((listener) => listener()),
  };
}
