import { type CSSProperties, useState } from 'react';

import { colors, radius, spacing } from '../../../src/config/theme';
import DatePickerModal from '../../../src/platform/native/DatePickerModal';
import { formatLocalDate } from '../../../src/platform/native/localDate';
import type { DatePickerProps } from '../../../src/platform/types';

export default function DatePicker({ value, language, onConfirm, ...modalProps }: DatePickerProps) {
  const [date, setDate] = useState(() => value ?? formatLocalDate(new Date()));

  return (
    <DatePickerModal {...modalProps} onConfirm={date ? () => onConfirm(date) : modalProps.onCancel}>
      <input
        type="date"
        lang={language}
        max="9999-12-31"
        value={date}
        style={INPUT_STYLE}
        onChange={(event) => setDate(event.target.value)}
      />
    </DatePickerModal>
  );
}

const INPUT_STYLE: CSSProperties = {
  width: 240,
  margin: spacing.md,
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.input,
  font: '20px Roboto',
};
