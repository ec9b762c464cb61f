import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AiLabel, AppText, Card, Section, Touchable } from '@/components';
import {
  ArabicText,
  TranslationCredit,
  useOpenVerse,
  useReadingPreferences,
} from '@/features/verse';
import { useLanguage } from '@/i18n';
import { formatReference, getDua } from '@/quran';
import { spacing } from '@/theme';

import type { Entry } from './entries';

export function DuaSection({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { code } = useLanguage();
  const { translationLanguage } = useReadingPreferences();
  const openVerse = useOpenVerse();
  const quranicDua = entry.quranicDuaId ? getDua(entry.quranicDuaId, translationLanguage) : null;

  return (
    <Section label={t('today.dua')} testID="dua">
      {quranicDua && (
        <Touchable
          role="button"
          accessibilityHint={t('verse.open')}
          onPress={() => openVerse(quranicDua.verseKey)}
        >
          <Card tone="band" style={{ gap: spacing.sm }}>
            <AppText variant="captionStrong" align="center">
              {t('today.quranicDua', { reference: formatReference(quranicDua.verseKey, code) })}
            </AppText>
            <ArabicText align="center" scale={0.9}>
              {quranicDua.arabic}
            </ArabicText>
            <AppText size={15} align="center" language={translationLanguage}>
              {quranicDua.translation}
            </AppText>
            <TranslationCredit language={translationLanguage} align="center" />
          </Card>
        </Touchable>
      )}
      {entry.dua && (
        <Card style={{ gap: spacing.sm }}>
          <AppText language={entry.language}>{entry.dua}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('today.personalDua')}
          </AppText>
          <AiLabel />
        </Card>
      )}
    </Section>
  );
}
