import type { ReactElement } from 'react';

export function ReminderScheduler(): ReactElement | null {
  return null;
}
