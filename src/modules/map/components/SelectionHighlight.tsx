import { memo } from 'react';

import { layerColors, withOpacity } from '../../../config/theme';
import { usePlatform } from '../../../store/hooks';
import type { Geometry, LayerColor } from '../../../types/domain';
import { getOutline } from '../../../utils/bounds';
import { SELECTED_POINT_IMAGES } from '../markerImages';
import { toLatLng } from '../utils/coordinates';
import ImageMarker, { MARKER_Z_INDEXES } from './ImageMarker';

interface SelectionHighlightProps {
  geometry: Geometry;
  color: LayerColor;
}

/** Draws an object with a halo, also while the object itself is clustered, filtered out or omitted. */
export default memo(function SelectionHighlight({ geometry, color }: SelectionHighlightProps) {
  const { Polyline } = usePlatform().map;

  if (geometry.type === 'Point') {
    return (
      <ImageMarker
        testID="selected-marker"
        position={geometry.coordinates}
        image={SELECTED_POINT_IMAGES[color]}
        zIndex={MARKER_Z_INDEXES.selection}
      />
    );
  }

  const coordinates = getOutline(geometry).map(toLatLng);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={withOpacity(layerColors[color], 0.28)}
        strokeWidth={18}
        zIndex={2}
      />
      <Polyline coordinates={coordinates} strokeColor={layerColors[color]} strokeWidth={5} zIndex={3} />
    </>
  );
});
