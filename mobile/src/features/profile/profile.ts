import { z } from 'zod';

import {
  Intention,
  JournalStyle,
  KnowledgeLevel,
  LifeSituation,
  Mood,
  Quality,
  RelationshipLevel,
  Topic,
  VerseLength,
} from '@/api/generated';
import { LANGUAGE_CODES } from '@/i18n';
import { countCharacters } from '@/lib/countCharacters';
import { defineCollection } from '@/storage';

export const PROFILE_ID = 'current';
export const MAX_TOPIC_COUNT = 5;
export const MAX_NAME_LENGTH = 40;
export const ONBOARDING_STEP_COUNT = 24;

export const profileSchema = z.object({
  uiLanguage: z.enum(LANGUAGE_CODES),
  /** Null follows `uiLanguage`. */
  translationLanguage: z.enum(LANGUAGE_CODES).nullable().default(null),
  intention: z.enum(Intention).nullable().default(null),
  relationshipLevel: z.enum(RelationshipLevel).nullable().default(null),
  name: z
    .string()
    .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH)
    .default(''),
  knowledgeLevel: z.enum(KnowledgeLevel).default('beginner'),
  arabicReading: z.enum(['fluent', 'learning', 'none']).default('fluent'),
  /** Null follows `arabicReading`. */
  showsTransliteration: z.boolean().nullable().default(null),
  arabicTextSize: z.enum(['small', 'medium', 'large', 'extraLarge']).default('medium'),
  quranFont: z.enum(['scheherazade', 'amiri', 'naskh']).default('scheherazade'),
  topics: z.array(z.enum(Topic)).max(MAX_TOPIC_COUNT).default([]),
  primaryTopic: z.enum(Topic).nullable().default(null),
  lifeSituation: z.enum(LifeSituation).nullable().default(null),
  mood: z.enum(Mood).nullable().default(null),
  moodDate: z.iso.date().nullable().default(null),
  quality: z.enum(Quality).nullable().default(null),
  journalStyle: z.enum(JournalStyle).nullable().default(null),
  verseLength: z.enum(VerseLength).default('any'),
  dailyMinutes: z.literal([5, 10, 20]).default(10),
  obstacle: z.enum(['time', 'forgetting', 'motivation', 'understanding']).nullable().default(null),
  readingMode: z.enum(['read', 'listen', 'both']).default('read'),
  bestTime: z.enum(['dawn', 'morning', 'afternoon', 'evening', 'night']).nullable().default(null),
  reminderTime: z.iso.time({ precision: -1 }).nullable().default(null),
  /** The challenge chosen in onboarding. */
  challengeLength: z.literal([7, 21, 30, 90]).nullable().default(null),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  hijriOffsetDays: z.int().min(-2).max(2).default(0),
  /** 0 is the language picker. */
  onboardingStep: z.int().min(0).max(ONBOARDING_STEP_COUNT).default(0),
  onboardingDone: z.boolean().default(false),
  createdAt: z.iso.datetime().nullable().default(null),
});

export type Profile = z.infer<typeof profileSchema>;

export const profileCollection = defineCollection({
  name: 'profile',
  schema: profileSchema,
  isSynced: true,
});
