import type { ReactElement } from 'react';

import { AppText } from '@/components';
import { getTranslator, type Language } from '@/i18n';
import {
  findMergedRange,
  formatVerseKey,
  getEdition,
  isTranslationIncomplete,
  type VerseKey,
} from '@/quran';
import type { TextAlignment } from '@/theme';

/** Returns the credit line of an edition, in the edition's own language. */
export function describeEdition(language: Language, verseKey?: VerseKey): string {
  const t = getTranslator(language);
  const { translator, isTafsir } = getEdition(language);
  const credit = isTafsir ? t('verse.tafsirCredit') : t('verse.translationCredit', { translator });
  if (verseKey && isTranslationIncomplete(verseKey, language))
    return t('verse.creditIncomplete', { credit });
  const range = verseKey && findMergedRange(verseKey, language);
  return range
    ? t('verse.creditWithRange', { credit, range: formatVerseKey(range, language) })
    : credit;
}

interface TranslationCreditProps {
  language: Language;
  /** Adds the range when the edition gives this verse and its neighbours one text. */
  verseKey?: VerseKey;
  align?: TextAlignment;
}

export function TranslationCredit({
  language,
  verseKey,
  align,
}: TranslationCreditProps): ReactElement {
  return (
    <AppText variant="caption" size={12} color="secondaryText" language={language} align={align}>
      {describeEdition(language, verseKey)}
    </AppText>
  );
}
