import {
  convertRegionToViewport,
  convertViewportToRegion,
  createViewport,
  fitViewportAbovePanel,
  getMaxCameraZoom,
  isUnderPanel,
} from './viewport';

const CENTER = [11.1, 46.05];
const SIZE = { width: 390, height: 844 };

test('gives the ground resolution of Web Mercator', () => {
  expect(createViewport(CENTER, 18, SIZE).metersPerPoint).toBeCloseTo(0.4145, 3);
});

test('recovers the zoom from the region of a viewport', () => {
  const region = convertViewportToRegion(createViewport(CENTER, 16.4, SIZE));

  expect(convertRegionToViewport(region, SIZE, 20).zoom).toBe(16.4);
});

test('fits bounds above a panel', () => {
  const viewport = fitViewportAbovePanel([11.09, 46.04, 11.1, 46.05], SIZE, 0.55, 18);

  const [, , , northLatitude] = viewport.bounds;
  expect(northLatitude).toBeGreaterThan(46.05);
  expect(isUnderPanel([11.09, 46.0401], viewport, 0.55)).toBe(false);
});

test.each([
  [12, 17],
  [16, 20],
  [undefined, 20],
])('limits the camera over tiles of zoom %s to zoom %d', (tileZoomMax, expectedZoom) => {
  expect(getMaxCameraZoom(tileZoomMax)).toBe(expectedZoom);
});
