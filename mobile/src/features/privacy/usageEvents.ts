import { getLocales } from 'expo-localization';

import { recordUsageEvents, type UsageEventName } from '@/api/generated';
import type { Tracking } from '@/services/tracking';
import type { RecordStore } from '@/storage';

import { loadTrackingConsent } from './trackingConsent';

const MAX_EVENT_COUNT = 100;

/** Routes with a parameter are absent, so an event never reveals a verse or a conversation. */
export const EVENTS_BY_PATH: Record<string, UsageEventName> = {
  '/': 'todayOpened',
  '/quran': 'quranOpened',
  '/search': 'searchOpened',
  '/chat': 'chatOpened',
  '/library': 'libraryOpened',
  '/settings': 'settingsOpened',
  '/paywall': 'paywallOpened',
};

export async function sendUsageEvents(
  events: UsageEventName[],
  deviceStore: RecordStore,
  tracking: Tracking,
): Promise<void> {
  const hasConsent = await loadTrackingConsent(deviceStore, tracking);
  await recordUsageEvents(
    {
      events: events.slice(0, MAX_EVENT_COUNT),
      // A locale's region can also be a number, such as 419 for Latin America.
      country: getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0],
      advertisingId: hasConsent ? tracking.getAdvertisingId() : undefined,
    },
    { isAnonymous: true },
  );
}
