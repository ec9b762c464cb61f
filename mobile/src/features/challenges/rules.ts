import { countDaysBetween, shiftDate, type LocalDate } from '@/lib/localDate';

import type { Challenge, ChallengeLength } from './challenge';

/** The days from one counted date to the next when one grace day lies between them. */
const MAX_GAP_DAYS = 2;

export function createChallenge(
  id: string,
  lengthDays: ChallengeLength,
  startDate: LocalDate,
): Challenge {
  const progress = { completedDates: [], endDate: null, isCelebrated: false };
  return { id, lengthDays, startDate, status: 'active', ...progress };
}

/** Returns the last counted date, or the day before the start. */
function getLastCountedDate({ completedDates, startDate }: Challenge): LocalDate {
  return completedDates.at(-1) ?? shiftDate(startDate, -1);
}

/**
 * `activeDates` is ascending. A lapsed challenge is evaluated again, because another device may
 * deliver the missing days late. A clock that moves back does not revive it.
 */
function evaluateChallenge(
  stored: Challenge,
  activeDates: readonly LocalDate[],
  today: LocalDate,
): Challenge {
  if (stored.status === 'completed' || stored.status === 'abandoned') return stored;

  const challenge: Challenge = { ...stored, status: 'active', completedDates: [], endDate: null };
  for (const date of activeDates) {
    if (date < challenge.startDate) continue;
    if (countDaysBetween(getLastCountedDate(challenge), date) > MAX_GAP_DAYS) break;
    challenge.completedDates.push(date);
    if (challenge.completedDates.length === challenge.lengthDays) {
      return { ...challenge, status: 'completed', endDate: date };
    }
  }
  const lastChanceDate = shiftDate(getLastCountedDate(challenge), MAX_GAP_DAYS);
  const hasLapsed = today > lastChanceDate || stored.endDate === lastChanceDate;
  return hasLapsed ? { ...challenge, status: 'lapsed', endDate: lastChanceDate } : challenge;
}

export function abandonChallenge(challenge: Challenge, today: LocalDate): Challenge {
  const endDate = [challenge.startDate, ...challenge.completedDates, today].sort().at(-1) ?? today;
  return { ...challenge, status: 'abandoned', endDate };
}

/** Returns the state of every challenge, newest first. Of two active ones the earlier continues. */
export function settleChallenges(
  storedChallenges: readonly Challenge[],
  activeDates: readonly LocalDate[],
  today: LocalDate,
): Challenge[] {
  const getSortKey = ({ startDate, id }: Challenge): string => `${startDate}_${id}`;
  const challenges = storedChallenges
    .map((challenge) => evaluateChallenge(challenge, activeDates, today))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  const continuing = findActiveChallenge(challenges);
  return challenges
    .map((each) =>
      each.status === 'active' && each !== continuing ? abandonChallenge(each, today) : each,
    )
    .reverse();
}

export function findActiveChallenge(challenges: readonly Challenge[]): Challenge | undefined {
  return challenges.find(({ status }) => status === 'active');
}

/** True when yesterday was missed and today has not counted yet. */
export function isGraceDay(challenge: Challenge, today: LocalDate): boolean {
  return (
    challenge.status === 'active' &&
    countDaysBetween(getLastCountedDate(challenge), today) === MAX_GAP_DAYS
  );
}

export function countRemainingDays({ lengthDays, completedDates }: Challenge): number {
  return lengthDays - completedDates.length;
}

/** Returns the date on which the challenge ended, or on which it ends if no more days are missed. */
export function getFinalDate(challenge: Challenge, today: LocalDate): LocalDate {
  const graceDayCount = isGraceDay(challenge, today) ? 1 : 0;
  return (
    challenge.endDate ??
    shiftDate(getLastCountedDate(challenge), countRemainingDays(challenge) + graceDayCount)
  );
}
