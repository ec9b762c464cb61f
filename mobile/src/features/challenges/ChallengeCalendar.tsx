import type { ReactElement } from 'react';

import { AppText, CalendarGrid, Column } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useFormatter } from '@/i18n';

import type { Challenge } from './challenge';
import { getFinalDate } from './rules';

export function ChallengeCalendar({ challenge }: { challenge: Challenge }): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { startDate, completedDates } = challenge;
  const finalDate = getFinalDate(challenge, today);

  return (
    <Column>
      <AppText variant="captionStrong" color="secondaryText" align="center">
        {`${formatDate(startDate, 'dayMonth')} – ${formatDate(finalDate, 'dayMonthYear')}`}
      </AppText>
      <CalendarGrid
        firstDate={startDate}
        lastDate={finalDate}
        activeDates={completedDates}
        trackingStartDate={startDate}
        today={today}
      />
    </Column>
  );
}
