import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { isOutsideExtent } from './projectExtent';

const EXTENT = [...buildPosition(-500, -500), ...buildPosition(500, 500)];

test.each([
  ['inside the extent', 0, 0],
  ['990 m east of the extent', 1490, 0],
])('a position %s is within the margin', (_description, eastMeters, northMeters) => {
  expect(isOutsideExtent(buildPosition(eastMeters, northMeters), EXTENT)).toBe(false);
});

test.each([
  ['1,010 m east of the extent', 1510, 0],
  ['1,010 m south of the extent', 0, -1510],
])('a position %s is outside the margin', (_description, eastMeters, northMeters) => {
  expect(isOutsideExtent(buildPosition(eastMeters, northMeters), EXTENT)).toBe(true);
});
