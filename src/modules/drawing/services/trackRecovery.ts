import type { AccountServices } from '../../../services/createAccountServices';
import { createDrawingSession } from '../rules/sessionFactories';
import { getMainVertices } from '../rules/sessionOperations';
import type { DrawingLayer, DrawingSession, Vertex } from '../types/drawingSession';

type RecoveryStore = AccountServices['recovery'];

interface TrackRecord {
  layer: DrawingLayer;
  vertices: Vertex[];
}

function buildTrackRecord(session: DrawingSession | null): TrackRecord | null {
  if (!session?.hasTrack || !session.layer) return null;
  const vertices = getMainVertices(session);
  return vertices.length > 0 ? { layer: session.layer, vertices } : null;
}

/** Keeps a recovery record for as long as the session holds a walked track. Other drawings are not stored. */
export async function replaceTrackRecord(
  recovery: RecoveryStore,
  previousSession: DrawingSession | null,
  session: DrawingSession | null,
): Promise<void> {
  const record = buildTrackRecord(session);
  if (record) await recovery.set('track', record);
  else if (buildTrackRecord(previousSession)) await recovery.delete('track');
}

/** Returns the session that held a track when the process ended, with recording paused, or null if there was none. */
export async function readRecoveredTrack(recovery: RecoveryStore): Promise<DrawingSession | null> {
  const record = await recovery.get<TrackRecord>('track');
  return (
    record && { ...createDrawingSession(record.layer), rings: [record.vertices], hasTrack: true, isRecovered: true }
  );
}
