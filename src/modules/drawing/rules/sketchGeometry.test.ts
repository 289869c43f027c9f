import { buildVertex } from '../../../../tests/support/drawingBuilders';
import { MAX_VERTEX_COUNT } from '../../../config/limits';
import { buildRings, completeSketch, listPositions } from './sketchGeometry';

const A = buildVertex(0, 0);
const B = buildVertex(100, 0);
const C = buildVertex(100, 100);
const D = buildVertex(0, 100);
const HOLE = [buildVertex(20, 20), buildVertex(40, 20), buildVertex(40, 40)];

test.each([
  ['a point without a vertex', 'point', [], 'tooFewVertices'],
  ['a line with one vertex', 'line', [A], 'tooFewVertices'],
  ['a polygon at A, B', 'polygon', [A, B], 'tooFewVertices'],
  ['a polygon at A, B, A', 'polygon', [A, B, A], 'tooFewVertices'],
  ['a polygon on a diagonal line', 'polygon', [A, buildVertex(37, 37), C], 'collinear'],
  ['a bow-tie', 'polygon', [A, C, B, D], 'selfIntersection'],
])('refuses %s', (_description, geometryType, vertices, expectedError) => {
  expect(completeSketch(geometryType, [vertices])).toEqual({ error: expectedError });
});

test('closes the ring of a polygon', () => {
  expect(completeSketch('polygon', [[A, B, C]]).geometry.coordinates).toEqual([listPositions([A, B, C, A])]);
});

test('drops a vertex that was added twice', () => {
  const { geometry } = completeSketch('polygon', [[A, B, B, C]]);

  expect(geometry).toEqual({ type: 'Polygon', coordinates: [listPositions([A, B, C, A])] });
});

test('refuses more vertices than the server accepts', () => {
  const vertices = Array.from({ length: MAX_VERTEX_COUNT + 1 }, (_, index) => (index % 2 ? A : B));

  expect(completeSketch('line', [vertices])).toEqual({ error: 'tooManyVertices' });
});

test('accepts a line that crosses itself', () => {
  expect(completeSketch('line', [[A, C, B, D]]).geometry.coordinates).toHaveLength(4);
});

test('refuses an exterior ring that was moved across its hole', () => {
  expect(completeSketch('polygon', [[buildVertex(30, 0), B, C, buildVertex(30, 100)], HOLE])).toEqual({
    error: 'invalidHole',
  });
});

test('a polygon with a hole is unchanged by opening and finishing it', () => {
  const coordinates = [listPositions([A, B, C, D, A]), listPositions([...HOLE, HOLE[0]])];
  const geometry = { type: 'Polygon', coordinates };

  expect(completeSketch('polygon', buildRings(geometry, 4))).toEqual({ geometry, gpsAccuracyMeters: 4 });
});

test('an object whose vertices all came from GPS has the worst accuracy', () => {
  expect(completeSketch('line', [[buildVertex(0, 0, 2), buildVertex(9, 0, 7)]]).gpsAccuracyMeters).toBe(7);
});

test('an object with a vertex placed by hand has no GPS accuracy', () => {
  expect(completeSketch('line', [[buildVertex(0, 0, 2), B]]).gpsAccuracyMeters).toBeNull();
});
