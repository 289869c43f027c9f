import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';

import type { GeometryType, Geometry } from '../../../types/domain';
import { closeRing, countDistinctPositions, listSegments, subtractPositions } from '../../../utils/planarGeometry';
import { findIntersections } from './edgeIntersections';

export type GeometryError = 'tooFewVertices' | 'selfIntersection' | 'invalidHole';

export const MIN_VERTEX_COUNTS: Record<GeometryType, number> = { point: 1, line: 2, polygon: 3 };

/** `findIntersections` skips parallel edges, so it misses an edge that runs back along the previous one. */
function hasReversingEdge(closedRing: Position[]): boolean {
  const edges = listSegments(closedRing).map(([start, end]) => subtractPositions(end, start));
  return edges.some((edge, index) => {
    const nextEdge = edges[(index + 1) % edges.length] ?? edge;
    const crossProduct = edge.x * nextEdge.y - edge.y * nextEdge.x;
    const dotProduct = edge.x * nextEdge.x + edge.y * nextEdge.y;
    return crossProduct === 0 && dotProduct < 0;
  });
}

function isSimpleRing(closedRing: Position[]): boolean {
  const hasRepeatedVertex = countDistinctPositions(closedRing) < closedRing.length - 1;
  return !hasRepeatedVertex && !hasReversingEdge(closedRing) && findIntersections([closedRing]).length === 0;
}

function hasVertexInside(ring: Position[], container: Position[]): boolean {
  return ring.some((position) =>
    booleanPointInPolygon(position, { type: 'Polygon', coordinates: [container] }, { ignoreBoundary: true }),
  );
}

/** Two simple rings may touch at one position. */
function areRingsCrossing(first: Position[], second: Position[]): boolean {
  return countDistinctPositions(findIntersections([first, second])) > 1;
}

function areHolesValid(exterior: Position[], holes: Position[][]): boolean {
  return holes.every((hole) => {
    const isInsideExterior = hasVertexInside(hole, exterior) && !areRingsCrossing(hole, exterior);
    const overlapsOtherHole = holes.some(
      (otherHole) => otherHole !== hole && (hasVertexInside(hole, otherHole) || areRingsCrossing(hole, otherHole)),
    );
    return isInsideExterior && !overlapsOtherHole;
  });
}

function getPolygonError(rings: Position[][]): GeometryError | null {
  const [exterior = [], ...holes] = rings.map(closeRing);
  const closedRings = [exterior, ...holes];
  if (closedRings.some((ring) => countDistinctPositions(ring) < MIN_VERTEX_COUNTS.polygon)) return 'tooFewVertices';
  if (!closedRings.every(isSimpleRing)) return 'selfIntersection';
  return areHolesValid(exterior, holes) ? null : 'invalidHole';
}

/** Returns the reason that `geometry` is invalid, or null if it is valid. A line may cross itself. */
export function getGeometryError(geometry: Geometry): GeometryError | null {
  switch (geometry.type) {
    case 'Point':
      return null;
    case 'LineString':
      return countDistinctPositions(geometry.coordinates) < MIN_VERTEX_COUNTS.line ? 'tooFewVertices' : null;
    case 'Polygon':
      return getPolygonError(geometry.coordinates);
  }
}
