import { useRouter } from 'expo-router';

import type { VerseKey } from '@/quran';

/** Returns the function that opens a thread. It is stored with its first question. */
export function useOpenConversation(): (conversationId: string, verseKey?: VerseKey) => void {
  const router = useRouter();
  return (conversationId, verseKey) =>
    router.push({
      pathname: '/conversation/[conversationId]',
      params: { conversationId, ...(verseKey && { verseKey }) },
    });
}
