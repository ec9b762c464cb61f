import type { JournalEntry } from '@/features/journal';
import type { Conflict, Resolution } from '@/storage';

type Entry = Pick<JournalEntry, 'id' | 'date' | 'body' | 'isConflictCopy'>;

/** Keeps both texts. The local one keeps the id, because an open editor still writes to it. */
export function keepBothTexts<Data extends Entry>(conflict: Conflict<Data>): Resolution<Data> {
  const { base, local, remote, conflictId } = conflict;
  if (local.body === remote.body || local.body === base?.body) return { merged: remote };
  if (remote.body === base?.body) return { merged: local };
  const id = `${remote.date}_${conflictId}`;
  return { merged: local, copy: { id, data: { ...remote, id, isConflictCopy: true } } };
}
