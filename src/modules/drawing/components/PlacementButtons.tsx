import { useTranslation } from 'react-i18next';

import { Button } from '../../common/components';
import { selectTool } from '../rules/sessionOperations';
import type { DrawingViewProps } from '../types/drawingController';
import type { DrawingTool } from '../types/drawingSession';
import ButtonRow from './ButtonRow';
import GpsVertexButton from './GpsVertexButton';

/** The ways of placing a vertex that the current tool offers. */
export default function PlacementButtons({ controller, session }: DrawingViewProps) {
  const { t } = useTranslation();
  const { tool, geometryType, purpose, selectedVertex, hasTrack } = session;
  const handleToolPress = (nextTool: DrawingTool): void =>
    controller.updateSession((current) => selectTool(current, nextTool));

  if (tool === 'record') {
    return (
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          icon="pause"
          label={t('drawing.recording.pause')}
          onPress={() => handleToolPress('add')}
        />
        <GpsVertexButton controller={controller} label={t('drawing.actions.addGpsVertex')} />
      </ButtonRow>
    );
  }
  if (tool === 'edit' && !selectedVertex) {
    const label = t('drawing.actions.selectNearestVertex');
    return <Button isCompact variant="tonal" icon="adjust" label={label} onPress={controller.selectNearestVertex} />;
  }

  const getLabels = (): [crosshair: string, gps: string] => {
    if (tool === 'edit' || (geometryType === 'point' && purpose === 'edit')) {
      return [t('drawing.actions.moveVertex'), t('drawing.actions.moveVertexToGps')];
    }
    if (geometryType === 'point') return [t('drawing.actions.placePoint'), t('drawing.actions.placeGpsPoint')];
    return [t('drawing.actions.addVertex'), t('drawing.actions.addGpsVertex')];
  };
  const [crosshairLabel, gpsLabel] = getLabels();
  const isAppending = tool === 'add' && geometryType !== 'point';

  return (
    <ButtonRow>
      <Button
        isCompact
        variant="tonal"
        icon={isAppending ? 'add' : 'center-focus-strong'}
        label={crosshairLabel}
        onPress={controller.placeAtCrosshair}
      />
      {isAppending && hasTrack ? (
        <Button
          isCompact
          variant="tonal"
          icon="directions-walk"
          label={t('drawing.recording.resume')}
          onPress={() => handleToolPress('record')}
        />
      ) : (
        <GpsVertexButton controller={controller} label={gpsLabel} />
      )}
    </ButtonRow>
  );
}
