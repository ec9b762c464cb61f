import duas from '@manhal/corpus/content/duas.json';

import { getDua } from './duas';
import { formatReference } from './names';
import { findMergedRange, getArabicText } from './text';
import { findVerseKey, getVerseIndex, isVerseKey, VERSE_COUNT } from './verseKey';

test.each(['2:287', '115:1', '0:1', '2:0', '02:1', '2', ''])('"%s" is not a verse key', (text) => {
  expect(isVerseKey(text)).toBe(false);
});

test('every verse index maps to a key and back', () => {
  const indexes = Array.from({ length: VERSE_COUNT }, (_, index) => index);

  expect(indexes.map((index) => getVerseIndex(findVerseKey(index)))).toEqual(indexes);
});

test.each([-1, VERSE_COUNT])('index %i has no verse', (index) => {
  expect(findVerseKey(index)).toBeNull();
});

test('a reference keeps its order in Arabic', () => {
  expect(formatReference('2:255', 'ar')).toBe('البقرة \u2066٢:٢٥٥\u2069');
});

test('an edition without merged entries has no range', () => {
  expect(findMergedRange('2:2', 'en')).toBeUndefined();
});

test('the Arabic of every dua is an unchanged part of its verse', () => {
  const changedIds = duas.filter(
    ({ id, verseKey }) => !getArabicText(verseKey).includes(getDua(id, 'en').arabic),
  );

  expect(changedIds).toEqual([]);
});

test('the dua of 7:126 omits the words to Pharaoh and the closing quotation mark', () => {
  const { id } = duas.find(({ verseKey }) => verseKey === '7:126');

  expect(getDua(id, 'en').translation).toMatch(/^Our Lord, pour upon us patience[^"]*$/);
});

test('reading a translation loads no other edition', () => {
  const loadHausa = jest.fn(() => []);
  jest.doMock('@manhal/corpus/build/editions/ha.json', loadHausa);

  jest.isolateModules(() => require('./text').getTranslation('1:1', 'en'));

  expect(loadHausa).not.toHaveBeenCalled();
});
