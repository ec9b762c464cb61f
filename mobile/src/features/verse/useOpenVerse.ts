import { useRouter } from 'expo-router';

import type { VerseKey } from '@/quran';

/** Returns the function that opens Verse detail. */
export function useOpenVerse(): (verseKey: VerseKey) => void {
  const router = useRouter();
  return (verseKey) => router.push({ pathname: '/verse/[verseKey]', params: { verseKey } });
}
