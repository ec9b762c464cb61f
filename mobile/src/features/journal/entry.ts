import { z } from 'zod';

import { LANGUAGE_CODES } from '@/i18n';
import type { LocalDate } from '@/lib/localDate';
import { isVerseKey } from '@/quran';
import { defineCollection } from '@/storage';

export const MAX_BODY_LENGTH = 5000;

const contentSchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  /** Empty for an entry that answers no prompt. */
  promptText: z.string(),
  verseKey: z.string().refine(isVerseKey).nullable().default(null),
  /** The language of the prompt, or of the interface when the entry was created. */
  language: z.enum(LANGUAGE_CODES).default('en'),
  /** The editor enforces MAX_BODY_LENGTH. A longer stored body must stay readable. */
  body: z.string(),
});

const entrySchema = contentSchema.extend({
  updatedAt: z.iso.datetime(),
  /** True for the second text of two concurrent edits, until it is saved again. */
  isConflictCopy: z.boolean().default(false),
});

const draftSchema = contentSchema.extend({
  /** The `updatedAt` of the entry that the draft edits, or null for a new entry. */
  baseUpdatedAt: z.iso.datetime().nullable(),
});

export type JournalEntry = z.infer<typeof entrySchema>;
export type JournalDraft = z.infer<typeof draftSchema>;

export const journalCollection = defineCollection({
  name: 'journal',
  schema: entrySchema,
  isSynced: true,
});

/** A draft has the id of the entry that it will become. */
export const draftCollection = defineCollection({
  name: 'journalDrafts',
  schema: draftSchema,
  isSynced: false,
});

/** Ids start with the date, so the list is sorted and grouped without reading any record. */
export function buildEntryId(date: LocalDate, suffix: string | number): string {
  return `${date}_${suffix}`;
}

/** Returns null when `entryId` does not start with a date. */
export function parseEntryDate(entryId: string): LocalDate | null {
  return contentSchema.shape.date.safeParse(entryId.split('_')[0]).data ?? null;
}
