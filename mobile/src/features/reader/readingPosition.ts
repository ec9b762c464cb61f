import { z } from 'zod';

import { isVerseKey, type VerseKey } from '@/quran';
import { defineCollection, useRecord, useRecordStore } from '@/storage';

const RECORD_ID = 'current';

const readingPositionCollection = defineCollection({
  name: 'readingPosition',
  schema: z.object({ verseKey: z.string().refine(isVerseKey) }),
  isSynced: false,
});

/** Returns the verse that the reader showed last, or undefined before the first reading. */
export function useReadingPosition(): VerseKey | undefined {
  return useRecord(readingPositionCollection, RECORD_ID).data?.verseKey;
}

export function useSaveReadingPosition(): (verseKey: VerseKey) => Promise<void> {
  const store = useRecordStore();
  return (verseKey) => store.putRecord(readingPositionCollection, RECORD_ID, { verseKey });
}
