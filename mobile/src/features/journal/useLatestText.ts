import { useRecord } from '@/storage';

import { draftCollection, journalCollection, type JournalDraft, type JournalEntry } from './entry';

interface LatestText {
  /** The draft when there is one. Null without any text, and undefined while loading. */
  content: JournalDraft | JournalEntry | null | undefined;
  isDraft: boolean;
  isConflictCopy: boolean;
}

export function useLatestText(entryId: string): LatestText {
  const entry = useRecord(journalCollection, entryId).data;
  const draft = useRecord(draftCollection, entryId).data;
  return {
    content: draft ?? entry,
    isDraft: Boolean(draft),
    isConflictCopy: entry?.isConflictCopy ?? false,
  };
}
