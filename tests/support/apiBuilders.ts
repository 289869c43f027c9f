import { randomUUID } from 'node:crypto';

import { buildLine, buildPoint, buildPolygon } from './geometryBuilders';
import { buildTestLayers, TEST_CENTER, TEST_EXTENT } from './server/testLayers';

export const PROJECT_ID = 'water';

function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    email: 'anna@utility.example',
    displayName: 'Anna Operator',
    orgId: 'utility',
    role: 'operator',
    licenceValidUntil: '2099-12-31T23:59:59Z',
    language: 'en',
    ...overrides,
  };
}

export function buildApiSession(userOverrides = {}) {
  const serverTime = new Date().toISOString();
  return { token: 'token', user: buildUser(userOverrides), organizationName: 'Test Utility', serverTime };
}

export function buildServerProject(overrides = {}) {
  return {
    id: PROJECT_ID,
    orgId: 'utility',
    name: 'Water network',
    description: 'Hydrants, pipes and supply zones.',
    extent: TEST_EXTENT,
    updatedAt: '2027-01-01T08:00:00Z',
    objectCount: 0,
    objectBytes: 0,
    ...overrides,
  };
}

/** Returns the layers of `buildTestLayers` as the API serves them, with the ids `water.hydrants` and so on. */
export function buildServerLayers() {
  return buildTestLayers().map((layer) => ({
    ...layer,
    id: `${PROJECT_ID}.${layer.key}`,
    projectId: PROJECT_ID,
    fields: layer.fields.map((field) => ({ required: false, archived: false, ...field })),
    relationTargets: (layer.relationTargets ?? []).map((key) => `${PROJECT_ID}.${key}`),
    version: 1,
    archived: false,
  }));
}

export function buildServerObject(overrides = {}) {
  return {
    serverId: randomUUID(),
    layerId: `${PROJECT_ID}.hydrants`,
    serverVersion: 1,
    geometry: { type: 'Point', coordinates: TEST_CENTER },
    attributes: { code: 'H-1' },
    attachmentIds: [],
    gpsAccuracyMeters: null,
    createdBy: 'Marco Colleague',
    updatedByName: 'Marco Colleague',
    updatedAt: '2027-01-05T15:05:00Z',
    deleted: false,
    ...overrides,
  };
}

export const LAYERS = buildServerLayers();
export const [HYDRANTS, PIPES, ZONES] = LAYERS;

export function buildHydrant(code, offset, attributes = {}) {
  return buildServerObject({ geometry: buildPoint(offset), attributes: { code, ...attributes } });
}

export function buildPipe(code, ...offsets) {
  return buildServerObject({ layerId: PIPES.id, geometry: buildLine(...offsets), attributes: { code } });
}

export function buildZone(code, ...squares) {
  return buildServerObject({ layerId: ZONES.id, geometry: buildPolygon(...squares), attributes: { code } });
}

/** Returns a basemap with one 10 kB tile at each zoom up to `zoomMax`. */
export function buildBasemap(zoomMax = 18) {
  const zoomLevels = [];
  for (let zoom = 10; zoom <= zoomMax; zoom += 1) {
    zoomLevels.push({ zoom, tileCount: 1, sizeBytes: 10_000, minX: 0, maxX: 0, minY: 0, maxY: 0 });
  }
  return { attribution: 'Test map', zoomLevels };
}

/** Returns the argument of `objects.save` for a new hydrant. */
export function buildObjectInput(overrides = {}) {
  const { serverId, layerId, geometry, attributes } = buildServerObject();
  const content = { geometry, attributes, attachmentIds: [], gpsAccuracyMeters: null };
  return { localId: serverId, projectId: PROJECT_ID, layerId, ...content, ...overrides };
}

export const PNG_BYTES = Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
export const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);
