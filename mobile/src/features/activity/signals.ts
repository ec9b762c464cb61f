import { useCallback } from 'react';
import { z } from 'zod';

import { SignalType, Topic, type EngagementSignal } from '@/api/generated';
import { toLocalDate } from '@/lib/localDate';
import { useServices } from '@/services';
import { defineCollection, useRecordStore, type RecordStore } from '@/storage';

const MAX_SIGNAL_COUNT = 300;

/** Ids start with the date, so they sort by age. */
const signalCollection = defineCollection<EngagementSignal>({
  name: 'signals',
  schema: z.object({
    verseKey: z.string(),
    signalType: z.enum(SignalType),
    date: z.iso.date(),
    topic: z.enum(Topic).nullish(),
  }),
  isSynced: false,
});

/** Returns the newest signals, and deletes the rest: they have decayed to nothing. */
export async function loadEngagementSignals(store: RecordStore): Promise<EngagementSignal[]> {
  const ids = await store.listIds(signalCollection);
  for (const id of ids.slice(0, -MAX_SIGNAL_COUNT)) await store.deleteRecord(signalCollection, id);
  return store.getRecords(signalCollection, ids.slice(-MAX_SIGNAL_COUNT));
}

/** Returns the function that tells the daily selection what the user did with a verse. */
export function useRecordSignal(): (signal: Omit<EngagementSignal, 'date'>) => Promise<void> {
  const store = useRecordStore();
  const { clock } = useServices();

  return useCallback(
    (signal) => {
      const date = toLocalDate(clock.getNow());
      // "more" and "less" share an id, so the later answer replaces the earlier one.
      const kind = signal.signalType === 'less' ? 'more' : signal.signalType;
      return store.putRecord(signalCollection, `${date}_${signal.verseKey}_${kind}`, {
        ...signal,
        date,
      });
    },
    [store, clock],
  );
}
