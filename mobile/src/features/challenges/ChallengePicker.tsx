import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, OptionCard } from '@/components';

import { CHALLENGE_LENGTHS, type ChallengeLength } from './challenge';
import { useStartChallenge } from './hooks';

export const CHALLENGE_ICONS = {
  7: 'sunrise',
  21: 'trending-up',
  30: 'moon',
  90: 'award',
} as const;

export function ChallengePicker(props: { initialLength: ChallengeLength }): ReactElement {
  const { t } = useTranslation();
  const [selectedLength, setSelectedLength] = useState(props.initialLength);
  const start = useStartChallenge();

  return (
    <Column gap="lg" testID="challenge-picker">
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('challenges.inviteTitle')}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('questions.challengeLength.effect')}
        </AppText>
      </Column>
      <Column role="radiogroup" aria-label={t('challenges.inviteTitle')} gap="sm">
        {CHALLENGE_LENGTHS.map((length) => (
          <OptionCard
            key={length}
            icon={CHALLENGE_ICONS[length]}
            label={t('common.dayCount', { count: length })}
            description={t(`questions.challengeLength.days${length}`)}
            isSelected={length === selectedLength}
            onPress={() => setSelectedLength(length)}
            testID={`challenge-length-${length}`}
          />
        ))}
      </Column>
      <Button
        label={t('challenges.start')}
        isLoading={start.isPending || start.isSuccess}
        onPress={() => start.mutate(selectedLength)}
        testID="start-challenge"
      />
    </Column>
  );
}
