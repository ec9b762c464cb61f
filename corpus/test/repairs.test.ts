import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyErrata } from '../src/errata';
import { VERSE_KEYS } from '../src/metadata';
import { realignHausaSurah27, repairHausaLetters } from '../src/repairs';
import { normalizeText } from '../src/text';

test('legacy Hausa symbols become hooked letters', () => {
  assert.equal(repairHausaLetters('¡iyãma ¦ãki ¥arna'), 'Ƙiyãma Ɗãki Ɓarna');
});

test('the digit 1 inside a Hausa word becomes l', () => {
  assert.equal(repairHausaLetters('Al1ah 1ãbãri'), 'Allah lãbãri');
});

test('realignment rejects a source without the expected shift', () => {
  assert.throws(() => realignHausaSurah27(VERSE_KEYS), /expected misalignment/);
});

test('normalisation composes characters and collapses whitespace', () => {
  assert.equal(normalizeText(' e\u0301\u00a0 b\t'), 'é b');
});

test('an erratum changes only its verse', () => {
  const corrected = applyErrata(['a0', 'a0'], [{ verseKey: '1:2', find: '0', replace: 'b' }]);

  assert.deepEqual(corrected, ['a0', 'ab']);
});

for (const [text, matchCount] of [
  ['a', 0],
  ['0a0', 2],
] as const) {
  test(`an erratum with ${matchCount} matches is rejected`, () => {
    const errata = [{ verseKey: '1:1', find: '0', replace: 'b' }];

    assert.throws(() => applyErrata([text], errata), new RegExp(`1:1 ${matchCount} times`));
  });
}
