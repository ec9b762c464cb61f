import * as ExpoNotifications from 'expo-notifications';

import { createDeviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
let triggers: unknown[];

function buildSundayReminder(hour: number) {
  return {
    title: 'T',
    body: 'B',
    trigger: { type: 'weekly', weekday: 0, hour, minute: 0 } as const,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  triggers = [];
  expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => void (triggers = []));
  expo.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    String(triggers.push(trigger)),
  );
});

test('Sunday is scheduled as weekday 1 on the reminder channel', async () => {
  await createDeviceNotifications().replaceSchedule([buildSundayReminder(7)], 'Reminder');

  expect(triggers).toEqual([
    { type: 'weekly', weekday: 1, hour: 7, minute: 0, channelId: 'reminders' },
  ]);
});

test('of two overlapping replacements only the later schedule remains', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all(
    [7, 8].map((hour) => notifications.replaceSchedule([buildSundayReminder(hour)], 'Reminder')),
  );

  expect(triggers).toMatchObject([{ hour: 8 }]);
});

test('cancelling during a replacement leaves nothing scheduled', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all([
    notifications.replaceSchedule([buildSundayReminder(7)], 'Reminder'),
    notifications.cancelAll(),
  ]);

  expect(triggers).toEqual([]);
});

test('the channel exists before the permission is requested', async () => {
  expo.requestPermissionsAsync.mockImplementation(
    async () => ({ granted: expo.setNotificationChannelAsync.mock.calls.length > 0 }) as never,
  );

  expect(await createDeviceNotifications().requestPermission('Reminder')).toBe('granted');
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('without a grant, canAskAgain %s is %s', async (canAskAgain, expected) => {
  expo.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain } as never);

  expect(await createDeviceNotifications().getPermission()).toBe(expected);
});
