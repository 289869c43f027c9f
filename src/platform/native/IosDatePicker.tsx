import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { colors } from '../../config/theme';
import type { DatePickerProps } from '../types';
import DatePickerModal from './DatePickerModal';
import { formatLocalDate, parseLocalDate } from './localDate';

/** iOS has no date dialog, so its inline calendar is shown in a modal. */
export default function IosDatePicker({ value, language, onConfirm, ...modalProps }: DatePickerProps) {
  const [date, setDate] = useState(() => parseLocalDate(value));

  return (
    <DatePickerModal {...modalProps} onConfirm={() => onConfirm(formatLocalDate(date))}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        locale={language}
        themeVariant="light"
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </DatePickerModal>
  );
}
