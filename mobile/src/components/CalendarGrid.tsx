import { eachWeekOfInterval } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter, useLanguage } from '@/i18n';
import { parseLocalDate, shiftDate, toLocalDate, type LocalDate } from '@/lib/localDate';

import { AppText } from './AppText';
import { DayMarker } from './DayMarker';
import { Column, Row } from './layout';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

interface CalendarGridProps {
  firstDate: LocalDate;
  lastDate: LocalDate;
  activeDates: readonly LocalDate[];
  /** No day before this date shows as missed. */
  trackingStartDate: LocalDate;
  today: LocalDate;
}

/** The days from `firstDate` to `lastDate`, in weeks that start as the language's do. */
export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const { t } = useTranslation();
  const { weekStartsOn } = useLanguage();
  const { formatDate, formatNumber, getWeekdayInitial } = useFormatter();
  const { firstDate, lastDate, activeDates, trackingStartDate, today } = props;
  const interval = { start: parseLocalDate(firstDate), end: parseLocalDate(lastDate) };
  const weekStartDates = eachWeekOfInterval(interval, { weekStartsOn }).map(toLocalDate);

  function renderDay(date: LocalDate): ReactElement {
    if (date < firstDate || date > lastDate) return <Column key={date} fill />;
    const isActive = activeDates.includes(date);
    const dateText = formatDate(date, 'weekdayDayMonth');
    return (
      <Column
        key={date}
        accessible
        role="img"
        aria-label={isActive ? t('library.activeDay', { date: dateText }) : dateText}
        fill
        testID={isActive ? 'active-day' : undefined}
      >
        <DayMarker
          text={formatNumber(parseLocalDate(date).getDate())}
          isActive={isActive}
          isMissed={!isActive && date >= trackingStartDate && date < today}
          isToday={date === today}
        />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <Row aria-hidden gap="none">
        {DAY_OFFSETS.map((offset) => (
          <Column key={offset} fill>
            <AppText
              variant="captionStrong"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {getWeekdayInitial((weekStartsOn + offset) % DAY_OFFSETS.length)}
            </AppText>
          </Column>
        ))}
      </Row>
      {weekStartDates.map((weekStartDate) => (
        <Row key={weekStartDate} gap="none">
          {DAY_OFFSETS.map((offset) => renderDay(shiftDate(weekStartDate, offset)))}
        </Row>
      ))}
    </Column>
  );
}
