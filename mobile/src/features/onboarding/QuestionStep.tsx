import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText, Button, Column, Screen, SectionLabel, StarPattern } from '@/components';
import { MAX_TOPIC_COUNT, ONBOARDING_STEP_COUNT, useProfile } from '@/features/profile';
import { getQuestionTexts, QuestionForm, useAnswerForm } from '@/features/questions';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useFormatter } from '@/i18n';
import { durations, SCREEN_MARGIN, spacing } from '@/theme';

import { StepHeader } from './StepHeader';
import type { Step } from './steps';
import { useMoveToStep } from './useMoveToStep';

export function QuestionStep({
  step,
  stepNumber,
}: {
  step: Step;
  stepNumber: number;
}): ReactElement {
  const { t } = useTranslation();
  const { joinPhrases } = useFormatter();
  const { name, topics } = useProfile();
  const form = useAnswerForm(step.questionId);
  const moveToStep = useMoveToStep();
  const reportSaveFailure = useReportSaveFailure();
  const { title, effect } = getQuestionTexts(step.questionId, t);

  const position = t('common.countOfTotal', { current: stepNumber, total: ONBOARDING_STEP_COUNT });
  const topicCount = t('common.countOfTotal', { current: topics.length, total: MAX_TOPIC_COUNT });
  const continueLabel =
    step.questionId === 'topics'
      ? joinPhrases([t('common.continue'), topicCount])
      : t('common.continue');
  const canContinue = form.isValid && !(step.isRequired && form.value === null);
  const greetsByName = step.questionId === 'knowledgeLevel' && name !== '';

  function skipStep(): void {
    form.revertValue().then(() => moveToStep(stepNumber + 1), reportSaveFailure);
  }

  return (
    <Screen
      header={
        <StepHeader stepNumber={stepNumber} onSkip={step.isRequired ? undefined : skipStep} />
      }
      footer={
        <Button
          label={continueLabel}
          isDisabled={!canContinue}
          onPress={() => moveToStep(stepNumber + 1)}
          testID="continue"
        />
      }
      testID={`step-${stepNumber}`}
    >
      <Animated.View entering={FadeIn.duration(durations.normal)} style={{ gap: spacing.xl }}>
        <Column gap="sm">
          <SectionLabel label={joinPhrases([t(`onboarding.chapters.${step.chapter}`), position])} />
          {greetsByName && <AppText variant="lead">{t('onboarding.greeting', { name })}</AppText>}
          <AppText role="heading" variant="title" size={26}>
            {title}
          </AppText>
          <AppText size={15} color="secondaryText">
            {effect}
          </AppText>
        </Column>
        <QuestionForm form={form} />
      </Animated.View>
      <View style={styles.ornament}>
        <StarPattern height="100%" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Fills the space that a short question leaves, out to the screen's edges and the footer.
  ornament: {
    flexGrow: 1,
    marginHorizontal: -SCREEN_MARGIN,
    marginBottom: -spacing.xxxl,
    transform: [{ scaleY: -1 }],
  },
});
