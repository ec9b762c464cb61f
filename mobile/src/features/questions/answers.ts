import { z } from 'zod';

import { profileSchema, worriesSchema, type Profile } from '@/features/profile';
import type { LocalDate } from '@/lib/localDate';

export const answersSchema = z.object({ ...profileSchema.shape, ...worriesSchema.shape });

export type Answers = z.infer<typeof answersSchema>;

/** Returns the answer to `field` together with the fields that depend on it. */
export function deriveChanges(
  field: keyof Answers,
  answers: Answers,
  today: LocalDate,
): Partial<Answers> {
  const changes: Partial<Answers> = { [field]: answers[field] };
  if (field === 'name') changes.name = answers.name.trim();
  if (field === 'mood') changes.moodDate = answers.mood && today;
  if (field === 'arabicReading') changes.showsTransliteration = null;
  if (field === 'topics' && !answers.topics.some((topic) => topic === answers.primaryTopic)) {
    changes.primaryTopic = null;
  }
  return changes;
}

const SUGGESTED_MINUTES = { new: 5, returning: 10, occasional: 10, regular: 20 } as const;

export function suggestDailyMinutes({ relationshipLevel }: Profile): Profile['dailyMinutes'] {
  return SUGGESTED_MINUTES[relationshipLevel ?? 'occasional'];
}
