import type { Position } from 'geojson';

import type { DrawingCamera, DrawingSession, VertexAddress } from '../types/drawingSession';
import {
  computePlanarDistance,
  findNearestItem,
  interpolatePosition,
  listSegments,
  roundPosition,
} from '../../../utils/planarGeometry';
import { areAddressesEqual, insertVertex, selectVertex } from './sessionOperations';
import { listPositions } from './sketchGeometry';

/** Every handle is a native marker, and the map has a limit on those. */
export const MAX_HANDLE_COUNT = 60;
const HANDLE_HIT_RADIUS_POINTS = 22;
/** On a shorter edge, the insertion handle would overlap the touch targets of the two vertices. */
const MIN_INSERTION_EDGE_POINTS = 56;

/** A target on the map. An `insertion` handle lies midway along an edge and has the address of a new vertex there. */
export interface VertexHandle {
  kind: 'vertex' | 'insertion';
  address: VertexAddress;
  position: Position;
}

export function listVertexHandles({ rings }: DrawingSession): VertexHandle[] {
  return rings.flatMap((ring, ringIndex) =>
    ring.map(({ position }, vertexIndex): VertexHandle => ({
      kind: 'vertex',
      address: { ringIndex, vertexIndex },
      position,
    })),
  );
}

function listInsertionHandles({ rings, geometryType }: DrawingSession, metersPerPoint: number): VertexHandle[] {
  return rings.flatMap((ring, ringIndex) => {
    const positions = listPositions(ring);
    const isClosed = geometryType === 'polygon' && positions.length > 2;
    const segments = listSegments(isClosed ? [...positions, ...positions.slice(0, 1)] : positions);
    return segments.flatMap((segment, segmentIndex): VertexHandle[] => {
      if (computePlanarDistance(...segment) < MIN_INSERTION_EDGE_POINTS * metersPerPoint) return [];
      const position = roundPosition(interpolatePosition(segment, 0.5));
      return [{ kind: 'insertion', address: { ringIndex, vertexIndex: segmentIndex + 1 }, position }];
    });
  });
}

function listHandles(session: DrawingSession, metersPerPoint: number): VertexHandle[] {
  const insertionHandles = session.tool === 'edit' ? listInsertionHandles(session, metersPerPoint) : [];
  return [...listVertexHandles(session), ...insertionHandles];
}

/** Returns the handles to draw: all of them, or the `MAX_HANDLE_COUNT` nearest to the centre of the map. */
export function listVisibleHandles(session: DrawingSession, camera: DrawingCamera): VertexHandle[] {
  const handles = listHandles(session, camera.metersPerPoint);
  if (handles.length <= MAX_HANDLE_COUNT) return handles;
  return handles
    .map((handle) => ({ handle, distance: computePlanarDistance(camera.center, handle.position) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_HANDLE_COUNT)
    .map(({ handle }) => handle);
}

export function findTappedHandle(
  session: DrawingSession,
  position: Position,
  metersPerPoint: number,
): VertexHandle | null {
  return findNearestItem(listHandles(session, metersPerPoint), position, HANDLE_HIT_RADIUS_POINTS * metersPerPoint);
}

/** Inserts a vertex at an insertion handle, or toggles the selection of a vertex. */
export function activateHandle(session: DrawingSession, { kind, address, position }: VertexHandle): DrawingSession {
  if (kind === 'insertion') return insertVertex(session, address, { position, gpsAccuracyMeters: null });
  return selectVertex(session, areAddressesEqual(address, session.selectedVertex) ? null : address);
}
