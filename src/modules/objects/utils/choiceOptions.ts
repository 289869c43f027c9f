import type { FieldDef, Language } from '../../../types/domain';
import { splitSearchTerms } from '../../../utils/searchTerms';
import { getOptionLabel } from './formatAttributeValue';

export interface ChoiceOption {
  value: string;
  label: string;
}

export function listChoiceOptions(field: FieldDef, language: Language): ChoiceOption[] {
  return (field.options ?? []).map((value) => ({ value, label: getOptionLabel(field, value, language) }));
}

/** Keeps the options whose label contains every term of `query`, ignoring case and accents. */
export function filterChoiceOptions(options: ChoiceOption[], query: string): ChoiceOption[] {
  const queryTerms = splitSearchTerms(query);
  return options.filter((option) => {
    const foldedLabel = splitSearchTerms(option.label).join(' ');
    return queryTerms.every((term) => foldedLabel.includes(term));
  });
}
