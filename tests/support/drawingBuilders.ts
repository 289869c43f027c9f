import { createDrawingSession } from '../../src/modules/drawing/rules/sessionFactories';
import { buildPosition } from './geometryBuilders';
import { TEST_CENTER } from './server/testLayers';

export function buildVertex(eastMeters, northMeters, gpsAccuracyMeters = null) {
  return { position: buildPosition(eastMeters, northMeters), gpsAccuracyMeters };
}

export function buildGpsFix({ position = TEST_CENTER, accuracyMeters = 3, receivedAtMs = Date.now() } = {}) {
  return { longitude: position[0], latitude: position[1], accuracyMeters, measuredAtMs: receivedAtMs, receivedAtMs };
}

function buildDrawingLayer(geometryType) {
  return { id: `${geometryType}-layer`, projectId: 'project-1', name: 'Assets', color: 'green', geometryType };
}

export function buildSession(geometryType, vertices, overrides = {}) {
  return { ...createDrawingSession(buildDrawingLayer(geometryType)), rings: [vertices], ...overrides };
}
