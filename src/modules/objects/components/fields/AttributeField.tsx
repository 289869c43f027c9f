import { memo } from 'react';
import { useController, type UseFormSetFocus, type UseFormTrigger } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../../../config/theme';
import type { FieldDef } from '../../../../types/domain';
import { AppText, FieldLabel, Icon } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import type { FieldScroller } from '../../hooks/useFieldScroller';
import type { FieldInput, ObjectFormControl, ObjectFormValues } from '../../types/objectForm';
import { getInputKey, isKeyboardField } from '../../utils/fieldInputs';
import { getFieldHint, getInputErrorMessage } from '../../utils/fieldMessages';
import BooleanControl from './BooleanControl';
import ChoiceControl from './ChoiceControl';
import DateControl from './DateControl';
import TextControl from './TextControl';
import type { FieldControlProps } from './types';

/** Every prop keeps its identity between renders, so that a keystroke renders only its own field. */
interface AttributeFieldProps {
  field: FieldDef;
  nextField: FieldDef | undefined;
  autoFocus: boolean;
  control: ObjectFormControl;
  trigger: UseFormTrigger<ObjectFormValues>;
  setFocus: UseFormSetFocus<ObjectFormValues>;
  scroller: FieldScroller;
}

function AttributeField({ field, nextField, autoFocus, control, trigger, setFocus, scroller }: AttributeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    field: { name, value, onChange, ref: inputRef },
    fieldState: { error },
  } = useController({
    control,
    name: `inputs.${getInputKey(field)}`,
    rules: { validate: (input) => getInputErrorMessage(field, input ?? null, format, t) ?? true },
  });
  // Undefined for a field that a sync added while the form was open.
  const input = value ?? null;
  const label = field.label[format.language];

  const handleChange = (newInput: FieldInput): void => {
    onChange(newInput);
    if (error) void trigger(name);
  };

  const controlProps: FieldControlProps = {
    field,
    label: field.required ? t('form.requiredLabel', { label }) : label,
    input,
    hasError: error !== undefined,
    onChange: handleChange,
  };

  return (
    <View ref={(view) => scroller.registerField(field.key, view)} collapsable={false} style={styles.field}>
      <FieldLabel label={label} isRequired={field.required} hint={getFieldHint(field, input, format, t)} />
      {isKeyboardField(field) && (
        <TextControl
          {...controlProps}
          inputRef={inputRef}
          autoFocus={autoFocus}
          onFocus={() => scroller.handleFieldFocus(field.key)}
          onSubmit={
            nextField && isKeyboardField(nextField) ? () => setFocus(`inputs.${getInputKey(nextField)}`) : undefined
          }
        />
      )}
      {field.type === 'boolean' && <BooleanControl {...controlProps} />}
      {field.type === 'date' && <DateControl {...controlProps} />}
      {field.type === 'choice' && <ChoiceControl {...controlProps} />}
      {error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="error" size={20} color={tones.error.color} />
          <AppText variant="detail" color={tones.error.color} style={styles.errorText}>
            {error.message}
          </AppText>
        </View>
      )}
    </View>
  );
}

export default memo(AttributeField);

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
