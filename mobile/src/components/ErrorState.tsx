import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      title={t('common.errorTitle')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      testID="error-state"
    />
  );
}
