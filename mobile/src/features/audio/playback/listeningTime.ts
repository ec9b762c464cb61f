import { z } from 'zod';

import type { LocalDate } from '@/lib/localDate';
import { defineCollection, type RecordStore } from '@/storage';

const ACTIVITY_THRESHOLD_SECONDS = 30;
const WRITE_STEP_SECONDS = 1;
const RECORD_ID = 'current';

/** Stored, so that the day's total survives a restart. */
const listeningTimeCollection = defineCollection({
  name: 'listeningTime',
  schema: z.object({ date: z.iso.date(), seconds: z.number() }),
  isSynced: false,
});

/** Returns the function that adds up a day's listening and calls `recordActivity` at 30 seconds. */
export function createListeningCounter(
  store: RecordStore,
  recordActivity: () => Promise<void>,
): (seconds: number, date: LocalDate) => Promise<void> {
  let unwrittenSeconds = 0;
  let recordedDate: LocalDate | undefined;

  return async (seconds, date) => {
    if (date === recordedDate) return;
    unwrittenSeconds += seconds;
    if (unwrittenSeconds < WRITE_STEP_SECONDS) return;

    let totalSeconds = unwrittenSeconds;
    unwrittenSeconds = 0;
    await store.updateRecord(listeningTimeCollection, RECORD_ID, (current) => {
      totalSeconds += current?.date === date ? current.seconds : 0;
      return { date, seconds: totalSeconds };
    });
    if (totalSeconds < ACTIVITY_THRESHOLD_SECONDS) return;
    await recordActivity();
    recordedDate = date;
  };
}
