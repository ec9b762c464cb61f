import type { ComponentType } from 'react';

export interface TimePickerProps {
  isVisible: boolean;
  /** HH:mm */
  time: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

export type TimePicker = ComponentType<TimePickerProps>;
