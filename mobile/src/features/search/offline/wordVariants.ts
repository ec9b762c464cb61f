import type { SearchSource } from './sources';

const INFLECTION_WEIGHT = 0.7;
const SYNONYM_WEIGHT = 0.6;
const MIN_STEM_LENGTH = 4;
const MIN_ARABIC_STEM_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 2;
const ARABIC_ARTICLE = /^[وف]?(?:[بك]?ال|لل)/;

function createInflectionTest(word: string, { language }: SearchSource): (text: string) => boolean {
  if (language === 'ar') {
    // Arabic inflects at both ends of a word.
    const stem = word.replace(ARABIC_ARTICLE, '');
    return (text) => stem.length >= MIN_ARABIC_STEM_LENGTH && text.includes(stem);
  }
  const stem = word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH));
  return (text) => stem.length >= MIN_STEM_LENGTH && text.startsWith(stem);
}

/** Returns the weights of the source's words that stand for `word`. */
export function findWordVariants(word: string, source: SearchSource): Map<string, number> {
  const { index, synonymGroups } = source;
  const variants = new Map<string, number>();
  // A word that the text itself uses needs no synonym, which would only blur its results.
  if (!index.verseIndexesByWord.has(word)) {
    const synonyms = synonymGroups.filter((group) => group.includes(word)).flat();
    for (const synonym of synonyms) variants.set(synonym, SYNONYM_WEIGHT);
  }
  for (const inflection of index.words.filter(createInflectionTest(word, source))) {
    variants.set(inflection, INFLECTION_WEIGHT);
  }
  return variants.set(word, 1);
}
