import type { Geometry } from '../../../types/domain';
import type { DrawingLayer, DrawingSession } from '../types/drawingSession';
import { buildRings } from './sketchGeometry';

export function createMeasuringSession(): DrawingSession {
  return {
    purpose: 'measure',
    geometryType: 'line',
    layer: null,
    tool: 'add',
    rings: [[]],
    selectedVertex: null,
    history: [],
    hasTrack: false,
    isInterrupted: false,
  };
}

export function createDrawingSession({ id, projectId, name, color, geometryType }: DrawingLayer): DrawingSession {
  return {
    ...createMeasuringSession(),
    purpose: 'create',
    geometryType,
    layer: { id, projectId, name, color, geometryType },
  };
}

export function createEditingSession(
  layer: DrawingLayer,
  geometry: Geometry,
  gpsAccuracyMeters: number | null,
): DrawingSession {
  return {
    ...createDrawingSession(layer),
    purpose: 'edit',
    // Adding the vertex of a point replaces it, so a point needs no selection step.
    tool: geometry.type === 'Point' ? 'add' : 'edit',
    rings: buildRings(geometry, gpsAccuracyMeters),
  };
}
