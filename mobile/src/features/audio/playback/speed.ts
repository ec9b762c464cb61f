import { z } from 'zod';

import { defineCollection, useRecord, useRecordStore } from '@/storage';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 2] as const;
export type Speed = (typeof SPEEDS)[number];

const RECORD_ID = 'current';

const playbackSettingsCollection = defineCollection({
  name: 'playbackSettings',
  schema: z.object({ speed: z.literal(SPEEDS) }),
  isSynced: false,
});

export function useSpeed(): Speed {
  return useRecord(playbackSettingsCollection, RECORD_ID).data?.speed ?? 1;
}

export function useSaveSpeed(): (speed: Speed) => Promise<void> {
  const store = useRecordStore();
  return (speed) => store.putRecord(playbackSettingsCollection, RECORD_ID, { speed });
}
