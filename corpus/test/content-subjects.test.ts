import assert from 'node:assert/strict';
import { test } from 'node:test';

import { VERSE_SUBJECTS } from './content-files';

test('every verse has a subject heading', () => {
  const verseKeys = Object.entries(VERSE_SUBJECTS)
    .filter(([, { primary, secondary }]) => primary.length + secondary.length === 0)
    .map(([verseKey]) => verseKey);

  assert.deepEqual(verseKeys, []);
});
