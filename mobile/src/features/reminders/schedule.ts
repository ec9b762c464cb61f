import { addWeeks, set } from 'date-fns';
import type { TFunction } from 'i18next';

import type { Profile } from '@/features/profile';
import type { LocalNotification, NotificationTrigger } from '@/services/notifications';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// With the six repeating triggers, this stays below the 64 requests that iOS keeps.
const SUBSTITUTE_WEEK_COUNT = 52;

interface ScheduleInput {
  /** HH:mm */
  time: string;
  obstacle: Profile['obstacle'];
  isTodayComplete: boolean;
  now: Date;
}

/**
 * Returns one repeating reminder for each weekday, which needs no further launch of the app. A
 * repeating trigger cannot skip an occurrence, so to skip today its weekday gets single dates.
 */
export function buildSchedule(input: ScheduleInput, t: TFunction): LocalNotification[] {
  const { time, obstacle, isTodayComplete, now } = input;
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const setTime = (day: Date): Date =>
    set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
  const skipsToday = isTodayComplete && setTime(now) > now;

  function buildTriggers(weekday: number): NotificationTrigger[] {
    if (!skipsToday || weekday !== now.getDay()) return [{ type: 'weekly', weekday, hour, minute }];
    return Array.from({ length: SUBSTITUTE_WEEK_COUNT }, (_, index) => ({
      type: 'date',
      date: setTime(addWeeks(now, index + 1)),
    }));
  }

  return WEEKDAYS.flatMap((weekday) => {
    const variant = weekday % 2 === 0 ? 'first' : 'second';
    const title = t('reminders.title');
    const body = t(`reminders.bodies.${obstacle ?? 'general'}.${variant}`);
    return buildTriggers(weekday).map((trigger) => ({ title, body, trigger }));
  });
}
