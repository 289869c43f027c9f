import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { getTextArguments } from '../../../../tests/support/textArguments';
import { describePlacement, formatGeometryMeasure } from './describeGeometry';

const ring = [
  buildPosition(0, 0),
  buildPosition(20, 0),
  buildPosition(20, 10),
  buildPosition(0, 10),
  buildPosition(0, 0),
];
const point = { type: 'Point', coordinates: [11.1, 46.05] };
const polygon = { type: 'Polygon', coordinates: [ring] };

test.each([
  ['the coordinates of a point', point, '46.05000, 11.10000'],
  ['the length of a line', { type: 'LineString', coordinates: ring.slice(0, 3) }, '30\u00A0m'],
  ['the area of a polygon', polygon, '200\u00A0m²'],
])('writes %s', (_description, geometry, expected) => {
  const [format] = getTextArguments('en');

  expect(formatGeometryMeasure(geometry, format)).toBe(expected);
});

test('does not count the closing vertex of a polygon', () => {
  const placement = { geometry: polygon, gpsAccuracyMeters: null };

  expect(describePlacement(placement, ...getTextArguments('en'))).toBe('Polygon · 4 vertices');
});

test('states the accuracy of a geometry placed by GPS', () => {
  const placement = { geometry: point, gpsAccuracyMeters: 2.5 };

  expect(describePlacement(placement, ...getTextArguments('it'))).toBe('Punto · GPS ± 2,5\u00A0m');
});
