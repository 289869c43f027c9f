import { buildHydrant, buildPipe, buildZone, LAYERS } from '../../../../tests/support/apiBuilders';
import { buildPosition } from '../../../../tests/support/geometryBuilders';
import { createServicesWithObjects } from '../../../../tests/support/testAccount';

async function findCodesNear(objects, offset, radiusMeters) {
  const { mapQueries } = await createServicesWithObjects(objects);
  const found = await mapQueries.findObjectsNear({ layers: LAYERS }, buildPosition(...offset), radiusMeters);
  return found.map((object) => object.attributes.code);
}

test('finds the points within the radius, nearest first', async () => {
  const hydrants = [buildHydrant('far', [0, 9]), buildHydrant('near', [2, 0]), buildHydrant('outside', [8, 8])];

  expect(await findCodesNear(hydrants, [0, 0], 10)).toEqual(['near', 'far']);
});

test('finds a line between its vertices', async () => {
  expect(await findCodesNear([buildPipe('P-1', [-400, 3], [100, 3])], [0, 0], 5)).toEqual(['P-1']);
});

test('misses a line whose bounding box alone contains the position', async () => {
  expect(await findCodesNear([buildPipe('P-1', [-100, -100], [100, 100])], [50, -50], 5)).toEqual([]);
});

test('finds a polygon from inside', async () => {
  expect(await findCodesNear([buildZone('Z-1', 100, 30)], [60, 0], 5)).toEqual(['Z-1']);
});

test('misses a polygon from inside its hole', async () => {
  expect(await findCodesNear([buildZone('Z-1', 100, 30)], [0, 0], 5)).toEqual([]);
});

test('lists a point before the polygon that contains it', async () => {
  expect(await findCodesNear([buildZone('Z-1', 100), buildHydrant('H-1', [3, 0])], [0, 0], 5)).toEqual(['H-1', 'Z-1']);
});
