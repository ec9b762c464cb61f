import { join } from 'node:path';
import { z } from 'zod';

import { CORPUS_DIRECTORY, readJson } from '../src/files';
import { VERSE_KEYS } from '../src/metadata';

export const CONTENT_DIRECTORY = join(CORPUS_DIRECTORY, 'content');

export const LIFE_SITUATIONS = [
  'studying',
  'working',
  'seekingWork',
  'married',
  'parenting',
  'caregiving',
  'illness',
  'grieving',
  'newMuslim',
  'transition',
  'retired',
];
export const INTENTIONS = ['closeness', 'peace', 'understanding', 'habit', 'guidance', 'healing'];
export const MOODS = [
  'grateful',
  'calm',
  'hopeful',
  'anxious',
  'sad',
  'tired',
  'lonely',
  'distant',
];
export const QUALITIES = [
  'patience',
  'gratitude',
  'humility',
  'honesty',
  'kindness',
  'discipline',
  'contentment',
  'courage',
];

export function readContent<T>(path: string, schema: z.ZodType<T>): T {
  return readJson(join(CONTENT_DIRECTORY, path), schema);
}

export function findDuplicates(values: string[]): string[] {
  const groups = new Map<string, number>();
  for (const value of values) groups.set(value, (groups.get(value) ?? 0) + 1);
  return [...groups].filter(([, count]) => count > 1).map(([value]) => value);
}

export function createUniqueListSchema(item: z.ZodType<string>): z.ZodArray<z.ZodType<string>> {
  return z.array(item).refine((items) => findDuplicates(items).length === 0, 'duplicate item');
}

const idListSchema = z.array(z.object({ id: z.string() }));

export const TOPIC_IDS = readContent('topics.json', idListSchema).map(({ id }) => id);
export const SITUATION_IDS = readContent('situations.json', idListSchema).map(({ id }) => id);

export const verseKeySchema = z.enum(VERSE_KEYS, 'unknown verse key');
export const topicListSchema = createUniqueListSchema(z.enum(TOPIC_IDS)).min(1);

export const POOL = readContent('daily-verses.json', z.record(z.string(), topicListSchema.max(3)));
export const POOL_KEYS = Object.keys(POOL);

const headingListSchema = createUniqueListSchema(z.string().min(1));
export const VERSE_SUBJECTS = readContent(
  'verse-subjects.json',
  z.record(
    verseKeySchema,
    z.strictObject({ primary: headingListSchema, secondary: headingListSchema }),
  ),
);
export const SUBJECT_HEADINGS = Object.values(VERSE_SUBJECTS).flatMap(({ primary, secondary }) => [
  ...primary,
  ...secondary,
]);
