import './pluralRules';

import { ErrorCode } from '@/api/generated';

import { LANGUAGE_CODES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(value, prefix = '') {
  if (typeof value === 'string') return [[prefix.slice(1), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenTexts(child, `${prefix}.${key}`));
}

function loadTexts(language) {
  return Object.fromEntries(flattenTexts(require(`./locales/${language}.json`)));
}

// Arabic says "one" and "two" in the noun itself, so those forms may omit the count.
function listPlaceholders(key, text) {
  const names = [...text.matchAll(/\{\{(\w+)\}\}/g)].map((match) => match[1]);
  const mayOmitCount = /_(zero|one|two)$/.test(key);
  return [...new Set(mayOmitCount ? [...names, 'count'] : names)].sort();
}

const english = loadTexts('en');

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const texts = loadTexts(language);

  test('has every key, with the plural forms of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expectedKeys = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key],
    );

    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
  });

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const englishText = english[key.replace(PLURAL_SUFFIX, '_other')];
      return listPlaceholders(key, texts[key]).join() !== listPlaceholders(key, englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });
});

test.each(LANGUAGE_CODES.slice(1))('%s leaves no English sentence untranslated', (language) => {
  const texts = loadTexts(language);
  const isSentence = (text) => text.replace(/\{\{\w+\}\}/g, '').match(/\p{L}+/gu)?.length > 3;

  expect(
    Object.keys(texts).filter((key) => texts[key] === english[key] && isSentence(texts[key])),
  ).toEqual([]);
});

test('every server error code has a text', () => {
  expect(Object.values(ErrorCode).filter((code) => !english[`errors.${code}`])).toEqual([]);
});
