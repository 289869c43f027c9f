import { KeepAwake } from '../../common/components';
import { useUsableGpsFixes } from '../hooks/useUsableGpsFixes';
import { createGpsVertex, isTrackStep } from '../rules/gpsVertices';
import { getMainVertices } from '../rules/sessionOperations';
import type { DrawingViewProps } from '../types/drawingController';

/** Appends GPS vertices and keeps the screen on, for as long as it is mounted. */
export default function TrackRecorder({ controller, session }: DrawingViewProps) {
  useUsableGpsFixes({
    onFix: (fix) => {
      if (isTrackStep(getMainVertices(session).at(-1), fix)) controller.placeGpsVertex(createGpsVertex(fix));
    },
    onProblemChange: controller.setRejection,
  });

  return <KeepAwake />;
}
