import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Column, ListGroup, ListRow, Notice, ToggleRow } from '@/components';
import { useProfile, useUpdateProfile } from '@/features/profile';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useFormatter } from '@/i18n';
import { useServices } from '@/services';

import { useNotificationPermission, useRequestPermission } from './permission';

const PROPOSED_TIMES = {
  dawn: '05:30',
  morning: '08:00',
  afternoon: '13:30',
  evening: '19:00',
  night: '21:30',
} as const;

export function ReminderControls(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { TimePicker } = useServices();
  const { reminderTime, bestTime } = useProfile();
  const updateProfile = useUpdateProfile();
  const reportSaveFailure = useReportSaveFailure();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  // Keeps the time on screen while the reminder is off.
  const [lastTime, setLastTime] = useState(reminderTime);

  const time = reminderTime ?? lastTime ?? PROPOSED_TIMES[bestTime ?? 'morning'];
  const isGranted = permission === 'granted';
  // The permission belongs to this phone, so its loss does not clear the synced `reminderTime`.
  const isBlocked = wasRefused ? !isGranted : permission === 'denied' && reminderTime !== null;

  async function enableReminder(newTime: string): Promise<void> {
    setLastTime(newTime);
    const isAllowed = await requestPermission();
    setWasRefused(!isAllowed);
    if (isAllowed) await updateProfile({ reminderTime: newTime });
  }

  function toggleReminder(isOn: boolean): void {
    (isOn ? enableReminder(time) : updateProfile({ reminderTime: null })).catch(reportSaveFailure);
  }

  function confirmTime(newTime: string): void {
    setIsPickerVisible(false);
    enableReminder(newTime).catch(reportSaveFailure);
  }

  return (
    <Column>
      <ListGroup>
        <ToggleRow
          icon="bell"
          label={t('reminders.label')}
          isOn={isGranted && reminderTime !== null}
          onChange={toggleReminder}
          testID="reminder-toggle"
        />
        <ListRow
          icon="clock"
          label={t('reminders.time')}
          value={formatTime(time)}
          onPress={() => setIsPickerVisible(true)}
          testID="reminder-time"
        />
      </ListGroup>
      {isBlocked && (
        <Notice
          isError
          icon="bell-off"
          message={t('reminders.denied')}
          action={{ label: t('common.openSystemSettings'), onPress: () => Linking.openSettings() }}
          testID="reminder-denied"
        />
      )}
      <TimePicker
        isVisible={isPickerVisible}
        time={time}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Column>
  );
}
