import { createDrawingSession } from '../../src/modules/drawing/rules/sessionFactories';
import { computeDestination } from '../../src/utils/geodesy';
import { roundPosition } from '../../src/utils/planarGeometry';

const ORIGIN = [11.1, 46.05];

/** Returns the position that lies the given metres east and north of the demo town's centre. */
export function buildPosition(eastMeters, northMeters) {
  const [longitude] = computeDestination(ORIGIN, 90, eastMeters);
  const [, latitude] = computeDestination(ORIGIN, 0, northMeters);
  return roundPosition([longitude, latitude]);
}

export function buildVertex(eastMeters, northMeters, gpsAccuracyMeters = null) {
  return { position: buildPosition(eastMeters, northMeters), gpsAccuracyMeters };
}

export function buildGpsFix({ position = ORIGIN, accuracyMeters = 3, receivedAtMs = Date.now() } = {}) {
  return { longitude: position[0], latitude: position[1], accuracyMeters, measuredAtMs: receivedAtMs, receivedAtMs };
}

export function buildDrawingLayer(geometryType) {
  return { id: `${geometryType}-layer`, projectId: 'project-1', name: 'Assets', color: 'green', geometryType };
}

export function buildSession(geometryType, vertices, overrides = {}) {
  return { ...createDrawingSession(buildDrawingLayer(geometryType)), rings: [vertices], ...overrides };
}
