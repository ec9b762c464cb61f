import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BrandMark, Button, HeroCard, Screen, Section } from '@/components';
import { RestoreAccountButton } from '@/features/account';
import { useProfile, useUpdateProfile } from '@/features/profile';
import { LanguageOptions } from '@/features/questions';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { spacing } from '@/theme';

import { useMoveToStep } from './useMoveToStep';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { uiLanguage } = useProfile();
  const updateProfile = useUpdateProfile();
  const reportSaveFailure = useReportSaveFailure();
  const moveToStep = useMoveToStep();

  return (
    <Screen
      footer={
        <Button label={t('common.continue')} onPress={() => moveToStep(1)} testID="continue" />
      }
      testID="language-screen"
    >
      <HeroCard style={{ alignItems: 'center', paddingVertical: spacing.xxxl }}>
        <BrandMark size={76} />
        <AppText role="heading" variant="title" align="center">
          {t('common.appName')}
        </AppText>
        <AppText align="center">{t('onboarding.tagline')}</AppText>
      </HeroCard>
      <Section label={t('questions.uiLanguage.title')}>
        <LanguageOptions
          value={uiLanguage}
          onChange={(language) =>
            void updateProfile({ uiLanguage: language }).catch(reportSaveFailure)
          }
        />
      </Section>
      <RestoreAccountButton />
    </Screen>
  );
}
