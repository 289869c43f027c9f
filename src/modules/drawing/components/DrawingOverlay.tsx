import { isPlacingByHand } from '../rules/sessionOperations';
import type { DrawingController } from '../types/drawingController';
import HandleMarkers from './HandleMarkers';
import PlacementPreview from './PlacementPreview';
import SketchShape from './SketchShape';

interface DrawingOverlayProps {
  controller: DrawingController;
}

/** What a drawing shows on the map. Mount it as the map's last child. */
export default function DrawingOverlay({ controller }: DrawingOverlayProps) {
  const { session } = controller;
  if (!session) return null;

  return (
    <>
      <SketchShape geometryType={session.geometryType} rings={session.rings} isClosed={session.tool === 'edit'} />
      {isPlacingByHand(session) && !controller.isAveraging && (
        <PlacementPreview controller={controller} session={session} />
      )}
      {session.tool !== 'record' && <HandleMarkers controller={controller} session={session} />}
    </>
  );
}
