import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useShowToast } from '@/components';
import { useDayActivity } from '@/features/activity';
import { useProfile } from '@/features/profile';
import { useToday } from '@/hooks/useToday';
import { getTranslator } from '@/i18n';
import { useServices } from '@/services';

import { useNotificationPermission } from './permission';
import { buildSchedule } from './schedule';

const ZONE_CHECK_INTERVAL_MS = 60_000;

function useTimeZone(): string {
  const { clock } = useServices();
  return useQuery({
    queryKey: ['timeZone'],
    queryFn: () => clock.getTimeZone(),
    initialData: () => clock.getTimeZone(),
    refetchInterval: ZONE_CHECK_INTERVAL_MS,
  }).data;
}

/** Keeps the scheduled reminders in step with the profile, and opens Today when one is tapped. */
export function ReminderScheduler(): null {
  const { notifications, clock } = useServices();
  const router = useRouter();
  const showToast = useShowToast();
  const { reminderTime, obstacle, uiLanguage } = useProfile();
  const permission = useNotificationPermission();
  const timeZone = useTimeZone();
  const today = useToday();
  const activity = useDayActivity(today);
  const isLoaded = permission !== undefined && activity !== undefined;
  const isTodayComplete = Boolean(activity?.completedAt);
  const time = permission === 'granted' ? reminderTime : null;

  // `today` and `timeZone` are dependencies because the schedule is built from the local time.
  useEffect(() => {
    if (!isLoaded) return;
    const t = getTranslator(uiLanguage);
    const now = clock.getNow();
    const schedule = time ? buildSchedule({ time, obstacle, isTodayComplete, now }, t) : [];
    notifications
      .replaceSchedule(schedule, t('reminders.label'))
      .catch(() => showToast({ message: t('reminders.failed') }));
  }, [
    notifications,
    clock,
    showToast,
    isLoaded,
    time,
    obstacle,
    uiLanguage,
    isTodayComplete,
    today,
    timeZone,
  ]);

  // A tap that launches the app needs no listener: the app starts on Today.
  useEffect(
    () =>
      notifications.subscribeToTaps(() => {
        if (router.canDismiss()) router.dismissAll();
        router.navigate('/');
      }),
    [notifications, router],
  );

  return null;
}
