import type { TFunction } from 'i18next';

import type { Attributes, Layer } from '../../../types/domain';
import type { Formatter } from '../../../utils/Formatter';
import { getActiveFields } from './attributeValidation';
import { formatAttributeValue } from './formatAttributeValue';

/** Names an object by its layer's title field or, if that is empty, by its first text value. */
export function getObjectTitle(layer: Layer, attributes: Attributes, format: Formatter, t: TFunction): string {
  const titleFields = layer.fields.filter((field) => field.key === layer.titleField);
  const textFields = getActiveFields(layer.fields).filter((field) => field.type === 'text');

  for (const field of [...titleFields, ...textFields]) {
    const title = formatAttributeValue(field, attributes[field.key], format, t);
    if (title !== null) return title;
  }
  return t('objects.untitled');
}
