import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Card, Column, ErrorState, Notice, SectionLabel, SkeletonLines } from '@/components';
import { useRecords } from '@/storage';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { ActiveChallengeCard } from './ActiveChallengeCard';
import { challengeCollection } from './challenge';
import { ChallengeHeading } from './ChallengeHeading';
import { ChallengePicker } from './ChallengePicker';
import { ChallengeRow } from './ChallengeRow';
import { useChallenges } from './hooks';
import { findActiveChallenge } from './rules';

/** Fills its parent. `header` scrolls with the list, inside the screen's margins. */
export function ChallengeList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { error, refetch } = useRecords(challengeCollection);
  const challenges = useChallenges();
  const history = challenges?.filter(({ status }) => status !== 'active') ?? [];

  function renderCurrentChallenge(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!challenges) {
      return (
        <Card>
          <SkeletonLines lineCount={5} />
        </Card>
      );
    }
    const challenge = findActiveChallenge(challenges);
    if (challenge) return <ActiveChallengeCard key={challenge.id} challenge={challenge} />;
    const [latest] = history;
    return (
      <>
        {latest?.status === 'lapsed' && (
          <Notice icon="sunrise" message={t('challenges.outcome.lapsed')} testID="lapse-notice" />
        )}
        <ChallengePicker key={latest?.id} initialLength={latest?.lengthDays ?? 7} />
      </>
    );
  }

  return (
    <FlatList
      data={history}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card style={styles.item}>
          <ChallengeRow
            onPress={() => router.push(`/challenges/${item.id}`)}
            testID={`challenge-${item.status}`}
          >
            <ChallengeHeading challenge={item} />
          </ChallengeRow>
        </Card>
      )}
      ListHeaderComponent={
        <Column gap="xxl" style={styles.header}>
          <Column gap="lg">
            {header}
            {renderCurrentChallenge()}
          </Column>
          {history.length > 0 && <SectionLabel label={t('challenges.history')} />}
        </Column>
      }
      contentContainerStyle={styles.content}
      testID="challenge-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
  item: { padding: 0, marginBottom: spacing.md },
});
