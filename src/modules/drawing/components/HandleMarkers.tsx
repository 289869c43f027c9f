import { useStore } from 'zustand';

import ImageMarker from '../../map/components/ImageMarker';
import { MARKER_IMAGES } from '../../map/markerImages';
import { areAddressesEqual } from '../rules/sessionOperations';
import { listVisibleHandles, type VertexHandle } from '../rules/vertexHandles';
import type { DrawingViewProps } from '../types/drawingController';
import type { DrawingSession } from '../types/drawingSession';
import { SKETCH_Z_INDEX } from './SketchShape';

function getImageName({ kind, address }: VertexHandle, { geometryType, selectedVertex }: DrawingSession) {
  if (kind === 'insertion') return 'vertexInsert';
  return geometryType === 'point' || areAddressesEqual(address, selectedVertex) ? 'vertexSelected' : 'vertex';
}

export default function HandleMarkers({ controller, session }: DrawingViewProps) {
  const camera = useStore(controller.cameraStore, (state) => state.throttledCamera);
  if (!camera) return null;

  return listVisibleHandles(session, camera).map((handle) => {
    const imageName = getImageName(handle, session);
    return (
      <ImageMarker
        key={`${imageName}-${handle.address.ringIndex}-${handle.address.vertexIndex}`}
        testID={`${handle.kind}-handle`}
        position={handle.position}
        image={MARKER_IMAGES[imageName]}
        zIndex={SKETCH_Z_INDEX + (imageName === 'vertexSelected' ? 2 : 1)}
      />
    );
  });
}
