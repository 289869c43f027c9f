import ImageMarker, { MARKER_Z_INDEXES } from '../../../map/components/ImageMarker';
import SelectionHighlight from '../../../map/components/SelectionHighlight';
import { MARKER_IMAGES } from '../../../map/markerImages';
import type { MapFocus } from '../../hooks/useMapFocus';
import GuidanceLine from '../guidance/GuidanceLine';

interface FocusLayerProps {
  focus: MapFocus;
}

/** Draws the selected object, the way to the navigation target and the found address. */
export default function FocusLayer({ focus: { selection, navigationTarget, address } }: FocusLayerProps) {
  const highlighted = selection ?? navigationTarget;
  return (
    <>
      {navigationTarget && <GuidanceLine target={navigationTarget.object.geometry} />}
      {highlighted && <SelectionHighlight geometry={highlighted.object.geometry} color={highlighted.layer.color} />}
      {address && (
        <ImageMarker
          testID="address-marker"
          position={[address.longitude, address.latitude]}
          image={MARKER_IMAGES.address}
          zIndex={MARKER_Z_INDEXES.address}
        />
      )}
    </>
  );
}
