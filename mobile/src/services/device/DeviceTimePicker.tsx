import { lightFormat, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';

import type { TimePickerProps } from '../timePicker';

const TIME_PATTERN = 'HH:mm';
const REFERENCE_DATE = new Date(2000, 0, 1);

export function DeviceTimePicker(props: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { code, uses24HourClock } = useLanguage();
  const { scheme } = useTheme();

  return (
    <DateTimePickerModal
      mode="time"
      isVisible={props.isVisible}
      date={parse(props.time, TIME_PATTERN, REFERENCE_DATE)}
      locale={code}
      is24Hour={uses24HourClock}
      isDarkModeEnabled={scheme === 'dark'}
      // Without it the wheel follows the phone's appearance, and can be black on a dark panel.
      themeVariant={scheme}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      onConfirm={(date) => props.onConfirm(lightFormat(date, TIME_PATTERN))}
      onCancel={props.onCancel}
    />
  );
}
