import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import type { NotificationPermission } from '@/services/notifications';

const QUERY_KEY = ['notificationPermission'];

/** Undefined while loading. Read again whenever the app resumes, as from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => notifications.getPermission() }).data;
}

/** The returned function resolves to whether the permission is granted. */
export function useRequestPermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const queryClient = useQueryClient();

  return async () => {
    const permission = await notifications.requestPermission(t('reminders.label'));
    queryClient.setQueryData(QUERY_KEY, permission);
    return permission === 'granted';
  };
}
