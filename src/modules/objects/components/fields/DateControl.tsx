import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../../store/hooks';
import { Button } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import { getToday } from '../../utils/attributeDefaults';
import ClearButton from './ClearButton';
import SelectBox from './SelectBox';
import type { FieldControlProps } from './types';

export default function DateControl({ field, label, input, hasError, onChange }: FieldControlProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { DatePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = typeof input === 'string' ? input : null;

  const handleConfirm = (pickedDate: string): void => {
    setIsPickerOpen(false);
    onChange(pickedDate);
  };

  const todayButton = <Button variant="text" isCompact label={t('form.today')} onPress={() => onChange(getToday())} />;
  const clearButton = !field.required && <ClearButton fieldLabel={label} onPress={() => onChange(null)} />;

  return (
    <>
      <SelectBox
        label={label}
        valueText={date && format.formatDate(date)}
        placeholder={t('form.chooseDate')}
        icon="event"
        hasError={hasError}
        onPress={() => setIsPickerOpen(true)}
        action={date === null ? todayButton : clearButton}
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          language={format.language}
          confirmLabel={t('form.confirmDate')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
