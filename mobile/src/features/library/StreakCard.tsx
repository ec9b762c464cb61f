import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, HeroCard, Icon, IconButton, Row, Skeleton } from '@/components';
import { computeStreak, useActiveDates } from '@/features/activity';
import { useFormatter } from '@/i18n';
import { spacing } from '@/theme';

function StreakFigure(props: { kind: 'current' | 'longest'; dayCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { kind, dayCount } = props;
  const label = t(`library.streak.${kind}`);

  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${t('common.dayCount', { count: dayCount ?? 0 })}`}
      gap="none"
      align="flex-start"
      style={{ flexGrow: 1, flexShrink: 1 }}
    >
      <Row gap="xs">
        {kind === 'current' ? (
          <Icon name="flame" size={24} color="flame" />
        ) : (
          <Icon name="award" size={22} color="gold" />
        )}
        {dayCount === undefined ? (
          <Skeleton width={36} height={34} color="heroControl" />
        ) : (
          <AppText variant="title" testID={`${kind}-streak`}>
            {formatNumber(dayCount)}
          </AppText>
        )}
      </Row>
      <AppText variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Column>
  );
}

export function StreakCard({ onOpenCalendar }: { onOpenCalendar?: () => void }): ReactElement {
  const { t } = useTranslation();
  const activeDates = useActiveDates();
  const streak = useMemo(() => activeDates && computeStreak(activeDates), [activeDates]);

  return (
    <HeroCard style={{ paddingVertical: spacing.lg }}>
      <Row gap="md">
        <StreakFigure kind="current" dayCount={streak?.current} />
        <StreakFigure kind="longest" dayCount={streak?.longest} />
        {onOpenCalendar && (
          <IconButton
            icon="calendar"
            variant="primary"
            label={t('library.calendar')}
            onPress={onOpenCalendar}
            testID="open-calendar"
          />
        )}
      </Row>
    </HeroCard>
  );
}
