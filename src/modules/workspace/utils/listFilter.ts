import type { Layer } from '../../../types/domain';
import type { ObjectFilter } from '../../map/types';

/** The filters chosen in the object list. `choices` belong to the fields of the chosen layer. */
export interface ListFilter extends Omit<ObjectFilter, 'layers'> {
  layerId?: string;
}

export const NO_FILTER: ListFilter = {};

export function isFilterActive({ layerId, syncState }: ListFilter): boolean {
  return layerId !== undefined || syncState !== undefined;
}

/** Returns the filter for a query. Without a chosen layer it covers `defaultLayers`. */
export function toObjectFilter(
  { layerId, ...conditions }: ListFilter,
  layers: Layer[],
  defaultLayers: Layer[],
): ObjectFilter {
  return { ...conditions, layers: layerId ? layers.filter((layer) => layer.id === layerId) : defaultLayers };
}

/** Sets the required option of one field, or removes it if `option` is undefined. */
export function setChoiceFilter(filter: ListFilter, fieldKey: string, option: string | undefined): ListFilter {
  const otherChoices = Object.entries(filter.choices ?? {}).filter(([key]) => key !== fieldKey);
  return {
    ...filter,
    choices: Object.fromEntries(option === undefined ? otherChoices : [...otherChoices, [fieldKey, option]]),
  };
}
