import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { PROJECT_ID } from '../../../../tests/support/apiBuilders';
import { buildSession, buildVertex } from '../../../../tests/support/drawingBuilders';
import { emitFix, getDrawnVertices, renderDrawing } from '../../../../tests/support/drawingScreen';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { emitAppState, pressButton, tapMap } from '../../../../tests/support/userActions';
import { readRecoveredDrawing, replaceDrawingRecord } from '../services/drawingRecovery';

jest.mock('expo-keep-awake');

const TRACK = [buildVertex(0, 0, 3), buildVertex(10, 0, 3)];

async function recordTrack() {
  const app = await renderDrawing('pipes');
  await pressButton('Drawing tools');
  await pressButton(/Record while walking/);
  await emitFix(app, 0, 0);
  await emitFix(app, 10, 0);
  return app;
}

async function createAppWithTrackRecord() {
  const app = await createTestApp();
  const layer = await app.services.layers.get(`${PROJECT_ID}.pipes`);
  await replaceDrawingRecord(app.services.recovery, null, buildSession('line', TRACK, { layer, hasTrack: true }));
  return app;
}

test('walking adds a vertex for each fix', async () => {
  const app = await recordTrack();

  expect(getDrawnVertices(app)).toEqual(TRACK);
});

test('recording keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();

  await recordTrack();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('a fix worse than the threshold is skipped, with the reason', async () => {
  const app = await recordTrack();

  await emitFix(app, 80, 0, 25);

  expect(screen.getByText(/accuracy is 25 m/)).toBeOnTheScreen();
  expect(getDrawnVertices(app)).toEqual(TRACK);
});

test('a paused track ignores fixes', async () => {
  const app = await recordTrack();
  await pressButton('Pause');

  await emitFix(app, 20, 0);

  expect(getDrawnVertices(app)).toEqual(TRACK);
});

test('a finished track ignores fixes while its form is open', async () => {
  const app = await recordTrack();
  await pressButton('Finish');

  await emitFix(app, 20, 0);

  expect(getDrawnVertices(app)).toEqual(TRACK);
});

test('an interrupted track ignores fixes', async () => {
  const app = await recordTrack();
  await act(async () => app.store.getState().interruptDrawing());

  await emitFix(app, 20, 0);

  expect(getDrawnVertices(app)).toEqual(TRACK);
});

test('the recovery record holds the track', async () => {
  const app = await recordTrack();

  expect((await readRecoveredDrawing(app.services.recovery)).rings).toEqual([TRACK]);
});

test('ending the drawing deletes the recovery record', async () => {
  const app = await recordTrack();

  await act(async () => app.store.getState().clearDrawing());

  expect(await readRecoveredDrawing(app.services.recovery)).toBeNull();
});

test('a drawing made by hand has no recovery record', async () => {
  const app = await renderDrawing('pipes');

  await tapMap([0, 0], [10, 0]);

  expect(await readRecoveredDrawing(app.services.recovery)).toBeNull();
});

test('a drawing made by hand has a recovery record while the app is in the background', async () => {
  const app = await renderDrawing('pipes');
  await tapMap([0, 0], [30, 0]);

  await emitAppState('background');

  expect((await readRecoveredDrawing(app.services.recovery)).rings).toEqual([getDrawnVertices(app)]);
});

test('a return to the foreground deletes the record of a drawing made by hand', async () => {
  const app = await renderDrawing('pipes');
  await tapMap([0, 0], [30, 0]);
  await emitAppState('background');

  await emitAppState('active');

  expect(await readRecoveredDrawing(app.services.recovery)).toBeNull();
});

test('a track cannot be finished after the licence has expired', async () => {
  const app = await recordTrack();
  act(() => app.store.setState({ isReadOnly: true }));

  await pressButton('Finish');

  expect(app.navigation.getCurrentRoute().name).toBe('Workspace');
});

test('a recovery record waits for the renewal of an expired licence', async () => {
  const app = await createAppWithTrackRecord();
  app.store.setState({ isReadOnly: true });
  await app.renderRoute('Tabs');
  await act(() => readRecoveredDrawing(app.services.recovery));
  expect(app.store.getState().drawingSession).toBeNull();

  act(() => app.store.setState({ isReadOnly: false }));

  expect(await screen.findByRole('button', { name: 'Resume track' })).toBeOnTheScreen();
});

test('a launch with a recovery record reopens the track, paused', async () => {
  const app = await createAppWithTrackRecord();

  await app.renderRoute('Tabs');

  expect(await screen.findByRole('button', { name: 'Resume track' })).toBeOnTheScreen();
  expect(getDrawnVertices(app)).toEqual(TRACK);
});

test('a recovered track opens below a form that is already in front', async () => {
  const app = await createAppWithTrackRecord();
  const geometry = { type: 'LineString', coordinates: TRACK.map((vertex) => vertex.position) };

  await app.renderRoute('ObjectForm', {
    mode: 'create',
    layerId: `${PROJECT_ID}.pipes`,
    geometry,
    gpsAccuracyMeters: 3,
  });

  expect(app.navigation.getRootState().routes.map((route) => route.name)).toEqual(['Tabs', 'Workspace', 'ObjectForm']);
});

test('a drawing that outlived the navigator reopens in its own project', async () => {
  const app = await createTestApp();
  app.store.getState().startDrawing(await app.services.layers.get(`${PROJECT_ID}.pipes`));

  await app.renderRoute('Tabs');

  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Workspace', params: { projectId: PROJECT_ID } });
});

test('a measurement that outlived the navigator ends', async () => {
  const app = await createTestApp();
  app.store.getState().startMeasuring();

  await app.renderRoute('Tabs');

  expect(app.store.getState().drawingSession).toBeNull();
});

test('warns when the track leaves the project area', async () => {
  const app = await recordTrack();

  await emitFix(app, 2000, 0);

  expect(screen.getByText(/outside the project area/)).toBeOnTheScreen();
});
