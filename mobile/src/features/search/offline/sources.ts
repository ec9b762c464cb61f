import type { Language } from '@/i18n';
import { splitFoldedWords } from '@/lib/splitFoldedWords';
import { getEdition, loadEdition } from '@/quran/text';

import { reduceArabic } from '../queryWords';
import { buildKeywordIndex, mapInBatches, type KeywordIndex } from './keywordIndex';

const TAFSIR_WEIGHT = 0.5;
const MIN_ARABIC_PHRASE_LENGTH = 6;

const SYNONYM_LOADERS: Record<Language, () => string[][]> = {
  en: () => require('@manhal/corpus/content/en/synonyms.json'),
  ar: () => require('@manhal/corpus/content/ar/synonyms.json'),
  tr: () => require('@manhal/corpus/content/tr/synonyms.json'),
  fr: () => require('@manhal/corpus/content/fr/synonyms.json'),
  ur: () => require('@manhal/corpus/content/ur/synonyms.json'),
  bn: () => require('@manhal/corpus/content/bn/synonyms.json'),
  id: () => require('@manhal/corpus/content/id/synonyms.json'),
  ms: () => require('@manhal/corpus/content/ms/synonyms.json'),
  ha: () => require('@manhal/corpus/content/ha/synonyms.json'),
};

/** One bundled text, ready to be searched. */
export interface SearchSource {
  language: Language;
  weight: number;
  index: KeywordIndex;
  synonymGroups: string[][];
  /** Returns a test of whether the verse at an index contains `words` in order. */
  createPhraseTest(words: string[]): (verseIndex: number) => boolean;
}

function loadSynonymGroups(language: Language): string[][] {
  return SYNONYM_LOADERS[language]().map((group) =>
    group.map((entry) => splitFoldedWords(entry).join(' ')),
  );
}

async function buildEditionSource(language: Language): Promise<SearchSource> {
  const index = await buildKeywordIndex(loadEdition(language));
  return {
    language,
    weight: getEdition(language).isTafsir ? TAFSIR_WEIGHT : 1,
    index,
    synonymGroups: loadSynonymGroups(language),
    createPhraseTest(words) {
      const phrase = ` ${words.join(' ')} `;
      return (verseIndex) => Boolean(index.foldedVerses[verseIndex]?.includes(phrase));
    },
  };
}

/** Words are indexed in the common spelling. A phrase may also be pasted in the Uthmani one. */
async function buildQuranSource(): Promise<SearchSource> {
  const index = await buildKeywordIndex(require('@manhal/corpus/build/search-spelling.json'));
  const spellings = await mapInBatches(
    require('@manhal/corpus/build/arabic.json'),
    (verse, verseIndex) =>
      reduceArabic(`${splitFoldedWords(verse).join('')}|${index.foldedVerses[verseIndex]}`),
  );
  return {
    language: 'ar',
    weight: 1,
    index,
    synonymGroups: loadSynonymGroups('ar'),
    createPhraseTest(words) {
      const phrase = reduceArabic(words.join(''));
      const isLongEnough = phrase.length >= MIN_ARABIC_PHRASE_LENGTH;
      return (verseIndex) => isLongEnough && Boolean(spellings[verseIndex]?.includes(phrase));
    },
  };
}

const cachedSources = new Map<Language | 'quran', Promise<SearchSource>>();

/** Builds the source at its first use, and keeps it. */
export function loadSource(name: Language | 'quran'): Promise<SearchSource> {
  const source =
    cachedSources.get(name) ?? (name === 'quran' ? buildQuranSource() : buildEditionSource(name));
  cachedSources.set(name, source);
  return source;
}
