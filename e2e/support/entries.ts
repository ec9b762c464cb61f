import { getRelativeDate } from './AppDriver';

/** Returns activeDates records for the days that lie `dayOffsets` after today. */
export function buildActiveDates(dayOffsets: number[]): Record<string, unknown> {
  return Object.fromEntries(
    dayOffsets.map((offset) => [getRelativeDate(offset), { completedAt: null }]),
  );
}
