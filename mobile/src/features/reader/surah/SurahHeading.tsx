import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Column, HeroCard } from '@/components';
import { SurahAudioControls } from '@/features/audio';
import { ArabicText, TranslationCredit, useReadingPreferences } from '@/features/verse';
import { useLanguage } from '@/i18n';
import {
  BASMALA_VERSE_KEY,
  getArabicText,
  getEdition,
  getSurah,
  getSurahNames,
  hasBasmalaHeading,
} from '@/quran';
import { createStyles, getQuranFontStyle, SCREEN_MARGIN, spacing } from '@/theme';

const ARABIC_NAME_SIZE = 38;

export function SurahHeading({ surahNumber }: { surahNumber: number }): ReactElement {
  const { code } = useLanguage();
  const styles = useStyles();
  const { translationLanguage } = useReadingPreferences();

  return (
    <Column gap="lg" style={styles.heading}>
      <HeroCard style={styles.card}>
        <Column gap="none">
          <AppText language="ar" align="center" maxFontSizeMultiplier={1.4} style={styles.name}>
            {getSurah(surahNumber).arabicName}
          </AppText>
          <AppText variant="bodyStrong" align="center">
            {getSurahNames(surahNumber, code).meaning}
          </AppText>
        </Column>
        <SurahAudioControls surahNumber={surahNumber} />
        {/* A tafsir is labelled under each of its texts. */}
        {!getEdition(translationLanguage).isTafsir && (
          <View style={styles.credit}>
            <TranslationCredit language={translationLanguage} align="center" />
          </View>
        )}
      </HeroCard>
      {hasBasmalaHeading(surahNumber) && (
        <ArabicText role="heading" align="center" testID="basmala-heading">
          {getArabicText(BASMALA_VERSE_KEY)}
        </ArabicText>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
  card: { paddingTop: spacing.sm, gap: spacing.lg },
  name: getQuranFontStyle('scheherazade', ARABIC_NAME_SIZE),
  credit: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.heroControl,
  },
}));
