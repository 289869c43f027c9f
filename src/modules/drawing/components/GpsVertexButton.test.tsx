import { act, screen } from '@testing-library/react-native';

import { buildGpsFix, buildVertex } from '../../../../tests/support/drawingBuilders';
import { emitFix, getDrawnVertices, renderDrawing } from '../../../../tests/support/drawingScreen';
import { pressButton, tapMap } from '../../../../tests/support/userActions';

test('adds the current fix with its accuracy', async () => {
  const app = await renderDrawing('pipes');
  await emitFix(app, 20, 5, 4);

  await pressButton('Add GPS vertex');

  expect(getDrawnVertices(app)).toEqual([buildVertex(20, 5, 4)]);
});

test.each([
  ['worse than the threshold, rounding its accuracy up', { accuracyMeters: 10.2 }, /accuracy is 11 m/],
  ['of 3 m that is 60 s old', { receivedAtMs: Date.now() - 60_000 }, /too old/],
  ['with accuracy 0', { accuracyMeters: 0 }, /accuracy is unknown/],
])('refuses a fix %s', async (_description, fixOptions, expectedMessage) => {
  const app = await renderDrawing('pipes');
  act(() => app.store.setState({ gpsFix: buildGpsFix(fixOptions) }));

  await pressButton('Add GPS vertex');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getDrawnVertices(app)).toEqual([]);
});

test('is disabled without the location permission, while tapping still works', async () => {
  const app = await renderDrawing('pipes');
  act(() => app.store.setState({ gpsAvailability: 'denied' }));

  await tapMap([0, 0]);

  expect(screen.getByRole('button', { name: 'Add GPS vertex' }).props.accessibilityHint).toMatch(/Allow location/);
  expect(getDrawnVertices(app)).toHaveLength(1);
});

describe('with averaging', () => {
  async function startAveraging() {
    const app = await renderDrawing('hydrants');
    await act(() => app.store.getState().updateSettings({ isGpsAveragingEnabled: true }));
    await emitFix(app, 0, 0);
    await pressButton('Use GPS');
    return app;
  }

  test('places the mean of ten fixes', async () => {
    const app = await startAveraging();

    for (const eastMeters of [0, 0, 0, 0, 4, 4, 4, 4, 4]) await emitFix(app, eastMeters, 0);

    expect(getDrawnVertices(app)[0].position[0]).toBeCloseTo(buildVertex(2, 0).position[0], 8);
  });

  test('skips a fix that is worse than the threshold', async () => {
    const app = await startAveraging();

    await emitFix(app, 500, 0, 40);
    await pressButton('Use now');

    expect(getDrawnVertices(app)).toEqual([buildVertex(0, 0, 3)]);
  });

  test('Cancel places nothing', async () => {
    const app = await startAveraging();

    await pressButton('Cancel');

    expect(getDrawnVertices(app)).toEqual([]);
  });
});
