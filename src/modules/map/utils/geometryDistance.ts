import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';

import type { Geometry } from '../../../types/domain';
import { computeBounds, getBoundsCenter, getOutline } from '../../../utils/bounds';
import { computeDistance } from '../../../utils/geodesy';
import { findNearestItem, listSegments, projectOntoSegment } from '../../../utils/planarGeometry';

/** Returns the position of `geometry` that is nearest to `position`. A polygon's holes are not part of it. */
export function findNearestPosition(geometry: Geometry, position: Position): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (geometry.type === 'Polygon' && booleanPointInPolygon(position, geometry)) return position;
  const lines = geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];
  const candidates = lines
    .flatMap(listSegments)
    .map((segment) => ({ position: projectOntoSegment(position, segment) }));
  return findNearestItem(candidates, position, Infinity)?.position ?? position;
}

/** Returns the centre of the bounding box, which may lie off the geometry. */
export function getGeometryCenter(geometry: Geometry): Position {
  return getBoundsCenter(computeBounds(getOutline(geometry)));
}

/** Returns the metres between two geometries: exact if either is a point, and otherwise an upper bound. */
export function computeGeometryDistance(first: Geometry, second: Geometry): number {
  const secondPosition = findNearestPosition(second, getGeometryCenter(first));
  return computeDistance(findNearestPosition(first, secondPosition), secondPosition);
}
