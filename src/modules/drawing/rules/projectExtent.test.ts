import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { isOutsideExtent } from './projectExtent';

const EXTENT = [...buildPosition(-500, -500), ...buildPosition(500, 500)];

test.each([
  ['inside the extent', 0, 0, false],
  ['990 m east of the extent', 1490, 0, false],
  ['1,010 m east of the extent', 1510, 0, true],
  ['1,010 m south of the extent', 0, -1510, true],
])('a position %s', (_description, eastMeters, northMeters, expectedIsOutside) => {
  expect(isOutsideExtent(buildPosition(eastMeters, northMeters), EXTENT)).toBe(expectedIsOutside);
});
