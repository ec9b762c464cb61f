import { useRecord } from '@/storage';

import { draftCollection, journalCollection, type JournalDraft, type JournalEntry } from './entry';

interface LatestText {
  /** The draft when there is one. Null without any text, and undefined while loading. */
  content: JournalDraft | JournalEntry | null | undefined;
  isDraft: boolean;
  isConflictCopy: boolean;
  error: Error | null;
  retryLoading(): void;
}

export function useLatestText(entryId: string): LatestText {
  const entry = useRecord(journalCollection, entryId);
  const draft = useRecord(draftCollection, entryId);
  return {
    content: draft.data ?? entry.data,
    isDraft: Boolean(draft.data),
    isConflictCopy: entry.data?.isConflictCopy ?? false,
    error: entry.error ?? draft.error,
    retryLoading: () => [entry, draft].forEach(({ refetch }) => void refetch()),
  };
}
