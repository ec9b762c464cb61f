import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, ListRow, type IconName } from '@/components';
import { useRequestSync, useSyncStatus, type SyncStatus } from '@/features/sync';
import { useFormatter } from '@/i18n';
import { useTheme } from '@/theme';

const STATE_ICONS: Record<SyncStatus['state'], IconName> = {
  syncing: 'cloud',
  synced: 'check-circle',
  offline: 'cloud-off',
  failed: 'alert-circle',
  incomplete: 'alert-circle',
};

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { state, syncedAt } = useSyncStatus();
  const requestSync = useRequestSync();

  return (
    <ListRow
      icon={STATE_ICONS[state]}
      label={t(`account.sync.${state}`)}
      description={
        syncedAt
          ? t('account.sync.lastSync', { time: formatDateTime(syncedAt) })
          : t('account.sync.never')
      }
      accessory={
        state === 'syncing' ? (
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
        ) : (
          state !== 'offline' && <Icon name="refresh-cw" size={18} color="secondaryText" />
        )
      }
      onPress={state === 'offline' ? undefined : requestSync}
      testID={`sync-${state}`}
    />
  );
}
