import { useTranslation } from 'react-i18next';

import { useAppStore, useAppStoreApi } from '../../../store/hooks';
import { Button } from '../../common/components';
import { getGpsReading } from '../../../utils/gpsFixValidation';
import { createGpsVertex } from '../rules/gpsVertices';
import type { DrawingController } from '../types/drawingController';

interface GpsVertexButtonProps {
  controller: DrawingController;
  label: string;
}

export default function GpsVertexButton({ controller, label }: GpsVertexButtonProps) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const isDenied = useAppStore((state) => state.gpsAvailability === 'denied');

  const handlePress = (): void => {
    const state = store.getState();
    const { fix, problem } = getGpsReading(state, Date.now());
    controller.setRejection(problem);
    if (!fix) return;
    if (state.settings.isGpsAveragingEnabled) controller.setIsAveraging(true);
    else controller.placeGpsVertex(createGpsVertex(fix));
  };

  return (
    <Button
      isCompact
      variant="tonal"
      icon="gps-fixed"
      label={label}
      disabled={isDenied}
      disabledHint={t('drawing.notices.denied')}
      onPress={handlePress}
    />
  );
}
