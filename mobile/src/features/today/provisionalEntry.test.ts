import { profileSchema } from '@/features/profile';

import { buildDailyRequest } from './dailyRequest';
import { selectPastEntryIds } from './entries';
import { buildProvisionalEntry } from './provisionalEntry';

const profile = profileSchema.parse({ uiLanguage: 'en', topics: ['hope'] });
const mondayEntry = {
  date: '2027-01-11',
  language: 'en',
  verseKey: '2:153',
  topic: 'patience',
  upcomingVerseKeys: ['94:6', '39:53'],
};

function buildRequest(changes) {
  const worries = { worries: '', sharesWorries: false };
  return buildDailyRequest({
    date: '2027-01-12',
    profile,
    worries,
    recentEntries: [],
    engagementSignals: [],
    ...changes,
  });
}

test('a new day takes its verse from the plan', () => {
  expect(buildProvisionalEntry('2027-01-13', profile, [mondayEntry]).verseKey).toBe('39:53');
});

test('a provisional entry carries the rest of the plan', () => {
  expect(buildProvisionalEntry('2027-01-12', profile, [mondayEntry]).upcomingVerseKeys).toEqual([
    '39:53',
  ]);
});

test('another language keeps the verse of the day', () => {
  const entry = buildProvisionalEntry('2027-01-11', { ...profile, uiLanguage: 'ar' }, [
    mondayEntry,
  ]);

  expect(entry).toMatchObject({ verseKey: '2:153', language: 'ar', status: 'pending' });
});

test('with no plan the bundled verse is on a chosen topic', () => {
  expect(buildProvisionalEntry('2027-01-11', profile, []).topic).toBe('hope');
});

test('two months offline repeat no verse', () => {
  const entries = [];
  for (let day = 1; day <= 61; day += 1) {
    const date = new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10);
    entries.unshift(buildProvisionalEntry(date, profile, entries));
  }

  expect(new Set(entries.map(({ verseKey }) => verseKey)).size).toBe(61);
});

test('worries are not sent without consent', () => {
  expect(
    buildRequest({ worries: { worries: 'debt', sharesWorries: false } }).worries,
  ).toBeUndefined();
});

test('worries are sent with consent', () => {
  expect(buildRequest({ worries: { worries: 'debt', sharesWorries: true } }).worries).toBe('debt');
});

test('a verse already shown today is requested again and is not a recent verse', () => {
  const recentEntries = [{ date: '2027-01-12', verseKey: '94:6' }, mondayEntry];

  expect(buildRequest({ recentEntries })).toMatchObject({
    verseKey: '94:6',
    recentVerseKeys: ['2:153'],
  });
});

test('past days list each date once, newest first, in the interface language when stored', () => {
  const entryIds = [
    '2027-01-09_ar',
    '2027-01-10_ar',
    '2027-01-10_en',
    '2027-01-10_ur',
    '2027-01-11_en',
  ];

  expect(selectPastEntryIds(entryIds, '2027-01-11', 'en')).toEqual([
    '2027-01-10_en',
    '2027-01-09_ar',
  ]);
});
