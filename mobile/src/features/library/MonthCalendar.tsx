import { addMonths, endOfMonth, startOfMonth } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, CalendarGrid, Card, Column, IconButton, Row, Tag } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useFormatter } from '@/i18n';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/lib/localDate';
import { spacing } from '@/theme';

/** Pages from the month of the first active date to the current one. `activeDates` is ascending. */
export function MonthCalendar({ activeDates }: { activeDates: LocalDate[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addMonths(startOfMonth(parseLocalDate(today)), monthOffset);
  const firstDate = toLocalDate(monthStart);
  const lastDate = toLocalDate(endOfMonth(monthStart));
  const monthDates = activeDates.filter((date) => date >= firstDate && date <= lastDate);
  const trackingStartDate = activeDates[0] ?? today;

  return (
    <Card style={{ gap: spacing.lg }} testID="month-calendar">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('library.previousMonth')}
          isDisabled={firstDate <= trackingStartDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
          testID="previous-month"
        />
        <Column fill>
          <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
            {formatDate(firstDate, 'monthYear')}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('library.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
          testID="next-month"
        />
      </Row>
      <CalendarGrid
        firstDate={firstDate}
        lastDate={lastDate}
        activeDates={monthDates}
        trackingStartDate={trackingStartDate}
        today={today}
      />
      {activeDates.length > 0 && (
        <Row wrap justify="center">
          <Tag icon="check" label={t('library.activeInMonth', { number: monthDates.length })} />
          <Tag icon="sun" label={t('library.activeInTotal', { number: activeDates.length })} />
        </Row>
      )}
    </Card>
  );
}
