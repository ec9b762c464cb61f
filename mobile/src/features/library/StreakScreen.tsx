import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen, ScreenHeader, SkeletonLines } from '@/components';
import { useActiveDates } from '@/features/activity';

import { MonthCalendar } from './MonthCalendar';
import { StreakCard } from './StreakCard';

export function StreakScreen(): ReactElement {
  const { t } = useTranslation();
  const activeDates = useActiveDates();

  return (
    <Screen header={<ScreenHeader title={t('library.calendar')} />} testID="streak-screen">
      <StreakCard />
      {activeDates ? (
        <MonthCalendar activeDates={activeDates} />
      ) : (
        <Card>
          <SkeletonLines lineCount={8} />
        </Card>
      )}
      <Notice message={t('library.whatCounts')} />
    </Screen>
  );
}
