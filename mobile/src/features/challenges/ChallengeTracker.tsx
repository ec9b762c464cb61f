import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '@/features/profile';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useToday } from '@/hooks/useToday';
import { useRecords, useRecordStore } from '@/storage';

import { challengeCollection, type Challenge } from './challenge';
import { useChallenges } from './hooks';
import { createChallenge } from './rules';
import { useCelebration } from './useCelebration';

/** Starts the challenge chosen in onboarding, stores outcomes and celebrates completions. */
export function ChallengeTracker(): null {
  const store = useRecordStore();
  const reportSaveFailure = useReportSaveFailure();
  const today = useToday();
  const { challengeLength, createdAt } = useProfile();
  const storedChallenges = useRecords(challengeCollection).data;
  const challenges = useChallenges();
  // Every device derives the same id from the profile, so the challenge starts only once.
  const onboardingId = `${Date.parse(createdAt ?? '') || 0}-onboarding`;

  const storeChanges = useEffectEvent((settledChallenges: Challenge[]) => {
    const storedStatuses = new Map(storedChallenges?.map(({ id, status }) => [id, status]));
    // A return to `active` is not stored: devices in two time zones would undo each other's writes.
    const changes = settledChallenges.filter(
      ({ id, status }) => status !== 'active' && status !== storedStatuses.get(id),
    );
    if (challengeLength && !storedStatuses.has(onboardingId)) {
      changes.push(createChallenge(onboardingId, challengeLength, today));
    }
    for (const change of changes) {
      store
        .updateRecord(challengeCollection, change.id, (current) =>
          // A write or sync since the last read takes precedence.
          current && current.status !== storedStatuses.get(change.id) ? current : change,
        )
        .catch(reportSaveFailure);
    }
  });

  useEffect(() => {
    if (challenges) storeChanges(challenges);
  }, [challenges]);
  useCelebration(challenges);

  return null;
}
