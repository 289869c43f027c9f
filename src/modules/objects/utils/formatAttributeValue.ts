import type { TFunction } from 'i18next';

import type { AttributeValue, FieldDef, Language } from '../../../types/domain';
import type { Formatter } from '../../../utils/Formatter';

/** Writes `value` for a reader, or returns null if there is none. */
export function formatAttributeValue(
  field: FieldDef,
  value: AttributeValue | undefined,
  format: Formatter,
  t: TFunction,
): string | null {
  if (typeof value === 'boolean') return value ? t('objects.yes') : t('objects.no');
  // Integers are often years or serial numbers, which a thousands separator would distort.
  if (typeof value === 'number') return field.type === 'integer' ? String(value) : format.formatNumber(value);
  if (typeof value !== 'string' || value.trim() === '') return null;
  if (field.type === 'date') return format.formatDate(value);
  return field.type === 'choice' ? getOptionLabel(field, value, format.language) : value;
}

export function getOptionLabel(field: FieldDef, option: string, language: Language): string {
  return field.optionLabels?.[option]?.[language] ?? option;
}
