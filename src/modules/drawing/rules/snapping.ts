import type { Position } from 'geojson';

import type { Geometry } from '../../../types/domain';
import type { DrawingCamera, DrawingSession } from '../types/drawingSession';
import {
  computePlanarDistance,
  findNearestItem,
  listSegments,
  projectOntoSegment,
  roundPosition,
} from '../../../utils/planarGeometry';
import { getMainVertices, getVertex } from './sessionOperations';
import { listGeometryParts } from './sketchGeometry';

const SNAP_RADIUS_POINTS = 16;
const SAME_POSITION_POINTS = 2;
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

/** Returns whether the crosshair is on the vertex that was just placed, where a cue would suggest that it had moved. */
export function isOnCurrentVertex(session: DrawingSession, { center, metersPerPoint }: DrawingCamera): boolean {
  const vertex = session.selectedVertex ? getVertex(session, session.selectedVertex) : getMainVertices(session).at(-1);
  return vertex !== undefined && computePlanarDistance(center, vertex.position) < SAME_POSITION_POINTS * metersPerPoint;
}

/** Returns the first vertex once the drawing can return to it, so that a loop closes exactly. */
export function getClosingPosition(session: DrawingSession): Position | null {
  const vertices = getMainVertices(session);
  return session.tool === 'add' && vertices.length >= 3 ? (vertices[0]?.position ?? null) : null;
}
