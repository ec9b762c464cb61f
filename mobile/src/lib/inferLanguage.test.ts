import { inferLanguage } from './inferLanguage';

test.each([
  ['Sabır nedir?', 'tr', 'tr'],
  ['What is patience?', 'ar', 'en'],
  ['ما الصبر؟', 'en', 'ar'],
  ['صبر کیا ہے؟', 'en', 'ur'],
  ['صبر', 'ur', 'ur'],
  ['ধৈর্য কী?', 'ur', 'bn'],
  ['"2:255" means what?', 'ur', 'en'],
  ['2:255', 'ar', 'ar'],
] as const)('%s with the preferred language %s is %s', (text, preferredLanguage, expected) => {
  expect(inferLanguage(text, preferredLanguage)).toBe(expected);
});
