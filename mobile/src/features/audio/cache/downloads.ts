import { z } from 'zod';

import { BASMALA_VERSE_KEY, getSurah, hasBasmalaHeading, type VerseKey } from '@/quran';
import { defineCollection, type RecordStore } from '@/storage';

/** The surahs that the user chose to download, by surah number. Their files are never evicted. */
export const downloadCollection = defineCollection({
  name: 'audioDownloads',
  schema: z.object({ surahNumber: z.int().min(1).max(114) }),
  isSynced: false,
});

/** Returns every verse that continuous play of the surah needs, its basmala included. */
export function listRecitedVerseKeys(surahNumber: number): VerseKey[] {
  const verseKeys = Array.from(
    { length: getSurah(surahNumber).verseCount },
    (_, index) => `${surahNumber}:${index + 1}`,
  );
  return hasBasmalaHeading(surahNumber) ? [BASMALA_VERSE_KEY, ...verseKeys] : verseKeys;
}

export async function loadDownloadedVerseKeys(store: RecordStore): Promise<Set<VerseKey>> {
  const downloads = await store.listRecords(downloadCollection);
  return new Set(downloads.flatMap(({ surahNumber }) => listRecitedVerseKeys(surahNumber)));
}
