import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Row, SkeletonLines, StarBadge } from '@/components';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { ChallengeHeading } from './ChallengeHeading';
import { ChallengeRow } from './ChallengeRow';
import { GraceNotice } from './GraceNotice';
import { useChallenges } from './hooks';
import { findActiveChallenge, isGraceDay } from './rules';

/** A row of Today's week card: the active challenge, or an invitation to start one. */
export function ChallengeSummary(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const challenges = useChallenges();
  const openChallenges = (): void => router.navigate('/library?segment=challenges');

  if (!challenges) {
    return (
      <Column style={{ padding: spacing.xl }}>
        <SkeletonLines lineCount={2} />
      </Column>
    );
  }
  const challenge = findActiveChallenge(challenges);
  if (!challenge) {
    const hasLapsed = challenges[0]?.status === 'lapsed';
    return (
      <ChallengeRow onPress={openChallenges} testID="challenge-invitation">
        <Row gap="md" fill>
          <StarBadge icon={hasLapsed ? 'sunrise' : 'target'} size={54} />
          <Column gap="none" fill>
            <AppText variant="bodyStrong">
              {t(hasLapsed ? 'challenges.restart' : 'challenges.inviteTitle')}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t(hasLapsed ? 'challenges.outcome.lapsed' : 'challenges.inviteMessage')}
            </AppText>
          </Column>
        </Row>
      </ChallengeRow>
    );
  }

  return (
    <Column gap="none">
      <ChallengeRow onPress={openChallenges} testID="challenge-summary">
        <ChallengeHeading challenge={challenge} />
      </ChallengeRow>
      {isGraceDay(challenge, today) && (
        <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }}>
          <GraceNotice />
        </Column>
      )}
    </Column>
  );
}
