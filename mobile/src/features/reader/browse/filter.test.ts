import { filterJuzs, filterSurahs } from './filter';

test.each([
  ['baqara', 'en', { number: 2 }],
  ['baq', 'en', { number: 2 }],
  ['the cow', 'en', { number: 2 }],
  ['Yaseen', 'en', { number: 36 }],
  ['الكهف', 'en', { number: 18 }],
  ['الکہف', 'ar', { number: 18 }],
  ['٣٦', 'ar', { number: 36 }],
  ['2:255', 'en', { number: 2, ayah: 255 }],
])('"%s" in %s finds %j first', (text, language, expectedMatch) => {
  expect(filterSurahs(text, language)[0]).toEqual(expectedMatch);
});

test.each(['zzz', '115', '2:287'])('"%s" finds no surah', (text) => {
  expect(filterSurahs(text, 'en')).toEqual([]);
});

test('an empty filter lists 114 surahs and 30 juz', () => {
  expect([filterSurahs(' ', 'en').length, filterJuzs('', 'en').length]).toEqual([114, 30]);
});

test.each([
  ['30', [30]],
  ['baqara', [1, 2, 3]],
  ['2:255', [3]],
])('"%s" finds the juz %j', (text, expectedNumbers) => {
  expect(filterJuzs(text, 'en').map(({ number }) => number)).toEqual(expectedNumbers);
});
