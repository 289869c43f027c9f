import dayjs from 'dayjs';

import type { Attributes, AttributeValue, FieldDef } from '../../../types/domain';
import { getActiveFields, getAttributeValue, getValueError } from './attributeValidation';

/** Returns the device's calendar date as `YYYY-MM-DD`. */
export function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}

/** Returns a new object's values: the last one saved where the field asks for it, else the field's `default`. */
export function getDefaultAttributes(fields: FieldDef[], lastAttributes: Attributes, today: string): Attributes {
  return Object.fromEntries(
    getActiveFields(fields).map((field) => {
      const lastValue = field.defaultToLastValue ? getAttributeValue(lastAttributes, field.key) : null;
      const candidates = [lastValue, getSchemaDefault(field, today)];
      // A schema change can invalidate a remembered value.
      const value = candidates.find((candidate) => candidate !== null && getValueError(field, candidate) === null);
      return [field.key, value ?? null];
    }),
  );
}

function getSchemaDefault(field: FieldDef, today: string): AttributeValue {
  return field.type === 'date' && field.default === 'today' ? today : (field.default ?? null);
}
