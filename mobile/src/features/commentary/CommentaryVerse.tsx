import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, HeroCard } from '@/components';
import { ArabicText, isLongVerse, useReadingPreferences, VerseText } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { getArabicText, type VerseKey } from '@/quran';
import { spacing } from '@/theme';

/** A long verse starts collapsed, since it would push the commentary off the screen. */
export function CommentaryVerse({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { translationLanguage } = useReadingPreferences();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = isLongVerse(verseKey);
  const align = isLong ? 'start' : 'center';

  // The Arabic edition is a tafsir, which the Arabic commentary gives as the meaning.
  const verse =
    code === 'ar' && translationLanguage === 'ar' ? (
      <ArabicText align={align}>{getArabicText(verseKey)}</ArabicText>
    ) : (
      <VerseText verseKey={verseKey} align={align} isCompact />
    );

  return (
    <HeroCard>
      {isLong && (
        <Button
          isCompact
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'commentary.hideVerse' : 'commentary.showVerse')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ marginVertical: -spacing.md }}
          testID="toggle-verse"
        />
      )}
      {(!isLong || isExpanded) && verse}
    </HeroCard>
  );
}
