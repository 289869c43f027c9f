import { buildHydrant, buildPipe, buildZone, HYDRANTS, LAYERS } from '../../../../tests/support/apiBuilders';
import { buildPosition, listGridOffsets } from '../../../../tests/support/geometryBuilders';
import { createServicesWithObjects, saveObject } from '../../../../tests/support/testAccount';
import { createViewport } from '../utils/viewport';

const PHONE_SIZE = { width: 390, height: 844 };
const ZOOMS = [8, 12, 14, 15, 16, 17, 17.9, 19, 20];

function getScene(services, zoom, filter = {}, size = PHONE_SIZE) {
  return services.mapQueries.getScene({ layers: LAYERS, ...filter }, createViewport(buildPosition(0, 0), zoom, size));
}

function listIds(objects) {
  return objects.map((object) => object.localId ?? object.serverId).sort();
}

function buildHydrantGrid(sideCount, spacingMeters) {
  return listGridOffsets(sideCount, spacingMeters).map((offset, index) => buildHydrant(`H-${index}`, offset));
}

function buildPipeGrid(sideCount) {
  return listGridOffsets(sideCount, 5).map(([east, north]) => buildPipe('P', [east, north], [east + 3, north]));
}

function countPoints(scene) {
  return scene.clusters.reduce((sum, cluster) => sum + cluster.objectCount, scene.points.length);
}

function countMarkers({ points, clusters, shapes }) {
  return points.length + clusters.length + [...points, ...clusters, ...shapes].filter((item) => item.badge).length;
}

test('holds the objects of the viewport and no distant one', async () => {
  const [hydrant, pipe] = [buildHydrant('H-1', [10, 10]), buildPipe('P-1', [0, 0], [20, 0])];
  const distantObjects = [buildHydrant('H-2', [900, 0]), buildPipe('P-2', [900, 0], [920, 0])];
  const services = await createServicesWithObjects([hydrant, pipe, ...distantObjects]);

  const scene = await getScene(services, 18);

  expect(listIds([...scene.points, ...scene.shapes])).toEqual(listIds([hydrant, pipe]));
});

test('holds shapes that cross the viewport without a vertex in it', async () => {
  const shapes = [buildPipe('P-1', [-500, 0], [9000, 0]), buildZone('Z-1', 3000)];
  const services = await createServicesWithObjects(shapes);

  expect(listIds((await getScene(services, 20)).shapes)).toEqual(listIds(shapes));
});

test('leaves out the layers that the filter omits', async () => {
  const services = await createServicesWithObjects([buildHydrant('H-1', [0, 0]), buildZone('Z-1', 20)]);

  expect(await getScene(services, 18, { layers: [HYDRANTS] })).toMatchObject({
    points: [{ color: 'red' }],
    shapes: [],
  });
});

test.each([8, 12, 14, 15, 16, 17])('counts every point once at zoom %d', async (zoom) => {
  const services = await createServicesWithObjects(buildHydrantGrid(30, 8));

  expect(countPoints(await getScene(services, zoom))).toBe(900);
});

test('clusters only the points that match a choice', async () => {
  const hydrants = ['pillar', 'pillar', 'wall'].map((kind, index) => buildHydrant('H', [index, 0], { kind }));
  const services = await createServicesWithObjects(hydrants);

  expect(countPoints(await getScene(services, 12, { choices: { kind: 'pillar' } }))).toBe(2);
});

test('follows a moved object in its clusters', async () => {
  const hydrants = buildHydrantGrid(2, 1);
  const services = await createServicesWithObjects(hydrants);

  await saveObject(services, { ...buildHydrant('H-0', [50_000, 0]), serverId: hydrants[0].serverId });

  expect(countPoints(await getScene(services, 14))).toBe(3);
});

test('leaves out an object that awaits deletion', async () => {
  const hydrants = buildHydrantGrid(2, 1);
  const services = await createServicesWithObjects(hydrants);

  await services.objects.delete(hydrants[0].serverId);

  expect([countPoints(await getScene(services, 14)), countPoints(await getScene(services, 20))]).toEqual([3, 3]);
});

test('badges the cluster that holds a pending point', async () => {
  const services = await createServicesWithObjects(buildHydrantGrid(10, 1));

  await saveObject(services, buildHydrant('NEW', [0, 0]));

  expect((await getScene(services, 12)).clusters).toMatchObject([{ objectCount: 101, badge: 'pending' }]);
});

test('stays within the marker budget at every zoom, on a tablet full of pending objects', async () => {
  const services = await createServicesWithObjects(buildHydrantGrid(60, 6));
  for (const object of [...buildHydrantGrid(18, 20), ...buildPipeGrid(11)]) await saveObject(services, object);

  const scenes = await Promise.all(ZOOMS.map((zoom) => getScene(services, zoom, {}, { width: 1024, height: 1366 })));

  expect(Math.max(...scenes.map(countMarkers))).toBeLessThanOrEqual(225);
});

test('omits the smallest shapes when there are too many, and says so', async () => {
  const zone = buildZone('Z-1', 200);
  const services = await createServicesWithObjects([...buildPipeGrid(25), zone]);

  expect(await getScene(services, 16)).toMatchObject({ shapes: [{ localId: zone.serverId }], hasOmittedShapes: true });
});

test('keeps a pending shape while others of its size are omitted', async () => {
  const services = await createServicesWithObjects(buildPipeGrid(25));

  await saveObject(services, buildPipe('NEW', [0, 0], [2, 0]));

  expect((await getScene(services, 16)).shapes).toMatchObject([{ badge: 'pending' }]);
});

test('reports no omission when every shape is drawn', async () => {
  const services = await createServicesWithObjects(buildPipeGrid(20));

  expect(await getScene(services, 16)).toMatchObject({ shapes: { length: 400 }, hasOmittedShapes: false });
});

test('counts the objects of each layer', async () => {
  const services = await createServicesWithObjects([...buildHydrantGrid(2, 10), buildZone('Z-1', 20)]);

  expect(await services.mapQueries.countObjectsByLayer(LAYERS)).toEqual({ 'water.hydrants': 4, 'water.zones': 1 });
});
