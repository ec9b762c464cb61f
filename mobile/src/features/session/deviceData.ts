import type { Services } from '@/services';

/** Removes what the app keeps outside its records. One failure does not stop the others. */
export async function clearDeviceData(services: Services): Promise<void> {
  await Promise.allSettled([
    services.audioStore.clearFiles(),
    services.fileSharing.clearTemporaryFiles(),
    services.notifications.cancelAll(),
  ]);
}
