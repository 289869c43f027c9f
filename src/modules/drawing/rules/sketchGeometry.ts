import type { Position } from 'geojson';

import { MAX_VERTEX_COUNT } from '../../../config/limits';
import type { GeometryType, Geometry } from '../../../types/domain';
import type { DrawingSession, Vertex } from '../types/drawingSession';
import { getGeometryError, type GeometryError } from './geometryValidation';
import {
  closeRing,
  computePlanarDistance,
  projectOntoSegment,
  removeConsecutiveDuplicates,
} from '../../../utils/planarGeometry';

/** Vertices placed along one straight edge differ from it by rounding only. */
const COLLINEAR_TOLERANCE_METERS = 0.01;
/** Validation reads every edge, which is too slow to repeat for each vertex of a long track. */
const MAX_LIVE_VALIDATION_VERTEX_COUNT = 100;

export type SketchError = GeometryError | 'collinear' | 'tooManyVertices';

export type SketchResult = { error: SketchError } | { geometry: Geometry; gpsAccuracyMeters: number | null };

export function listPositions(vertices: Vertex[]): Position[] {
  return vertices.map((vertex) => vertex.position);
}

/** Returns the positions of a point or a line as one part, and each closed ring of a polygon as a part. */
export function listGeometryParts(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'Polygon':
      return geometry.coordinates;
  }
}

/** Returns the editable rings of `geometry`. Every vertex inherits the accuracy of the object. */
export function buildRings(geometry: Geometry, gpsAccuracyMeters: number | null): Vertex[][] {
  return listGeometryParts(geometry).map((part) => {
    const positions = geometry.type === 'Polygon' ? part.slice(0, -1) : part;
    return positions.map((position) => ({ position, gpsAccuracyMeters }));
  });
}

function buildGeometry(geometryType: GeometryType, rings: Vertex[][]): Geometry | null {
  const positions = listPositions(rings[0] ?? []);
  if (!positions[0]) return null;
  switch (geometryType) {
    case 'point':
      return { type: 'Point', coordinates: positions[0] };
    case 'line':
      return { type: 'LineString', coordinates: removeConsecutiveDuplicates(positions) };
    case 'polygon':
      return { type: 'Polygon', coordinates: rings.map((ring) => closeRing(listPositions(ring))) };
  }
}

/** Returns the worst accuracy if every vertex came from GPS, and null otherwise. */
function getWorstGpsAccuracy(rings: Vertex[][]): number | null {
  let worstAccuracyMeters = 0;
  for (const { gpsAccuracyMeters } of rings.flat()) {
    if (gpsAccuracyMeters === null) return null;
    worstAccuracyMeters = Math.max(worstAccuracyMeters, gpsAccuracyMeters);
  }
  return worstAccuracyMeters;
}

function findFarthestPosition(origin: Position, positions: Position[]): Position {
  return positions.reduce((farthest, position) =>
    computePlanarDistance(origin, position) > computePlanarDistance(origin, farthest) ? position : farthest,
  );
}

function arePositionsCollinear(positions: Position[]): boolean {
  if (!positions[0]) return true;
  const start = findFarthestPosition(positions[0], positions);
  const end = findFarthestPosition(start, positions);
  return positions.every(
    (position) =>
      computePlanarDistance(position, projectOntoSegment(position, [start, end])) < COLLINEAR_TOLERANCE_METERS,
  );
}

/** Returns the geometry that `rings` describe, without duplicate vertices, or the reason that it is invalid. */
export function completeSketch(geometryType: GeometryType, rings: Vertex[][]): SketchResult {
  const geometry = buildGeometry(geometryType, rings);
  if (!geometry) return { error: 'tooFewVertices' };
  if (listGeometryParts(geometry).flat().length > MAX_VERTEX_COUNT) return { error: 'tooManyVertices' };
  const error = getGeometryError(geometry);
  if (error === 'tooFewVertices') return { error };
  if (geometry.type === 'Polygon' && geometry.coordinates.some(arePositionsCollinear)) return { error: 'collinear' };
  return error ? { error } : { geometry, gpsAccuracyMeters: getWorstGpsAccuracy(rings) };
}

/** Returns whether a polygon crosses itself as it stands. A larger one is checked only by `completeSketch`. */
export function isSelfIntersecting(geometryType: GeometryType, rings: Vertex[][]): boolean {
  if (geometryType !== 'polygon' || rings.flat().length > MAX_LIVE_VALIDATION_VERTEX_COUNT) return false;
  const result = completeSketch(geometryType, rings);
  return 'error' in result && result.error === 'selfIntersection';
}

/** Returns the newest valid geometry among the changes of an editing session, or null if there is none. */
export function findLastValidEdit(session: DrawingSession): Exclude<SketchResult, { error: SketchError }> | null {
  const [, ...changedSketches] = [...session.history, session];
  for (const { rings } of changedSketches.reverse()) {
    const result = completeSketch(session.geometryType, rings);
    if (!('error' in result)) return result;
  }
  return null;
}
