import { act, fireEvent, screen } from '@testing-library/react-native';

import { PROJECT_ID } from './apiBuilders';
import { buildPosition } from './geometryBuilders';
import { createTestApp } from './renderScreen';

/** About 0.4 m per point on the test device, so that the snapping radius is about 6 m. */
const REGION_DEGREES = 0.004;

export async function moveCamera([longitude, latitude]) {
  const region = { longitude, latitude, longitudeDelta: REGION_DEGREES, latitudeDelta: REGION_DEGREES };
  const mapView = await screen.findByTestId('map-view');
  await act(async () => fireEvent(mapView, 'regionChangeComplete', region));
}

/** Opens the workspace and starts drawing on the layer `layerKey`, or measuring if it is null. */
export async function renderDrawing(layerKey, appOptions = {}) {
  const app = await createTestApp(appOptions);
  await app.renderRoute('Workspace', { projectId: PROJECT_ID });
  await moveCamera(buildPosition(0, 0));
  const layer = layerKey && (await app.services.layers.get(`${PROJECT_ID}.${layerKey}`));
  const { startDrawing, startMeasuring } = app.store.getState();
  await act(async () => (layer ? startDrawing(layer) : startMeasuring()));
  return app;
}

export async function emitFix({ platform }, eastMeters, northMeters, accuracyMeters = 3) {
  const [longitude, latitude] = buildPosition(eastMeters, northMeters);
  await act(async () => platform.location.emitFix({ longitude, latitude, accuracyMeters }));
}

export function getDrawnVertices({ store }) {
  return store.getState().drawingSession.rings[0];
}
