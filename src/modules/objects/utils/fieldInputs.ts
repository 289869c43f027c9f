import type { Attributes, AttributeValue, FieldDef, Language } from '../../../types/domain';
import type { FieldInput, FieldInputs } from '../types/objectForm';
import { getActiveFields, getAttributeValue, getValueError, type AttributeErrorCode } from './attributeValidation';
import { formatNumberInput, parseDecimal, parseInteger, type NumberInputErrorCode } from './numberInput';

export type InputErrorCode = AttributeErrorCode | NumberInputErrorCode;

/** The prefix keeps clear of the names that react-hook-form ignores, such as `constructor`. */
export function getInputKey(field: FieldDef): string {
  return `field_${field.key}`;
}

export function isKeyboardField(field: FieldDef): boolean {
  return field.type === 'text' || field.type === 'number' || field.type === 'integer';
}

export function toFieldInputs(fields: FieldDef[], attributes: Attributes, language: Language): FieldInputs {
  return Object.fromEntries(
    getActiveFields(fields).map((field) => [
      getInputKey(field),
      toFieldInput(getAttributeValue(attributes, field.key), language),
    ]),
  );
}

/** Returns the reason that `input` cannot be saved in `field`, or null if it can. */
export function getInputError(field: FieldDef, input: FieldInput, language: Language): InputErrorCode | null {
  const parsed = parseFieldInput(field, input, language);
  return 'errorCode' in parsed ? parsed.errorCode : getValueError(field, parsed.value);
}

/** Returns `storedAttributes` with the valid `inputs` applied. A value whose input is unchanged stays as stored. */
export function applyFieldInputs(
  fields: FieldDef[],
  inputs: FieldInputs,
  storedAttributes: Attributes,
  language: Language,
): Attributes {
  const attributes = { ...storedAttributes };
  for (const field of getActiveFields(fields)) {
    const input = inputs[getInputKey(field)];
    // A sync added or restored the field while the form was open, and the user has not touched it.
    if (input === undefined) continue;
    if (input === toFieldInput(getAttributeValue(storedAttributes, field.key), language)) continue;

    const parsed = parseFieldInput(field, input, language);
    if ('errorCode' in parsed) throw new Error(`input of field ${field.key} is invalid: ${parsed.errorCode}`);
    attributes[field.key] = parsed.value;
  }
  return attributes;
}

function toFieldInput(value: AttributeValue, language: Language): FieldInput {
  return typeof value === 'number' ? formatNumberInput(value, language) : value;
}

function parseFieldInput(
  field: FieldDef,
  input: FieldInput,
  language: Language,
): { value: AttributeValue } | { errorCode: NumberInputErrorCode } {
  if (typeof input !== 'string' || !isKeyboardField(field)) return { value: input };

  const text = input.trim();
  if (text === '') return { value: null };
  if (field.type === 'number') return parseDecimal(text, language);
  return field.type === 'integer' ? parseInteger(text) : { value: text };
}
