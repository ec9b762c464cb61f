import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Celebration, Column, Notice } from '@/components';
import {
  computeStreak,
  useActiveDates,
  useDayActivity,
  useRecordActivity,
} from '@/features/activity';
import { QuotaHint } from '@/features/billing';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import type { LocalDate } from '@/lib/localDate';

export function CompleteDayButton({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const recordActivity = useRecordActivity();
  const reportSaveFailure = useReportSaveFailure();
  const isComplete = Boolean(useDayActivity(today)?.completedAt);
  const streak = computeStreak([...(useActiveDates() ?? []), today]).current;
  const [isCelebrating, setIsCelebrating] = useState(false);

  function completeDay(): void {
    recordActivity('complete').then(() => setIsCelebrating(true), reportSaveFailure);
  }

  return (
    <Column gap="sm">
      {isComplete ? (
        <Notice
          icon="check-circle"
          title={t('today.completeTitle')}
          message={t('today.completeMessage')}
          testID="day-complete"
        />
      ) : (
        <Button
          icon="check"
          label={t('today.markComplete')}
          onPress={completeDay}
          testID="complete-day"
        />
      )}
      <QuotaHint />
      <Celebration
        isVisible={isCelebrating}
        icon="flame"
        title={t('today.streak', { days: t('common.dayCount', { count: streak }) })}
        message={t('today.celebration')}
        onClose={() => setIsCelebrating(false)}
      />
    </Column>
  );
}
