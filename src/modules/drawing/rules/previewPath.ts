import type { Position } from 'geojson';

import type { DrawingSession } from '../types/drawingSession';
import { getMainVertices } from './sessionOperations';

function listNeighbours(session: DrawingSession): (Position | undefined)[] {
  const isPolygon = session.geometryType === 'polygon';
  if (!session.selectedVertex) {
    const vertices = getMainVertices(session);
    return [vertices.at(-1)?.position, isPolygon && vertices.length > 1 ? vertices[0]?.position : undefined];
  }
  const { ringIndex, vertexIndex } = session.selectedVertex;
  const ring = session.rings[ringIndex] ?? [];
  return [vertexIndex - 1, vertexIndex + 1].map(
    (index) => ring[isPolygon ? (index + ring.length) % ring.length : index]?.position,
  );
}

/** Returns the path of the edges that a vertex placed at `position` would create. */
export function getPreviewPath(session: DrawingSession, position: Position): Position[] {
  if (session.geometryType === 'point') return [position];
  const [previousPosition, nextPosition] = listNeighbours(session);
  return [previousPosition, position, nextPosition].filter((item) => item !== undefined);
}
