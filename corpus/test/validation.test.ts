import assert from 'node:assert/strict';
import { test } from 'node:test';

import { VERSE_KEYS } from '../src/metadata';
import { readArabic, readEdition } from '../src/sources';
import { validateAlignment, validateVerses } from '../src/validation';

const validVerses = VERSE_KEYS.map(() => 'text');

test('an edition with a missing verse is rejected', () => {
  assert.throws(() => validateVerses('en/sahih', validVerses.slice(1)), /6235 verses/);
});

for (const text of ['', '49.', '<u>a</u>', 'a#2468;', 'a\u0085', 'a\u00a0b']) {
  test(`the verse text ${JSON.stringify(text)} is rejected with its key`, () => {
    assert.throws(() => validateVerses('en/sahih', validVerses.with(1, text)), /defects in 1:2 /);
  });
}

for (const editionId of ['ha/gumi', 'bn/bengali']) {
  test(`the unrepaired source of ${editionId} is rejected`, () => {
    assert.throws(() => validateVerses(editionId, readEdition(editionId)), /has defects/);
  });
}

test('an edition with a run of shifted verses is rejected', () => {
  const verses = readEdition('bn/hoque');

  assert.throws(() => validateAlignment('bn/hoque', verses, readArabic()), /shifted .* near 4:/);
});
