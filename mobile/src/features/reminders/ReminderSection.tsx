import type { ReactElement } from 'react';

export function ReminderSection(): ReactElement | null {
  return null;
}
