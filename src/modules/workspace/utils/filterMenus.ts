import type { TFunction } from 'i18next';

import type { Language, Layer } from '../../../types/domain';
import { getOptionLabel } from '../../objects/utils/formatAttributeValue';
import { setChoiceFilter, type ListFilter } from './listFilter';

const SYNC_STATES = ['pending', 'conflict', 'error', 'synced'] as const;

export interface FilterOption {
  label: string;
  isSelected: boolean;
  /** The whole filter once this option is chosen. */
  filter: ListFilter;
}

export interface FilterMenu {
  key: string;
  title: string;
  options: FilterOption[];
  /** The whole filter without this menu's condition. */
  clearedFilter: ListFilter;
}

/** Describes the filter chips: the layer, each choice field of the chosen layer, and the sync state. */
export function listFilterMenus(filter: ListFilter, layers: Layer[], language: Language, t: TFunction): FilterMenu[] {
  const { syncState } = filter;
  const fields = layers.find((layer) => layer.id === filter.layerId)?.fields ?? [];

  const layerMenu: FilterMenu = {
    key: 'layer',
    title: t('search.filters.layer'),
    options: layers.map(({ id, name }) => ({
      label: name,
      isSelected: id === filter.layerId,
      filter: { layerId: id, syncState },
    })),
    clearedFilter: { syncState },
  };
  const choiceMenus = fields
    .filter((field) => field.type === 'choice' && !field.archived)
    .map((field) => ({
      key: `field/${field.key}`,
      title: field.label[language],
      options: (field.options ?? []).map((option) => ({
        label: getOptionLabel(field, option, language),
        isSelected: filter.choices?.[field.key] === option,
        filter: setChoiceFilter(filter, field.key, option),
      })),
      clearedFilter: setChoiceFilter(filter, field.key, undefined),
    }));
  const syncStateMenu: FilterMenu = {
    key: 'syncState',
    title: t('search.filters.syncState'),
    options: SYNC_STATES.map((state) => ({
      label: t(`search.filters.states.${state}`),
      isSelected: state === syncState,
      filter: { ...filter, syncState: state },
    })),
    clearedFilter: { ...filter, syncState: undefined },
  };
  return [layerMenu, ...choiceMenus, syncStateMenu];
}
