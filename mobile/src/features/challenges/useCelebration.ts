import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOverlayOpen } from '@/components';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useRecordStore } from '@/storage';
import { playSuccessHaptic } from '@/theme';

import { challengeCollection, type Challenge } from './challenge';

// On other screens the user is reading, listening or writing.
const INTERRUPTIBLE_PATHS = ['/', '/library'];
// Longer than the transition of a dialog or screen that is opening or closing.
const DELAY_MS = 500;

/** Opens each completed challenge once, after any dialog or sheet has closed. */
export function useCelebration(challenges: readonly Challenge[] | undefined): void {
  const router = useRouter();
  const store = useRecordStore();
  const reportSaveFailure = useReportSaveFailure();
  const pathname = usePathname();
  const isOverlayOpen = useIsOverlayOpen();
  // Prevents a repeat when `isCelebrated` cannot be stored.
  const lastOpenedId = useRef<string>(null);
  const challenge = challenges?.find((each) => each.status === 'completed' && !each.isCelebrated);
  const isDue = Boolean(challenge) && INTERRUPTIBLE_PATHS.includes(pathname) && !isOverlayOpen;

  const openCelebration = useEffectEvent(() => {
    if (!challenge || challenge.id === lastOpenedId.current) return;
    lastOpenedId.current = challenge.id;
    playSuccessHaptic();
    router.push(`/challenges/${challenge.id}`);
    store
      .putRecord(challengeCollection, challenge.id, { ...challenge, isCelebrated: true })
      .catch(reportSaveFailure);
  });

  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => openCelebration(), DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue]);
}
