import type { DrawingSession, DrawingTool, Sketch, Vertex, VertexAddress } from '../types/drawingSession';
import { MIN_VERTEX_COUNTS } from './geometryValidation';
import { arePositionsEqual } from '../../../utils/planarGeometry';

/** Each step holds a copy of a ring, so an unbounded history would grow quadratically on a long track. */
const MAX_HISTORY_LENGTH = 50;

/** Returns the vertices of the point, the line or the exterior ring. */
export function getMainVertices({ rings }: Sketch): Vertex[] {
  return rings[0] ?? [];
}

export function getVertex({ rings }: Sketch, address: VertexAddress): Vertex | undefined {
  return rings[address.ringIndex]?.[address.vertexIndex];
}

/** Returns the history with the current sketch at its end. An edited object keeps its stored sketch at the start. */
function extendHistory({ purpose, rings, selectedVertex, history }: DrawingSession): Sketch[] {
  const oldestRemovableIndex = purpose === 'edit' ? 1 : 0;
  const isFull = history.length >= MAX_HISTORY_LENGTH;
  return [...history.filter((_, index) => !isFull || index !== oldestRemovableIndex), { rings, selectedVertex }];
}

function spliceVertices(
  session: DrawingSession,
  { ringIndex, vertexIndex }: VertexAddress,
  deleteCount: number,
  insertedVertices: Vertex[],
): DrawingSession {
  return {
    ...session,
    rings: session.rings.map((ring, index) =>
      index === ringIndex
        ? [...ring.slice(0, vertexIndex), ...insertedVertices, ...ring.slice(vertexIndex + deleteCount)]
        : ring,
    ),
    history: extendHistory(session),
  };
}

/** Moves the selected vertex or the point to `vertex`, or else appends `vertex` unless it repeats a neighbour. */
export function placeVertex(session: DrawingSession, vertex: Vertex): DrawingSession {
  if (session.tool === 'edit') {
    return session.selectedVertex ? spliceVertices(session, session.selectedVertex, 1, [vertex]) : session;
  }
  if (session.geometryType === 'point') return spliceVertices(session, { ringIndex: 0, vertexIndex: 0 }, 1, [vertex]);

  const vertices = getMainVertices(session);
  const neighbours = session.geometryType === 'polygon' ? [vertices[0], vertices.at(-1)] : [vertices.at(-1)];
  if (neighbours.some((neighbour) => neighbour && arePositionsEqual(neighbour.position, vertex.position)))
    return session;
  return spliceVertices(session, { ringIndex: 0, vertexIndex: vertices.length }, 0, [vertex]);
}

export function selectVertex(session: DrawingSession, address: VertexAddress | null): DrawingSession {
  return { ...session, selectedVertex: address };
}

/** Inserts `vertex` so that it has `address`, and selects it. */
export function insertVertex(session: DrawingSession, address: VertexAddress, vertex: Vertex): DrawingSession {
  return selectVertex(spliceVertices(session, address, 0, [vertex]), address);
}

export function canRemoveSelectedVertex({ rings, selectedVertex, geometryType }: DrawingSession): boolean {
  if (!selectedVertex) return false;
  return (rings[selectedVertex.ringIndex]?.length ?? 0) > MIN_VERTEX_COUNTS[geometryType];
}

export function removeSelectedVertex(session: DrawingSession): DrawingSession {
  if (!session.selectedVertex || !canRemoveSelectedVertex(session)) return session;
  return selectVertex(spliceVertices(session, session.selectedVertex, 1, []), null);
}

/** Returns whether there is a change to undo, which is also whether closing the session would lose work. */
export function hasChanges(session: DrawingSession): boolean {
  return session.history.length > 0 || (session.purpose !== 'edit' && getMainVertices(session).length > 0);
}

/** Restores the previous sketch. Past the start of the history, a new drawing loses its last vertex instead. */
export function undoLastChange(session: DrawingSession): DrawingSession {
  if (!hasChanges(session)) return session;
  const { rings, selectedVertex } = session.history.at(-1) ?? {
    rings: [getMainVertices(session).slice(0, -1)],
    selectedVertex: null,
  };
  const tool = session.tool === 'edit' && rings[0]?.length === 0 ? 'add' : session.tool;
  return {
    ...session,
    tool,
    rings,
    selectedVertex: tool === 'edit' ? selectedVertex : null,
    history: session.history.slice(0, -1),
  };
}

export function selectTool(session: DrawingSession, tool: DrawingTool): DrawingSession {
  return { ...session, tool, selectedVertex: null, hasTrack: session.hasTrack || tool === 'record' };
}

export function pauseRecording(session: DrawingSession): DrawingSession {
  return session.tool === 'record' ? selectTool(session, 'add') : session;
}

/** Returns whether a tap or the crosshair would place a vertex. */
export function isPlacingByHand({ tool, selectedVertex }: DrawingSession): boolean {
  return tool === 'add' || (tool === 'edit' && selectedVertex !== null);
}

export function areAddressesEqual(first: VertexAddress, second: VertexAddress | null): boolean {
  return first.ringIndex === second?.ringIndex && first.vertexIndex === second.vertexIndex;
}

/** Returns the tools that the session can switch to. */
export function listOtherTools(session: DrawingSession): DrawingTool[] {
  if (session.geometryType === 'point') return [];
  const tools: DrawingTool[] = ['add'];
  // A recovery record restores a new drawing, so it could not cover a track added to an existing object.
  if (session.purpose !== 'edit') tools.push('record');
  if (getMainVertices(session).length > 0) tools.push('edit');
  return tools.filter((tool) => tool !== session.tool);
}
