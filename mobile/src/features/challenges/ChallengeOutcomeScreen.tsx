import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import {
  AppText,
  Button,
  Card,
  HeroCard,
  Row,
  Screen,
  ScreenHeader,
  SkeletonLines,
  StarBadge,
} from '@/components';
import { durations, spacing } from '@/theme';

import { ChallengeCalendar } from './ChallengeCalendar';
import { ChallengeHeading } from './ChallengeHeading';
import { useChallenges, useStartChallenge } from './hooks';
import { findActiveChallenge } from './rules';

const CHALLENGES_PATH = '/library?segment=challenges';
const ICONS = { completed: 'award', lapsed: 'sunrise', abandoned: 'feather' } as const;

/** A challenge that has ended: the celebration of a completed one, and each item of the history. */
export function ChallengeOutcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  const challenges = useChallenges();
  const start = useStartChallenge();
  const header = <ScreenHeader title={t('questions.challengeLength.label')} />;
  const openChallenges = (): void => router.dismissTo(CHALLENGES_PATH);

  if (!challenges) {
    return (
      <Screen header={header}>
        <SkeletonLines lineCount={5} />
      </Screen>
    );
  }
  const challenge = challenges.find(({ id }) => id === challengeId);
  if (!challenge || challenge.status === 'active') return <Redirect href={CHALLENGES_PATH} />;
  const { status, lengthDays } = challenge;

  const footer = !findActiveChallenge(challenges) && (
    <>
      {status === 'completed' && (
        <Button label={t('challenges.chooseNext')} onPress={openChallenges} testID="choose-next" />
      )}
      <Button
        variant={status === 'completed' ? 'secondary' : 'primary'}
        label={t('challenges.restart')}
        isLoading={start.isPending}
        onPress={() => start.mutate(lengthDays, { onSuccess: openChallenges })}
        testID="restart-challenge"
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} testID={`outcome-${status}`}>
      <HeroCard style={{ alignItems: 'center' }}>
        <Animated.View entering={ZoomIn.duration(durations.normal)}>
          <StarBadge icon={ICONS[status]} size={116} />
        </Animated.View>
        <AppText role="heading" variant="title" size={24} align="center">
          {t(status === 'completed' ? 'common.alhamdulillah' : 'challenges.outcomeTitle')}
        </AppText>
        <AppText size={15} align="center">
          {t(`challenges.outcome.${status}`)}
        </AppText>
      </HeroCard>
      <Card style={{ gap: spacing.lg }}>
        <Row>
          <ChallengeHeading challenge={challenge} />
        </Row>
        <ChallengeCalendar challenge={challenge} />
      </Card>
    </Screen>
  );
}
