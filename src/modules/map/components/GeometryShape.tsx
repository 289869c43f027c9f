import { memo } from 'react';

import { colors, layerColors, withOpacity } from '../../../config/theme';
import { usePlatform } from '../../../store/hooks';
import type { Geometry, LayerColor } from '../../../types/domain';
import { POINT_IMAGES } from '../markerImages';
import { toLatLng } from '../utils/coordinates';
import { DASHED_LINE_PROPS } from '../utils/dashPattern';
import ImageMarker, { MARKER_Z_INDEXES } from './ImageMarker';

const LINE_WIDTH = 4;
const OUTLINE_WIDTH = 2;
const FILL_OPACITY = 0.28;

interface GeometryShapeProps {
  geometry: Geometry;
  color: LayerColor;
  isDashed?: boolean;
  /** For a zoomed-out map, where full-width lines would merge. */
  isThin?: boolean;
  opacity?: number;
}

/** Draws a point, line or polygon. Shapes are not tappable: taps are resolved from the map's position. */
export default memo(function GeometryShape({
  geometry,
  color,
  isDashed = false,
  isThin = false,
  opacity = 1,
}: GeometryShapeProps) {
  const { Polygon, Polyline } = usePlatform().map;
  const strokeColor = withOpacity(layerColors[color], opacity);
  const widthScale = isThin ? 0.5 : 1;

  if (geometry.type === 'Point') {
    return (
      <ImageMarker
        testID="object-marker"
        position={geometry.coordinates}
        image={POINT_IMAGES[color]}
        opacity={opacity}
        zIndex={MARKER_Z_INDEXES.point}
      />
    );
  }

  if (geometry.type === 'LineString') {
    return (
      <Polyline
        // A mounted line keeps its dash pattern when the prop is removed.
        key={isDashed ? 'dashed' : 'solid'}
        coordinates={geometry.coordinates.map(toLatLng)}
        strokeColor={strokeColor}
        strokeWidth={LINE_WIDTH * widthScale}
        zIndex={1}
        {...(isDashed && DASHED_LINE_PROPS)}
      />
    );
  }

  const [outline = [], ...holes] = geometry.coordinates.map((ring) => ring.map(toLatLng));
  return (
    <>
      <Polygon
        coordinates={outline}
        holes={holes}
        fillColor={withOpacity(layerColors[color], FILL_OPACITY * opacity)}
        strokeColor={isDashed ? colors.transparent : strokeColor}
        strokeWidth={OUTLINE_WIDTH * widthScale}
      />
      {/* Android cannot dash a polygon's outline. */}
      {isDashed && (
        <Polyline
          coordinates={outline}
          strokeColor={strokeColor}
          strokeWidth={OUTLINE_WIDTH + 1}
          {...DASHED_LINE_PROPS}
        />
      )}
    </>
  );
});
