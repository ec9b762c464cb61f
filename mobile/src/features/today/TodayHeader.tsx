import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText, Column, Icon, IconButton, Row, Touchable } from '@/components';
import { computeStreak, useActiveDates } from '@/features/activity';
import { useProfile } from '@/features/profile';
import { useFormatter } from '@/i18n';
import { shiftDate, type LocalDate } from '@/lib/localDate';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

const SHORT_NAME_LENGTH = 7;
const MIN_LARGE_GREETING_WIDTH = 360;

export function TodayHeader({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, formatNumber, joinPhrases } = useFormatter();
  const router = useRouter();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { name, hijriOffsetDays } = useProfile();
  const streak = computeStreak(useActiveDates() ?? []).current;
  const dates = [
    formatDate(today, 'weekdayDayMonth'),
    formatHijriDate(shiftDate(today, hijriOffsetDays)),
  ];

  return (
    <Column gap="xs" style={styles.header}>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
        testID="today-date"
      >
        {joinPhrases(dates)}
      </AppText>
      <Row>
        <Column fill>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.2}
            size={name.length > SHORT_NAME_LENGTH || width < MIN_LARGE_GREETING_WIDTH ? 20 : 26}
          >
            {name ? t('today.greetingNamed', { name }) : t('today.greeting')}
          </AppText>
        </Column>
        <Touchable
          role="button"
          aria-label={t('today.streak', { days: t('common.dayCount', { count: streak }) })}
          onPress={() => router.push('/streak')}
          style={styles.streak}
          testID="streak"
        >
          <Icon name="flame" size={18} color={streak > 0 ? 'flame' : 'secondaryText'} />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} testID="streak-count">
            {formatNumber(streak)}
          </AppText>
        </Touchable>
        <IconButton
          icon="user"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
          testID="open-settings"
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  header: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.band,
  },
}));
