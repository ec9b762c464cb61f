import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, ProgressRing, Row } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useFormatter } from '@/i18n';

import type { Challenge } from './challenge';
import { countRemainingDays, isGraceDay } from './rules';

/** The progress ring, the name and one line of status. Fills a row. */
export function ChallengeHeading({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const { joinPhrases, formatDate, formatNumber } = useFormatter();
  const today = useToday();
  const { lengthDays, completedDates, status, endDate } = challenge;
  const completedCount = completedDates.length;

  function describeStatus(): string {
    if (status !== 'active') {
      return joinPhrases([
        t(`challenges.status.${status}`),
        formatDate(endDate ?? today, 'dayMonthYear'),
      ]);
    }
    if (isGraceDay(challenge, today)) return t('challenges.graceTitle');
    const dayNumber = completedDates.includes(today) ? completedCount : completedCount + 1;
    const remaining = t('challenges.remaining', { count: countRemainingDays(challenge) });
    return joinPhrases([t('challenges.day', { number: dayNumber }), remaining]);
  }

  return (
    <Row gap="md" fill>
      <ProgressRing
        progress={completedCount / lengthDays}
        label={t('common.countOfTotal', { current: completedCount, total: lengthDays })}
      >
        <AppText variant="smallStrong" maxFontSizeMultiplier={1.2} testID="challenge-count">
          {formatNumber(completedCount)}
        </AppText>
      </ProgressRing>
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{t('challenges.name', { count: lengthDays })}</AppText>
        <AppText variant="caption" color="secondaryText" testID="challenge-status">
          {describeStatus()}
        </AppText>
      </Column>
    </Row>
  );
}
