import { createFormatter } from '@/i18n/formatter';
import { RecordStore } from '@/storage';

import { loadExportData } from './exportData';
import { formatAsText } from './formatAsText';
import { createMemoryKeyValueStore } from '../../../../dev/testing/memoryStores';
import { buildStorageEntries } from '../../../../dev/testing/seed';

const NOW = new Date(2027, 0, 15, 9);
const TIMESTAMP = NOW.toISOString();
const BODY = 'Line one\n\n{{count}} $t(common.save) <b>"صبر"</b>';
const ENTRY = { id: '2027-01-15_daily', date: '2027-01-15', promptText: 'What helped?' };
const MESSAGE = { conversationId: 'c', status: 'done', createdAt: TIMESTAMP };

const records = {
  journal: { [ENTRY.id]: { ...ENTRY, body: BODY, verseKey: '2:153', updatedAt: TIMESTAMP } },
  journalDrafts: { [ENTRY.id]: { ...ENTRY, body: 'Half a thought', baseUpdatedAt: null } },
  bookmarks: { '94:5': { verseKey: '94:5', createdAt: TIMESTAMP } },
  activeDates: { '2027-01-14': { completedAt: null }, '2027-01-15': { completedAt: null } },
  challenges: {
    1: { id: '1', lengthDays: 7, startDate: '2027-01-14', status: 'active', completedDates: [] },
  },
  conversations: { c: { id: 'c', title: 'Mercy', createdAt: TIMESTAMP, updatedAt: TIMESTAMP } },
  messages: {
    c_1: { ...MESSAGE, id: 'c_1', role: 'user', text: 'Is there hope?', citedVerseKeys: [] },
    c_2: { ...MESSAGE, id: 'c_2', role: 'assistant', text: 'Yes.', citedVerseKeys: ['39:53'] },
  },
};

function loadData() {
  const store = new RecordStore(
    createMemoryKeyValueStore(buildStorageEntries({ records })),
    'guest',
  );
  return loadExportData(store, NOW);
}

test('the data holds the journal, bookmarks, current progress and conversations', async () => {
  expect(await loadData()).toMatchObject({
    journal: [{ body: BODY }],
    journalDrafts: [{ body: 'Half a thought' }],
    bookmarks: [{ verseKey: '94:5' }],
    progress: {
      streak: { current: 2 },
      challenges: [{ completedDates: ['2027-01-14', '2027-01-15'] }],
    },
    conversations: [{ title: 'Mercy', messages: [{ role: 'user' }, { role: 'assistant' }] }],
  });
});

test.each([
  BODY,
  '15 January 2027 · Al-Baqarah 2:153',
  'Half a thought',
  '94:5',
  'Current streak: 2 days',
  '7-day challenge · 14 January 2027 · In progress · 2 of 7',
  'You: Is there hope?\n\nGuide (AI): Yes.\nAz-Zumar 39:53',
])('the text holds %j', async (expected) => {
  expect(formatAsText(await loadData(), 'en', createFormatter('en'))).toContain(expected);
});

test('the text has headings in the interface language', async () => {
  expect(formatAsText(await loadData(), 'ar', createFormatter('ar'))).toContain('المحادثات');
});
