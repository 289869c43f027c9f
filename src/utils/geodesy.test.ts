import {
  computeArea,
  computeBearing,
  computeDestination,
  computeDistance,
  computeLength,
  computePerimeter,
} from './geodesy';

const ORIGIN = [11.1, 46.05];

function buildSquare(southWest, sideMeters) {
  const southEast = computeDestination(southWest, 90, sideMeters);
  return [
    southWest,
    southEast,
    computeDestination(southEast, 0, sideMeters),
    computeDestination(southWest, 0, sideMeters),
  ];
}

test('one degree of the equator is 1/360 of the WGS84 circumference', () => {
  expect(computeDistance([0, 0], [1, 0])).toBeCloseTo((2 * Math.PI * 6_378_137) / 360, 3);
});

test('the meridian from the equator to the pole has the WGS84 length, not that of a sphere', () => {
  expect(computeDistance([0, 0], [0, 90])).toBeCloseTo(10_001_965.729, 2);
});

test.each([
  [[0, 1], 0],
  [[1, 0], 90],
  [[0, -1], 180],
  [[-1, 0], 270],
])('the bearing from the origin to %j is %d degrees', (end, expectedBearing) => {
  expect(computeBearing([0, 0], end)).toBeCloseTo(expectedBearing);
});

test('a destination lies at the given distance', () => {
  expect(computeDistance(ORIGIN, computeDestination(ORIGIN, 37, 250))).toBeCloseTo(250, 6);
});

test('the length of a line omits the closing edge', () => {
  expect(computeLength(buildSquare(ORIGIN, 100))).toBeCloseTo(300, 1);
});

test('the perimeter of an open ring includes the closing edge', () => {
  expect(computePerimeter(buildSquare(ORIGIN, 100))).toBeCloseTo(400, 1);
});

test('a 100 m square in Trentino measures one hectare', () => {
  expect(computeArea([buildSquare(ORIGIN, 100)])).toBeCloseTo(10_000, 0);
});

test('a clockwise ring has the same area as a counterclockwise one', () => {
  expect(computeArea([buildSquare(ORIGIN, 100).reverse()])).toBeCloseTo(10_000, 0);
});

test('the area excludes holes', () => {
  const hole = buildSquare(computeDestination(ORIGIN, 45, 20), 10);

  expect(computeArea([buildSquare(ORIGIN, 100), hole])).toBeCloseTo(9_900, 0);
});
