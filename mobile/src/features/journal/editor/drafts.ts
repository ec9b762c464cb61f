import type { RecordStore } from '@/storage';

import {
  buildEntryId,
  draftCollection,
  journalCollection,
  type JournalDraft,
  type JournalEntry,
} from '../entry';

export interface EditorContent {
  entry: JournalEntry | null;
  draft: JournalDraft;
}

/** Returns the stored draft, else a draft of the saved entry, else `blankDraft`. */
export async function loadEditorContent(
  store: RecordStore,
  blankDraft: JournalDraft,
): Promise<EditorContent> {
  const entry = await store.getRecord(journalCollection, blankDraft.id);
  const storedDraft = await store.getRecord(draftCollection, blankDraft.id);
  const entryDraft = entry && { ...entry, baseUpdatedAt: entry.updatedAt };
  return { entry, draft: storedDraft ?? entryDraft ?? blankDraft };
}

/** Turns `draft` into an entry. A text that synced in since the draft began is not overwritten. */
export async function saveDraftAsEntry(
  store: RecordStore,
  { baseUpdatedAt, ...content }: JournalDraft,
  now: Date,
): Promise<void> {
  const current = await store.getRecord(journalCollection, content.id);
  const isConflictCopy =
    current !== null && current.updatedAt !== baseUpdatedAt && current.body !== content.body;
  const id = isConflictCopy ? buildEntryId(content.date, now.getTime()) : content.id;
  const updatedAt = now.toISOString();
  await store.putRecord(journalCollection, id, { ...content, id, updatedAt, isConflictCopy });
  await store.deleteRecord(draftCollection, content.id);
}
