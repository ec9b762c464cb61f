import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { z } from 'zod';

import {
  CONTENT_DIRECTORY,
  createUniqueListSchema,
  findDuplicates,
  INTENTIONS,
  LIFE_SITUATIONS,
  POOL_KEYS,
  QUALITIES,
  readContent,
  SITUATION_IDS,
  SUBJECT_HEADINGS,
  TOPIC_IDS,
  verseKeySchema,
} from './content-files';
import { DIVISIONS, VERSE_KEYS } from '../src/metadata';

const SCRIPT_BY_LANGUAGE: Record<string, string> = { ar: 'Arabic', ur: 'Arabic', bn: 'Bengali' };

const languages = readdirSync(CONTENT_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const termSchema = z
  .string()
  .regex(/^\S(.*\S)?$/, 'empty, padded or multi-line text')
  .refine((text) => text === text.normalize('NFC'), 'text is not NFC');

/** Search terms may be in any script; displayed text must be in its language's. */
function createTextSchema(language: string) {
  const script = SCRIPT_BY_LANGUAGE[language] ?? 'Latin';
  // Every language may use the honorific ligature (U+FDFA) and the modifier letters for hamza and ayn.
  const foreignLetter = new RegExp(`[^\\P{L}\\p{scx=${script}}\\p{Lm}\\ufdfa]`, 'u');
  return termSchema.refine(
    (text) => !foreignLetter.test(text),
    `letter outside the ${script} script`,
  );
}

function createFileSchemas(language: string) {
  const text = createTextSchema(language);
  const createTextList = (length: number) => createUniqueListSchema(text).length(length);
  const terms = createUniqueListSchema(termSchema);
  return {
    'verse-notes.json': z.record(z.enum(language === 'en' ? VERSE_KEYS : POOL_KEYS), text),
    'passages.json': z.record(z.enum(DIVISIONS.rukus), text),
    'topics.json': z.record(
      z.enum(TOPIC_IDS),
      z.strictObject({
        name: text,
        synonyms: terms.min(1),
        journalPrompts: z.record(
          z.enum(['reflective', 'grateful', 'practical']),
          createTextList(4),
        ),
        practices: createTextList(6),
        personalDuas: createTextList(4),
        starterQuestions: createTextList(2),
      }),
    ),
    'situations.json': z.record(
      z.enum(SITUATION_IDS),
      z.strictObject({
        name: text,
        sentences: createTextList(2),
        phrases: terms.min(6),
        keywords: terms.min(3),
      }),
    ),
    'profile.json': z.strictObject({
      lifeSituation: z.record(z.enum(LIFE_SITUATIONS), createTextList(6)),
      intention: z.record(z.enum(INTENTIONS), createTextList(6)),
      quality: z.record(z.enum(QUALITIES), createTextList(4)),
    }),
    'surahs.json': z
      .array(z.strictObject({ name: text, meaning: text, aliases: terms }))
      .length(114),
    'verse-names.json': z.partialRecord(verseKeySchema, terms.min(1)),
    'synonyms.json': z.array(terms.min(2)).min(1),
    // The headings themselves are English.
    ...(language !== 'en' && { 'subjects.json': z.record(z.enum(SUBJECT_HEADINGS), terms.min(1)) }),
  };
}

for (const language of languages) {
  describe(`content/${language}`, () => {
    const [minWordCount, maxWordCount] = language === 'en' ? [25, 50] : [15, 65];
    const readTexts = (fileName: string) =>
      readContent(`${language}/${fileName}`, z.record(z.string(), z.string()));

    for (const [fileName, schema] of Object.entries(createFileSchemas(language))) {
      test(`${fileName} has the expected keys, counts and script`, () => {
        assert.doesNotThrow(() => readContent<unknown>(`${language}/${fileName}`, schema));
      });
    }

    test(`pool notes and passages have ${minWordCount} to ${maxWordCount} words`, () => {
      const texts = { ...readTexts('verse-notes.json'), ...readTexts('passages.json') };

      const outOfBoundsKeys = [...POOL_KEYS, ...DIVISIONS.rukus].filter((key) => {
        const wordCount = texts[key]?.split(' ').length ?? 0;
        return wordCount < minWordCount || wordCount > maxWordCount;
      });

      assert.deepEqual(outOfBoundsKeys, []);
    });

    test('no note or passage is used twice', () => {
      const texts = { ...readTexts('verse-notes.json'), ...readTexts('passages.json') };

      assert.deepEqual(findDuplicates(Object.values(texts)), []);
    });
  });
}
