import { getJuzNumber, isSajdaVerse } from './divisions';

test.each([
  ['1:1', 1],
  ['2:141', 1],
  ['2:142', 2],
  ['114:6', 30],
])('%s lies in juz %d', (verseKey, expectedNumber) => {
  expect(getJuzNumber(verseKey)).toBe(expectedNumber);
});

test('96:19 is a sajda verse and 96:18 is not', () => {
  expect(['96:19', '96:18'].map(isSajdaVerse)).toEqual([true, false]);
});
