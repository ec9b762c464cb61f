import type { Language } from '@/i18n';

import { searchOffline } from './searchOffline';

test.each<[Language, string, string]>([
  ['tr', 'İYİLİK EDENLER', 'iyilik edenler'],
  ['tr', 'SABIR VE NAMAZ', 'sabır ve namaz'],
  ['tr', 'İBRAHİM', 'İbrahim'],
  ['fr', 'misericorde et priere', 'miséricorde et prière'],
  ['fr', 'les coeurs', 'les cœurs'],
  ['ha', 'hakuri', 'haƙuri'],
  ['ha', 'barna a cikin kasa', 'ɓarna a cikin ƙasa'],
  ['ha', 'dan maryama', 'ɗan Maryama'],
])('in %s, "%s" finds the results of "%s"', async (language, variantQuery, exactQuery) => {
  const expectedMatches = await searchOffline(exactQuery, [language]);

  const matches = await searchOffline(variantQuery, [language]);

  expect(expectedMatches).not.toEqual([]);
  expect(matches).toEqual(expectedMatches);
});
