import type { Position } from 'geojson';

import type { Geometry } from '../../../types/domain';
import type { DrawingSession } from '../types/drawingSession';
import { findNearestItem, listSegments, projectOntoSegment, roundPosition } from '../../../utils/planarGeometry';
import { getMainVertices } from './sessionOperations';
import { listGeometryParts } from './sketchGeometry';

const SNAP_RADIUS_POINTS = 16;
/** Keeps a zoomed-out tap from jumping to another street, and bounds the query for candidates. */
const MAX_SNAP_RADIUS_METERS = 30;

export interface SnapTarget {
  kind: 'vertex' | 'edge';
  position: Position;
}

export function getSnapRadiusMeters(metersPerPoint: number): number {
  return Math.min(MAX_SNAP_RADIUS_METERS, SNAP_RADIUS_POINTS * metersPerPoint);
}

/** Returns the nearest vertex of `geometries` within `radiusMeters`, or else the nearest position on an edge. */
export function findSnapTarget(position: Position, geometries: Geometry[], radiusMeters: number): SnapTarget | null {
  const parts = geometries.flatMap(listGeometryParts);
  const vertexTargets = parts.flat().map((vertex): SnapTarget => ({ kind: 'vertex', position: vertex }));
  const edgeTargets = parts
    .flatMap(listSegments)
    .map((segment): SnapTarget => ({ kind: 'edge', position: roundPosition(projectOntoSegment(position, segment)) }));
  return findNearestItem(vertexTargets, position, radiusMeters) ?? findNearestItem(edgeTargets, position, radiusMeters);
}

/** Returns the first vertex once the drawing can return to it, so that a loop closes exactly. */
export function getClosingPosition(session: DrawingSession): Position | null {
  const vertices = getMainVertices(session);
  return session.tool === 'add' && vertices.length >= 3 ? vertices[0].position : null;
}
