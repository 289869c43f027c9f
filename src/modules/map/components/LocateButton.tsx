import type { Position } from 'geojson';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/theme';
import { useAppStore, useAppStoreApi } from '../../../store/hooks';
import { IconButton } from '../../common/components';
import { getGpsStatus } from '../utils/gpsStatus';

interface LocateButtonProps {
  onLocate: (position: Position) => void;
}

export default function LocateButton({ onLocate }: LocateButtonProps) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const hasFix = useAppStore((state) => state.gpsFix !== null);
  const status = useAppStore(getGpsStatus);

  const handlePress = () => {
    const fix = store.getState().gpsFix;
    if (fix) onLocate([fix.longitude, fix.latitude]);
  };

  return (
    <IconButton
      variant="floating"
      icon={hasFix ? 'my-location' : 'location-disabled'}
      color={colors.accent}
      label={t('map.locate')}
      disabled={!hasFix}
      disabledHint={hasFix ? undefined : t(`map.gps.hints.${status}`)}
      onPress={handlePress}
    />
  );
}
