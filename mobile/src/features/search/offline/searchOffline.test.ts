import type { Language } from '@/i18n';
import { getArabicText } from '@/quran';

import { searchOffline } from './searchOffline';

async function findVerseKeys(query: string, language: Language = 'en'): Promise<string[]> {
  return (await searchOffline(query, [language])).map(({ verseKey }) => verseKey);
}

test.each<[string, Language, string]>([
  ['اياك نعبد واياك نستعين', 'ar', '1:5'],
  ['ذلک الکتاب لا ریب فیہ', 'ur', '2:2'],
  ['DO NOT DESPAIR OF THE MERCY', 'en', '39:53'],
  ['jugular vein closer', 'en', '50:16'],
  ['ŞAH DAMARINDAN', 'tr', '50:16'],
  ['aile de l humilite', 'fr', '17:24'],
])('"%s" in %s finds %s first', async (query, language, expectedKey) => {
  expect((await findVerseKeys(query, language))[0]).toBe(expectedKey);
});

test('pasted Uthmani text finds its verse under any translation', async () => {
  expect((await findVerseKeys(getArabicText('2:153')))[0]).toBe('2:153');
});

test('the common spelling finds verses that the mushaf spells differently', async () => {
  expect(await findVerseKeys('آمنوا بالله ورسوله', 'ar')).toEqual(
    expect.arrayContaining(['4:136', '57:7']),
  );
});

test('the basmala finds its two verses first', async () => {
  const verseKeys = await findVerseKeys('بسم الله الرحمن الرحيم', 'ar');

  expect(verseKeys.slice(0, 2)).toEqual(['1:1', '27:30']);
});

test('the frame of a question is ignored', async () => {
  expect(await findVerseKeys('What does the Quran say about honey?')).toContain('47:15');
});

test('a word that the translation lacks is searched by its synonyms', async () => {
  const [match] = await searchOffline('sabr', ['en']);

  expect(match?.matchedWords).toContain('patience');
});

test('a feeling finds no verse of punishment', async () => {
  expect(await findVerseKeys('angry')).not.toContain('48:6');
});

test.each(['best pizza topping', 'qwrtp', '?!'])('"%s" finds nothing', async (query) => {
  expect(await findVerseKeys(query)).toEqual([]);
});
