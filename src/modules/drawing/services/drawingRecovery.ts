import type { AccountServices } from '../../../services/createAccountServices';
import { createDrawingSession } from '../rules/sessionFactories';
import { getMainVertices } from '../rules/sessionOperations';
import type { DrawingLayer, DrawingSession, Vertex } from '../types/drawingSession';

type RecoveryStore = AccountServices['recovery'];

interface DrawingRecord {
  layer: DrawingLayer;
  vertices: Vertex[];
  hasTrack: boolean;
}

function buildDrawingRecord(session: DrawingSession | null): DrawingRecord | null {
  if (!session?.layer || !(session.hasTrack || session.isInterrupted)) return null;
  const vertices = getMainVertices(session);
  return vertices.length > 0 ? { layer: session.layer, vertices, hasTrack: session.hasTrack } : null;
}

/** Keeps a recovery record while the session holds a walked track or is interrupted. Otherwise deletes it. */
export async function replaceDrawingRecord(
  recovery: RecoveryStore,
  previousSession: DrawingSession | null,
  session: DrawingSession | null,
): Promise<void> {
  const record = buildDrawingRecord(session);
  if (record) await recovery.set('drawing', record);
  else if (previousSession?.layer) await recovery.delete('drawing');
}

/** Returns the session of the recovery record, with recording paused, or null if there is no record. */
export async function readRecoveredDrawing(recovery: RecoveryStore): Promise<DrawingSession | null> {
  const record = await recovery.get<DrawingRecord>('drawing');
  if (!record) return null;
  const { layer, vertices, hasTrack } = record;
  return { ...createDrawingSession(layer), rings: [vertices], hasTrack, isInterrupted: true };
}
