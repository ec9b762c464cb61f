import referenceWords from '@manhal/corpus/content/reference-words.json';

import { LANGUAGES, type Language } from '@/i18n';
import { splitFoldedWords } from '@/lib/splitFoldedWords';

import { getSurahNames } from './names';
import { SURAHS } from './verseKey';

const VERSE_NAME_LOADERS: Record<Language, () => Record<string, string[]>> = {
  en: () => require('@manhal/corpus/content/en/verse-names.json'),
  ar: () => require('@manhal/corpus/content/ar/verse-names.json'),
  tr: () => require('@manhal/corpus/content/tr/verse-names.json'),
  fr: () => require('@manhal/corpus/content/fr/verse-names.json'),
  ur: () => require('@manhal/corpus/content/ur/verse-names.json'),
  bn: () => require('@manhal/corpus/content/bn/verse-names.json'),
  id: () => require('@manhal/corpus/content/id/verse-names.json'),
  ms: () => require('@manhal/corpus/content/ms/verse-names.json'),
  ha: () => require('@manhal/corpus/content/ha/verse-names.json'),
};

const ARTICLES = new Set(splitFoldedWords(referenceWords.articles));
const SPELLINGS: Record<string, string> = referenceWords.spellings;
const SPELLING = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');
const MIN_CONSONANT_COUNT = 3;

interface NameTables {
  verseKeys: Map<string, string>;
  surahNumbers: Map<string, number>;
  surahNumbersByConsonants: Map<string, Set<number>>;
}

function buildKey(words: string[]): string {
  return words
    .join('')
    .replace(SPELLING, (match) => SPELLINGS[match] ?? match)
    .replace(/([^0-9])\1+/g, '$1')
    .replace(/(..)[hه]$/, '$1')
    .replace(/^ال/, '');
}

/** Returns the loose spelling of a name, with and without its articles, as the server does. */
function buildKeys(words: string[]): [string, string] {
  return [buildKey(words), buildKey(words.filter((word) => !ARTICLES.has(word)))];
}

const removeVowels = (key: string): string => key.replace(/[aiu]/g, '');

function addNames<Value>(table: Map<string, Value>, names: string[], value: Value): void {
  for (const key of names.flatMap((name) => buildKeys(splitFoldedWords(name)))) {
    if (key !== '' && !table.has(key)) table.set(key, value);
  }
}

function buildNameTables(): NameTables {
  const languages = Object.keys(LANGUAGES) as Language[];
  const verseKeys = new Map<string, string>();
  const surahNumbers = new Map<string, number>();
  for (const language of languages) {
    for (const [verseKey, names] of Object.entries(VERSE_NAME_LOADERS[language]())) {
      addNames(verseKeys, names, verseKey);
    }
    for (const { number } of SURAHS) {
      const { name, aliases } = getSurahNames(number, language);
      addNames(surahNumbers, [name, ...aliases], number);
    }
  }
  const surahNumbersByConsonants = new Map<string, Set<number>>();
  for (const [key, number] of surahNumbers) {
    const consonants = removeVowels(key);
    const numbers = surahNumbersByConsonants.get(consonants) ?? new Set();
    surahNumbersByConsonants.set(consonants, numbers.add(number));
  }
  return { verseKeys, surahNumbers, surahNumbersByConsonants };
}

// Built on first use, to keep the cost out of startup.
let cachedTables: NameTables | undefined;
const getNameTables = (): NameTables => (cachedTables ??= buildNameTables());

function findByName<Value>(table: Map<string, Value>, words: string[]): Value | undefined {
  const [fullKey, bareKey] = buildKeys(words);
  return table.get(fullKey) ?? table.get(bareKey);
}

/** Returns the key of a verse with a popular name, such as Ayat al-Kursi. */
export function findNamedVerseKey(words: string[]): string | undefined {
  return findByName(getNameTables().verseKeys, words);
}

export function findSurahNumber(words: string[]): number | undefined {
  return findByName(getNameTables().surahNumbers, words);
}

/** Ignores vowels, so it also accepts ordinary words: use it only where a surah is expected. */
export function findSurahNumberByConsonants(words: string[]): number | undefined {
  const consonants = removeVowels(buildKeys(words)[1]);
  const numbers = [...(getNameTables().surahNumbersByConsonants.get(consonants) ?? [])];
  return numbers.length === 1 && consonants.length >= MIN_CONSONANT_COUNT ? numbers[0] : undefined;
}
