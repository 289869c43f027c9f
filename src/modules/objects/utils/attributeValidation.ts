import { DEFAULT_MAX_TEXT_LENGTH } from '../../../config/limits';
import type { Attributes, AttributeValue, FieldDef } from '../../../types/domain';

const DATE_PATTERN = /^(?!0000)\d{4}-\d{2}-\d{2}$/;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export type AttributeErrorCode =
  | 'required'
  | 'invalidType'
  | 'notInteger'
  | 'belowMinimum'
  | 'aboveMaximum'
  | 'tooLong'
  | 'invalidCharacter'
  | 'invalidDate'
  | 'invalidChoice';

export interface AttributeError {
  key: string;
  code: AttributeErrorCode;
}

/** Returns one error per invalid field, in schema order. Archived fields are not checked. */
export function validateAttributes(fields: FieldDef[], attributes: Attributes): AttributeError[] {
  return getActiveFields(fields).flatMap((field) => {
    const code = getValueError(field, getAttributeValue(attributes, field.key));
    return code ? [{ key: field.key, code }] : [];
  });
}

/** Returns the reason that `value` is not valid for `field`, or null if it is. */
export function getValueError(field: FieldDef, value: AttributeValue): AttributeErrorCode | null {
  if (value === null) return field.required ? 'required' : null;
  if (field.required && typeof value === 'string' && value.trim() === '') return 'required';

  switch (field.type) {
    case 'text':
      return typeof value === 'string' ? getTextError(field, value) : 'invalidType';
    case 'number':
    case 'integer':
      return typeof value === 'number' && Number.isFinite(value) ? getNumberError(field, value) : 'invalidType';
    case 'boolean':
      return typeof value === 'boolean' ? null : 'invalidType';
    case 'date':
      if (typeof value !== 'string') return 'invalidType';
      return isCalendarDate(value) ? null : 'invalidDate';
    case 'choice':
      if (typeof value !== 'string') return 'invalidType';
      return field.options?.includes(value) ? null : 'invalidChoice';
  }
}

export function getActiveFields(fields: FieldDef[]): FieldDef[] {
  return fields.filter((field) => !field.archived);
}

/** Returns null for a missing `key`, also when `Object.prototype` has it, as it has `constructor`. */
export function getAttributeValue(attributes: Attributes, key: string): AttributeValue {
  return Object.hasOwn(attributes, key) ? (attributes[key] ?? null) : null;
}

export function getMaxLength(field: FieldDef): number {
  return field.maxLength ?? DEFAULT_MAX_TEXT_LENGTH;
}

/** Counts code points, as the server does; `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function getTextError(field: FieldDef, text: string): AttributeErrorCode | null {
  if (UNSTORABLE_CHARACTER_PATTERN.test(text)) return 'invalidCharacter';
  return countCharacters(text) > getMaxLength(field) ? 'tooLong' : null;
}

function getNumberError(field: FieldDef, value: number): AttributeErrorCode | null {
  if (field.type === 'integer' && !Number.isSafeInteger(value)) return 'notInteger';
  if (value < (field.min ?? -Infinity)) return 'belowMinimum';
  if (value > (field.max ?? Infinity)) return 'aboveMaximum';
  return null;
}

function isCalendarDate(text: string): boolean {
  // `Date` rolls 30 February over into March, so the round trip differs. `toJSON` is null for an invalid date.
  return DATE_PATTERN.test(text) && new Date(`${text}T00:00:00Z`).toJSON()?.startsWith(text) === true;
}
