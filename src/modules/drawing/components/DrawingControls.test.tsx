import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildVertex } from '../../../../tests/support/drawingBuilders';
import { getDrawnVertices, moveCamera, renderDrawing } from '../../../../tests/support/drawingScreen';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { pressButton, tapMap } from '../../../../tests/support/userActions';

const SQUARE = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];

test('a line shows its length as vertices are added', async () => {
  await renderDrawing('pipes');

  await tapMap([0, 0], [30, 40]);

  expect(screen.getByTestId('drawing-readout')).toHaveTextContent('50 m2 vertices');
});

test('a polygon shows its area and perimeter', async () => {
  await renderDrawing('zones');

  await tapMap(...SQUARE);

  expect(screen.getByTestId('drawing-readout')).toHaveTextContent('1.00 ha4 vertices · perimeter 400 m');
});

test('the native polygon is not mounted before the third vertex', async () => {
  await renderDrawing('zones');

  await tapMap([0, 0], [100, 0]);

  expect(screen.queryByTestId('map-polygon')).toBeNull();
});

test('Add vertex places one at the centre of the map', async () => {
  const app = await renderDrawing('pipes');
  await moveCamera(buildPosition(25, 10));

  await pressButton('Add vertex');

  expect(getDrawnVertices(app)).toEqual([buildVertex(25, 10)]);
});

test('Undo removes the last vertex', async () => {
  const app = await renderDrawing('pipes');
  await tapMap([0, 0], [30, 40]);

  await pressButton('Undo');

  expect(getDrawnVertices(app)).toEqual([buildVertex(0, 0)]);
});

test.each([
  [
    'two vertices',
    [
      [0, 0],
      [100, 0],
    ],
    /at least 3 vertices/,
  ],
  [
    'a return to the first of two vertices',
    [
      [0, 0],
      [100, 0],
      [0, 0],
    ],
    /at least 3 vertices/,
  ],
  [
    'collinear vertices',
    [
      [0, 0],
      [50, 50],
      [100, 100],
    ],
    /one straight line/,
  ],
  [
    'crossing edges',
    [
      [0, 0],
      [100, 100],
      [100, 0],
      [0, 100],
    ],
    /edges cross/,
  ],
])('a polygon with %s is refused and stays on the map', async (_description, offsets, expectedMessage) => {
  const app = await renderDrawing('zones');
  await tapMap(...offsets);
  const vertices = getDrawnVertices(app);

  await pressButton('Finish');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.navigation.getCurrentRoute().name).toBe('Workspace');
  expect(getDrawnVertices(app)).toBe(vertices);
});

test('a polygon with one vertex added twice reaches the form without the duplicate', async () => {
  const app = await renderDrawing('zones');
  await tapMap([0, 0], [100, 0], [100, 0], [0, 100]);

  await pressButton('Finish');

  const ring = [buildPosition(0, 0), buildPosition(100, 0), buildPosition(0, 100), buildPosition(0, 0)];
  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'ObjectForm',
    params: { geometry: { type: 'Polygon', coordinates: [ring] }, gpsAccuracyMeters: null },
  });
});

test('a vertex far outside the project is added with a warning', async () => {
  const app = await renderDrawing('hydrants');

  await tapMap([2000, 0]);

  expect(screen.getByText(/outside the project area/)).toBeOnTheScreen();
  expect(getDrawnVertices(app)).toHaveLength(1);
});

test('an empty drawing closes without a question', async () => {
  const app = await renderDrawing('pipes');

  await pressButton('Close drawing');

  expect(app.store.getState().drawingSession).toBeNull();
});

test('Keep drawing leaves the vertices', async () => {
  const app = await renderDrawing('pipes');
  await tapMap([0, 0]);
  await pressButton('Close drawing');

  await pressButton('Keep drawing');

  expect(getDrawnVertices(app)).toHaveLength(1);
});

test('Discard ends the drawing', async () => {
  const app = await renderDrawing('pipes');
  await tapMap([0, 0]);
  await pressButton('Close drawing');

  await pressButton('Discard');

  expect(app.store.getState().drawingSession).toBeNull();
});

test('the back button asks before discarding', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderDrawing('pipes');
  await tapMap([0, 0]);
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('Discard this drawing?')).toBeOnTheScreen();
});

test('a measurement closes without a question', async () => {
  const app = await renderDrawing(null);
  await tapMap(...SQUARE);

  await pressButton('Close measuring');

  expect(app.store.getState().drawingSession).toBeNull();
});
