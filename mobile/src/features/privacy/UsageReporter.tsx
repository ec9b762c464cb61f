import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import type { UsageEventName } from '@/api/generated';
import { useSessionManager } from '@/features/session';
import { useServices } from '@/services';

import { EVENTS_BY_PATH, sendUsageEvents } from './usageEvents';

const FLUSH_INTERVAL_MS = 30_000;

/** Counts the screens that are opened. Events are never stored, and a failed batch is dropped. */
export function UsageReporter(): null {
  const { tracking } = useServices();
  const { deviceStore } = useSessionManager();
  const eventName = EVENTS_BY_PATH[usePathname()];
  const pendingEvents = useRef<UsageEventName[]>(['appOpened']);

  useEffect(() => {
    if (eventName) pendingEvents.current.push(eventName);
  }, [eventName]);

  useEffect(() => {
    function flushEvents(): void {
      const events = pendingEvents.current.splice(0);
      if (events.length > 0) {
        void Promise.allSettled([sendUsageEvents(events, deviceStore, tracking)]);
      }
    }

    const timer = setInterval(flushEvents, FLUSH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') flushEvents();
      if (state === 'active') pendingEvents.current.push('appOpened');
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [deviceStore, tracking]);

  return null;
}
