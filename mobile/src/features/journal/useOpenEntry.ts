import { useRouter } from 'expo-router';

import type { Language } from '@/i18n';

export interface Prompt {
  promptText: string;
  verseKey: string;
  language: Language;
}

/** `prompt` applies only when no entry or draft has `entryId` yet. */
export function useOpenEntry(): (entryId: string, prompt?: Prompt) => void {
  const router = useRouter();
  return (entryId, prompt) =>
    router.push({ pathname: '/journal/[entryId]', params: { entryId, ...prompt } });
}
