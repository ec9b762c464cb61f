import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, hasErrorCode } from '@/api/errors';
import { Card, Notice, Section, SkeletonLines } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { DailyEntryState } from './useDailyEntry';

type MissingTextProps = Omit<DailyEntryState, 'entry'>;

function MissingTextReason({ isLoading, error, retry }: MissingTextProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isLoading) {
    return (
      <Card>
        <SkeletonLines />
      </Card>
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="wifi-off"
        title={t('today.offlineTitle')}
        message={t('today.offlineMessage')}
        testID="daily-offline"
      />
    );
  }
  if (hasErrorCode(error, 'quota_exceeded')) {
    const action = { label: t('today.getReflection'), onPress: retry };
    return (
      <Notice
        icon="clock"
        message={t('errors.quota_exceeded')}
        action={action}
        testID="daily-over-quota"
      />
    );
  }
  return (
    <Notice
      isError
      title={t('today.failedTitle')}
      message={error ? describeError(error, t) : t('errors.generation_failed')}
      action={{ label: t('common.retry'), onPress: retry }}
      testID="daily-failed"
    />
  );
}

/** Stands in the reflection's position while the entry has only its verse. */
export function MissingText(props: MissingTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('today.reflection')}>
      <MissingTextReason {...props} />
    </Section>
  );
}
