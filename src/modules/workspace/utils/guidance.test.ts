import { buildLine, buildPoint, buildPolygon, buildPosition } from '../../../../tests/support/geometryBuilders';
import { computeGuidance } from './guidance';

function computeGuidanceFromCenter(target, accuracyMeters = 3) {
  const [longitude, latitude] = buildPosition(0, 0);
  return computeGuidance({ longitude, latitude, accuracyMeters, measuredAtMs: 0 }, target, 10);
}

test.each([
  [[-5, 100], 'north'],
  [[100, 100], 'northEast'],
  [[-100, 0], 'west'],
])('names the direction of %j %s', (offset, direction) => {
  expect(computeGuidanceFromCenter(buildPoint(offset)).direction).toBe(direction);
});

test('leads to the nearest position of a line', () => {
  expect(computeGuidanceFromCenter(buildLine([-50, 30], [500, 30])).distanceMeters).toBeCloseTo(30, 1);
});

test('arrives 3 m from a point', () => {
  expect(computeGuidanceFromCenter(buildPoint([3, 0])).hasArrived).toBe(true);
});

test('does not arrive 6 m from a point', () => {
  expect(computeGuidanceFromCenter(buildPoint([6, 0])).hasArrived).toBe(false);
});

test('arrives anywhere inside a polygon', () => {
  expect(computeGuidanceFromCenter(buildPolygon(100)).hasArrived).toBe(true);
});

test('does not arrive with a fix worse than the threshold', () => {
  expect(computeGuidanceFromCenter(buildPoint([1, 0]), 40).hasArrived).toBe(false);
});
