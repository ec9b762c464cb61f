import { z } from 'zod';

import {
  DailyStatus,
  Intention,
  Language,
  LifeSituation,
  Mood,
  SelectionReasonKind,
  SignalType,
  Topic,
} from '@/api/generated';
import type { LocalDate } from '@/lib/localDate';
import { isVerseKey } from '@/quran';
import { defineCollection } from '@/storage';

const verseKeySchema = z.string().refine(isVerseKey);

// Completion is stored with the day's activity, because it does not depend on the language.
const entrySchema = z.object({
  date: z.iso.date(),
  language: z.enum(Language),
  /** `pending` is a planned verse that the phone showed without the server. */
  status: z.enum(DailyStatus),
  verseKey: verseKeySchema,
  topic: z.enum(Topic),
  selectionReason: z.object({
    kind: z.enum(SelectionReasonKind),
    topic: z.enum(Topic),
    signalType: z.enum(SignalType).nullish(),
    lifeSituation: z.enum(LifeSituation).nullish(),
    mood: z.enum(Mood).nullish(),
    intention: z.enum(Intention).nullish(),
  }),
  reflection: z.string(),
  journalPrompt: z.string().nullish(),
  practice: z.string().nullish(),
  dua: z.string().nullish(),
  quranicDuaId: z.string().nullish(),
  relatedVerseKey: verseKeySchema.nullish(),
  upcomingVerseKeys: z.array(verseKeySchema),
});

export type Entry = z.infer<typeof entrySchema>;

export const dailyEntryCollection = defineCollection({
  name: 'dailyEntries',
  schema: entrySchema,
  isSynced: true,
});

export function buildEntryId(date: LocalDate, language: Language): string {
  return `${date}_${language}`;
}

export function getEntryDate(entryId: string): LocalDate {
  return entryId.split('_')[0] as LocalDate;
}

/** Returns one id for each date before `today`, newest first, preferring `language`. */
export function selectPastEntryIds(
  entryIds: string[],
  today: LocalDate,
  language: Language,
): string[] {
  const idsByDate = new Map<LocalDate, string>();
  for (const entryId of entryIds) {
    const date = getEntryDate(entryId);
    if (date < today && (!idsByDate.has(date) || entryId === buildEntryId(date, language))) {
      idsByDate.set(date, entryId);
    }
  }
  return [...idsByDate.values()].sort().reverse();
}
