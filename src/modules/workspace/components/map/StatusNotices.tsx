import { useTranslation } from 'react-i18next';

import { useAppStore, useIsReadOnly } from '../../../../store/hooks';
import MapNotice from '../../../map/components/MapNotice';

interface StatusNoticesProps {
  isFiltered: boolean;
  isOutsideProject: boolean;
  onClearFilter: () => void;
  onShowProject: () => void;
}

/** Says why the map may not show or allow what the user expects. */
export default function StatusNotices({
  isFiltered,
  isOutsideProject,
  onClearFilter,
  onShowProject,
}: StatusNoticesProps) {
  const { t } = useTranslation();
  const isOnline = useAppStore((state) => state.isOnline);
  const isReadOnly = useIsReadOnly();

  return (
    <>
      {!isOnline && <MapNotice icon="cloud-off" message={t('map.offline')} />}
      {isReadOnly && <MapNotice icon="lock" message={t('map.readOnly')} />}
      {isFiltered && (
        <MapNotice
          icon="filter-list"
          message={t('map.filtered')}
          action={{ icon: 'close', label: t('search.filters.clear'), onPress: onClearFilter }}
        />
      )}
      {isOutsideProject && (
        <MapNotice
          icon="wrong-location"
          message={t('map.outsideProject')}
          action={{ icon: 'zoom-out-map', label: t('map.showProject'), onPress: onShowProject }}
        />
      )}
    </>
  );
}
