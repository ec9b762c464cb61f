import { describeEdition } from './TranslationCredit';

test('a translation is credited to its translator', () => {
  expect(describeEdition('en', '2:286')).toBe('Translation: Saheeh International');
});

test('al-Muyassar is labelled as tafsir', () => {
  expect(describeEdition('ar')).toBe('التفسير الميسّر');
});

test('a translation that its source cuts short says so', () => {
  expect(describeEdition('tr', '3:200')).toContain('eksik');
});
