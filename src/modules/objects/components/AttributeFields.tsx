import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { FieldDef } from '../../../types/domain';
import type { FieldScroller } from '../hooks/useFieldScroller';
import type { ObjectFormValues } from '../types/objectForm';
import { getActiveFields } from '../utils/attributeValidation';
import { getInputKey } from '../utils/fieldInputs';
import AttributeField from './fields/AttributeField';

interface AttributeFieldsProps {
  fields: FieldDef[];
  form: UseFormReturn<ObjectFormValues>;
  scroller: FieldScroller;
  isNewObject: boolean;
}

/** One control per field of the schema. */
export default function AttributeFields({ fields, form, scroller, isNewObject }: AttributeFieldsProps) {
  const activeFields = getActiveFields(fields);
  // The keyboard opens by itself only when one required value is all that a new object lacks.
  const [autoFocusKey] = useState(() => {
    const { inputs } = form.getValues();
    const missingFields = activeFields.filter((field) => field.required && inputs[getInputKey(field)] === null);
    return isNewObject && missingFields.length === 1 ? missingFields[0]?.key : null;
  });

  return activeFields.map((field, index) => (
    <AttributeField
      key={field.key}
      field={field}
      nextField={activeFields[index + 1]}
      autoFocus={field.key === autoFocusKey}
      control={form.control}
      trigger={form.trigger}
      setFocus={form.setFocus}
      scroller={scroller}
    />
  ));
}
