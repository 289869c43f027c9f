import { buildLine, buildPoint, buildPosition } from '../../../../tests/support/geometryBuilders';
import { computeDistance } from '../../../utils/geodesy';
import { findSnapTarget, getSnapRadiusMeters } from './snapping';

const PIPE = buildLine([0, 0], [100, 0]);

test('snaps to the exact coordinates of a point', () => {
  const valve = { type: 'Point', coordinates: [11.100012345, 46.050006789] };

  expect(findSnapTarget(buildPosition(0, 0), [valve], 5)).toEqual({ kind: 'vertex', position: valve.coordinates });
});

test('snaps perpendicularly onto an edge', () => {
  const target = findSnapTarget(buildPosition(40, 3), [PIPE], 5);

  expect(target.kind).toBe('edge');
  expect(computeDistance(target.position, buildPosition(40, 0))).toBeLessThan(0.001);
});

test('prefers a vertex to a nearer edge', () => {
  expect(findSnapTarget(buildPosition(4, 1), [PIPE], 5)).toEqual({ kind: 'vertex', position: PIPE.coordinates[0] });
});

test('prefers the nearer of two vertices', () => {
  const valve = buildPoint([3, 0]);

  expect(findSnapTarget(buildPosition(2, 0), [PIPE, valve], 5).position).toEqual(valve.coordinates);
});

test('finds nothing beyond the radius', () => {
  expect(findSnapTarget(buildPosition(40, 6), [PIPE], 5)).toBeNull();
});

test('snaps to the vertex of a hole', () => {
  const exterior = [buildPosition(0, 0), buildPosition(200, 0), buildPosition(0, 200), buildPosition(0, 0)];
  const hole = [buildPosition(20, 20), buildPosition(60, 20), buildPosition(20, 60), buildPosition(20, 20)];

  const target = findSnapTarget(buildPosition(61, 21), [{ type: 'Polygon', coordinates: [exterior, hole] }], 5);

  expect(target.position).toEqual(hole[1]);
});

test('the radius stays at 30 m on a zoomed-out map', () => {
  expect(getSnapRadiusMeters(100)).toBe(30);
});
