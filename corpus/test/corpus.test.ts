import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import { buildCorpusFiles } from '../src/corpus';
import { DISPLAYED_EDITIONS, EDITIONS } from '../src/editions';
import { DIVISIONS, getVerseText, SURAHS, VERSE_KEYS } from '../src/metadata';

const files = buildCorpusFiles();
const getText = (path: string, verseKey: string) => getVerseText(files[path] as string[], verseKey);

test('the Arabic equals the text that was compared with Tanzil Uthmani', () => {
  const arabic = files['arabic.json'] as string[];

  const checksum = createHash('sha256').update(arabic.join('\n')).digest('hex');

  assert.equal(checksum, '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66');
});

test('the search spelling holds only Arabic letters and spaces', () => {
  const verses = files['search-spelling.json'] as string[];

  assert.deepEqual(
    verses.filter((text) => /[^\u0621-\u064a ]/.test(text)),
    [],
  );
});

test('each of the nine languages has one displayed edition', () => {
  const languages = DISPLAYED_EDITIONS.map(({ language }) => language);

  assert.deepEqual(languages, ['en', 'ar', 'tr', 'fr', 'ur', 'bn', 'id', 'ms', 'ha']);
});

test('every manifest row has a file of 6,236 verses', () => {
  for (const { path } of EDITIONS) assert.equal((files[path] as string[]).length, 6236, path);
});

test('Hausa 27:48 to 27:55 are realigned', () => {
  assert.match(getText('editions/ha.json', '27:48'), /kyautatãwa\.$/);
  assert.match(getText('editions/ha.json', '27:49'), /^Suka ce:/);
  assert.match(getText('editions/ha.json', '27:55'), /^"Shin lalle/);
  assert.match(getText('editions/ha.json', '27:56'), /^Bãbu abin/);
});

test('a broken Bengali entity is replaced by its word', () => {
  assert.match(getText('editions/bn.json', '2:230'), /আল্লাহ কর্তৃক নির্ধারিত/);
});

test('English text appended to a Turkish verse is removed', () => {
  assert.match(getText('reference/tr.ates.json', '12:39'), /mı\?$/);
});

test('a surah introduction is removed from the tafsir of its first verse', () => {
  assert.match(getText('reference/id.muntakhab.json', '20:1'), /^Thâ, Hâ\./);
});

test('only Turkish and Arabic have merged entries', () => {
  const mergedRanges = files['merged-ranges.json'] as Record<string, string[]>;

  assert.deepEqual(Object.keys(mergedRanges), ['ar', 'tr']);
  assert.ok(mergedRanges.ar?.includes('2:219-220'));
  assert.ok(mergedRanges.tr?.includes('3:166-167'));
});

test('firstVerseIndex points at verse 1 of each surah', () => {
  for (const { number, firstVerseIndex } of SURAHS) {
    assert.equal(VERSE_KEYS[firstVerseIndex], `${number}:1`);
  }
});

test('the rukus cover every verse once, in order', () => {
  const coveredKeys = DIVISIONS.rukus.flatMap((range) => {
    const [surah, first = 0, last = 0] = range.split(/[:-]/).map(Number);
    return Array.from({ length: last - first + 1 }, (_, offset) => `${surah}:${first + offset}`);
  });

  assert.equal(DIVISIONS.rukus.length, 556);
  assert.deepEqual(coveredKeys, VERSE_KEYS);
});
