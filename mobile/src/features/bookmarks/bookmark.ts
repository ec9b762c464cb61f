import { z } from 'zod';

import { getVerseIndex, isVerseKey, type VerseKey } from '@/quran';
import { defineCollection } from '@/storage';

const bookmarkSchema = z.object({
  verseKey: z.string().refine(isVerseKey),
  createdAt: z.iso.datetime(),
});

/** The id of each record is its verse key, so two devices cannot bookmark a verse twice. */
export const bookmarkCollection = defineCollection({
  name: 'bookmarks',
  schema: bookmarkSchema,
  isSynced: true,
});

/** Needs only the ids, so a list reads no record before it shows. Skips ids that name no verse. */
export function sortInMushafOrder(ids: string[]): VerseKey[] {
  return ids
    .filter(isVerseKey)
    .map((verseKey) => ({ verseKey, verseIndex: getVerseIndex(verseKey) }))
    .sort((first, second) => first.verseIndex - second.verseIndex)
    .map(({ verseKey }) => verseKey);
}
