import { z } from 'zod';

import { KnowledgeLevel, type Commentary, type CommentaryRequest } from '@/api/generated';
import { LANGUAGE_CODES, useLanguage } from '@/i18n';
import type { VerseKey } from '@/quran';
import { defineCollection, useRecordIds, type RecordStore } from '@/storage';

// Android limits all of AsyncStorage to 6 MB, and an advanced commentary takes about 5 KB.
export const MAX_SAVED_COUNT = 120;

const sourceSchema = z.object({
  id: z.string(),
  kind: z.enum(['translation', 'tafsir']),
  language: z.enum(LANGUAGE_CODES),
  author: z.string(),
});

const commentarySchema = z.object({
  meaning: z.string(),
  context: z.string(),
  practicalAdvice: z.string(),
  meaningSource: sourceSchema.nullable(),
  scope: z.enum(['verse', 'passage']),
  englishNote: z.string().nullable(),
  relatedVerseKeys: z.array(z.string()),
  quotations: z.array(z.object({ source: sourceSchema, text: z.string() })),
  sources: z.array(sourceSchema),
  isCached: z.boolean(),
}) satisfies z.ZodType<Commentary>;

export const commentaryCollection = defineCollection({
  name: 'commentaries',
  schema: z.object({ id: z.string(), commentary: commentarySchema, createdAt: z.iso.datetime() }),
  isSynced: false,
});

export function buildCommentaryId({ verseKey, level, language }: CommentaryRequest): string {
  return `${verseKey}_${level}_${language}`;
}

/** Saves `commentary`, and deletes the oldest ones above `MAX_SAVED_COUNT`. */
export async function saveCommentary(
  store: RecordStore,
  id: string,
  commentary: Commentary,
  now: Date,
): Promise<void> {
  await store.putRecord(commentaryCollection, id, { id, commentary, createdAt: now.toISOString() });
  if ((await store.listIds(commentaryCollection)).length <= MAX_SAVED_COUNT) return;
  const others = (await store.listRecords(commentaryCollection))
    .filter((record) => record.id !== id)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  for (const record of others.slice(MAX_SAVED_COUNT - 1)) {
    await store.deleteRecord(commentaryCollection, record.id);
  }
}

/** Returns the levels at which the verse can be read offline in the interface language. */
export function useSavedLevels(verseKey: VerseKey): KnowledgeLevel[] {
  const { code: language } = useLanguage();
  const ids = useRecordIds(commentaryCollection).data ?? [];
  return Object.values(KnowledgeLevel).filter((level) =>
    ids.includes(buildCommentaryId({ verseKey, level, language })),
  );
}
