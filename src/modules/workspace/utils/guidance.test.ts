import { buildLine, buildPoint, buildPolygon, buildPosition } from '../../../../tests/support/geometryBuilders';
import { computeGuidance } from './guidance';

function guideFromCenter(target, accuracyMeters = 3) {
  const [longitude, latitude] = buildPosition(0, 0);
  return computeGuidance({ longitude, latitude, accuracyMeters, measuredAtMs: 0 }, target, 10);
}

test.each([
  [[-5, 100], 'north'],
  [[100, 100], 'northEast'],
  [[-100, 0], 'west'],
])('names the direction of %j %s', (offset, direction) => {
  expect(guideFromCenter(buildPoint(offset)).direction).toBe(direction);
});

test('leads to the nearest position of a line', () => {
  expect(guideFromCenter(buildLine([-50, 30], [500, 30])).distanceMeters).toBeCloseTo(30, 1);
});

test('arrives within a few metres of a point', () => {
  expect([3, 6].map((east) => guideFromCenter(buildPoint([east, 0])).hasArrived)).toEqual([true, false]);
});

test('arrives anywhere inside a polygon', () => {
  expect(guideFromCenter(buildPolygon(100)).hasArrived).toBe(true);
});

test('does not arrive with a fix worse than the threshold', () => {
  expect(guideFromCenter(buildPoint([1, 0]), 40).hasArrived).toBe(false);
});
