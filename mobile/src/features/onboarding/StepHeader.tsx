import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, IconButton, ProgressBar, Row } from '@/components';
import { ONBOARDING_STEP_COUNT } from '@/features/profile';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { useMoveToStep } from './useMoveToStep';

interface StepHeaderProps {
  stepNumber: number;
  /** Absent on a required step. */
  onSkip?: () => void;
}

export function StepHeader({ stepNumber, onSkip }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const moveToStep = useMoveToStep();

  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => moveToStep(stepNumber - 1)}
        testID="back"
      />
      <Column fill>
        <ProgressBar
          progress={stepNumber / ONBOARDING_STEP_COUNT}
          label={t('common.countOfTotal', { current: stepNumber, total: ONBOARDING_STEP_COUNT })}
        />
      </Column>
      {onSkip && (
        <Button
          isCompact
          variant="plain"
          label={t('onboarding.skip')}
          onPress={onSkip}
          style={styles.skip}
          testID="skip"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  skip: { paddingHorizontal: spacing.sm },
});
