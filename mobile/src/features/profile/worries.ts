import { z } from 'zod';

import { countCharacters } from '@/lib/countCharacters';
import { defineCollection } from '@/storage';

export const WORRIES_ID = 'current';
export const MAX_WORRIES_LENGTH = 300;

export const worriesSchema = z.object({
  worries: z
    .string()
    .refine((text) => countCharacters(text) <= MAX_WORRIES_LENGTH)
    .default(''),
  /** The consent to send `worries` with the daily request. */
  sharesWorries: z.boolean().default(false),
});

export type Worries = z.infer<typeof worriesSchema>;

/** Separate from the profile, so that sync can never upload it. */
export const worriesCollection = defineCollection({
  name: 'worries',
  schema: worriesSchema,
  isSynced: false,
});
