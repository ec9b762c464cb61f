import type { Topic } from '@/api/generated';
import { isolateLeftToRight, LANGUAGES, localizeDigits, type Language } from '@/i18n';

import { splitVerseKey, type VerseKey } from './verseKey';

export interface SurahNames {
  name: string;
  meaning: string;
  aliases: string[];
}

export interface TopicTexts {
  name: string;
  starterQuestions: string[];
}

interface NameLoaders {
  loadSurahs(): SurahNames[];
  loadTopics(): Record<Topic, TopicTexts>;
}

const NAME_LOADERS: Record<Language, NameLoaders> = {
  en: {
    loadSurahs: () => require('@manhal/corpus/content/en/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/en/topics.json'),
  },
  ar: {
    loadSurahs: () => require('@manhal/corpus/content/ar/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/ar/topics.json'),
  },
  tr: {
    loadSurahs: () => require('@manhal/corpus/content/tr/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/tr/topics.json'),
  },
  fr: {
    loadSurahs: () => require('@manhal/corpus/content/fr/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/fr/topics.json'),
  },
  ur: {
    loadSurahs: () => require('@manhal/corpus/content/ur/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/ur/topics.json'),
  },
  bn: {
    loadSurahs: () => require('@manhal/corpus/content/bn/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/bn/topics.json'),
  },
  id: {
    loadSurahs: () => require('@manhal/corpus/content/id/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/id/topics.json'),
  },
  ms: {
    loadSurahs: () => require('@manhal/corpus/content/ms/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/ms/topics.json'),
  },
  ha: {
    loadSurahs: () => require('@manhal/corpus/content/ha/surahs.json'),
    loadTopics: () => require('@manhal/corpus/content/ha/topics.json'),
  },
};

export function getSurahNames(surahNumber: number, language: Language): SurahNames {
  const names = NAME_LOADERS[language].loadSurahs()[surahNumber - 1];
  if (!names) throw new RangeError(`surahNumber ${surahNumber} is outside 1 to 114.`);
  return names;
}

export function getTopicTexts(topic: Topic, language: Language): TopicTexts {
  return NAME_LOADERS[language].loadTopics()[topic];
}

/** Formats "2:255" or a range such as "2:1-2" in the language's digits, keeping its order. */
export function formatVerseKey(verseKey: VerseKey, language: Language): string {
  const text = localizeDigits(verseKey, language);
  return LANGUAGES[language].direction === 'rtl' ? isolateLeftToRight(text) : text;
}

/** Formats "Al-Baqarah 2:255". */
export function formatReference(verseKey: VerseKey, language: Language): string {
  const { name } = getSurahNames(splitVerseKey(verseKey).surah, language);
  return `${name} ${formatVerseKey(verseKey, language)}`;
}
