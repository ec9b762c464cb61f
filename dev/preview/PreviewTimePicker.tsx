import { Button, Sheet } from '@/components';
import type { TimePickerProps } from '@/services/timePicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PreviewTimePicker({
  isVisible,
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [enteredTime, setEnteredTime] = useState('');

  return (
    <Sheet isVisible={isVisible} title="Time" onClose={onCancel}>
      <input
        type="time"
        aria-label="Time"
        data-testid="time-input"
        defaultValue={time}
        onChange={(event) => setEnteredTime(event.target.value)}
        style={{ fontSize: 24, padding: 12 }}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(enteredTime || time)}
        testID="confirm-time"
      />
    </Sheet>
  );
}
