import { z } from 'zod';

import { defineCollection } from '@/storage';

export const CHALLENGE_LENGTHS = [7, 21, 30, 90] as const;

const challengeSchema = z.object({
  id: z.string(),
  lengthDays: z.literal(CHALLENGE_LENGTHS),
  startDate: z.iso.date(),
  /** Stored when the challenge ends. Until then it derives from the active dates. */
  completedDates: z.array(z.iso.date()),
  status: z.enum(['active', 'completed', 'abandoned', 'lapsed']),
  /** Null while the challenge is active. */
  endDate: z.iso.date().nullable().default(null),
  isCelebrated: z.boolean().default(false),
});

export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeLength = Challenge['lengthDays'];

export const challengeCollection = defineCollection({
  name: 'challenges',
  schema: challengeSchema,
  isSynced: true,
});
