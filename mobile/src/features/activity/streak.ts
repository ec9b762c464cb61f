import { countDaysBetween, type LocalDate } from '@/lib/localDate';

export interface Streak {
  /** The run of consecutive dates that ends at `lastActiveDate`. */
  current: number;
  longest: number;
  lastActiveDate: LocalDate | null;
}

export function computeStreak(activeDates: readonly LocalDate[]): Streak {
  const streak: Streak = { current: 0, longest: 0, lastActiveDate: null };
  for (const date of [...new Set(activeDates)].sort()) {
    const isConsecutive =
      streak.lastActiveDate !== null && countDaysBetween(streak.lastActiveDate, date) === 1;
    streak.current = isConsecutive ? streak.current + 1 : 1;
    streak.longest = Math.max(streak.longest, streak.current);
    streak.lastActiveDate = date;
  }
  return streak;
}
