import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { OptionRow, SheetFrame } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import { listChoiceOptions, type ChoiceOption } from '../../utils/choiceOptions';
import { formatAttributeValue } from '../../utils/formatAttributeValue';
import ClearButton from './ClearButton';
import OptionSearch from './OptionSearch';
import SelectBox from './SelectBox';
import type { FieldControlProps } from './types';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

export default function ChoiceControl({ field, label, input, hasError, onChange }: FieldControlProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const options = listChoiceOptions(field, format.language);
  const title = field.label[format.language];

  const handleClose = (): void => setIsOpen(false);
  const handleSelect = (value: string): void => {
    setIsOpen(false);
    onChange(value);
  };

  const renderOption = ({ value, label: optionLabel }: ChoiceOption): ReactElement => (
    <OptionRow key={value} label={optionLabel} isSelected={value === input} onPress={() => handleSelect(value)} />
  );

  return (
    <>
      <SelectBox
        label={label}
        valueText={formatAttributeValue(field, input, format, t)}
        placeholder={t('form.choose')}
        icon="expand-more"
        hasError={hasError}
        onPress={() => setIsOpen(true)}
        action={!field.required && input !== null && <ClearButton fieldLabel={label} onPress={() => onChange(null)} />}
      />
      {isOpen && (
        <Portal>
          {options.length > MAX_OPTIONS_WITHOUT_SEARCH ? (
            <OptionSearch title={title} options={options} renderOption={renderOption} onClose={handleClose} />
          ) : (
            <SheetFrame title={title} onClose={handleClose}>
              {options.map(renderOption)}
            </SheetFrame>
          )}
        </Portal>
      )}
    </>
  );
}
