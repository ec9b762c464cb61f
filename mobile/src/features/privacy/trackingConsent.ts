import { z } from 'zod';

import type { Tracking } from '@/services/tracking';
import { defineCollection, type RecordStore } from '@/storage';

const CONSENT_ID = 'current';

/** Kept in the device's partition, because the system permission belongs to the device too. */
const consentCollection = defineCollection({
  name: 'trackingConsent',
  schema: z.object({ trackingConsent: z.boolean() }),
  isSynced: false,
});

/** True only while both the user's choice and the system permission allow tracking. */
export async function loadTrackingConsent(
  deviceStore: RecordStore,
  tracking: Tracking,
): Promise<boolean> {
  const record = await deviceStore.getRecord(consentCollection, CONSENT_ID);
  return record?.trackingConsent === true && (await tracking.hasPermission());
}

/** Returns the saved consent, which is false when the system refuses. */
export async function saveTrackingConsent(
  deviceStore: RecordStore,
  tracking: Tracking,
  isRequested: boolean,
): Promise<boolean> {
  const trackingConsent = isRequested && (await tracking.requestPermission());
  await deviceStore.putRecord(consentCollection, CONSENT_ID, { trackingConsent });
  return trackingConsent;
}
