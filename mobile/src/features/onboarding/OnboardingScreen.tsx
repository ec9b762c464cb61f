import { useEffect, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { useProfile } from '@/features/profile';

import { QuestionStep } from './QuestionStep';
import { QUESTION_STEPS } from './steps';
import { SummaryStep } from './SummaryStep';
import { useMoveToStep } from './useMoveToStep';

export function OnboardingScreen(): ReactElement | null {
  const { onboardingStep } = useProfile();
  const moveToStep = useMoveToStep();
  const step = QUESTION_STEPS[onboardingStep - 1];

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      moveToStep(onboardingStep - 1);
      return true;
    });
    return () => subscription.remove();
  });

  if (onboardingStep === 0) return null;
  return step ? (
    <QuestionStep key={onboardingStep} step={step} stepNumber={onboardingStep} />
  ) : (
    <SummaryStep />
  );
}
