import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

/** With a connection, the cause is the server, and `onRetry` asks it again. */
export function OfflineNotice({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Notice
      icon={isOnline ? 'cloud-off' : 'wifi-off'}
      title={t(isOnline ? 'search.unreachableTitle' : 'search.offlineTitle')}
      message={t('search.offlineMessage')}
      action={isOnline && onRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
      testID="search-offline"
    />
  );
}
