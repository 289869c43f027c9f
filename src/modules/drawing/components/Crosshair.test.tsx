import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { buildServerObject } from '../../../../tests/support/apiBuilders';
import { buildVertex } from '../../../../tests/support/drawingBuilders';
import { emitFix, getDrawnVertices, moveCamera, renderDrawing } from '../../../../tests/support/drawingScreen';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { pressButton, tapMap } from '../../../../tests/support/userActions';

jest.mock('expo-haptics');

const HYDRANT_POSITION = buildPosition(50, 50);

function renderNearHydrant() {
  const hydrant = buildServerObject({ geometry: { type: 'Point', coordinates: HYDRANT_POSITION } });
  return renderDrawing('pipes', { objects: [hydrant] });
}

test('the crosshair near an object shows a cue and ticks', async () => {
  await renderNearHydrant();
  jest.mocked(selectionAsync).mockClear();

  await moveCamera(buildPosition(52, 51));

  expect(await screen.findByText('On vertex')).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('the crosshair shows no cue while it rests on a GPS vertex', async () => {
  const app = await renderNearHydrant();
  await moveCamera(buildPosition(52, 51));
  await screen.findByText('On vertex');
  await emitFix(app, 52, 51);

  await pressButton('Add GPS vertex');

  expect(screen.queryByText('On vertex')).toBeNull();
});

test('a tap near an object takes its exact coordinates', async () => {
  const app = await renderNearHydrant();

  await tapMap([52, 51]);

  expect(getDrawnVertices(app)[0].position).toEqual(HYDRANT_POSITION);
});

test('a tap stays where it is once snapping is switched off', async () => {
  const app = await renderNearHydrant();
  await pressButton('Drawing tools');
  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Snapping' })));

  await tapMap([52, 51]);

  expect(getDrawnVertices(app)).toEqual([buildVertex(52, 51)]);
});

test('a GPS vertex near an object does not snap', async () => {
  const app = await renderNearHydrant();
  await emitFix(app, 52, 51);

  await pressButton('Add GPS vertex');

  expect(getDrawnVertices(app)).toEqual([buildVertex(52, 51, 3)]);
});
