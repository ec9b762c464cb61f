import type { TFunction } from 'i18next';

import { getSurah } from '@/quran';

/** Returns "286 verses · Medinan". */
export function describeSurah(surahNumber: number, t: TFunction): string {
  const { verseCount, revelationPlace } = getSurah(surahNumber);
  const place = t(`reader.revelation.${revelationPlace}`);
  return `${t('reader.verseCount', { count: verseCount })} · ${place}`;
}
