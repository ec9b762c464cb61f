import { useEffect } from 'react';

import { useProfile } from '@/features/profile';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { VerseKey } from '@/quran';

import { useAudio } from './audioContext';

/** Caches `verseKeys` for a user who prefers listening, so that they play offline. */
export function RecitationPrefetcher({ verseKeys }: { verseKeys: VerseKey[] }): null {
  const { cache } = useAudio();
  const isOnline = useIsOnline();
  const prefersListening = useProfile().readingMode !== 'read';
  // As text, an equal list in a new array does not run the effect again.
  const joinedKeys = verseKeys.join();

  useEffect(() => {
    if (prefersListening && isOnline && joinedKeys) void cache.prefetchFiles(joinedKeys.split(','));
  }, [cache, prefersListening, isOnline, joinedKeys]);

  return null;
}
