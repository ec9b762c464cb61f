import { findCitedKeys, type VerseKey } from '@/quran';

export interface AnswerBlock {
  text: string;
  /** The verses that this paragraph is the first to cite. */
  verseKeys: VerseKey[];
}

export function splitAnswer(text: string, citedVerseKeys: VerseKey[]): AnswerBlock[] {
  const unshownKeys = new Set(citedVerseKeys);
  return text
    .split(/\n+/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => ({
      text: paragraph,
      verseKeys: findCitedKeys(paragraph).filter((key) => unshownKeys.delete(key)),
    }));
}
