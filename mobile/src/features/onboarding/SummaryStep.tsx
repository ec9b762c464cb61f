import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BrandMark, Button, HeroCard, Screen, Section } from '@/components';
import { ONBOARDING_STEP_COUNT, useProfile, useUpdateProfile } from '@/features/profile';
import { AnswerRows } from '@/features/questions';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useServices } from '@/services';

import { StepHeader } from './StepHeader';
import { QUESTION_STEPS } from './steps';

const CHAPTERS = [...new Set(QUESTION_STEPS.map(({ chapter }) => chapter))];

export function SummaryStep(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { name } = useProfile();
  const updateProfile = useUpdateProfile();
  const reportSaveFailure = useReportSaveFailure();

  function finishOnboarding(): void {
    updateProfile({ onboardingDone: true, createdAt: clock.getNow().toISOString() }).catch(
      reportSaveFailure,
    );
  }

  return (
    <Screen
      header={<StepHeader stepNumber={ONBOARDING_STEP_COUNT} />}
      footer={<Button label={t('onboarding.begin')} onPress={finishOnboarding} testID="continue" />}
      testID={`step-${ONBOARDING_STEP_COUNT}`}
    >
      <HeroCard style={{ alignItems: 'center' }}>
        <BrandMark size={56} />
        <AppText role="heading" variant="title" size={24} align="center">
          {name ? t('onboarding.summaryTitleNamed', { name }) : t('onboarding.summaryTitle')}
        </AppText>
        <AppText size={15} align="center">
          {t('onboarding.summaryMessage')}
        </AppText>
      </HeroCard>
      {CHAPTERS.map((chapter) => (
        <Section key={chapter} label={t(`onboarding.chapters.${chapter}`)}>
          <AnswerRows
            questionIds={QUESTION_STEPS.filter((step) => step.chapter === chapter).map(
              (step) => step.questionId,
            )}
          />
        </Section>
      ))}
    </Screen>
  );
}
