import { RecordStore } from '@/storage';

import { createMemoryKeyValueStore } from '../../../../../dev/testing/memoryStores';
import { draftCollection, journalCollection, type JournalDraft } from '../entry';
import { loadEditorContent, saveDraftAsEntry } from './drafts';

const MORNING = new Date('2027-01-15T08:00:00Z');
const EVENING = new Date('2027-01-15T20:00:00Z');
const BLANK_DRAFT: JournalDraft = {
  id: '2027-01-15_daily',
  date: '2027-01-15',
  promptText: 'What helped?',
  verseKey: '2:153',
  language: 'en',
  body: '',
  baseUpdatedAt: null,
};

async function createStoreWithEntry(body: string) {
  const store = new RecordStore(createMemoryKeyValueStore(), 'guest');
  await saveDraftAsEntry(store, { ...BLANK_DRAFT, body }, MORNING);
  return store;
}

test('saving an edit replaces the entry', async () => {
  const store = await createStoreWithEntry('first');
  const { draft } = await loadEditorContent(store, BLANK_DRAFT);

  await saveDraftAsEntry(store, { ...draft, body: 'second' }, EVENING);

  expect(await store.listRecords(journalCollection)).toMatchObject([{ body: 'second' }]);
});

test('saving removes the draft', async () => {
  const store = await createStoreWithEntry('first');
  const { draft } = await loadEditorContent(store, BLANK_DRAFT);
  await store.putRecord(draftCollection, draft.id, draft);

  await saveDraftAsEntry(store, draft, EVENING);

  expect(await store.listIds(draftCollection)).toEqual([]);
});

test('a text that synced in while the draft was open is kept beside it', async () => {
  const store = await createStoreWithEntry('from the tablet');

  await saveDraftAsEntry(store, { ...BLANK_DRAFT, body: 'from the phone' }, EVENING);

  expect(await store.listRecords(journalCollection)).toMatchObject([
    { body: 'from the phone', isConflictCopy: true },
    { body: 'from the tablet', isConflictCopy: false },
  ]);
});

test('a stored body above the limit opens whole', async () => {
  const body = 'a'.repeat(10_000);

  const { draft } = await loadEditorContent(await createStoreWithEntry(body), BLANK_DRAFT);

  expect(draft.body).toBe(body);
});
