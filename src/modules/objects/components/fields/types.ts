import type { FieldDef } from '../../../../types/domain';
import type { FieldInput } from '../../types/objectForm';

export interface FieldControlProps {
  field: FieldDef;
  /** The accessible name: the field's label, and whether it is required. */
  label: string;
  input: FieldInput;
  hasError: boolean;
  onChange: (input: FieldInput) => void;
}
