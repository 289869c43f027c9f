import validationCases from '../../../../server/tests/fixtures/validation-cases.json';
import { getGeometryError } from './geometryValidation';

test.each(validationCases.geometries)('agrees with the server on: $name', ({ geometry, code }) => {
  expect(getGeometryError(geometry)).toBe(code);
});

test('refuses a hole that shares an edge with the exterior ring', () => {
  const exterior = [
    [0, 0],
    [8, 0],
    [8, 8],
    [0, 8],
    [0, 0],
  ];
  const hole = [
    [2, 0],
    [6, 0],
    [4, 2],
    [2, 0],
  ];

  expect(getGeometryError({ type: 'Polygon', coordinates: [exterior, hole] })).toBe('invalidHole');
});
