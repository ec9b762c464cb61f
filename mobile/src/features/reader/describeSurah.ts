import { getTranslator, LANGUAGES, type Language } from '@/i18n';
import { getSurah } from '@/quran';

/** Returns "286 verses · Medinan". */
export function describeSurah(surahNumber: number, language: Language): string {
  const t = getTranslator(language);
  const { verseCount, revelationPlace } = getSurah(surahNumber);
  const place = t(`reader.revelation.${revelationPlace}`);
  return (
    t('reader.verseCount', { count: verseCount }) + LANGUAGES[language].phraseSeparator + place
  );
}
