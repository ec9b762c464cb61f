import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useActiveDates } from '@/features/activity';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/localDate';
import { useServices } from '@/services';
import { useRecords, useRecordStore } from '@/storage';
import { playSuccessHaptic } from '@/theme';

import { challengeCollection, type Challenge, type ChallengeLength } from './challenge';
import { createChallenge, settleChallenges } from './rules';

/** Returns the state of every challenge today, newest first, or undefined while loading. */
export function useChallenges(): Challenge[] | undefined {
  const storedChallenges = useRecords(challengeCollection).data;
  const activeDates = useActiveDates();
  const today = useToday();
  return useMemo(
    () => storedChallenges && activeDates && settleChallenges(storedChallenges, activeDates, today),
    [storedChallenges, activeDates, today],
  );
}

export function useStartChallenge(): UseMutationResult<void, Error, ChallengeLength> {
  const store = useRecordStore();
  const { clock } = useServices();
  return useMutation({
    mutationFn(lengthDays) {
      const now = clock.getNow();
      const challenge = createChallenge(String(now.getTime()), lengthDays, toLocalDate(now));
      return store.putRecord(challengeCollection, challenge.id, challenge);
    },
    onSuccess: playSuccessHaptic,
    onError: useReportSaveFailure(),
  });
}
