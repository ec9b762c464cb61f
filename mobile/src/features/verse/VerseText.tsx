import type { ReactElement } from 'react';

import { AppText, Column } from '@/components';
import { getArabicText, getTranslation, getTransliteration, type VerseKey } from '@/quran';
import type { TextAlignment } from '@/theme';

import { ArabicText } from './ArabicText';
import { useReadingPreferences } from './readingPreferences';
import { TranslationCredit } from './TranslationCredit';

// A longer translation is hard to follow when centred.
const MAX_CENTERED_LENGTH = 280;

interface VerseTextProps {
  verseKey: VerseKey;
  align?: TextAlignment;
  /** Smaller, for a card in a list. */
  isCompact?: boolean;
  /** For a screen that credits the translator once for all its verses. */
  isCreditHidden?: boolean;
  isTranslationHidden?: boolean;
}

/** A whole verse with its translation and credit, arranged by the user's reading preferences. */
export function VerseText({
  verseKey,
  align,
  isCompact,
  isCreditHidden,
  isTranslationHidden,
}: VerseTextProps): ReactElement {
  const { translationLanguage, isArabicFirst, showsTransliteration } = useReadingPreferences();
  const translation = getTranslation(verseKey, translationLanguage);
  const translationAlign = translation.length > MAX_CENTERED_LENGTH ? 'start' : align;

  const original = (
    <Column gap="xs">
      <ArabicText align={align} scale={isCompact ? 0.85 : 1}>
        {getArabicText(verseKey)}
      </ArabicText>
      {showsTransliteration && !isCompact && (
        <AppText
          variant="small"
          color="secondaryText"
          language="en"
          align={align}
          testID="transliteration"
        >
          {getTransliteration(verseKey)}
        </AppText>
      )}
    </Column>
  );

  if (isTranslationHidden) return original;

  return (
    <Column gap="sm">
      {isArabicFirst && original}
      <Column gap="xs">
        <AppText
          size={isCompact ? 15 : 16}
          language={translationLanguage}
          align={translationAlign}
          testID="translation"
        >
          {translation}
        </AppText>
        {!isCreditHidden && (
          <TranslationCredit
            language={translationLanguage}
            verseKey={verseKey}
            align={translationAlign}
          />
        )}
      </Column>
      {!isArabicFirst && original}
    </Column>
  );
}
