import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';

import {
  findDuplicates,
  readContent,
  TOPIC_IDS,
  topicListSchema,
  verseKeySchema,
} from './content-files';
import { buildEdition } from '../src/corpus';
import { DISPLAYED_EDITIONS } from '../src/editions';
import { getVerseText } from '../src/metadata';
import { readArabic } from '../src/sources';

const texts: Record<string, string[]> = {
  arabic: readArabic(),
  ...Object.fromEntries(DISPLAYED_EDITIONS.map(({ id, language }) => [language, buildEdition(id)])),
};

const duaSchema = z.strictObject({
  id: z.string(),
  verseKey: verseKeySchema,
  topics: topicListSchema,
  wordRanges: z.record(z.enum(Object.keys(texts)), z.tuple([z.int().min(0), z.int()])),
});
const duas = readContent('duas.json', z.array(duaSchema));

test('there are at least 40 distinct duas', () => {
  assert.ok(duas.length >= 40);
  assert.deepEqual(findDuplicates(duas.flatMap(({ id, verseKey }) => [id, verseKey])), []);
});

test('every topic has at least 3 duas', () => {
  for (const topic of TOPIC_IDS) {
    assert.ok(duas.filter(({ topics }) => topics.includes(topic)).length >= 3, topic);
  }
});

test('every word range spans at least 3 words inside its verse', () => {
  for (const { verseKey, wordRanges } of duas) {
    for (const [textId, [start, end]] of Object.entries(wordRanges)) {
      const wordCount = getVerseText(texts[textId] ?? [], verseKey).split(' ').length;

      assert.ok(start + 3 <= end && end <= wordCount, `${verseKey} in ${textId}`);
    }
  }
});

test('the dua of 7:126 omits the words addressed to Pharaoh', () => {
  const wordRange = duas.find(({ verseKey }) => verseKey === '7:126')?.wordRanges.en ?? [];

  const words = getVerseText(texts.en ?? [], '7:126')
    .split(' ')
    .slice(...wordRange);

  assert.match(words.join(' '), /^Our Lord, pour upon us patience/);
});
