import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark, Button, Column } from '@/components';
import { TranslationCredit, useReadingPreferences } from '@/features/verse';
import { useLanguage } from '@/i18n';
import { getSurahNames, SURAHS } from '@/quran';
import { createStyles, SCREEN_MARGIN, spacing, useTheme } from '@/theme';

export function SurahFooter({ surahNumber }: { surahNumber: number }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { colors } = useTheme();
  const styles = useStyles();
  const router = useRouter();
  const { translationLanguage } = useReadingPreferences();
  const nextNumber = surahNumber + 1;

  return (
    <Column gap="lg" align="center" style={styles.footer}>
      <BrandMark size={32} color={colors.gold} />
      <TranslationCredit language={translationLanguage} align="center" />
      {nextNumber <= SURAHS.length && (
        <Button
          variant="secondary"
          label={t('reader.nextSurah', { name: getSurahNames(nextNumber, code).name })}
          onPress={() => router.setParams({ surahNumber: nextNumber, ayah: undefined })}
          testID="next-surah"
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
