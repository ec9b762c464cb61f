import { startOfWeek } from 'date-fns';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, DayMarker, ListGroup, ListRow, Row, Section } from '@/components';
import { useActiveDates } from '@/features/activity';
import { ChallengeSummary } from '@/features/challenges';
import { useFormatter, useLanguage } from '@/i18n';
import { parseLocalDate, shiftDate, toLocalDate, type LocalDate } from '@/lib/localDate';
import { spacing } from '@/theme';

function WeekStrip({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { weekStartsOn } = useLanguage();
  const { getWeekdayInitial } = useFormatter();
  const activeDates = useActiveDates() ?? [];
  const firstDate = toLocalDate(startOfWeek(parseLocalDate(today), { weekStartsOn }));
  const dates = Array.from({ length: 7 }, (_, index) => shiftDate(firstDate, index));
  const activeCount = dates.filter((date) => activeDates.includes(date)).length;

  return (
    <Row
      accessible
      role="img"
      aria-label={t('today.weekSummary', { days: t('common.dayCount', { count: activeCount }) })}
      gap="none"
      style={{ paddingVertical: spacing.lg, paddingHorizontal: spacing.md }}
      testID="week-strip"
    >
      {dates.map((date) => (
        <Column key={date} fill>
          <DayMarker
            text={getWeekdayInitial(parseLocalDate(date).getDay())}
            isActive={activeDates.includes(date)}
            isToday={date === today}
          />
        </Column>
      ))}
    </Row>
  );
}

export function WeekSection({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section label={t('today.thisWeek')}>
      <ListGroup>
        <ChallengeSummary />
        <WeekStrip today={today} />
        <ListRow
          icon="calendar"
          label={t('today.pastDays.title')}
          onPress={() => router.push('/days')}
          testID="open-past-days"
        />
      </ListGroup>
    </Section>
  );
}
