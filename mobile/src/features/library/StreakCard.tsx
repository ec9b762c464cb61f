import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, HeroCard, Icon, Row, Skeleton } from '@/components';
import { computeStreak, useActiveDates } from '@/features/activity';
import { useFormatter } from '@/i18n';
import { spacing, useTheme } from '@/theme';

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
      align="center"
      fill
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
          <AppText variant="title" maxFontSizeMultiplier={1.2} testID={`${kind}-streak`}>
            {formatNumber(dayCount)}
          </AppText>
        )}
      </Row>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Column>
  );
}

export function StreakCard(): ReactElement {
  const { colors } = useTheme();
  const activeDates = useActiveDates();
  const streak = useMemo(() => activeDates && computeStreak(activeDates), [activeDates]);

  return (
    <HeroCard style={{ paddingVertical: spacing.lg }}>
      <Row align="stretch">
        <StreakFigure kind="current" dayCount={streak?.current} />
        <View style={{ width: 1, backgroundColor: colors.heroControl }} />
        <StreakFigure kind="longest" dayCount={streak?.longest} />
      </Row>
    </HeroCard>
  );
}
