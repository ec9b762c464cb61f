import fc from 'fast-check';

import { LANGUAGE_CODES } from '@/i18n';
import { findVerseKey, getArabicText, getTranslation, VERSE_COUNT } from '@/quran';

import { planImages } from './planImages';
import { splitText } from './splitText';

const SQUARE = { aspect: '1:1', showTranslation: true };

function joinBlocks(images, language) {
  const blocks = images.flat().filter((block) => block.language === language);
  return blocks.map(({ text }) => text).join(' ');
}

test('a short verse shares one image with its translation, at the largest size', () => {
  const images = planImages({ ...SQUARE, verseKey: '94:5' }, 'en');

  expect(images).toMatchObject([
    [
      { language: null, sizeLevel: 1 },
      { language: 'en', sizeLevel: 1 },
    ],
  ]);
});

test('without the translation an image holds only the Arabic', () => {
  const images = planImages({ ...SQUARE, verseKey: '2:255', showTranslation: false }, 'en');

  expect(images).toMatchObject([[{ text: getArabicText('2:255') }]]);
});

test('2:282 in Malay is whole across several square images', () => {
  const images = planImages({ ...SQUARE, verseKey: '2:282' }, 'ms');

  expect(images.length).toBeGreaterThan(2);
  expect(joinBlocks(images, 'ms')).toBe(getTranslation('2:282', 'ms'));
});

test('the images of any verse hold its whole text, in order', () => {
  const verseKeys = fc.nat(VERSE_COUNT - 1).map(findVerseKey);
  const aspects = fc.constantFrom('1:1', '9:16');

  fc.assert(
    fc.property(verseKeys, fc.constantFrom(...LANGUAGE_CODES), aspects, (key, language, aspect) => {
      const images = planImages({ verseKey: key, aspect, showTranslation: true }, language);

      expect(joinBlocks(images, null)).toBe(getArabicText(key));
      expect(joinBlocks(images, language)).toBe(getTranslation(key, language));
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('the Arabic is divided at a pause sign', () => {
  const [firstPart] = splitText(getArabicText('2:282'), 2);

  expect(firstPart).toMatch(/[\u06D6-\u06DA]$/);
});
