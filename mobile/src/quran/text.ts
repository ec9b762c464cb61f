import manifest from '@manhal/corpus/build/manifest.json';

import type { Language } from '@/i18n';

import { getVerseIndex, splitVerseKey, type VerseKey } from './verseKey';

// Metro evaluates a module at its first require, so an edition is parsed only when it is shown.
const EDITION_LOADERS: Record<Language, () => string[]> = {
  en: () => require('@manhal/corpus/build/editions/en.json'),
  ar: () => require('@manhal/corpus/build/editions/ar.json'),
  tr: () => require('@manhal/corpus/build/editions/tr.json'),
  fr: () => require('@manhal/corpus/build/editions/fr.json'),
  ur: () => require('@manhal/corpus/build/editions/ur.json'),
  bn: () => require('@manhal/corpus/build/editions/bn.json'),
  id: () => require('@manhal/corpus/build/editions/id.json'),
  ms: () => require('@manhal/corpus/build/editions/ms.json'),
  ha: () => require('@manhal/corpus/build/editions/ha.json'),
};

function selectVerse(verses: string[], verseKey: VerseKey): string {
  return verses[getVerseIndex(verseKey)] as string;
}

/** Returns every verse of the displayed edition, in mushaf order. */
export function loadEdition(language: Language): string[] {
  return EDITION_LOADERS[language]();
}

export function getArabicText(verseKey: VerseKey): string {
  return selectVerse(require('@manhal/corpus/build/arabic.json'), verseKey);
}

export function getTransliteration(verseKey: VerseKey): string {
  return selectVerse(require('@manhal/corpus/build/transliteration.json'), verseKey);
}

export function getTranslation(verseKey: VerseKey, language: Language): string {
  return selectVerse(loadEdition(language), verseKey);
}

/** Returns the range, such as "2:1-2", when the edition gives one text for several verses. */
export function findMergedRange(verseKey: VerseKey, language: Language): string | undefined {
  const ranges: Partial<
    Record<Language, string[]>
  > = require('@manhal/corpus/build/merged-ranges.json');
  const { surah, ayah } = splitVerseKey(verseKey);
  return ranges[language]?.find((range) => {
    const [rangeSurah, firstAyah = 0, lastAyah = 0] = range.split(/[:-]/).map(Number);
    return rangeSurah === surah && firstAyah <= ayah && ayah <= lastAyah;
  });
}

/** Whether the edition's source is known to lack part of the verse. */
export function isTranslationIncomplete(verseKey: VerseKey, language: Language): boolean {
  const verseKeys: Partial<
    Record<Language, VerseKey[]>
  > = require('@manhal/corpus/content/incomplete-translations.json');
  return verseKeys[language]?.includes(verseKey) ?? false;
}

export function getEdition(language: Language): { translator: string; isTafsir: boolean } {
  const edition = manifest.find((row) => row.isDisplayed && row.language === language);
  if (!edition) throw new Error(`The manifest has no displayed edition for language ${language}.`);
  return { translator: edition.translator, isTafsir: edition.kind === 'tafsir' };
}
