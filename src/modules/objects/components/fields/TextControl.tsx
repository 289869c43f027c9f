import type { Ref } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions, type TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';

import { DEFAULT_MAX_TEXT_LENGTH } from '../../../../config/limits';
import { colors, INPUT_HEIGHT, radius } from '../../../../config/theme';
import type { FieldDef } from '../../../../types/domain';
import { getMaxLength } from '../../utils/attributeValidation';
import type { FieldControlProps } from './types';

interface TextControlProps extends FieldControlProps {
  inputRef: Ref<NativeTextInput>;
  autoFocus: boolean;
  onFocus: () => void;
  /** Moves on to the next field. Without it, the return key closes the keyboard. */
  onSubmit?: () => void;
}

/** The control of text, number and integer fields. */
export default function TextControl(props: TextControlProps) {
  const { field, label, input, hasError, onChange, inputRef, autoFocus, onFocus, onSubmit } = props;
  const isNote = field.type === 'text' && getMaxLength(field) > DEFAULT_MAX_TEXT_LENGTH;

  return (
    <TextInput
      ref={inputRef}
      mode="outlined"
      aria-label={label}
      value={typeof input === 'string' ? input : ''}
      onChangeText={(text) => onChange(text === '' ? null : text)}
      error={hasError}
      keyboardType={getKeyboardType(field)}
      // Autocorrection would rewrite asset codes and species names.
      autoCorrect={isNote}
      autoComplete="off"
      autoFocus={autoFocus}
      onFocus={onFocus}
      multiline={isNote}
      {...(!isNote && {
        returnKeyType: onSubmit ? 'next' : 'done',
        submitBehavior: onSubmit ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: onSubmit,
      })}
      outlineStyle={styles.outline}
      style={[styles.input, isNote ? styles.note : styles.singleLine]}
    />
  );
}

function getKeyboardType(field: FieldDef): KeyboardTypeOptions {
  if (field.type === 'text') return 'default';
  const isSigned = (field.min ?? -Infinity) < 0;
  // The number pads have no minus key, and on iOS neither has `numeric`.
  if (isSigned) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return field.type === 'integer' ? 'number-pad' : 'decimal-pad';
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card },
  singleLine: { height: INPUT_HEIGHT },
  note: { minHeight: 2 * INPUT_HEIGHT, maxHeight: 3 * INPUT_HEIGHT },
  outline: { borderRadius: radius.input },
});
