export { ArabicText } from './ArabicText';
export { attachPauseSigns } from './attachPauseSigns';
export { isLongVerse } from './isLongVerse';
export { useReadingPreferences } from './readingPreferences';
export { describeEdition, TranslationCredit } from './TranslationCredit';
export { useOpenVerse } from './useOpenVerse';
export { VerseCard } from './VerseCard';
export { VerseNotFoundScreen } from './VerseNotFoundScreen';
export { VerseText } from './VerseText';
