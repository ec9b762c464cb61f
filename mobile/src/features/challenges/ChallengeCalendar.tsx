import { clamp, eachMonthOfInterval, endOfMonth } from 'date-fns';
import type { ReactElement } from 'react';

import { AppText, CalendarGrid, Column } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useFormatter } from '@/i18n';
import { countDaysBetween, parseLocalDate, toLocalDate, type LocalDate } from '@/lib/localDate';

import type { Challenge } from './challenge';
import { getFinalDate } from './rules';

// In a longer grid the day numbers no longer tell which month they belong to.
const MAX_GRID_DAY_COUNT = 42;

function splitIntoRanges(firstDate: LocalDate, lastDate: LocalDate): [LocalDate, LocalDate][] {
  if (countDaysBetween(firstDate, lastDate) < MAX_GRID_DAY_COUNT) return [[firstDate, lastDate]];
  const interval = { start: parseLocalDate(firstDate), end: parseLocalDate(lastDate) };
  return eachMonthOfInterval(interval).map((month) => [
    toLocalDate(clamp(month, interval)),
    toLocalDate(clamp(endOfMonth(month), interval)),
  ]);
}

export function ChallengeCalendar({ challenge }: { challenge: Challenge }): ReactElement {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { startDate, completedDates } = challenge;
  const ranges = splitIntoRanges(startDate, getFinalDate(challenge, today));

  return (
    <Column gap="xl">
      {ranges.map(([firstDate, lastDate]) => (
        <Column key={firstDate}>
          <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.4}>
            {ranges.length > 1 || firstDate === lastDate
              ? formatDate(firstDate, 'monthYear')
              : `${formatDate(firstDate, 'dayMonth')} – ${formatDate(lastDate, 'dayMonthYear')}`}
          </AppText>
          <CalendarGrid
            firstDate={firstDate}
            lastDate={lastDate}
            activeDates={completedDates}
            trackingStartDate={startDate}
            today={today}
          />
        </Column>
      ))}
    </Column>
  );
}
