import { useCallback } from 'react';
import { z } from 'zod';

import { toLocalDate, type LocalDate } from '@/lib/localDate';
import { useServices } from '@/services';
import { defineCollection, useRecord, useRecordIds, useRecordStore } from '@/storage';

const dayActivitySchema = z.object({
  /** When the day was marked complete; null when another trigger made it count. */
  completedAt: z.iso.datetime().nullable(),
});

type DayActivity = z.infer<typeof dayActivitySchema>;
type ActivityTrigger = 'complete' | 'journal' | 'listen' | 'commentary';

/** The id of each record is its local date. */
export const activeDateCollection = defineCollection({
  name: 'activeDates',
  schema: dayActivitySchema,
  isSynced: true,
});

/** Returns the dates in ascending order, or undefined while they load. */
export function useActiveDates(): LocalDate[] | undefined {
  return useRecordIds(activeDateCollection).data;
}

/** Returns null for a day without activity, or undefined while it loads. */
export function useDayActivity(date: LocalDate): DayActivity | null | undefined {
  return useRecord(activeDateCollection, date).data;
}

/** Returns the one function that makes today count toward the streak and the challenge. */
export function useRecordActivity(): (trigger: ActivityTrigger) => Promise<void> {
  const store = useRecordStore();
  const { clock } = useServices();

  return useCallback(
    (trigger) => {
      const now = clock.getNow();
      return store.updateRecord(activeDateCollection, toLocalDate(now), (current) => ({
        completedAt: current?.completedAt ?? (trigger === 'complete' ? now.toISOString() : null),
      }));
    },
    [store, clock],
  );
}
