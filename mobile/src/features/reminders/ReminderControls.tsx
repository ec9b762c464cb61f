import type { ReactElement } from 'react';

export function ReminderControls(): ReactElement | null {
  return null;
}
