import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createMemoryNotifications } from '../../../../dev/testing/notifications';
import { renderApp } from '../../../../dev/testing/renderApp';

test('the toggle schedules the time proposed for the best time of day', async () => {
  const notifications = createMemoryNotifications();
  await renderApp({
    url: '/settings',
    profile: { bestTime: 'night' },
    services: { notifications },
  });

  fireEvent.press(await screen.findByTestId('reminder-toggle'));

  await waitFor(() =>
    expect(notifications.getSchedule()[0]?.trigger).toMatchObject({ hour: 21, minute: 30 }),
  );
});

test('turning the toggle off cancels every reminder', async () => {
  const notifications = createMemoryNotifications();
  const profile = { reminderTime: '20:00' };
  await renderApp({ url: '/settings', profile, services: { notifications } });

  fireEvent.press(await screen.findByRole('switch', { name: 'Daily reminder', checked: true }));

  await waitFor(() => expect(notifications.getSchedule()).toEqual([]));
});

test('a refused permission leaves the toggle off and links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ url: '/settings', switches: { deniesPermissions: true } });

  fireEvent.press(await screen.findByTestId('reminder-toggle'));
  fireEvent.press(await screen.findByText('Open phone settings'));

  expect(screen.getByTestId('reminder-toggle')).not.toBeChecked();
  expect(openSettings).toHaveBeenCalled();
});

test('a permission revoked later turns the toggle off with an explanation', async () => {
  const profile = { reminderTime: '20:00' };
  await renderApp({ url: '/settings', profile, switches: { deniesPermissions: true } });

  expect(await screen.findByTestId('reminder-denied')).toBeOnTheScreen();
  expect(screen.getByTestId('reminder-toggle')).not.toBeChecked();
});

test('completing the day skips its reminder', async () => {
  const notifications = createMemoryNotifications();
  await renderApp({ profile: { reminderTime: '20:00' }, services: { notifications } });

  fireEvent.press(await screen.findByTestId('complete-day'));

  await waitFor(() =>
    expect(
      notifications.getSchedule().find(({ trigger }) => trigger.type === 'date'),
    ).toMatchObject({ trigger: { date: new Date(2027, 0, 22, 20) } }),
  );
});

test('a change of time zone reschedules', async () => {
  const notifications = createMemoryNotifications();
  const clock = { getNow: () => new Date(), getTimeZone: () => 'Asia/Jakarta' };
  await renderApp({ profile: { reminderTime: '20:00' }, services: { notifications, clock } });
  await screen.findByTestId('reflection');
  await notifications.cancelAll();

  clock.getTimeZone = () => 'Europe/Istanbul';
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await waitFor(() => expect(notifications.getSchedule()).toHaveLength(7));
});

test('a tap on a reminder opens Today', async () => {
  const notifications = createMemoryNotifications();
  await renderApp({ url: '/streak', services: { notifications } });
  await screen.findByTestId('streak-screen');

  act(() => notifications.emitTap());

  expect(await screen.findByTestId('today-screen')).toBeOnTheScreen();
});
