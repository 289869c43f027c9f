import { act, screen } from '@testing-library/react-native';

import { buildServerObject, PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { emitFix, moveCamera } from '../../../../tests/support/drawingScreen';
import { buildLine, buildPosition } from '../../../../tests/support/geometryBuilders';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { pressButton, tapMap } from '../../../../tests/support/userActions';
import { MAX_HANDLE_COUNT } from '../../drawing/rules/vertexHandles';

const PIPE = buildLine([0, 0], [60, 0], [60, 60]);

function buildZone(...offsets) {
  return { type: 'Polygon', coordinates: [buildLine(...offsets, offsets[0]).coordinates] };
}

async function renderEditor(layerKey, geometry, gpsAccuracyMeters = null) {
  const layerId = `${PROJECT_ID}.${layerKey}`;
  const object = buildServerObject({ layerId, geometry, gpsAccuracyMeters });
  const app = await createTestApp({ objects: [object] });
  const objectId = object.serverId;
  const formRoute = { name: 'ObjectForm', params: { mode: 'edit', objectId } };
  const params = { projectId: PROJECT_ID, layerId, objectId, geometry, gpsAccuracyMeters };
  await app.renderRoute('GeometryEditor', params, [{ name: 'Tabs' }, formRoute]);
  await moveCamera(buildPosition(0, 0));
  return app;
}

async function finishEditing({ navigation }) {
  await pressButton('Finish');
  return navigation.getCurrentRoute().params.editedGeometry;
}

test('a tap moves the selected vertex', async () => {
  const app = await renderEditor('pipes', PIPE);

  await tapMap([60, 0], [90, -20]);

  expect((await finishEditing(app)).geometry).toEqual(buildLine([0, 0], [90, -20], [60, 60]));
});

test('a vertex moved by a metre does not snap back to the stored geometry', async () => {
  const app = await renderEditor('pipes', PIPE);
  await pressButton('Select nearest vertex');
  await moveCamera(buildPosition(0, 1));

  await pressButton('Move here');

  expect((await finishEditing(app)).geometry).toEqual(buildLine([0, 1], [60, 0], [60, 60]));
});

test('a tap midway along an edge inserts a vertex', async () => {
  const app = await renderEditor('pipes', PIPE);

  await tapMap([30, 0], [30, -25]);

  expect((await finishEditing(app)).geometry).toEqual(buildLine([0, 0], [30, -25], [60, 0], [60, 60]));
});

test('the selected vertex can be removed', async () => {
  const app = await renderEditor('pipes', PIPE);
  await tapMap([60, 0]);

  await pressButton('Remove vertex');

  expect((await finishEditing(app)).geometry).toEqual(buildLine([0, 0], [60, 60]));
});

test('a point moved to the GPS position takes its accuracy', async () => {
  const app = await renderEditor('hydrants', { type: 'Point', coordinates: buildPosition(0, 0) });
  await emitFix(app, 8, 3, 2);

  await pressButton('Move to GPS');

  const geometry = { type: 'Point', coordinates: buildPosition(8, 3) };
  expect(await finishEditing(app)).toEqual({ geometry, gpsAccuracyMeters: 2 });
});

test('a GPS point moved by hand loses its accuracy', async () => {
  const app = await renderEditor('hydrants', { type: 'Point', coordinates: buildPosition(0, 0) }, 2);

  await tapMap([8, 3]);

  expect((await finishEditing(app)).gpsAccuracyMeters).toBeNull();
});

test('discarding the changes returns to the form without a geometry', async () => {
  const app = await renderEditor('pipes', PIPE);
  await tapMap([60, 0], [90, -20]);
  await pressButton('Close shape editing');

  await pressButton('Discard');

  expect(app.navigation.getCurrentRoute().name).toBe('ObjectForm');
  expect(app.navigation.getCurrentRoute().params.editedGeometry).toBeUndefined();
});

test('the end of the session stores the form with the edited geometry', async () => {
  const app = await renderEditor('pipes', PIPE);
  await tapMap([60, 0], [90, -20]);

  act(() => app.store.setState({ session: { status: 'expired' } }));

  const { placement } = await app.services.recovery.get('form');
  expect(placement.geometry).toEqual(buildLine([0, 0], [90, -20], [60, 60]));
});

test('the end of the session stores the last valid shape of a polygon that crosses itself', async () => {
  const app = await renderEditor('zones', buildZone([0, 0], [60, 0], [60, 60], [0, 60]));
  await tapMap([60, 0], [90, 0], [30, 90]);

  act(() => app.store.setState({ session: { status: 'expired' } }));

  const { placement } = await app.services.recovery.get('form');
  expect(placement.geometry).toEqual(buildZone([0, 0], [90, 0], [60, 60], [0, 60]));
});

test('the end of the session stores no form for an unchanged geometry', async () => {
  const app = await renderEditor('pipes', PIPE);

  act(() => app.store.setState({ session: { status: 'expired' } }));

  expect(await app.services.recovery.get('form')).toBeNull();
});

test('a line of 1,000 vertices mounts a bounded number of markers', async () => {
  await renderEditor('pipes', buildLine(...Array.from({ length: 1000 }, (_, index) => [index, index % 2])));

  expect(screen.getAllByTestId('map-marker')).toHaveLength(MAX_HANDLE_COUNT);
});
