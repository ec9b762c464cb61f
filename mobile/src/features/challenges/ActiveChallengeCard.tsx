import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, ConfirmDialog, Row } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useRecordStore } from '@/storage';
import { spacing } from '@/theme';

import { challengeCollection, type Challenge } from './challenge';
import { ChallengeCalendar } from './ChallengeCalendar';
import { ChallengeHeading } from './ChallengeHeading';
import { GraceNotice } from './GraceNotice';
import { abandonChallenge, isGraceDay } from './rules';

export function ActiveChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const store = useRecordStore();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const abandon = useMutation({
    mutationFn: () =>
      store.putRecord(challengeCollection, challenge.id, abandonChallenge(challenge, today)),
  });

  return (
    <Column>
      <Card style={{ gap: spacing.lg }} testID="active-challenge">
        <Row>
          <ChallengeHeading challenge={challenge} />
        </Row>
        {isGraceDay(challenge, today) && <GraceNotice />}
        <ChallengeCalendar challenge={challenge} />
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('library.whatCounts')}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={t('challenges.abandon.action')}
        onPress={() => setIsConfirming(true)}
        style={{ alignSelf: 'center' }}
        testID="abandon-challenge"
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('challenges.abandon.title')}
        message={t('challenges.abandon.message')}
        confirmLabel={t('challenges.abandon.action')}
        isLoading={abandon.isPending}
        error={abandon.isError ? t('errors.saveFailed') : undefined}
        onConfirm={abandon.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Column>
  );
}
