import { colors, withOpacity } from '../../../config/theme';
import { useAppStore, usePlatform } from '../../../store/hooks';
import { MARKER_IMAGES } from '../markerImages';
import ImageMarker, { MARKER_Z_INDEXES } from './ImageMarker';

/** The user's position, from the same fixes that vertices use. The map's own location layer reads another source. */
export default function PositionLayer() {
  const { Circle } = usePlatform().map;
  const fix = useAppStore((state) => state.gpsFix);
  if (!fix) return null;

  const { longitude, latitude, accuracyMeters } = fix;
  return (
    <>
      {accuracyMeters > 0 && (
        <Circle
          center={{ longitude, latitude }}
          radius={accuracyMeters}
          fillColor={withOpacity(colors.gps, 0.15)}
          strokeColor={withOpacity(colors.gps, 0.4)}
          strokeWidth={1}
        />
      )}
      <ImageMarker
        testID="position-marker"
        position={[longitude, latitude]}
        image={MARKER_IMAGES.gps}
        zIndex={MARKER_Z_INDEXES.gps}
      />
    </>
  );
}
