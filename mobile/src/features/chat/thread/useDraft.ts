import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useRecordStore } from '@/storage';

/** Text that is typed and not sent. It is restored when the user returns to the thread. */
export function useDraft(draftId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['chatDraft', useRecordStore().owner, draftId];
  // The input reads component state, because a cache update reaches it a frame late.
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  function updateDraft(text: string): void {
    setDraft(text);
    queryClient.setQueryDefaults(['chatDraft'], { gcTime: Infinity });
    queryClient.setQueryData(queryKey, text);
  }

  return [draft, updateDraft];
}
