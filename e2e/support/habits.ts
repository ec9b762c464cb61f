import type { Challenge } from '@/features/challenges';
import type { JournalEntry } from '@/features/journal';

import { getRelativeDate } from './AppDriver';

/** Returns journal records. `dayOffset` is the number of days after today. */
export function buildJournalRecords(
  entries: ({ dayOffset: number; body: string } & Partial<JournalEntry>)[],
): Record<string, unknown> {
  return Object.fromEntries(
    entries.map(({ dayOffset, ...fields }, index) => {
      const date = getRelativeDate(dayOffset);
      const id = `${date}_${index}`;
      return [id, { id, date, promptText: '', updatedAt: `${date}T09:00:00.000Z`, ...fields }];
    }),
  );
}

/** Returns challenge records, which start `dayOffset` days after today. */
export function buildChallengeRecords(
  challenges: ({ dayOffset: number } & Partial<Challenge>)[],
): Record<string, unknown> {
  return Object.fromEntries(
    challenges.map(({ dayOffset, ...fields }, index) => {
      const id = String(index);
      const startDate = getRelativeDate(dayOffset);
      return [
        id,
        { id, startDate, lengthDays: 7, status: 'active', completedDates: [], ...fields },
      ];
    }),
  );
}
