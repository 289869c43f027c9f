import { memo } from 'react';

import { colors, withOpacity } from '../../../config/theme';
import { usePlatform } from '../../../store/hooks';
import type { GeometryType } from '../../../types/domain';
import { toLatLng } from '../../map/utils/coordinates';
import type { Vertex } from '../types/drawingSession';

const FILL_COLOR = withOpacity(colors.accent, 0.18);
export const SKETCH_Z_INDEX = 10;

interface SketchShapeProps {
  geometryType: GeometryType;
  rings: Vertex[][];
  /** False while vertices are still being appended to a polygon's exterior ring. */
  isClosed: boolean;
}

function SketchShape({ geometryType, rings, isClosed }: SketchShapeProps) {
  const { Polygon, Polyline } = usePlatform().map;
  const paths = rings.map((ring) => ring.map((vertex) => toLatLng(vertex.position)));
  const [exterior = [], ...holes] = paths;
  const isPolygon = geometryType === 'polygon' && exterior.length >= 3;

  return (
    <>
      {isPolygon && (
        <Polygon
          coordinates={exterior}
          holes={holes}
          fillColor={FILL_COLOR}
          strokeColor={colors.transparent}
          strokeWidth={0}
        />
      )}
      {exterior.length >= 2 &&
        paths.map((path, ringIndex) => (
          <Polyline
            key={ringIndex}
            coordinates={isPolygon && (isClosed || ringIndex > 0) ? [...path, ...path.slice(0, 1)] : path}
            strokeColor={colors.accent}
            strokeWidth={4}
            zIndex={SKETCH_Z_INDEX}
          />
        ))}
    </>
  );
}

export default memo(SketchShape);
