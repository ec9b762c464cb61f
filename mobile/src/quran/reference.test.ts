import fc from 'fast-check';

import { LANGUAGES, type Language } from '@/i18n';

import { formatReference } from './names';
import { parseReference } from './reference';
import { SURAHS } from './verseKey';

test.each([
  '2:255',
  '2.255',
  '2 255',
  ' 2 / 255 ',
  '٢:٢٥٥',
  '۲:۲۵۵',
  '২:২৫৫',
  'QS 2:255',
  'sourate 2 verset 255',
  'baqara 255',
  'baqara255',
  'Bakarah 255',
  'Al-Baqarah 2:255',
  'سورة البقرة ٢٥٥',
  'ayatul kursi',
  'آیت الکرسی',
])('"%s" is verse 2:255', (text) => {
  expect(parseReference(text)).toEqual({ kind: 'verses', verseKeys: ['2:255'] });
});

test('a range ends at the last verse of its surah', () => {
  expect(parseReference('112:3-9')).toEqual({ kind: 'verses', verseKeys: ['112:3', '112:4'] });
});

test.each(['2:287', '2:0'])('"%s" is an unknown verse of its surah', (text) => {
  expect(parseReference(text)).toEqual({ kind: 'unknownVerse', surahNumber: 2 });
});

test('a surah number above 114 is an unknown surah', () => {
  expect(parseReference('115:1')).toEqual({ kind: 'unknownSurah' });
});

test.each([
  ['surah yaseen', true],
  ['36', true],
  ['Yasin', false],
])('"%s" is surah 36, with isExplicit %s', (text, isExplicit) => {
  expect(parseReference(text)).toEqual({ kind: 'surah', surahNumber: 36, isExplicit });
});

test.each(['', 'patience', '7 heavens', 'surah', '1 2 3 4'])('"%s" is no reference', (text) => {
  expect(parseReference(text)).toBeNull();
});

test.each(Object.keys(LANGUAGES) as Language[])(
  'every reference that the app formats in %s is read back',
  (language) => {
    const verseKeys = SURAHS.map(({ number }) => `${number}:3`);

    const references = verseKeys.map((key) => parseReference(formatReference(key, language)));

    expect(references).toEqual(verseKeys.map((key) => ({ kind: 'verses', verseKeys: [key] })));
  },
);

test('no text throws', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(() => parseReference(text)).not.toThrow();
    }),
    { seed: 1 },
  );
});
