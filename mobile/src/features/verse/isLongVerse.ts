import { getArabicText, type VerseKey } from '@/quran';

const MAX_SHORT_VERSE_LENGTH = 220;

/** Whether the verse and its translation take more than about half of a phone's screen. */
export function isLongVerse(verseKey: VerseKey): boolean {
  return getArabicText(verseKey).length > MAX_SHORT_VERSE_LENGTH;
}
