import type { Position } from 'geojson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../../../config/theme';
import { useAppStoreApi } from '../../../../store/hooks';
import type { Layer } from '../../../../types/domain';
import { Button, Card, EmptyState, ItemList } from '../../../common/components';
import { useFormat } from '../../../common/hooks/useFormat';
import type { NearbyObject } from '../../../map/types';
import { useObjectSearch } from '../../hooks/useObjectSearch';
import { listFilterMenus, type FilterMenu } from '../../utils/filterMenus';
import { isFilterActive, NO_FILTER, toObjectFilter, type ListFilter } from '../../utils/listFilter';
import ObjectSummaryRow from '../ObjectSummaryRow';
import SearchOverlay from '../SearchOverlay';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';

interface ObjectListProps {
  /** The list also finds the objects of layers that the map hides. */
  layers: Layer[];
  filter: ListFilter;
  mapCenter: Position;
  onChangeFilter: (filter: ListFilter) => void;
  onChoose: (objectId: string) => void;
  onClose: () => void;
}

export default function ObjectList({ layers, filter, mapCenter, onChangeFilter, onChoose, onClose }: ObjectListProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const store = useAppStoreApi();
  // Read once, so that the rows do not reorder under the user's finger.
  const [fix] = useState(() => store.getState().gpsFix);
  const [text, setText] = useState('');
  const [openMenu, setOpenMenu] = useState<FilterMenu | null>(null);
  const origin = fix ? [fix.longitude, fix.latitude] : mapCenter;
  const { objects, failure, loadNextPage } = useObjectSearch(toObjectFilter(filter, layers, layers), text, origin);

  const handleOpenMenu = (menu: FilterMenu) => {
    Keyboard.dismiss();
    setOpenMenu(menu);
  };

  const handleChooseFilter = (chosenFilter: ListFilter) => {
    setOpenMenu(null);
    onChangeFilter(chosenFilter);
  };

  const renderObject = (object: NearbyObject) => {
    const layer = layers.find(({ id }) => id === object.layerId);
    return (
      <Card onPress={() => onChoose(object.localId)} style={styles.card} testID="object-row">
        {layer && <ObjectSummaryRow object={object} layer={layer} distanceMeters={object.distanceMeters} />}
      </Card>
    );
  };

  const emptyState =
    text === '' && !isFilterActive(filter) ? (
      <EmptyState
        icon="add-location-alt"
        title={t('search.objects.emptyTitle')}
        message={t('search.objects.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('search.objects.noneTitle')}
        message={t('search.objects.noneMessage')}
      >
        {isFilterActive(filter) && (
          <Button variant="tonal" label={t('search.filters.clear')} onPress={() => onChangeFilter(NO_FILTER)} />
        )}
      </EmptyState>
    );

  return (
    <>
      <SearchOverlay
        title={t('search.objects.title')}
        subtitle={fix ? t('search.objects.nearestToPosition') : t('search.objects.nearestToCenter')}
        fieldLabel={t('search.objects.field')}
        text={text}
        onChangeText={setText}
        onClose={onClose}
        filters={<FilterChips menus={listFilterMenus(filter, layers, language, t)} onOpenMenu={handleOpenMenu} />}
      >
        <ItemList
          items={objects}
          getKey={(object) => object.localId}
          renderItem={renderObject}
          emptyState={emptyState}
          failure={failure}
          onEndReached={loadNextPage}
        />
      </SearchOverlay>
      {openMenu && <FilterSheet menu={openMenu} onChoose={handleChooseFilter} onClose={() => setOpenMenu(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
