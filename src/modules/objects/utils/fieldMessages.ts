import type { TFunction } from 'i18next';

import type { FieldDef } from '../../../types/domain';
import type { Formatter } from '../../../utils/Formatter';
import type { FieldInput } from '../types/objectForm';
import { countCharacters, getMaxLength } from './attributeValidation';
import { getInputError } from './fieldInputs';
import { formatNumberInput } from './numberInput';

const COUNTER_THRESHOLD_RATIO = 0.8;

/** Returns what the user has to correct in `input`, or null if it is valid. */
export function getInputErrorMessage(
  field: FieldDef,
  input: FieldInput,
  format: Formatter,
  t: TFunction,
): string | null {
  const code = getInputError(field, input, format.language);
  const text = String(input).trim();

  switch (code) {
    case null:
      return null;
    case 'required':
      return t(`form.errors.required.${field.type}`);
    case 'ambiguousNumber':
      return t('form.errors.ambiguousNumber', { thousands: text.replace(/[.,]/, ''), decimals: `${text}0` });
    case 'belowMinimum':
      return t('form.errors.belowMinimum', formatRange(field, format));
    case 'aboveMaximum':
      return t('form.errors.aboveMaximum', formatRange(field, format));
    case 'tooLong':
      return t('form.errors.tooLong', { length: countCharacters(text), maxLength: getMaxLength(field) });
    case 'invalidType':
    case 'invalidCharacter':
    case 'invalidDate':
      return t('form.errors.invalidValue');
    default:
      return t(`form.errors.${code}`);
  }
}

/** Returns the range of a number, or the character count of a text that nears its limit. */
export function getFieldHint(field: FieldDef, input: FieldInput, format: Formatter, t: TFunction): string | undefined {
  if (field.type === 'text') {
    const length = typeof input === 'string' ? countCharacters(input) : 0;
    return length >= getMaxLength(field) * COUNTER_THRESHOLD_RATIO ? `${length} / ${getMaxLength(field)}` : undefined;
  }

  const { min, max } = formatRange(field, format);
  if (min && max) return t('form.range.between', { min, max });
  if (min) return t('form.range.from', { min });
  return max ? t('form.range.upTo', { max }) : undefined;
}

function formatRange(field: FieldDef, format: Formatter): { min: string | null; max: string | null } {
  const formatBound = (bound: number | null | undefined): string | null =>
    typeof bound === 'number' ? formatNumberInput(bound, format.language) : null;
  return { min: formatBound(field.min), max: formatBound(field.max) };
}
