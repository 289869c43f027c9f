import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../types';
import { formatLocalDate, parseLocalDate } from './localDate';

/** Opens the system dialog once: the declarative component resets the selection whenever its parent renders. */
export default function AndroidDatePicker({ value, confirmLabel, cancelLabel, onConfirm, onCancel }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(value),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => onConfirm(formatLocalDate(date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
