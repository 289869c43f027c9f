import { useStore } from 'zustand';

import { colors } from '../../../config/theme';
import { usePlatform } from '../../../store/hooks';
import ImageMarker from '../../map/components/ImageMarker';
import { MARKER_IMAGES } from '../../map/markerImages';
import { toLatLng } from '../../map/utils/coordinates';
import { DASHED_LINE_PROPS } from '../../map/utils/dashPattern';
import { useCrosshairSnapTarget } from '../hooks/useCrosshairSnapTarget';
import { getPreviewPath } from '../rules/previewPath';
import type { DrawingViewProps } from '../types/drawingController';
import { SKETCH_Z_INDEX } from './SketchShape';

/** The dashed edges that follow the crosshair, and the target that it snaps to. */
export default function PlacementPreview({ controller, session }: DrawingViewProps) {
  const { Polyline } = usePlatform().map;
  const center = useStore(controller.cameraStore, (state) => state.camera?.center);
  const snapTarget = useCrosshairSnapTarget({ controller, session });
  const path = center ? getPreviewPath(session, snapTarget?.position ?? center) : [];

  return (
    <>
      {path.length >= 2 && (
        <Polyline
          coordinates={path.map(toLatLng)}
          strokeColor={colors.accent}
          strokeWidth={2}
          {...DASHED_LINE_PROPS}
          zIndex={SKETCH_Z_INDEX}
        />
      )}
      {snapTarget && (
        <ImageMarker
          testID="snap-target"
          position={snapTarget.position}
          image={MARKER_IMAGES.snapTarget}
          zIndex={SKETCH_Z_INDEX}
        />
      )}
    </>
  );
}
