import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCurrentVerseKey } from '@/features/audio';
import { getSurah, splitVerseKey, type VerseKey } from '@/quran';
import { useServices } from '@/services';

// The list does not move under the finger of someone who has just scrolled it.
const SCROLL_GRACE_PERIOD_MS = 4000;

/**
 * Scrolls to each verse as its recitation starts, and opens the next surah when playback gets
 * there. Returns the handler of the user's own scrolling.
 */
export function useFollowPlayback(
  surahNumber: number,
  scrollToAyah: (ayah: number) => void,
): () => void {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { clock } = useServices();
  const verseKey = useCurrentVerseKey();
  const previousKeyRef = useRef(verseKey);
  const lastDragTimeRef = useRef(-Infinity);

  const followVerse = useEffectEvent((previousKey: VerseKey | undefined, currentKey: VerseKey) => {
    const { surah, ayah } = splitVerseKey(currentKey);
    const wasDragged = clock.getNow().getTime() - lastDragTimeRef.current < SCROLL_GRACE_PERIOD_MS;
    const hasFinishedSurah = previousKey === `${surahNumber}:${getSurah(surahNumber).verseCount}`;
    if (surah === surahNumber && !wasDragged) {
      scrollToAyah(ayah);
    } else if (surah === surahNumber + 1 && hasFinishedSurah) {
      // Unlike the router, this addresses the reader even while another screen covers it.
      navigation.setParams({ surahNumber: String(surah), ayah: undefined });
    }
  });

  useEffect(() => {
    if (verseKey && verseKey !== previousKeyRef.current) {
      followVerse(previousKeyRef.current, verseKey);
    }
    previousKeyRef.current = verseKey;
  }, [verseKey]);

  return () => {
    lastDragTimeRef.current = clock.getNow().getTime();
  };
}
