import { findNextTrack, getOpeningTrack, getRecitedVerseKey } from './track';

const verse = (verseKey) => ({ verseKey, isBasmala: false });
const basmala = (verseKey) => ({ verseKey, isBasmala: true });

test.each([
  ['continuous', verse('2:1'), verse('2:2')],
  ['continuous', verse('1:7'), basmala('2:1')],
  ['continuous', basmala('2:1'), verse('2:1')],
  ['continuous', verse('8:75'), verse('9:1')],
  ['continuous', verse('114:6'), null],
  ['single', verse('2:1'), null],
  ['single', basmala('2:1'), verse('2:1')],
  ['repeatVerse', verse('2:255'), verse('2:255')],
  ['repeatSurah', verse('112:3'), verse('112:4')],
  ['repeatSurah', verse('112:4'), basmala('112:1')],
  ['repeatSurah', verse('1:7'), verse('1:1')],
])('in %s mode %j is followed by %j', (mode, track, expectedTrack) => {
  expect(findNextTrack(track, mode)).toEqual(expectedTrack);
});

test('continuous play opens every surah but 1 and 9 with the basmala', () => {
  const surahNumbers = Array.from({ length: 114 }, (_, index) => index + 1);

  const withoutBasmala = surahNumbers.filter(
    (surah) => !getOpeningTrack(`${surah}:1`, 'continuous').isBasmala,
  );

  expect(withoutBasmala).toEqual([1, 9]);
});

test('a first verse on its own has no basmala', () => {
  expect(getOpeningTrack('95:1', 'single')).toEqual(verse('95:1'));
});

test('the basmala is the recording of 1:1', () => {
  expect(getRecitedVerseKey(basmala('95:1'))).toBe('1:1');
});
