import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';

import {
  createUniqueListSchema,
  findDuplicates,
  INTENTIONS,
  LIFE_SITUATIONS,
  MOODS,
  POOL,
  POOL_KEYS,
  readContent,
  SITUATION_IDS,
  TOPIC_IDS,
  topicListSchema,
} from './content-files';
import { VERSE_KEYS } from '../src/metadata';

const poolKeyListSchema = createUniqueListSchema(z.enum(POOL_KEYS, 'not a pool verse'));

test('the pool holds at least 500 verses, in mushaf order', () => {
  assert.ok(POOL_KEYS.length >= 500);
  assert.deepEqual(
    POOL_KEYS,
    VERSE_KEYS.filter((verseKey) => verseKey in POOL),
  );
});

test('every topic has enough verses for 60 days without a repeat', () => {
  for (const topic of TOPIC_IDS) {
    const verseCount = Object.values(POOL).filter((topics) => topics.includes(topic)).length;

    assert.ok(verseCount >= 61, `${topic} has ${verseCount} verses`);
  }
});

test('there are at least 60 distinct situations', () => {
  assert.ok(SITUATION_IDS.length >= 60);
  assert.deepEqual(findDuplicates(SITUATION_IDS), []);
});

test('every situation lists topics and 8 to 14 pool verses', () => {
  const schema = z.strictObject({
    id: z.string(),
    topics: topicListSchema,
    verseKeys: poolKeyListSchema.min(8).max(14),
  });

  assert.doesNotThrow(() => readContent('situations.json', z.array(schema)));
});

test('the familiar verses are pool verses that cover every topic', () => {
  const verseKeys = readContent('familiar-verses.json', poolKeyListSchema);

  assert.deepEqual(new Set(verseKeys.flatMap((verseKey) => POOL[verseKey])), new Set(TOPIC_IDS));
});

test('every profile answer maps to known situations or topics', () => {
  const situationListSchema = createUniqueListSchema(z.enum(SITUATION_IDS)).min(1);
  const schema = z.strictObject({
    lifeSituation: z.record(z.enum(LIFE_SITUATIONS), situationListSchema),
    mood: z.record(z.enum(MOODS), situationListSchema),
    intention: z.record(z.enum(INTENTIONS), topicListSchema),
  });

  assert.doesNotThrow(() => readContent('profile-situations.json', schema));
});
